import { randomUUID } from "node:crypto";
import { signInStaffEndpoint } from "@seedhi/core/api/staff";
import { decodeResponse, encodeRequest } from "@seedhi/core/api/wire";
import { STAFF_COOKIE_NAME } from "@seedhi/server/features/staff/authenticate";
import type { StaffLogin } from "@seedhi/server/features/staff/members";
import { generateAuthenticatorCode, parseStaffCredentials } from "../staffLogins";
import { createApiClient } from "./apiClient";
import type { TestServer } from "./testServer";

/** Runs `add-staff` and returns the credentials that it printed. */
export async function addStaffLogin(
    server: TestServer,
    { email = `${randomUUID()}@seedhi.example`, name = "Asha Menon" } = {},
): Promise<StaffLogin> {
    const output = await server.runAdminCommand("add-staff", email, name);
    return { email, name, ...parseStaffCredentials(output) };
}

export async function signInAsStaff(server: TestServer, login: StaffLogin) {
    const code = generateAuthenticatorCode(login, server.clock.now());
    const response = await server.app.inject(
        encodeRequest(signInStaffEndpoint, { body: { ...login, code } }),
    );
    const member = decodeResponse(signInStaffEndpoint, response.statusCode, response.json());
    const token = response.cookies.find(({ name }) => name === STAFF_COOKIE_NAME)?.value;
    return {
        ...member,
        token,
        cookieHeader: response.headers["set-cookie"],
        call: createApiClient(server.apiUrl, { cookie: `${STAFF_COOKIE_NAME}=${token}` }),
    };
}

/** Adds a staff member and signs in. The returned `call` sends the session cookie. */
export async function createStaffMember(server: TestServer, name?: string) {
    return signInAsStaff(server, await addStaffLogin(server, { name }));
}
