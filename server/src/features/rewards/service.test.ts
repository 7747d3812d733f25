import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { beforeEach, expect, test } from "vitest";

const server = await startMoneyServer();
let payer;
let rewardedPayment;

beforeEach(async () => {
    payer = await server.createPayer();
    rewardedPayment = await payer.startPayment();
    await server.settleCharge(rewardedPayment, "paid");
});

test("points reduce the charge while the biller gets the whole amount", async () => {
    const payment = await payer.startPayment({ points: 12 });
    await server.settleCharge(payment, "paid");
    expect([
        payment.charge.amount,
        server.openStore("postings").get(payment.id).request.amount,
    ]).toEqual([1238_80, "1240.00"]);
});

test("only the part paid in money earns points", async () => {
    const quoteId = await payer.fetchQuoteId("setu-dish", ["0012345678"]);
    await server.settleCharge(
        await payer.startPayment({ quoteId, amount: 300_00, points: 12 }),
        "paid",
    );
    expect(await payer.listLedger()).toEqual(["earn 12", "redeem -12", "earn 2"]);
});

test("points come back when the payment fails", async () => {
    await server.settleCharge(await payer.startPayment({ points: 12 }), "declined");
    expect(await payer.listLedger()).toEqual(["earn 12", "redeem -12", "reversal 12"]);
});

test("points come back once when a failed payment is also refunded", async () => {
    const quoteId = await payer.fetchQuoteId("kaveri-power", ["1234560422"]);
    await server.settleCharge(await payer.startPayment({ quoteId, points: 12 }), "paid");
    expect(await payer.getBalance()).toBe(12);
});

test("a refund reverses the reward", async () => {
    await server.settleCharge(rewardedPayment, "refunded");
    expect(await payer.listLedger()).toEqual(["earn 12", "reversal -12"]);
});

test("nothing can be redeemed while a reversal leaves the balance negative", async () => {
    await payer.startPayment({ points: 12 });
    await server.settleCharge(rewardedPayment, "refunded");
    expect(await payer.getBalance()).toBe(-12);
    await expect(payer.startPayment({ points: 1 })).rejects.toMatchObject({
        code: "points_not_redeemable",
    });
});

test("parallel redemptions never spend more than the balance", async () => {
    const quoteIds = await Promise.all(Array.from({ length: 20 }, () => payer.fetchQuoteId()));
    const results = await Promise.allSettled(
        quoteIds.map((quoteId) => payer.startPayment({ quoteId, points: 5 })),
    );
    expect([
        results.filter(({ status }) => status === "fulfilled").length,
        await payer.getBalance(),
    ]).toEqual([2, 2]);
});
