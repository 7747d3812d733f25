import type { CalendarDate } from "./calendar";
import type { Paise } from "./money";

/** The purge is promised within this many days of a deletion request. */
export const PURGE_DEADLINE_DAYS = 30;

/** Outlasts the retries of a lender's withdrawal notice, and leaves time to retry a failed purge. */
export const PURGE_DELAY_DAYS = 7;

/**
 * Records that outlive an account's deletion, with the years for which each is kept. This drives
 * the deletion screen and the purge, and a test compares it with docs/privacy.md.
 */
export const RETENTION_YEARS = {
    consent_records: 7,
    lender_applications: 5,
    payment_records: 8,
    investment_records: 8,
} as const;

export type RetentionCategory = keyof typeof RETENTION_YEARS;

export const RETENTION_CATEGORIES = Object.keys(RETENTION_YEARS) as RetentionCategory[];

export const OPEN_ITEM_KINDS = ["payment", "refund", "holding"] as const;

/** An unsettled payment, refund or holding. No retention period starts while one exists. */
export interface OpenItem {
    kind: (typeof OPEN_ITEM_KINDS)[number];
    title: string;
    reference: string;
    amount: Paise;
}

/**
 * Returns the last day on which `category` is kept. Periods are whole Indian financial years
 * (April to March) after the one that contains `startDate`, as for books of account.
 */
export function getRetentionEndDate(
    category: RetentionCategory,
    startDate: CalendarDate,
): CalendarDate {
    const calendarYear = Number(startDate.slice(0, 4));
    const financialYearEnd = startDate > `${calendarYear}-03-31` ? calendarYear + 1 : calendarYear;
    return `${financialYearEnd + RETENTION_YEARS[category]}-03-31`;
}
