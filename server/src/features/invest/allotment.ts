import { ApiError } from "@seedhi/core/api/errors";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Allotment, InvestmentPlatform } from "../../partners/invest";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { handleEvent } from "../../platform/events";
import { enqueueJob } from "../../platform/jobs";
import { chargeFailed, chargePaid, chargeRefunded } from "../payments/events";
import { definePollQueue, handlePolling } from "../payments/polling";
import { requestRefund } from "../payments/service";
import { getUser, getUserForUpdate } from "../profile/users";
import { investmentOrders, type OrderRow } from "./tables";

const allotmentQueue = definePollQueue("invest-allot");

export function requireInvestmentPlatform({ partners }: Context): InvestmentPlatform {
    if (!partners.invest || !partners.payments) throw new ApiError("invest_unavailable");
    return partners.invest;
}

async function getOrderRow({ db }: Context, orderId: string): Promise<OrderRow> {
    return getOnlyRow(
        await db.select().from(investmentOrders).where(eq(investmentOrders.id, orderId)),
    );
}

/** Returns undefined when the charge does not belong to an order. */
async function updateOrder(
    { db }: Context,
    chargeId: string,
    changes: Partial<OrderRow>,
): Promise<OrderRow | undefined> {
    const [order] = await db
        .update(investmentOrders)
        .set(changes)
        .where(eq(investmentOrders.chargeId, chargeId))
        .returning();
    return order;
}

function logRefundedAllotment({ log }: Context, orderId: string): void {
    log.error({ orderId }, "Order is allotted although its charge is refunded");
}

async function requestAllotment(
    context: Context,
    { id, userId, instrument, principal, chargeId, sharedAt }: OrderRow,
): Promise<Allotment> {
    const platform = requireInvestmentPlatform(context);
    const { profile, phone } = await getUser(context, userId);
    // The account's purge has erased the investor's details.
    if (!profile) return platform.cancelOrder(id);

    if (!sharedAt) await updateOrder(context, chargeId, { sharedAt: context.clock.now() });
    return platform.placeOrder(id, {
        instrumentId: instrument.id,
        amount: principal,
        ytmPct: instrument.ytmPct,
        tenureMonths: instrument.tenureMonths,
        investor: {
            name: profile.nameOnPan ?? profile.name,
            dob: profile.dob,
            pan: profile.pan,
            mobile: phone,
        },
    });
}

async function applyAllotment(
    transaction: Context,
    orderId: string,
    allotment: Allotment,
): Promise<void> {
    const { status, chargeId } = await getOrderRow(transaction, orderId);
    if (status === "refunded" && allotment.status === "allotted")
        logRefundedAllotment(transaction, orderId);
    if (status !== "pending") return;

    if (allotment.status === "rejected") {
        await updateOrder(transaction, chargeId, { status: "failed", nextPollAt: null });
        await requestRefund(transaction, chargeId);
    } else if (allotment.status === "allotted") {
        const { startDate, reference: partnerRef } = allotment;
        await updateOrder(transaction, chargeId, {
            status: "active",
            startDate,
            partnerRef,
            nextPollAt: null,
        });
    }
}

async function pollAllotment(context: Context, orderId: string): Promise<void> {
    const order = await getOrderRow(context, orderId);
    if (order.status !== "pending") return;

    const allotment = await requestAllotment(context, order);
    await runInTransaction(context, async (transaction) => {
        await getUserForUpdate(transaction, order.userId);
        await applyAllotment(transaction, orderId, allotment);
    });
}

export const allotmentJobHandlers = handlePolling(allotmentQueue, investmentOrders, pollAllotment);

export const chargeEventHandlers = [
    handleEvent(chargePaid, async (transaction, { chargeId, userId }) => {
        const order = await updateOrder(transaction, chargeId, {
            status: "pending",
            nextPollAt: transaction.clock.now(),
        });
        if (order) await enqueueJob(transaction, allotmentQueue, { id: order.id, userId });
    }),
    handleEvent(chargeFailed, async (transaction, { chargeId }) => {
        await updateOrder(transaction, chargeId, { status: "failed" });
    }),
    handleEvent(chargeRefunded, async (transaction, { chargeId }) => {
        const order = await updateOrder(transaction, chargeId, {
            status: "refunded",
            nextPollAt: null,
        });
        if (order?.partnerRef) logRefundedAllotment(transaction, order.id);
    }),
];
