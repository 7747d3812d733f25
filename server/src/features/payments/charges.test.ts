import { refreshChargeEndpoint } from "@seedhi/core/api/payments";
import { HOUR_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { openChargeStore } from "@seedhi/dev-server/standIns/payments/charges";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { afterEach, expect, test } from "vitest";
import { handleEvent } from "../../platform/events";
import { updateUser } from "../profile/users";
import { chargeFailed, chargePaid, chargeRefunded } from "./events";
import { refreshCharge } from "./reconciliation";
import { createCharge, getChargeRow, listOpenCharges } from "./service";

const server = await startTestServer();
const { context } = server;
const publishedEvents = [];
context.features = [
    ...context.features,
    {
        eventHandlers: Object.entries({ chargePaid, chargeFailed, chargeRefunded }).map(
            ([name, event]) =>
                handleEvent(
                    event,
                    async (_transaction, { chargeId }) =>
                        void publishedEvents.push({ name, chargeId }),
                ),
        ),
    },
];

afterEach(() => server.failingPartnerPaths.clear());

async function startCharge() {
    const { userId } = await server.signIn();
    const id = await createCharge(context, {
        userId,
        purpose: "bill",
        amount: 99_00,
        description: "Test charge",
    });
    return { ...(await refreshCharge(context, userId, id)), userId };
}

const setPartnerStatus = ({ id }, status, options = {}) =>
    controlCharge(server.standInUrl, id, { status, ...options });
const getStatus = async ({ id }) => (await getChargeRow(context, id)).status;
const listEventNames = ({ id }) =>
    publishedEvents.filter(({ chargeId }) => chargeId === id).map(({ name }) => name);

async function runSweepAfter(delayMs) {
    server.clock.advanceTime(delayMs);
    await server.runScheduledJob("payments-poll-sweep");
    await server.runQueuedJobs();
}

test("a new charge is pending and has a checkout address", async () => {
    expect(await startCharge()).toMatchObject({
        status: "pending",
        checkoutUrl: expect.stringContaining("/checkout/"),
    });
});

test.each([
    [["paid"], "paid", ["chargePaid"]],
    [["declined"], "failed", ["chargeFailed"]],
    [["paid", "paid"], "paid", ["chargePaid"]],
    [["paid", "declined", "processing"], "paid", ["chargePaid"]],
    [["paid", "refunded", "refunded"], "refunded", ["chargePaid", "chargeRefunded"]],
    [["refunded", "paid"], "refunded", ["chargeRefunded"]],
])("the events %j leave a charge %s", async (statuses, expectedStatus, expectedEventNames) => {
    const charge = await startCharge();
    for (const status of statuses) await setPartnerStatus(charge, status);
    expect([await getStatus(charge), listEventNames(charge)]).toEqual([
        expectedStatus,
        expectedEventNames,
    ]);
});

test("parallel success events publish one domain event", async () => {
    const charge = await startCharge();
    await Promise.all(Array.from({ length: 20 }, () => setPartnerStatus(charge, "paid")));
    expect(listEventNames(charge)).toEqual(["chargePaid"]);
});

test("a success after a failure is refunded", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "declined");
    await setPartnerStatus(charge, "paid");
    await server.runQueuedJobs();
    expect(listEventNames(charge)).toEqual(["chargeFailed", "chargeRefunded"]);
    expect(openChargeStore(server).get(charge.id).status).toBe("refunded");
});

test("a success after a failure is found after 48 hours when its event is lost", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "declined");
    await server.runQueuedJobs();
    await setPartnerStatus(charge, "paid", { sendsEvent: false });
    await runSweepAfter(48 * HOUR_MS);
    expect(await getStatus(charge)).toBe("refunded");
});

test("polling of a failed charge ends after 48 hours", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "declined");
    await runSweepAfter(48 * HOUR_MS);
    expect((await getChargeRow(context, charge.id)).nextPollAt).toBeNull();
});

test("an event with a wrong amount changes nothing", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "paid", { amount: "1.00", updatesCharge: false });
    await server.runQueuedJobs();
    expect([await getStatus(charge), listEventNames(charge)]).toEqual(["pending", []]);
});

test("a wrong amount that was really collected is refunded", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "paid", { amount: "1.00" });
    await server.runQueuedJobs();
    expect(listEventNames(charge)).toEqual(["chargeFailed", "chargeRefunded"]);
});

test("an event with a wrong signature is refused", async () => {
    const charge = await startCharge();
    const response = await server.app.inject({
        method: "POST",
        url: "/webhooks/payments",
        headers: {
            "webhook-id": "1",
            "webhook-timestamp": String(Math.floor(Date.now() / 1000)),
            "webhook-signature": "v1,AAAA",
        },
        payload: {
            type: "charge.updated",
            data: { id: charge.id, status: "paid", amount: "99.00" },
        },
    });
    expect([response.statusCode, await getStatus(charge)]).toEqual([401, "pending"]);
});

test("the first poll finds a payment whose event was lost", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "paid", { sendsEvent: false });
    await server.runQueuedJobs();
    expect(await getStatus(charge)).toBe("paid");
});

test("a charge pending for over 48 hours is checked again", async () => {
    const charge = await startCharge();
    await setPartnerStatus(charge, "processing");
    await runSweepAfter(47 * HOUR_MS);
    expect(await getStatus(charge)).toBe("pending");
    await setPartnerStatus(charge, "paid", { sendsEvent: false });
    await runSweepAfter(HOUR_MS + MINUTE_MS);
    expect(await getStatus(charge)).toBe("paid");
});

test("a partner error leaves a charge pending", async () => {
    server.failingPartnerPaths.add("/payments/api");
    expect(await startCharge()).toMatchObject({ status: "pending", checkoutUrl: null });
});

test("an unused payment page expires", async () => {
    const charge = await startCharge();
    await runSweepAfter(15 * MINUTE_MS);
    expect(await getChargeRow(context, charge.id)).toMatchObject({
        status: "failed",
        failureReason: "expired",
    });
});

test("a charge of a locked account settles", async () => {
    const charge = await startCharge();
    await updateUser(context, charge.userId, { deletionRequestedAt: server.clock.now() });
    await setPartnerStatus(charge, "paid");
    expect(await getStatus(charge)).toBe("paid");
});

test("a pending charge is an open item", async () => {
    const { userId, reference } = await startCharge();
    expect(await listOpenCharges(context, userId)).toEqual([
        { kind: "payment", title: "Test charge", reference, amount: 99_00 },
    ]);
});

test("a user cannot read another user's charge", async () => {
    const { id } = await startCharge();
    const otherUser = await server.signIn();
    await expect(otherUser.call(refreshChargeEndpoint, { params: { id } })).rejects.toMatchObject({
        code: "not_found",
    });
});
