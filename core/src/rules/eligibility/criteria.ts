import type { Paise } from "../money";

/** Only criteria that the `lender` supplied can pre-qualify a user. */
export type CriteriaSource = "lender" | "indicative";

/** A product's thresholds. Null means that the product has no such rule. */
export interface Criteria {
    minScore: number | null;
    minAge: number | null;
    maxAge: number | null;
    /** A lender that sets only one of the two incomes accepts only that employment type. */
    minYearlyIncomeSalaried: Paise | null;
    minYearlyIncomeSelfEmployed: Paise | null;
    /** Applies to self-employed users only. */
    minBusinessYears: number | null;
    /** Counted over the last six months. */
    maxEnquiries: number | null;
    /** Counted over the last twelve months. */
    maxLatePayments: number | null;
    /** Fixed obligations to income ratio: existing EMIs plus the new EMI, over monthly income. */
    maxFoirPct: number | null;
    minCreditLimit: Paise | null;
    minDeposit: Paise | null;
}

export const EMPTY_CRITERIA: Criteria = {
    minScore: null,
    minAge: null,
    maxAge: null,
    minYearlyIncomeSalaried: null,
    minYearlyIncomeSelfEmployed: null,
    minBusinessYears: null,
    maxEnquiries: null,
    maxLatePayments: null,
    maxFoirPct: null,
    minCreditLimit: null,
    minDeposit: null,
};
