import {
    getStaffMemberEndpoint,
    signInStaffEndpoint,
    signOutStaffEndpoint,
} from "@seedhi/core/api/staff";
import { HOUR_MS } from "@seedhi/core/rules/calendar";
import { generateAuthenticatorCode } from "@seedhi/dev-server/staffLogins";
import {
    addStaffLogin,
    createStaffMember,
    signInAsStaff,
} from "@seedhi/dev-server/testing/staffDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, expect, test } from "vitest";

const server = await startTestServer();
const WRONG_CREDENTIALS = { code: "staff_credentials_wrong" };
const UNAUTHENTICATED = { code: "unauthenticated" };

beforeEach(() => server.clock.advanceTime(HOUR_MS));

function requestSignIn(login, overrides = {}) {
    const code = generateAuthenticatorCode(login, server.clock.now());
    return server.callAsGuest(signInStaffEndpoint, { body: { ...login, code, ...overrides } });
}

function generateStaleCode(login) {
    return generateAuthenticatorCode(login, new Date(server.clock.now().getTime() - HOUR_MS));
}

test("the credentials that add-staff prints open a session", async () => {
    const staff = await createStaffMember(server, "Asha Menon");
    expect(await staff.call(getStaffMemberEndpoint)).toMatchObject({ name: "Asha Menon" });
});

test("the email address is accepted in any case and with surrounding spaces", async () => {
    const login = await addStaffLogin(server);
    const member = await requestSignIn(login, { email: ` ${login.email.toUpperCase()} ` });
    expect(member.email).toBe(login.email);
});

test("the session cookie is hidden from scripts and from other sites", async () => {
    const { cookieHeader } = await createStaffMember(server);
    expect(cookieHeader).toMatch(/; Path=\/staff; HttpOnly; SameSite=Strict$/);
});

test.each([{ email: "unknown@seedhi.example" }, { password: "incorrect" }])(
    "sign-in with %o is refused",
    async (overrides) => {
        const login = await addStaffLogin(server);
        await expect(requestSignIn(login, overrides)).rejects.toMatchObject(WRONG_CREDENTIALS);
    },
);

test("a stale authenticator code is refused", async () => {
    const login = await addStaffLogin(server);
    await expect(requestSignIn(login, { code: generateStaleCode(login) })).rejects.toMatchObject(
        WRONG_CREDENTIALS,
    );
});

test("a code opens one session, even in parallel requests", async () => {
    const login = await addStaffLogin(server);
    const results = await Promise.allSettled([1, 2, 3].map(() => requestSignIn(login)));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("ten wrong codes block the next attempt", async () => {
    const login = await addStaffLogin(server);
    const code = generateStaleCode(login);
    await Promise.allSettled(Array.from({ length: 10 }, () => requestSignIn(login, { code })));
    await expect(requestSignIn(login)).rejects.toMatchObject({
        code: "staff_sign_in_limit_reached",
    });
});

test("a session ends after eight hours", async () => {
    const staff = await createStaffMember(server);
    server.clock.advanceTime(8 * HOUR_MS);
    await expect(staff.call(getStaffMemberEndpoint)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("signing out ends the session", async () => {
    const staff = await createStaffMember(server);
    await staff.call(signOutStaffEndpoint);
    await expect(staff.call(getStaffMemberEndpoint)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("disable-staff ends an open session", async () => {
    const staff = await createStaffMember(server);
    await server.runAdminCommand("disable-staff", staff.email);
    await expect(staff.call(getStaffMemberEndpoint)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("a disabled member cannot sign in", async () => {
    const login = await addStaffLogin(server);
    await server.runAdminCommand("disable-staff", login.email);
    await expect(requestSignIn(login)).rejects.toMatchObject(WRONG_CREDENTIALS);
});

test("add-staff does not overwrite an enabled login", async () => {
    const { email } = await addStaffLogin(server);
    await expect(addStaffLogin(server, { email })).rejects.toThrow("already enabled");
});

test("add-staff re-enables a disabled login with new credentials", async () => {
    const { email } = await addStaffLogin(server);
    await server.runAdminCommand("disable-staff", email);
    const staff = await signInAsStaff(server, await addStaffLogin(server, { email }));
    expect(await staff.call(getStaffMemberEndpoint)).toMatchObject({ email });
});

test("the database holds no password, authenticator key or session token", async () => {
    const login = await addStaffLogin(server);
    const { token } = await signInAsStaff(server, login);
    const dump = await server.dumpDatabase();
    expect(
        [login.password, login.totpSecret, token].filter((secret) => dump.includes(secret)),
    ).toEqual([]);
});

test("a user's token opens no staff route, as a bearer token or as the cookie", async () => {
    const { token } = (await server.createUser()).session;
    const headers = { authorization: `Bearer ${token}`, cookie: `seedhi_staff=${token}` };
    expect(await collectStatuses("staffSession", headers)).toEqual(new Set([401]));
});

test("a staff token opens no user route, as the cookie or as a bearer token", async () => {
    const { token } = await createStaffMember(server);
    const headers = { authorization: `Bearer ${token}`, cookie: `seedhi_staff=${token}` };
    expect(await collectStatuses("userToken", headers)).toEqual(new Set([401]));
});

/** Calls every route that requires `securityScheme`, and returns the distinct response statuses. */
async function collectStatuses(securityScheme, headers) {
    const statuses = new Set();
    for (const [path, operations] of Object.entries(server.app.swagger().paths)) {
        for (const [method, { security = [] }] of Object.entries(operations)) {
            if (!security.some((requirement) => securityScheme in requirement)) continue;
            const url = path.replace(/{\w+}/g, "1");
            statuses.add((await server.app.inject({ method, url, headers })).statusCode);
        }
    }
    return statuses;
}
