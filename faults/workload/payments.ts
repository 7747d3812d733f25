import { randomUUID } from "node:crypto";
import { fetchBillEndpoint, getPaymentEndpoint, payBillEndpoint } from "@seedhi/core/api/bills";
import { createOrderEndpoint, getOrderEndpoint } from "@seedhi/core/api/invest";
import { getRewardBalanceEndpoint, listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { getSubscriptionEndpoint } from "@seedhi/core/api/subscription";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { calculateEarnedPoints, calculatePointsValue } from "@seedhi/core/rules/rewards";
import { extendPeriodEnd } from "@seedhi/core/rules/subscription";
import type { Fulfilment } from "@seedhi/dev-server/standIns/fulfilmentRoutes";
import { startPurchase } from "@seedhi/dev-server/testing/subscriptionDriver";
import { assertEqual } from "../checks/assertEqual";
import { completeCheckout, verifyCharge } from "./checkout";
import type { Operation, SimulatedUser } from "./operation";
import { pollForValue } from "./retry";

const REJECTION_PROBABILITY = 0.1;
// The stand-ins choose their outcome from these values.
const CONSUMER_NUMBER_SUFFIXES = { accepted: "5678", rejected: "0422" };
const ORDER_AMOUNTS = { accepted: 10_000_00, rejected: 11_00_000_00 };

function drawOutcome({ random }: SimulatedUser): "accepted" | "rejected" {
    return random.drawBoolean(REJECTION_PROBABILITY) ? "rejected" : "accepted";
}

function sumPoints(entries: { points: number }[]): number {
    return entries.reduce((total, { points }) => total + points, 0);
}

async function verifyPoints({ call }: SimulatedUser, paymentId: string, expectedPoints: number) {
    const { items } = await call(listRewardEntriesEndpoint, { query: {} });
    const paymentEntries = items.filter((entry) => entry.paymentId === paymentId);
    assertEqual("net points of the payment", sumPoints(paymentEntries), expectedPoints);
    assertEqual("points balance", (await call(getRewardBalanceEndpoint)).balance, sumPoints(items));
}

let billCount = 0;

/** Pays a new bill, redeeming all of the user's points. */
export const payBill: Operation = async (environment, user) => {
    const { call } = user;
    const outcome = drawOutcome(user);
    const consumerNumber = String(++billCount).padStart(6, "0") + CONSUMER_NUMBER_SUFFIXES[outcome];
    const account = { billerId: "kaveri-power", fieldValues: [consumerNumber] };
    const quote = await pollForValue(
        "a bill quote",
        async () => (await call(fetchBillEndpoint, { body: account })).quote,
    );
    const { balance: points } = await call(getRewardBalanceEndpoint);
    if (points > 0) environment.report.addToFigure("Results: bills that redeemed points");
    const { id, charge } = await call(payBillEndpoint, {
        body: { quoteId: quote.id, points },
        idempotencyKey: randomUUID(),
    });
    const { isDeclined } = await completeCheckout(environment, user, charge);

    async function verifyResult(): Promise<void> {
        const payment = await call(getPaymentEndpoint, { params: { id } });
        const posting = environment.partners.openStore<Fulfilment>("postings").get(id);
        const isPaid = payment.charge.status === "paid";
        verifyCharge(environment, payment.charge);
        if (!isDeclined) assertEqual("paid", isPaid, outcome === "accepted");
        assertEqual("amount", charge.amount + calculatePointsValue(points), quote.bill?.amount);
        assertEqual("posted at the biller", posting?.status === "posted", isPaid);
        assertEqual("shown as successful", payment.status === "success", isPaid);
        await verifyPoints(user, id, isPaid ? calculateEarnedPoints(charge.amount) - points : 0);
    }
    return { recordIds: [id, charge.id], verifyResult };
};

export const placeOrder: Operation = async (environment, user) => {
    const outcome = drawOutcome(user);
    const { id, charge } = await user.call(createOrderEndpoint, {
        body: { instrumentId: "mahapath-highways", revision: 1, amount: ORDER_AMOUNTS[outcome] },
        idempotencyKey: randomUUID(),
    });
    const { isDeclined } = await completeCheckout(environment, user, charge);

    async function verifyResult(): Promise<void> {
        const order = await user.call(getOrderEndpoint, { params: { id } });
        const allotment = environment.partners.openStore<Fulfilment>("orders").get(id);
        const isPaid = order.charge.status === "paid";
        verifyCharge(environment, order.charge);
        if (!isDeclined) assertEqual("paid", isPaid, outcome === "accepted");
        assertEqual("allotted at the partner", allotment?.status === "allotted", isPaid);
        assertEqual("shown as active", order.status === "active", isPaid);
    }
    return { recordIds: [id, charge.id], verifyResult };
};

export const buyHealthReport: Operation = async (environment, user) => {
    await pollForValue("a report", async () => (await user.call(getScoreEndpoint)).snapshotId);
    const unpaidCharge = await startPurchase(user);
    const { isDeclined } = await completeCheckout(environment, user, unpaidCharge);

    async function verifyResult(): Promise<void> {
        const { charge, periodEnd } = await user.call(getSubscriptionEndpoint);
        if (!charge) throw new Error(`Charge ${unpaidCharge.id} is missing`);
        verifyCharge(environment, charge);
        if (!isDeclined) assertEqual("charge status", charge.status, "paid");
        const firstPeriodEnd = extendPeriodEnd(
            undefined,
            getIndianDate(new Date(charge.updatedAt)),
        );
        assertEqual("period end", periodEnd, charge.status === "paid" ? firstPeriodEnd : null);
    }
    return { recordIds: [unpaidCharge.id], verifyResult };
};
