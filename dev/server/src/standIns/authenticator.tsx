import { generateAuthenticatorCode, staffLogins } from "../staffLogins";
import { sendPage } from "./sendPage";
import type { StandIn } from "./standIn";

const PAGE = { title: "Staff logins", path: "/staff-logins" };

/** Replaces the authenticator app of the development staff logins. */
export const authenticatorStandIn: StandIn = {
    page: PAGE,
    registerRoutes(server, { apiUrl, clock }) {
        server.get(PAGE.path, (_request, reply) =>
            sendPage(
                reply.header("refresh", "15"),
                PAGE.title,
                <>
                    <p>
                        Sign in to the{" "}
                        <a href={`${apiUrl}/console/`} target="_blank" rel="noreferrer">
                            staff console
                        </a>
                        . A code works once and changes every 30 seconds.
                    </p>
                    <table>
                        <thead>
                            <tr>
                                <th>Email</th>
                                <th>Password</th>
                                <th>Authenticator code</th>
                            </tr>
                        </thead>
                        <tbody>
                            {Object.values(staffLogins).map((login) => (
                                <tr key={login.email}>
                                    <td>{login.email}</td>
                                    <td>{login.password}</td>
                                    <td>{generateAuthenticatorCode(login, clock.now())}</td>
                                </tr>
                            ))}
                        </tbody>
                    </table>
                </>,
            ),
        );
    },
};
