import type { SubscriptionStatus } from "../api/subscription";
import { addCalendarDays, type CalendarDate } from "./calendar";

const PLAN_DAYS = 30;
const GRACE_DAYS = 7;
const RENEWAL_NOTICE_DAYS = 3;

export interface SubscriptionPeriod {
    /** The last day that is paid for. */
    periodEnd: CalendarDate;
    isCancelled: boolean;
}

/** The last day on which a `past_due` subscription has access. */
export function getGraceEnd(periodEnd: CalendarDate): CalendarDate {
    return addCalendarDays(periodEnd, GRACE_DAYS);
}

/** The first day on which a period can be renewed. Until then a second purchase is a mistake. */
export function getRenewalStart(periodEnd: CalendarDate): CalendarDate {
    return addCalendarDays(periodEnd, -RENEWAL_NOTICE_DAYS);
}

/** An early renewal keeps the remaining days, and a late one is not charged for the grace days. */
export function extendPeriodEnd(
    periodEnd: CalendarDate | undefined,
    today: CalendarDate,
): CalendarDate {
    return addCalendarDays(periodEnd && periodEnd > today ? periodEnd : today, PLAN_DAYS);
}

function getStatus(
    { periodEnd, isCancelled }: SubscriptionPeriod,
    today: CalendarDate,
): SubscriptionStatus {
    if (today <= periodEnd) return isCancelled ? "cancelled" : "active";
    return !isCancelled && today <= getGraceEnd(periodEnd) ? "past_due" : "expired";
}

/** Derives the entitlement from the date, so that no job has to expire a subscription. */
export function evaluateSubscription(period: SubscriptionPeriod | undefined, today: CalendarDate) {
    const status = period ? getStatus(period, today) : "none";
    return {
        status,
        periodEnd: period?.periodEnd ?? null,
        hasAccess: status !== "none" && status !== "expired",
        canPurchase: !period || period.isCancelled || today >= getRenewalStart(period.periodEnd),
    };
}
