import { randomUUID } from "node:crypto";
import {
    getSupportCaseEndpoint,
    getSupportQueueEndpoint,
    listMessagesEndpoint,
    resolveFlagEndpoint,
    sendMessageEndpoint,
    sendReplyEndpoint,
} from "@seedhi/core/api/assistance";
import { requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import {
    createApplyingUser,
    createDeliveredApplication,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { createStaffMember } from "@seedhi/dev-server/testing/staffDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { listAlerts } from "../alerts/service";

const server = await startTestServer();
const card = await createPartnerCard(server, { id: "everyday-card" });
const expert = await createStaffMember(server, "Asha Menon");

const sendMessage = ({ user, id }, body, idempotencyKey = randomUUID()) =>
    user.call(sendMessageEndpoint, { params: { id }, body: { body }, idempotencyKey });
const sendReply = ({ id }, seenMessageCount = 1) =>
    expert.call(sendReplyEndpoint, {
        params: { id },
        body: { body: "About two days.", seenMessageCount },
    });
const openCase = ({ id }) => expert.call(getSupportCaseEndpoint, { params: { id } });
const listQueuedIds = async (queueName) =>
    (await expert.call(getSupportQueueEndpoint))[queueName].map(({ id }) => id);

async function startThread(question = "How long will it take?") {
    const thread = await createDeliveredApplication(server, card);
    await sendMessage(thread, question);
    return thread;
}

async function createFlaggedApplication() {
    const { user, id } = await createDeliveredApplication(server, card);
    await user.withdrawApplication(id);
    await sendLenderStatus(server.standInUrl, id, { status: "approved" });
    return id;
}

test("the user reads the expert's reply after their question", async () => {
    const thread = await startThread();
    await sendReply(thread);
    expect(
        (await thread.user.call(listMessagesEndpoint, { params: thread })).messages,
    ).toMatchObject([
        { sender: "user", body: "How long will it take?" },
        { sender: "expert", expertName: "Asha Menon", body: "About two days." },
    ]);
});

test("a reply raises an alert", async () => {
    const thread = await startThread();
    await sendReply(thread);
    const alerts = await listAlerts(server.context, thread.user.userId);
    expect(alerts.filter(({ subjectId }) => subjectId === thread.id)).toMatchObject([
        { content: { kind: "expert_reply" } },
    ]);
});

test("a retried message is stored once", async () => {
    const thread = await createDeliveredApplication(server, card);
    await sendMessage(thread, "Hello", "retried-key");
    expect((await sendMessage(thread, "Hello", "retried-key")).messages).toHaveLength(1);
});

test.each([
    ["read", ({ user, id }) => user.call(listMessagesEndpoint, { params: { id } })],
    ["write to", (thread) => sendMessage(thread, "Hello")],
])("another user cannot %s the thread", async (_action, sendRequest) => {
    const { id } = await startThread();
    await expect(sendRequest({ id, user: await createApplyingUser(server) })).rejects.toMatchObject(
        {
            code: "not_found",
        },
    );
});

test("waiting threads are ordered by their earliest unanswered message", async () => {
    const older = await startThread();
    server.clock.advanceTime(MINUTE_MS);
    const newer = await startThread();
    server.clock.advanceTime(MINUTE_MS);
    await sendMessage(older, "Any news?");
    const expectedIds = [older.id, newer.id];
    expect((await listQueuedIds("waiting")).filter((id) => expectedIds.includes(id))).toEqual(
        expectedIds,
    );
});

test("an answered thread leaves the queue", async () => {
    const thread = await startThread();
    await sendReply(thread);
    expect(await listQueuedIds("waiting")).not.toContain(thread.id);
});

test("a locked account's thread leaves the queue", async () => {
    const thread = await startThread();
    await thread.user.call(requestDeletionEndpoint);
    expect(await listQueuedIds("waiting")).not.toContain(thread.id);
});

test("a reply is refused if a message arrived that the expert has not seen", async () => {
    const thread = await startThread();
    await sendMessage(thread, "Also, can I change my address?");
    await expect(sendReply(thread)).rejects.toMatchObject({ code: "thread_changed" });
});

test("parallel copies of a reply are stored once", async () => {
    const thread = await startThread();
    await Promise.allSettled([sendReply(thread), sendReply(thread), sendReply(thread)]);
    expect((await openCase(thread)).messages).toHaveLength(2);
});

test("a case lists the thread's application, then the other open ones, and no drafts", async () => {
    const thread = await startThread();
    const other = await thread.user.submitApplication(
        await createPartnerCard(server, { id: "travel-card" }),
    );
    await thread.user.saveDraft(await createPartnerCard(server, { id: "fuel-card" }));
    expect((await openCase(thread)).applications.map(({ id }) => id)).toEqual([
        thread.id,
        other.id,
    ]);
});

test("staff see no full PAN, even one that the user or the lender wrote", async () => {
    const thread = await createDeliveredApplication(server, card);
    const { pan } = thread.user.profile;
    await sendMessage(thread, `My PAN is ${pan}`);
    await sendLenderStatus(server.standInUrl, thread.id, {
        status: "rejected",
        reason: `${pan} is inoperative`,
    });
    expect(JSON.stringify(await openCase(thread))).not.toContain(pan);
});

test("messages are encrypted at rest", async () => {
    await startThread("My employer pays me late");
    expect(await server.dumpDatabase()).not.toContain("pays me late");
});

test("each look at a user and each reply is logged", async () => {
    const thread = await startThread();
    await openCase(thread);
    await openCase(thread);
    server.clock.advanceTime(MINUTE_MS);
    await sendReply(thread);
    const lines = (await server.runAdminCommand("list-staff-access")).split("\n");
    expect(
        lines
            .filter((line) => line.endsWith(thread.user.userId))
            .map((line) => line.split("\t").slice(1, 3)),
    ).toEqual([
        [expert.email, "view"],
        [expert.email, "view"],
        [expert.email, "reply"],
    ]);
});

test("a flagged application is queued for staff without a message", async () => {
    const id = await createFlaggedApplication();
    expect(await listQueuedIds("flagged")).toContain(id);
});

test("a handled flag stays handled when the lender repeats its event", async () => {
    const id = await createFlaggedApplication();
    await expert.call(resolveFlagEndpoint, { params: { id, flag: "approved_after_withdrawal" } });
    await sendLenderStatus(server.standInUrl, id, { status: "approved" });
    expect(await listQueuedIds("flagged")).not.toContain(id);
});
