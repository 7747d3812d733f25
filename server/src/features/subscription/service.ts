import { ApiError } from "@seedhi/core/api/errors";
import { isChargeOpen } from "@seedhi/core/api/payments";
import type { Subscription, SubscriptionPlan } from "@seedhi/core/api/subscription";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { evaluateSubscription, extendPeriodEnd } from "@seedhi/core/rules/subscription";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { createResourceOnce } from "../../platform/idempotency";
import type { ChargeEvent } from "../payments/events";
import { refreshCharge } from "../payments/reconciliation";
import { createCharge, describeCharge, requestRefund } from "../payments/service";
import { getActiveUserForUpdate, getUser } from "../profile/users";
import { findLatestSnapshot } from "../score/snapshots";
import { rescheduleRenewalAlerts } from "./renewalAlerts";
import { loadPurchases, updatePurchase } from "./store";
import { subscriptions } from "./tables";

export async function getSubscription(context: Context, userId: string): Promise<Subscription> {
    const { config, clock, partners } = context;
    const { latestCharge, period } = await loadPurchases(context, userId);
    return {
        ...evaluateSubscription(period, getIndianDate(clock.now())),
        externalId: period?.reference ?? null,
        price: partners.payments ? (config.HEALTH_REPORT_PRICE ?? null) : null,
        charge: latestCharge ? describeCharge(latestCharge) : null,
    };
}

/** Returns the id of the charge to pay. An open charge is reused, so that nobody pays twice. */
async function openPurchase(
    transaction: Context,
    userId: string,
    plan: SubscriptionPlan,
): Promise<string> {
    await getActiveUserForUpdate(transaction, userId);
    const { charge, canPurchase, price } = await getSubscription(transaction, userId);
    if (charge && isChargeOpen(charge)) return charge.id;
    if (!canPurchase) throw new ApiError("subscription_already_active");
    if (price === null) throw new ApiError("payments_unavailable");
    if (!(await findLatestSnapshot(transaction, userId)))
        throw new ApiError("credit_report_required");

    const chargeId = await createCharge(transaction, {
        userId,
        purpose: "health_report",
        amount: price,
        description: "Health Report, 30 days",
    });
    await transaction.db.insert(subscriptions).values({ userId, plan, chargeId });
    return chargeId;
}

export async function purchaseSubscription(
    context: Context,
    request: { userId: string; idempotencyKey: string; body: { plan: SubscriptionPlan } },
): Promise<Subscription> {
    const { userId, idempotencyKey, body } = request;
    const chargeId = await createResourceOnce(
        context,
        { userId, idempotencyKey, body, operation: "subscription" },
        (transaction) => openPurchase(transaction, userId, body.plan),
    );
    await refreshCharge(context, userId, chargeId);
    return getSubscription(context, userId);
}

export async function restoreSubscription(context: Context, userId: string): Promise<Subscription> {
    const { latestCharge } = await loadPurchases(context, userId);
    if (latestCharge) await refreshCharge(context, userId, latestCharge.id);
    return getSubscription(context, userId);
}

export function cancelSubscription(context: Context, userId: string): Promise<Subscription> {
    return runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const { period } = await loadPurchases(transaction, userId);
        if (period && !period.isCancelled) {
            await updatePurchase(transaction, period.chargeId, {
                cancelledAt: transaction.clock.now(),
            });
            await rescheduleRenewalAlerts(transaction, userId);
        }
        return getSubscription(transaction, userId);
    });
}

export async function grantPaidPeriod(
    transaction: Context,
    { userId, chargeId, purpose }: ChargeEvent,
): Promise<void> {
    if (purpose !== "health_report") return;
    // A locked account can no longer open the report.
    const { deletionRequestedAt } = await getUser(transaction, userId);
    if (deletionRequestedAt) return requestRefund(transaction, chargeId);

    const { period } = await loadPurchases(transaction, userId);
    const periodEnd = extendPeriodEnd(period?.periodEnd, getIndianDate(transaction.clock.now()));
    await updatePurchase(transaction, chargeId, { periodEnd });
    await rescheduleRenewalAlerts(transaction, userId);
}

export async function revokeRefundedPeriod(
    transaction: Context,
    { userId, chargeId, purpose }: ChargeEvent,
): Promise<void> {
    if (purpose !== "health_report") return;
    await updatePurchase(transaction, chargeId, { periodEnd: null });
    await rescheduleRenewalAlerts(transaction, userId);
}
