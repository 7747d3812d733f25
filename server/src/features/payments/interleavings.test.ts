import { DAY_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { formatDecimalRupees, sumAmounts } from "@seedhi/core/rules/money";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getPayment } from "../bills/history";
import { getOrder } from "../invest/holdings";
import { getRewardBalance } from "../rewards/service";
import { rewardEntries } from "../rewards/tables";
import { refreshCharge } from "./reconciliation";
import { charges } from "./tables";

const server = await startMoneyServer();
const { context } = server;
const partnerCharges = server.openStore("charges");

const ROUND_COUNT = 40;
const PARALLEL_STEP_COUNT = 4;
const EXPECTED_ERROR_CODES = [
    "points_not_redeemable",
    "bill_payment_pending",
    "bill_already_paid",
    "bill_quote_expired",
    "idempotency_key_reused",
];

/** What the payment partner can do next, with late collection and its own refunds included. */
const NEXT_STATUSES = {
    created: ["paid", "paid", "paid", "declined", "processing"],
    processing: ["paid", "declined"],
    declined: ["paid", "declined"],
    paid: ["paid", "paid", "paid", "refunded"],
};

const selectItem = (items, choice) => items[choice % items.length];

async function runWorker() {
    for (const name of ["payments-poll", "bills-post", "invest-allot"])
        await server.runScheduledJob(`${name}-sweep`);
    const errors = await server.runQueuedJobs({ allowFailures: true });
    expect(errors.filter(({ name }) => name !== "PartnerError")).toEqual([]);
}

async function createScenario() {
    const payer = await server.createPayer();
    const quoteIds = await Promise.all(
        Array.from({ length: 16 }, (_, index) =>
            payer.fetchQuoteId("kaveri-power", [
                `${100000 + index}${index % 4 === 0 ? "0422" : "5678"}`,
            ]),
        ),
    );
    const purchases = new Map();
    const events = [];
    const selectChargeId = (choice) =>
        selectItem([...purchases.values()].slice(-6), choice)?.charge.id;
    const deliverEvent = ({ id, ...event }) =>
        controlCharge(server.standInUrl, id, { ...event, updatesCharge: false });

    async function recordPurchase(request) {
        await request.then(
            (purchase) => purchases.set(purchase.id, purchase),
            (error) => expect(EXPECTED_ERROR_CODES).toContain(error.code),
        );
    }
    function advanceCharge(choice, statusChoice) {
        const charge = partnerCharges.get(selectChargeId(choice));
        if (!NEXT_STATUSES[charge?.status]) return;
        charge.status = selectItem(NEXT_STATUSES[charge.status], statusChoice);
        events.push({ id: charge.id, status: charge.status });
    }
    const startPayment = (choice, pointsChoice) =>
        recordPurchase(
            payer.startPayment(
                { quoteId: selectItem(quoteIds, choice), points: selectItem([0, 7], pointsChoice) },
                `key-${choice % 32}`,
            ),
        );

    const steps = [
        startPayment,
        startPayment,
        (choice) =>
            recordPurchase(
                payer.startOrder(
                    "aangan-housing",
                    selectItem([10_000_00, 11_00_000_00], choice),
                    `order-${choice % 6}`,
                ),
            ),
        advanceCharge,
        advanceCharge,
        advanceCharge,
        (choice) => events.length > 0 && deliverEvent(selectItem(events, choice)),
        (choice) =>
            purchases.size > 0 &&
            deliverEvent({ id: selectChargeId(choice), status: "paid", amount: "1.00" }).catch(
                (error) => expect(error.message).toContain("404"),
            ),
        (choice) =>
            purchases.size > 0 && refreshCharge(context, payer.userId, selectChargeId(choice)),
        (choice) =>
            server.failingPartnerPaths.add(
                selectItem(["/payments/api", "/bills/api", "/invest/api"], choice),
            ),
        () => server.failingPartnerPaths.clear(),
        () => server.clock.advanceTime(MINUTE_MS / 2),
        runWorker,
    ];
    return { payer, purchases, events, steps, deliverEvent };
}

async function settleScenario({ events, deliverEvent }) {
    server.failingPartnerPaths.clear();
    for (const charge of partnerCharges.values())
        if (charge.status === "processing") charge.status = "paid";
    // Only a refund that the partner starts depends on its event. Polling finds every other result.
    for (const event of events) if (event.status === "refunded") await deliverEvent(event);
    for (let count = 0; count < 2; count++) {
        server.clock.advanceTime(3 * DAY_MS);
        await runWorker();
    }
}

async function expectAgreement({ payer: { userId }, purchases }) {
    const ledger = await context.db
        .select()
        .from(rewardEntries)
        .where(eq(rewardEntries.userId, userId));
    for (const { id, biller } of purchases.values()) {
        const { charge, status, redeemedPoints } = await (biller ? getPayment : getOrder)(
            context,
            userId,
            id,
        );
        const partnerCharge = partnerCharges.get(charge.id);
        const isDelivered = ["posted", "allotted"].includes(
            server.openStore(biller ? "postings" : "orders").get(id)?.status,
        );
        const netPoints = sumAmounts(
            ledger.filter(({ paymentId }) => paymentId === id).map(({ points }) => points),
        );

        expect(partnerCharge.amount).toBe(formatDecimalRupees(charge.amount));
        if (partnerCharge.status === "paid") {
            expect([status, isDelivered, netPoints]).toEqual(
                biller ? ["success", true, 12 - redeemedPoints] : ["active", true, 0],
            );
        } else if (partnerCharge.status === "refunded") {
            expect([status, charge.status, netPoints]).toEqual(["refunded", "refunded", 0]);
        } else {
            expect([status, isDelivered, netPoints]).toEqual(["failed", false, 0]);
        }
    }
    expect(await getRewardBalance(context, userId)).toBe(
        sumAmounts(ledger.map(({ points }) => points)),
    );
    expect(await context.db.$count(charges, eq(charges.userId, userId))).toBe(purchases.size);
    expect(await context.db.$count(charges)).toBe(partnerCharges.size);
}

test.each([1, 2, 3, 4, 5, 6])(
    "records, partner charges and the ledger agree after the interleaving of seed %i",
    async (seed) => {
        const scenario = await createScenario();
        const choices = fc.tuple(fc.nat(9999), fc.nat(9999), fc.nat(9999));
        const rounds = fc.sample(
            fc.array(choices, { minLength: PARALLEL_STEP_COUNT, maxLength: PARALLEL_STEP_COUNT }),
            { seed, numRuns: ROUND_COUNT, unbiased: true },
        );
        for (const round of rounds) {
            await Promise.all(
                round.map(([stepChoice, ...stepArguments]) =>
                    selectItem(scenario.steps, stepChoice)(...stepArguments),
                ),
            );
        }
        await settleScenario(scenario);

        expect(scenario.purchases.size).toBeGreaterThan(5);
        await expectAgreement(scenario);
    },
);
