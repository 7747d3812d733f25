import { requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { beforeEach, expect, test } from "vitest";
import { getPayment } from "../bills/history";
import { getOrder } from "../invest/holdings";

const server = await startMoneyServer();
const { context } = server;
let payer;

beforeEach(async () => {
    payer = await server.createPayer();
});

async function purgeAccount() {
    await payer.call(requestDeletionEndpoint);
    server.clock.advanceTime(30 * DAY_MS);
    await server.runScheduledJob("privacy-purge");
}

async function restorePartners() {
    server.failingPartnerPaths.clear();
    for (const name of ["payments-poll", "bills-post", "invest-allot"])
        await server.runScheduledJob(`${name}-sweep`);
    await server.runQueuedJobs();
}

async function createOwedRefund() {
    const payment = await payer.startPayment({
        quoteId: await payer.fetchQuoteId("kaveri-power", ["1234560422"]),
    });
    server.failingPartnerPaths.add("/payments/api");
    await server.settleCharge(payment, "paid");
    return payment;
}

test("a deletion request gives the references of all unsettled money", async () => {
    const order = await payer.startOrder("aangan-housing", 10_000_00);
    await server.settleCharge(order, "paid");
    const { holding } = await payer.getOrder(order);
    const pendingPayment = await payer.startPayment();
    const rejectedPayment = await createOwedRefund();

    const { openItems } = await payer.call(requestDeletionEndpoint);
    expect(Object.fromEntries(openItems.map(({ kind, reference }) => [kind, reference]))).toEqual({
        holding: holding.partnerRef,
        payment: pendingPayment.paymentRef,
        refund: rejectedPayment.paymentRef,
    });
});

test("a payment in flight is posted after the account is locked", async () => {
    const payment = await payer.startPayment();
    await payer.call(requestDeletionEndpoint);
    await server.settleCharge(payment, "paid");
    expect((await getPayment(context, payer.userId, payment.id)).status).toBe("success");
});

test("the purge keeps a live holding", async () => {
    const order = await payer.startOrder("aangan-housing", 10_000_00);
    await server.settleCharge(order, "paid");
    await purgeAccount();
    expect(await getOrder(context, payer.userId, order.id)).toMatchObject({
        status: "active",
        principal: 10_000_00,
    });
});

test("an owed refund is paid after the purge", async () => {
    const { charge } = await createOwedRefund();
    await purgeAccount();
    await restorePartners();
    expect(server.openStore("charges").get(charge.id).status).toBe("refunded");
});

test("the purge erases the consumer number", async () => {
    const payment = await payer.startPayment();
    await purgeAccount();
    expect((await getPayment(context, payer.userId, payment.id)).fieldValues).toEqual([]);
});

test.each([
    ["a bill", () => payer.startPayment()],
    ["an order", () => payer.startOrder("aangan-housing", 10_000_00)],
])("%s that no partner received before the purge is refunded", async (_name, startPurchase) => {
    const { charge } = await startPurchase();
    await controlCharge(server.standInUrl, charge.id, { status: "paid" });
    await purgeAccount();
    await restorePartners();
    expect(server.openStore("charges").get(charge.id).status).toBe("refunded");
});
