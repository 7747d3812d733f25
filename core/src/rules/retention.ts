import type { Paise } from "./money";

/** Records that outlive an account's deletion, with the years for which each is kept. */
export const RETENTION_YEARS = {
    consent_records: 7,
    lender_applications: 5,
    payment_records: 8,
    investment_records: 8,
} as const;

export type RetentionCategory = keyof typeof RETENTION_YEARS;

/** Money that is still in motion. Its records are kept until it settles. */
export interface OpenItem {
    kind: "payment" | "refund" | "holding";
    title: string;
    reference: string;
    amount: Paise;
}
