import { refreshTokensEndpoint } from "@seedhi/core/api/auth";
import { grantConsentEndpoint } from "@seedhi/core/api/consents";
import { previewDeletionEndpoint, requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { DAY_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { PURGE_DELAY_DAYS } from "@seedhi/core/rules/retention";
import { createUserWithFile, onboardUser } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { listConsents } from "../consents/service";
import { getUser } from "../profile/users";

const server = await startTestServer();
const { context, clock } = server;
const LOCKED = { code: "locked" };

beforeEach(() => clock.setTime("2027-01-08T10:00:00+05:30"));

async function createLockedUser() {
    const user = await createUserWithFile(server, "typical");
    await user.call(requestDeletionEndpoint);
    return user;
}

async function runPurgeAfter(milliseconds) {
    clock.advanceTime(milliseconds);
    await server.runScheduledJob("privacy-purge");
}

describe("preview", () => {
    test("it lists only the categories in which the user has records", async () => {
        const { call } = await server.createUser();
        expect(await call(previewDeletionEndpoint)).toEqual({
            purgeBy: "2027-02-07",
            keptRecords: [{ category: "consent_records", years: 7, keptUntil: "2034-03-31" }],
            openItems: [],
        });
    });

    test("it equals the response to the request", async () => {
        const { call } = await server.createUser();
        const preview = await call(previewDeletionEndpoint);
        expect(await call(requestDeletionEndpoint)).toEqual(preview);
    });
});

describe("lock", () => {
    test("the access token is refused", async () => {
        const { call } = await createLockedUser();
        await expect(call(getAccountEndpoint)).rejects.toMatchObject(LOCKED);
    });

    test("the refresh token is refused", async () => {
        const { refreshToken } = (await createLockedUser()).session;
        const refresh = server.callAsGuest(refreshTokensEndpoint, { body: { refreshToken } });
        await expect(refresh).rejects.toMatchObject(LOCKED);
    });

    test("sign-in is refused until the purge is due", async () => {
        const { phone } = await createLockedUser();
        await runPurgeAfter(PURGE_DELAY_DAYS * DAY_MS - MINUTE_MS);
        await expect(server.signIn(phone)).rejects.toMatchObject(LOCKED);
    });

    test("every consent is revoked", async () => {
        const { call, userId } = await server.createUser();
        await call(grantConsentEndpoint, { body: { kind: "marketing" } });
        await call(requestDeletionEndpoint);
        const consents = await listConsents(context, userId);
        expect(consents.map(({ status }) => status)).toEqual(["revoked", "revoked"]);
    });

    test("of five concurrent requests, one succeeds and the rest are refused as locked", async () => {
        const { call } = await server.createUser();
        const results = await Promise.allSettled(
            Array.from({ length: 5 }, () => call(requestDeletionEndpoint)),
        );
        const failures = results.filter(({ status }) => status === "rejected");
        expect(failures.map(({ reason }) => reason.code)).toEqual(Array(4).fill("locked"));
    });
});

describe.each([
    ["a revocation", (user) => user.revokeConsents()],
    ["a deletion request", (user) => user.call(requestDeletionEndpoint)],
])("after %s", (_, stopPulls) => {
    test("a queued first pull is not sent", async () => {
        const user = await onboardUser(server);
        await stopPulls(user);
        await server.runQueuedJobs();
        expect(await user.countPulls()).toEqual({ cibil: 0, experian: 0 });
    });

    test("a queued monthly pull is not sent", async () => {
        const user = await createUserWithFile(server, "typical");
        clock.advanceTime(30 * DAY_MS);
        await server.runScheduledJob("score-refresh");
        await stopPulls(user);
        await server.runQueuedJobs();
        expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
    });
});

describe("purge", () => {
    test("the number signs up as a new account", async () => {
        const { phone, userId } = await createLockedUser();
        await runPurgeAfter(PURGE_DELAY_DAYS * DAY_MS);
        const { session } = await server.signIn(phone);
        expect(session.step).toBe("onboarding");
        expect(session.userId).not.toBe(userId);
    });

    test("the new account gets a score without the old history", async () => {
        const { phone, profile } = await createLockedUser();
        await runPurgeAfter(PURGE_DELAY_DAYS * DAY_MS);
        const user = await onboardUser(server, { phone, ...profile });
        await server.runQueuedJobs();
        expect((await user.getScore()).history).toHaveLength(1);
    });

    test("an account with no kept record is deleted entirely", async () => {
        const { call, userId } = await server.createUser({ bureauConsent: false });
        await call(requestDeletionEndpoint);
        await runPurgeAfter(PURGE_DELAY_DAYS * DAY_MS);
        expect(await server.dumpDatabase()).not.toContain(userId);
    });

    test("an account that fails does not block the next one", async () => {
        const failingUser = await createLockedUser();
        clock.advanceTime(MINUTE_MS);
        const nextUser = await createLockedUser();
        await context.db.execute(
            `alter table users add constraint fail_purge check (id <> '${failingUser.userId}' or phone is not null)`,
        );
        onTestFinished(() => context.db.execute("alter table users drop constraint fail_purge"));

        await expect(runPurgeAfter(PURGE_DELAY_DAYS * DAY_MS)).rejects.toThrow(/^1 of \d+ purges/);
        expect((await getUser(context, nextUser.userId)).phone).toBeNull();
    });
});
