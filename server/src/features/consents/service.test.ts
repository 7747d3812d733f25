import {
    grantConsentEndpoint,
    listConsentsEndpoint,
    revokeConsentEndpoint,
} from "@seedhi/core/api/consents";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";

const server = await startTestServer();

const listConsents = async (user) => (await user.call(listConsentsEndpoint)).consents;

test("bureau consent lasts six months", async () => {
    server.clock.setTime("2027-01-08T10:00:00+05:30");
    expect(await listConsents(await server.createUser())).toMatchObject([
        { kind: "bureau_pull", status: "active", expiresAt: "2027-07-07T18:30:00.000Z" },
    ]);
});

test("onboarding without consent records none", async () => {
    expect(await listConsents(await server.createUser({ bureauConsent: false }))).toEqual([]);
});

test("renewing a consent leaves one active", async () => {
    const user = await server.createUser();
    server.clock.advanceTime(DAY_MS);
    await user.call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });
    expect((await listConsents(user)).map(({ status }) => status)).toEqual(["active", "expired"]);
});

test("a user can revoke a consent", async () => {
    const user = await server.createUser();
    const [{ id }] = await listConsents(user);
    expect(await user.call(revokeConsentEndpoint, { params: { id } })).toMatchObject({
        status: "revoked",
    });
});

test("a user cannot revoke another user's consent", async () => {
    const [{ id }] = await listConsents(await server.createUser());
    const otherUser = await server.createUser();
    await expect(otherUser.call(revokeConsentEndpoint, { params: { id } })).rejects.toMatchObject({
        code: "not_found",
    });
});
