import type { FastifyInstance } from "fastify";
import { sendPage } from "./sendPage";
import { listTexts } from "./sms/outbox";
import type { StandIn, StandInEnvironment } from "./standIn";

const SHOWN_TEXT_COUNT = 30;

export function registerHomePage(
    server: FastifyInstance,
    environment: StandInEnvironment,
    standIns: StandIn[],
): void {
    const pages = standIns.flatMap(({ page }) => page ?? []);
    server.get("/", (_request, reply) =>
        sendPage(
            reply.header("refresh", "3"),
            "Seedhi partner stand-ins",
            <>
                <nav>
                    {pages.map(({ path, title }) => (
                        <a key={path} href={path}>
                            {title}
                        </a>
                    ))}
                </nav>
                <h2>Texts sent, newest first</h2>
                <table>
                    <tbody>
                        {listTexts(environment)
                            .slice(0, SHOWN_TEXT_COUNT)
                            .map(({ to, text }, index) => (
                                <tr key={index}>
                                    <th>{to}</th>
                                    <td>{text}</td>
                                </tr>
                            ))}
                    </tbody>
                </table>
            </>,
        ),
    );
}
