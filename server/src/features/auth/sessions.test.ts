import { refreshTokensEndpoint, signOutEndpoint } from "@seedhi/core/api/auth";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { createTokenClient } from "@seedhi/dev-server/testing/apiClient";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";

const server = await startTestServer();

const refreshTokens = ({ refreshToken }) =>
    server.callAsGuest(refreshTokensEndpoint, { body: { refreshToken } });
const getAccount = ({ token }) => createTokenClient(server.apiUrl, token)(getAccountEndpoint);

test("an access token expires after 15 minutes", async () => {
    const { session } = await server.signIn();
    server.clock.advanceTime(15 * MINUTE_MS);
    await expect(getAccount(session)).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a refresh issues a working access token", async () => {
    const { session, userId } = await server.signIn();
    server.clock.advanceTime(DAY_MS);
    expect(await getAccount(await refreshTokens(session))).toMatchObject({ id: userId });
});

test("a refresh token is not an access token", async () => {
    const { session } = await server.signIn();
    await expect(getAccount({ token: session.refreshToken })).rejects.toMatchObject({
        code: "unauthenticated",
    });
});

test("a refresh retried within 30 s returns the same tokens", async () => {
    const { session } = await server.signIn();
    const expected = await refreshTokens(session);
    server.clock.advanceTime(30 * SECOND_MS);
    expect(await refreshTokens(session)).toEqual(expected);
});

test("reusing a refresh token after 30 s ends the session", async () => {
    const { session } = await server.signIn();
    const rotated = await refreshTokens(session);
    server.clock.advanceTime(31 * SECOND_MS);
    await expect(refreshTokens(session)).rejects.toMatchObject({ code: "session_ended" });
    await expect(getAccount(rotated)).rejects.toMatchObject({ code: "unauthenticated" });
});

test("reusing a refresh token whose successor was used ends the session", async () => {
    const { session } = await server.signIn();
    await refreshTokens(await refreshTokens(session));
    await expect(refreshTokens(session)).rejects.toMatchObject({ code: "session_ended" });
});

test("a session unused for 90 days cannot be refreshed", async () => {
    const { session } = await server.signIn();
    server.clock.advanceTime(90 * DAY_MS);
    await expect(refreshTokens(session)).rejects.toMatchObject({ code: "session_ended" });
});

test("sign-out invalidates both tokens", async () => {
    const { session, call } = await server.signIn();
    await call(signOutEndpoint);
    await expect(getAccount(session)).rejects.toMatchObject({ code: "unauthenticated" });
    await expect(refreshTokens(session)).rejects.toMatchObject({ code: "session_ended" });
});
