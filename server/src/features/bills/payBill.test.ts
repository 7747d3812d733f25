import { listAlertsEndpoint } from "@seedhi/core/api/alerts";
import { listPaymentsEndpoint } from "@seedhi/core/api/bills";
import { DAY_MS, HOUR_MS } from "@seedhi/core/rules/calendar";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { PartnerError } from "../../platform/partnerHttp";

const server = await startMoneyServer();
const { partners } = server.context;
let payer;

beforeEach(async () => {
    vi.restoreAllMocks();
    payer = await server.createPayer();
});

/** The next call reaches the partner, but its reply does not arrive. */
function dropNextReply(adapter, methodName) {
    const callPartner = adapter[methodName];
    vi.spyOn(adapter, methodName).mockImplementationOnce(async (...callArguments) => {
        await callPartner(...callArguments);
        throw new PartnerError("Timed out");
    });
}

describe("outcomes", () => {
    test("a paid bill succeeds with no fee and a reward", async () => {
        const payment = await payer.startPayment();
        await server.settleCharge(payment, "paid");
        expect(await payer.getPayment(payment)).toMatchObject({
            status: "success",
            amount: 1240_00,
            platformFee: 0,
            earnedPoints: 12,
            billerRef: expect.stringMatching(/^BP/),
        });
    });

    test("a declined payment fails with no reward", async () => {
        const payment = await payer.startPayment();
        await server.settleCharge(payment, "declined");
        expect([(await payer.getPayment(payment)).status, await payer.listLedger()]).toEqual([
            "failed",
            [],
        ]);
    });

    test("a repeated success gives one reward", async () => {
        const payment = await payer.startPayment();
        await server.settleCharge(payment, "paid");
        await server.settleCharge(payment, "paid");
        expect(await payer.listLedger()).toEqual(["earn 12"]);
    });

    test("a refund before the success neither posts nor rewards", async () => {
        const payment = await payer.startPayment();
        await server.settleCharge(payment, "refunded");
        await server.settleCharge(payment, "paid");
        expect([server.openStore("postings").has(payment.id), await payer.listLedger()]).toEqual([
            false,
            [],
        ]);
    });

    test("a payment that is collected but not posted is refunded", async () => {
        const payment = await payer.startPayment({
            quoteId: await payer.fetchQuoteId("kaveri-power", ["1234560422"]),
        });
        await server.settleCharge(payment, "paid");
        expect(await payer.getPayment(payment)).toMatchObject({
            status: "refunded",
            earnedPoints: 0,
        });
        expect(server.openStore("charges").get(payment.charge.id).status).toBe("refunded");
    });

    test("a refund creates an alert", async () => {
        await server.settleCharge(await payer.startPayment(), "refunded");
        expect((await payer.call(listAlertsEndpoint)).alerts).toMatchObject([
            { content: { kind: "refund", values: { amount: 1240_00 } } },
        ]);
    });
});

describe("partner faults", () => {
    test("a timeout of the payment partner and a later success give one reward", async () => {
        dropNextReply(partners.payments, "createCharge");
        const payment = await payer.startPayment();
        expect(payment.status).toBe("pending");
        await server.settleCharge(payment, "paid");
        expect(await payer.listLedger()).toEqual(["earn 12"]);
    });

    test("a timeout of the posting is retried and not refunded", async () => {
        const payment = await payer.startPayment();
        dropNextReply(partners.bills, "postPayment");
        await expect(server.settleCharge(payment, "paid")).rejects.toThrow(PartnerError);
        await server.runQueuedJobs();
        expect(await payer.getPayment(payment)).toMatchObject({
            status: "success",
            charge: { status: "paid" },
        });
    });

    test("a posting that is pending for 48 hours is checked again", async () => {
        const payment = await payer.startPayment();
        server.openStore("postings").set(payment.id, { status: "pending" });
        await server.settleCharge(payment, "paid");
        server.openStore("postings").set(payment.id, { status: "posted", reference: "BP1" });
        server.clock.advanceTime(48 * HOUR_MS);
        await server.runScheduledJob("bills-post-sweep");
        await server.runQueuedJobs();
        expect((await payer.getPayment(payment)).status).toBe("success");
    });

    test("the sweep replaces a lost posting job", async () => {
        const payment = await payer.startPayment();
        await controlCharge(server.standInUrl, payment.charge.id, { status: "paid" });
        await server.context.boss.purgeQueue("bills-post");
        await server.runScheduledJob("bills-post-sweep");
        await server.runQueuedJobs();
        expect((await payer.getPayment(payment)).status).toBe("success");
    });
});

describe("repeats", () => {
    test("50 parallel repeats charge once", async () => {
        const quoteId = await payer.fetchQuoteId();
        const initialChargeCount = server.openStore("charges").size;
        const payments = await Promise.all(
            Array.from({ length: 50 }, () => payer.startPayment({ quoteId }, "one-key")),
        );
        expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
        expect(server.openStore("charges").size).toBe(initialChargeCount + 1);
    });

    test("parallel requests with different keys start one payment", async () => {
        const quoteId = await payer.fetchQuoteId();
        const results = await Promise.allSettled(
            Array.from({ length: 20 }, () => payer.startPayment({ quoteId })),
        );
        expect(
            results.filter(({ reason }) => reason?.code === "bill_payment_pending"),
        ).toHaveLength(19);
    });

    test("a key cannot be reused for another quote", async () => {
        await payer.startPayment({}, "one-key");
        await expect(payer.startPayment({}, "one-key")).rejects.toMatchObject({
            code: "idempotency_key_reused",
        });
    });

    test("a paid bill needs confirmation, even when fetched again", async () => {
        await server.settleCharge(
            await payer.startPayment({
                quoteId: await payer.fetchQuoteId("kaveri-power", ["0012345678"]),
            }),
            "paid",
        );
        const quoteId = await payer.fetchQuoteId("kaveri-power", ["00123 45678"]);
        await expect(payer.startPayment({ quoteId })).rejects.toMatchObject({
            code: "bill_already_paid",
        });
    });

    test("one confirmation allows one more payment", async () => {
        const quoteId = await payer.fetchQuoteId();
        const { id: repeatsPaymentId } = await payer.startPayment({ quoteId });
        await payer.startPayment({ quoteId, repeatsPaymentId });
        await expect(payer.startPayment({ quoteId, repeatsPaymentId })).rejects.toMatchObject({
            code: "bill_payment_pending",
        });
    });

    test("a declined bill can be paid without confirmation", async () => {
        const quoteId = await payer.fetchQuoteId();
        await server.settleCharge(await payer.startPayment({ quoteId }), "declined");
        expect((await payer.startPayment({ quoteId })).status).toBe("pending");
    });

    test("a recharge needs no confirmation after three days", async () => {
        const startRecharge = async () =>
            payer.startPayment({
                quoteId: await payer.fetchQuoteId("setu-prepaid", ["9845012345"]),
                planId: "data",
            });
        await server.settleCharge(await startRecharge(), "paid");
        server.clock.advanceTime(3 * DAY_MS);
        expect((await startRecharge()).status).toBe("pending");
    });
});

describe("history", () => {
    test("its pages hold every payment once, newest first", async () => {
        const paymentIds = [];
        for (let count = 0; count < 31; count++)
            paymentIds.unshift((await payer.startPayment()).id);
        const firstPage = await payer.call(listPaymentsEndpoint, { query: {} });
        const lastPage = await payer.call(listPaymentsEndpoint, {
            query: { cursor: firstPage.nextCursor },
        });
        expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(paymentIds);
        expect(lastPage.nextCursor).toBeNull();
    });

    test("a user cannot read another user's payment", async () => {
        const payment = await (await server.createPayer()).startPayment();
        await expect(payer.getPayment(payment)).rejects.toMatchObject({ code: "not_found" });
    });
});
