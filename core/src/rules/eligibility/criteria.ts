import type { Policy } from "../../api/eligibility";

export type CriteriaSource = Policy["source"];
export type Criteria = Policy["criteria"];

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
