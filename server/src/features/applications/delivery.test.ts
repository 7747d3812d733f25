import { listConsentsEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import { requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { fetchLenderRecord } from "@seedhi/dev-server/standIns/lender/control";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import {
    createApplyingUser,
    createDeliveredApplication,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { afterEach, expect, test, vi } from "vitest";
import { listLenderSharings } from "./sharings";
import { findApplication } from "./store";

const server = await startTestServer();
const card = await createPartnerCard(server, { id: "everyday-card" });
const { lender } = server.context.partners;
const { sendApplication } = lender;

afterEach(async () => {
    vi.restoreAllMocks();
    await server.runQueuedJobs();
});

const fetchRecord = (id) => fetchLenderRecord(server.standInUrl, id);

async function runJobsDuringOutage() {
    server.failingPartnerPaths.add("/lenders/");
    await server.runQueuedJobs({ allowFailures: true });
    server.failingPartnerPaths.clear();
}

async function submitUndelivered() {
    const user = await createApplyingUser(server);
    return { user, id: (await user.submitApplication(card)).id };
}

test("the lender receives the details that the user consented to, not later edits", async () => {
    const { user, id } = await submitUndelivered();
    await declareIncome(user, { monthlyIncome: 1_000_00 });
    await server.runQueuedJobs();
    expect((await fetchRecord(id)).submission.applicant).toMatchObject({
        pan: user.profile.pan,
        income: { monthlyIncome: 80_000_00 },
    });
});

test("the lender's acknowledgement adds its reference and keeps the status", async () => {
    const { user, id } = await createDeliveredApplication(server, card);
    expect(await user.findApplication(id)).toMatchObject({
        status: "submitted",
        lenderRef: (await fetchRecord(id)).reference,
        timeline: [{ step: "submitted" }, { step: "received" }],
    });
});

test("neither the database nor the log holds the applicant's PAN in plain text", async () => {
    const { user } = await createDeliveredApplication(server, card);
    expect((await server.dumpDatabase()) + server.logLines.join()).not.toContain(user.profile.pan);
});

test("a lender that is down gets the application later, once", async () => {
    const { id } = await submitUndelivered();
    await runJobsDuringOutage();
    server.clock.advanceTime(MINUTE_MS);
    await server.runScheduledJob("lender-delivery-requeue");
    await server.runQueuedJobs();
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ deliveryCount: 1 });
});

test("an application whose job has run out of retries is queued again", async () => {
    const { id } = await submitUndelivered();
    for (let attempt = 0; attempt < 10; attempt++) await runJobsDuringOutage();
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toBeUndefined();

    server.clock.advanceTime(MINUTE_MS);
    await server.runScheduledJob("lender-delivery-requeue");
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ deliveryCount: 1 });
});

test("an application whose job is still waiting is not queued a second time", async () => {
    const { id } = await submitUndelivered();
    server.clock.advanceTime(5 * MINUTE_MS);
    await server.runScheduledJob("lender-delivery-requeue");
    const sendSpy = vi.spyOn(lender, "sendApplication");
    await runJobsDuringOutage();
    expect(sendSpy.mock.calls.filter(([, { applicationId }]) => applicationId === id)).toHaveLength(
        1,
    );
});

test("a delivery whose reply was lost is repeated under the same reference", async () => {
    const { user, id } = await submitUndelivered();
    vi.spyOn(lender, "sendApplication").mockImplementationOnce(async (...parameters) => {
        await sendApplication(...parameters);
        throw new Error("Timeout");
    });
    await server.runQueuedJobs({ allowFailures: true });
    const { reference } = await fetchRecord(id);
    await server.runQueuedJobs();
    expect((await user.findApplication(id)).lenderRef).toBe(reference);
});

test("a delivery that has failed for a day is flagged until it succeeds", async () => {
    const { id } = await submitUndelivered();
    await runJobsDuringOutage();
    server.clock.advanceTime(DAY_MS);
    await runJobsDuringOutage();
    expect((await findApplication(server.context, id)).flag).toBe("delivery_overdue");
    await server.runQueuedJobs();
    expect((await findApplication(server.context, id)).flag).toBeNull();
});

test("a withdrawal before the first attempt sends the lender nothing", async () => {
    const { user, id } = await submitUndelivered();
    await user.withdrawApplication(id);
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toBeUndefined();
});

test("a lender that was down never gets the application after a withdrawal", async () => {
    const { user, id } = await submitUndelivered();
    await runJobsDuringOutage();
    await user.withdrawApplication(id);
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ deliveryCount: 0, submission: null });
});

test("a lender that has the application is told of its withdrawal, even after an outage", async () => {
    const { user, id } = await createDeliveredApplication(server, card);
    await user.withdrawApplication(id);
    await runJobsDuringOutage();
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ isWithdrawn: true });
});

test("a withdrawal during the delivery request still reaches the lender", async () => {
    const { user, id } = await submitUndelivered();
    vi.spyOn(lender, "sendApplication").mockImplementationOnce(async (...parameters) => {
        await user.withdrawApplication(id);
        return sendApplication(...parameters);
    });
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ isWithdrawn: true });
});

test("a delivery request that its withdrawal overtakes is discarded by the lender", async () => {
    const { user, id } = await submitUndelivered();
    vi.spyOn(lender, "sendApplication").mockImplementationOnce(async (...parameters) => {
        await user.withdrawApplication(id);
        await server.runQueuedJobs();
        return sendApplication(...parameters);
    });
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ isWithdrawn: true, submission: null });
});

test("a withdrawal revokes the consent to share", async () => {
    const { user, id } = await submitUndelivered();
    await user.withdrawApplication(id);
    expect((await user.call(listConsentsEndpoint)).consents).toMatchObject([{ status: "revoked" }]);
});

test("a user cannot withdraw another user's application", async () => {
    const { id } = await createDeliveredApplication(server, card);
    const otherUser = await createApplyingUser(server);
    await expect(otherUser.withdrawApplication(id)).rejects.toMatchObject({ code: "not_found" });
});

test("revoking the consent withdraws the application before it is delivered", async () => {
    const { user, id } = await submitUndelivered();
    const [consent] = (await user.call(listConsentsEndpoint)).consents;
    await user.call(revokeConsentEndpoint, { params: consent });
    await server.runQueuedJobs();
    expect((await user.findApplication(id)).status).toBe("withdrawn");
    expect(await fetchRecord(id)).toBeUndefined();
});

test("a deletion request withdraws the open application at the lender", async () => {
    const { user, id } = await createDeliveredApplication(server, card);
    await user.call(requestDeletionEndpoint);
    await server.runQueuedJobs();
    expect(await fetchRecord(id)).toMatchObject({ isWithdrawn: true });
});

test("a deletion request deletes the drafts", async () => {
    const user = await createApplyingUser(server);
    const { id } = await user.saveDraft(card);
    await user.call(requestDeletionEndpoint);
    expect(await findApplication(server.context, id)).toBeUndefined();
});

test("a lender that received an application is listed as holding the user's data", async () => {
    const { user } = await createDeliveredApplication(server, card);
    expect(await listLenderSharings(server.context, user.userId)).toMatchObject([
        { lenderName: "Nilgiri Bank", sharedFields: expect.arrayContaining(["pan"]) },
    ]);
});

test("a lender that confirms it never received the application is not listed", async () => {
    const { user, id } = await submitUndelivered();
    await runJobsDuringOutage();
    await user.withdrawApplication(id);
    await server.runQueuedJobs();
    expect(await listLenderSharings(server.context, user.userId)).toEqual([]);
});
