import { grantConsentEndpoint } from "@seedhi/core/api/consents";
import { getFactorEvidenceEndpoint } from "@seedhi/core/api/score";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { bindBureauFile } from "@seedhi/dev-server/standIns/bureau/control";
import { buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { createUserWithFile, onboardUser } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { afterEach, expect, test } from "vitest";
import { storeReport } from "./storeReport";

const server = await startTestServer();
afterEach(() => server.failingPartnerPaths.clear());

async function storeDailyReports(user, reports) {
    for (const report of reports) {
        server.clock.advanceTime(DAY_MS);
        await storeReport(server.context, user.userId, buildReport(report));
    }
}

test("the score is pending between onboarding and the first pull", async () => {
    const user = await onboardUser(server);
    expect(await user.getScore()).toMatchObject({ outcome: "pending", canRefresh: false });
});

test("CIBIL leads when both bureaus have a score", async () => {
    const user = await createUserWithFile(server, "typical");
    expect(await user.getScore()).toMatchObject({
        outcome: "scored",
        bureau: "cibil",
        score: 720,
        change: null,
        fetchedAt: server.clock.now().toISOString(),
        otherBureaus: [{ bureau: "experian", score: 734 }],
    });
});

test("no pull is made without consent", async () => {
    const user = await onboardUser(server, { bureauConsent: false });
    await server.runQueuedJobs();
    expect((await user.getScore()).outcome).toBe("not_requested");
    expect(await user.countPulls()).toEqual({ cibil: 0, experian: 0 });
});

test("consent given after onboarding starts the pulls", async () => {
    const user = await onboardUser(server, { bureauConsent: false });
    await user.call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });
    await server.runQueuedJobs();
    expect((await user.getScore()).outcome).toBe("scored");
});

test("Experian leads while CIBIL is unavailable", async () => {
    server.failingPartnerPaths.add("/bureau/cibil");
    const user = await createUserWithFile(server, "typical");
    expect(await user.getScore()).toMatchObject({
        bureau: "experian",
        score: 734,
        otherBureaus: [{ outcome: "unavailable" }],
    });
});

test("Experian's score waits for CIBIL's first pull", async () => {
    const user = await onboardUser(server);
    await storeReport(server.context, user.userId, buildReport({ bureau: "experian" }));
    expect(await user.getScore()).toMatchObject({ bureau: "cibil", outcome: "pending" });
});

test("no file at one bureau does not hide an outage at the other", async () => {
    server.failingPartnerPaths.add("/bureau/experian");
    const user = await createUserWithFile(server, "noFile");
    expect((await user.getScore()).outcome).toBe("unavailable");
});

test("a failed refresh keeps the last score", async () => {
    const user = await createUserWithFile(server, "typical");
    server.clock.advanceTime(30 * DAY_MS);
    await bindBureauFile(server.standInUrl, {
        file: "bureauDown",
        phone: user.phone,
        pan: user.profile.pan,
    });
    await user.refreshScore();
    await server.runQueuedJobs();
    expect(await user.getScore()).toMatchObject({
        outcome: "unavailable",
        score: 720,
        canRefresh: true,
    });
});

test("history and change never mix bureaus", async () => {
    const user = await onboardUser(server, { bureauConsent: false });
    await storeDailyReports(user, [
        { score: 700 },
        { bureau: "experian", score: 800 },
        { score: 712 },
    ]);
    expect(await user.getScore()).toMatchObject({
        change: 12,
        history: [{ score: 700 }, { score: 712 }],
    });
});

test("history holds the latest 24 scores", async () => {
    const user = await onboardUser(server, { bureauConsent: false });
    const reports = Array.from({ length: 26 }, (_, index) => ({ score: 700 + index }));
    await storeDailyReports(user, reports);
    expect((await user.getScore()).history).toMatchObject(reports.slice(2));
});

test("evidence gives each card's balance against its limit", async () => {
    const user = await createUserWithFile(server, "damaged");
    const { snapshotId } = await user.getScore();
    const { cards } = await user.call(getFactorEvidenceEndpoint, { params: { id: snapshotId } });
    expect(cards).toMatchObject([
        { lenderName: "Konark Card Services", balance: 83_000_00, creditLimit: 75_000_00 },
        { lenderName: "Bank of Palar", creditLimit: null, utilisationPct: null },
    ]);
});
