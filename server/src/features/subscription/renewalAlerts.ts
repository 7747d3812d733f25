import { addCalendarDays, getIndianDate, getStartOfIndianDay } from "@seedhi/core/rules/calendar";
import { getGraceEnd, getRenewalStart } from "@seedhi/core/rules/subscription";
import type { Context } from "../../context";
import { cancelAlerts, createAlert } from "../alerts/service";
import { loadPurchases } from "./store";

/** Nothing is debited automatically, so alerts offer renewal before and after the period's end. */
export async function rescheduleRenewalAlerts(transaction: Context, userId: string): Promise<void> {
    await cancelAlerts(transaction, {
        userId,
        kinds: ["subscription_ending", "subscription_past_due"],
    });
    const { period } = await loadPurchases(transaction, userId);
    const today = getIndianDate(transaction.clock.now());
    if (!period || period.isCancelled || period.periodEnd < today) return;

    const { periodEnd, chargeId: dedupeKey } = period;
    await createAlert(transaction, {
        userId,
        dedupeKey,
        kind: "subscription_ending",
        values: { periodEnd },
        dueAt: getStartOfIndianDay(getRenewalStart(periodEnd)),
    });
    await createAlert(transaction, {
        userId,
        dedupeKey,
        kind: "subscription_past_due",
        values: { accessEnd: getGraceEnd(periodEnd) },
        dueAt: getStartOfIndianDay(addCalendarDays(periodEnd, 1)),
    });
}
