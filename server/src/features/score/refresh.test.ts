import { grantConsentEndpoint } from "@seedhi/core/api/consents";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { createUserWithFile, onboardUser } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { afterEach, describe, expect, test, vi } from "vitest";
import { updateUser } from "../profile/users";
import { listBureauPulls } from "./pullLog";
import { findLatestSnapshot } from "./snapshots";
import { findStateForUpdate } from "./states";
import { bureauStates } from "./tables";

const server = await startTestServer();
const { context, clock } = server;
const cibil = context.partners.bureaus.get("cibil");

afterEach(async () => {
    vi.restoreAllMocks();
    server.failingPartnerPaths.clear();
    await context.db.delete(bureauStates);
});

async function runScheduleAfter(milliseconds) {
    clock.advanceTime(milliseconds);
    await server.runScheduledJob("score-refresh");
    await server.runQueuedJobs();
}

/** Runs `action` after CIBIL has answered the next pull and before the answer is stored. */
function interceptNextCibilPull(action) {
    const { pullReport } = cibil;
    vi.spyOn(cibil, "pullReport").mockImplementationOnce(async (...pullArguments) => {
        const result = await pullReport(...pullArguments);
        await action();
        return result;
    });
}

test("a manual refresh is refused until 30 days have passed", async () => {
    const user = await createUserWithFile(server, "typical");
    const { nextRefreshAt } = await user.getScore();
    clock.advanceTime(30 * DAY_MS - SECOND_MS);
    await expect(user.refreshScore()).rejects.toMatchObject({
        code: "refresh_not_due",
        details: { values: { nextRefreshAt } },
    });
});

test("20 racing refreshes and the scheduler make one pull for each bureau", async () => {
    const user = await createUserWithFile(server, "typical");
    clock.advanceTime(30 * DAY_MS);
    await user.getScore();
    await Promise.all([
        ...Array.from({ length: 20 }, () => user.refreshScore()),
        server.runScheduledJob("score-refresh"),
    ]);
    await Promise.all([server.runQueuedJobs(), server.runQueuedJobs()]);
    expect(await user.countPulls()).toEqual({ cibil: 2, experian: 2 });
});

test("a manual refresh during a scheduled pull adds no pull", async () => {
    const user = await createUserWithFile(server, "typical");
    interceptNextCibilPull(() => user.refreshScore());
    await runScheduleAfter(30 * DAY_MS);
    expect(await user.countPulls()).toEqual({ cibil: 2, experian: 2 });
});

test.each([
    ["typical", 29, 1],
    ["typical", 30, 2],
    ["tooNew", 29, 1],
    ["noFile", 29, 1],
    ["noFile", 30, 2],
    ["mismatch", 30, 1],
])("the %s file after %i days has had %i pulls", async (file, dayCount, pullCount) => {
    const user = await createUserWithFile(server, file);
    await runScheduleAfter(dayCount * DAY_MS);
    expect(await user.countPulls()).toEqual({ cibil: pullCount, experian: pullCount });
});

test("every pull is logged with its trigger and outcome", async () => {
    const { userId } = await createUserWithFile(server, "typical");
    server.failingPartnerPaths.add("/bureau/experian");
    await runScheduleAfter(30 * DAY_MS);
    expect(await listBureauPulls(context, userId)).toMatchObject([
        { bureau: "cibil", trigger: "schedule", outcome: "scored" },
        { bureau: "experian", trigger: "schedule", outcome: "unavailable" },
        { bureau: "cibil", trigger: "user", outcome: "scored" },
        { bureau: "experian", trigger: "user", outcome: "scored" },
    ]);
});

describe.each([
    ["consent is revoked", (user) => user.revokeConsents()],
    [
        "the account is locked",
        (user) => updateUser(context, user.userId, { deletionRequestedAt: clock.now() }),
    ],
    ["the phone is detached", (user) => updateUser(context, user.userId, { phone: null })],
])("when %s", (_name, endPermission) => {
    test("a queued pull is not sent", async () => {
        const user = await onboardUser(server);
        await endPermission(user);
        await server.runQueuedJobs();
        expect(await user.countPulls()).toEqual({ cibil: 0, experian: 0 });
    });

    test("a report in flight is not stored", async () => {
        const user = await onboardUser(server);
        interceptNextCibilPull(() => endPermission(user));
        await server.runQueuedJobs();
        expect(await findLatestSnapshot(context, user.userId)).toBeUndefined();
    });
});

test("a cancelled pull does not stay pending", async () => {
    const user = await onboardUser(server);
    await user.revokeConsents();
    await server.runQueuedJobs();
    expect(await user.getScore()).toMatchObject({
        outcome: "not_requested",
        consentExpiresAt: null,
    });
});

test("a manual refresh needs consent", async () => {
    const user = await onboardUser(server, { bureauConsent: false });
    await expect(user.refreshScore()).rejects.toMatchObject({ code: "bureau_consent_required" });
});

test("scheduled pulls stop when consent lapses after six months", async () => {
    const user = await createUserWithFile(server, "typical");
    await runScheduleAfter(185 * DAY_MS);
    expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
});

test("a new consent resumes pulls, with a new match at Experian", async () => {
    const user = await createUserWithFile(server, "typical");
    await user.revokeConsents();
    // The user opens the app every 65 days, so the session stays valid.
    for (let visit = 0; visit < 3; visit++) {
        await runScheduleAfter(65 * DAY_MS);
        await user.getScore();
    }
    await user.call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });
    await server.runQueuedJobs();
    const fetchedAt = clock.now().toISOString();
    expect(await user.getScore()).toMatchObject({ fetchedAt, otherBureaus: [{ fetchedAt }] });
});

test("renewing consent does not shorten the 30 days", async () => {
    const user = await createUserWithFile(server, "typical");
    await user.call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });
    await server.runQueuedJobs();
    expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
});

test("a first pull is retried after an outage", async () => {
    server.failingPartnerPaths.add("/bureau/cibil");
    const user = await createUserWithFile(server, "typical");
    server.failingPartnerPaths.clear();
    await server.runQueuedJobs();
    expect(await user.getScore()).toMatchObject({ bureau: "cibil", score: 720 });
});

test("the retry delay doubles with each failure", async () => {
    const { userId } = await createUserWithFile(server, "typical");
    server.failingPartnerPaths.add("/bureau/cibil");
    const delays = [30 * DAY_MS];
    for (let attempt = 0; attempt < 3; attempt++) {
        await runScheduleAfter(delays.at(-1));
        const { scheduledAt } = await findStateForUpdate(context, { userId, bureau: "cibil" });
        delays.push(scheduledAt - clock.now());
    }
    expect(delays.slice(1)).toEqual([15_000, 30_000, 60_000]);
});

test("the scheduler replaces a job that was lost", async () => {
    const user = await onboardUser(server);
    await context.db.execute("delete from pgboss.job");
    await runScheduleAfter(15 * MINUTE_MS);
    expect((await user.getScore()).outcome).toBe("scored");
});

test("a job that is delivered again makes no second pull", async () => {
    const user = await createUserWithFile(server, "typical");
    await context.db.execute("update pgboss.job set state = 'retry' where name like 'score-%'");
    await server.runQueuedJobs();
    expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
});

test("an unexpected exception ends the pull as unavailable", async () => {
    const user = await onboardUser(server);
    interceptNextCibilPull(() => Promise.reject(new TypeError("Injected fault")));
    await server.runQueuedJobs({ allowFailures: true });
    expect((await user.getScore()).otherBureaus).toMatchObject([
        { bureau: "cibil", outcome: "unavailable" },
    ]);
});

test("a correction during a pull discards its result and pulls again", async () => {
    const user = await createUserWithFile(server, "noFile");
    interceptNextCibilPull(() => user.correctProfile({ pan: server.generateIdentity().pan }));
    await runScheduleAfter(30 * DAY_MS);
    expect(await user.getScore()).toMatchObject({ bureau: "cibil", outcome: "scored" });
});
