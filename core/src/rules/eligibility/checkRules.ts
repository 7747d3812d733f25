import type {
    Applicant,
    EmploymentType,
    Policy,
    RuleResult,
    RuleStatus,
} from "../../api/eligibility";
import type { CalendarDate } from "../calendar";
import { PAISE_PER_RUPEE, type Paise } from "../money";
import { calculateExcessEmis, calculateFoirPct, type Obligations } from "./chance";

function getStatus(isMet: boolean): RuleStatus {
    return isMet ? "met" : "not_met";
}

function checkRange(actual: number | null, min: number | null, max: number | null): RuleStatus {
    return actual === null
        ? "unknown"
        : getStatus(actual >= (min ?? 0) && actual <= (max ?? Infinity));
}

function checkScore({ criteria, isSecured }: Policy, { credit }: Applicant): RuleResult | null {
    const min = criteria.minScore;
    if (min === null || isSecured) return null;
    if (!credit) return { rule: "score", status: "unknown", actual: null, min };
    const actual = credit.score;
    return { rule: "score", status: getStatus(actual !== null && actual >= min), actual, min };
}

function checkAge({ criteria }: Policy, { age }: Applicant): RuleResult | null {
    const { minAge: min, maxAge: max } = criteria;
    if (min === null && max === null) return null;
    return { rule: "age", status: checkRange(age, min, max), actual: age, min, max };
}

function listMonthlyMinimum(employmentType: EmploymentType, yearlyIncome: Paise | null) {
    if (yearlyIncome === null) return [];
    return [
        { employmentType, min: Math.ceil(yearlyIncome / 12 / PAISE_PER_RUPEE) * PAISE_PER_RUPEE },
    ];
}

function checkIncome({ criteria, source }: Policy, applicant: Applicant): RuleResult | null {
    const minimums = [
        ...listMonthlyMinimum("salaried", criteria.minYearlyIncomeSalaried),
        ...listMonthlyMinimum("self_employed", criteria.minYearlyIncomeSelfEmployed),
    ];
    if (minimums.length === 0) return null;

    const { employmentType, monthlyIncome: actual } = applicant;
    const result = { rule: "income", actual, employmentType, minimums } as const;
    const minimum = minimums.find((entry) => entry.employmentType === employmentType);
    if (minimum) return { ...result, status: checkRange(actual, minimum.min, null) };
    const isEmploymentExcluded = source === "lender" && employmentType !== null;
    return { ...result, status: isEmploymentExcluded ? "not_met" : "unknown" };
}

function checkBusinessAge({ criteria }: Policy, applicant: Applicant): RuleResult | null {
    const min = criteria.minBusinessYears;
    const { employmentType, businessYears: actual } = applicant;
    const mayBeSelfEmployed = employmentType === null || employmentType === "self_employed";
    if (min === null || !mayBeSelfEmployed) return null;
    return { rule: "business_age", status: checkRange(actual, min, null), actual, min };
}

function checkPincode({ isPincodeServed }: Policy, { pincode }: Applicant): RuleResult | null {
    if (isPincodeServed === null) return null;
    return {
        rule: "pincode",
        status: pincode === null ? "unknown" : getStatus(isPincodeServed),
        actual: pincode,
    };
}

function checkRecentCount(
    rule: "enquiries" | "late_payments",
    max: number | null,
    actual: number | null = null,
    endDates: CalendarDate[] = [],
): RuleResult | null {
    if (max === null) return null;
    const failsUntil = endDates[endDates.length - max - 1] ?? null;
    return { rule, status: checkRange(actual, null, max), actual, max, failsUntil };
}

function checkFoir(max: number | null, obligations: Obligations | null): RuleResult | null {
    if (max === null) return null;
    if (!obligations) return { rule: "foir", status: "unknown", actual: null, max, excessEmis: 0 };
    const excessEmis = calculateExcessEmis(obligations, max);
    return {
        rule: "foir",
        status: getStatus(excessEmis === 0),
        actual: calculateFoirPct(obligations),
        max,
        excessEmis,
    };
}

/** Returns a result for each rule that the policy has. `obligations` is null while unknown. */
export function checkRules(
    policy: Policy,
    applicant: Applicant,
    obligations: Obligations | null,
): RuleResult[] {
    const { maxEnquiries, maxLatePayments, maxFoirPct } = policy.criteria;
    const { enquiryCount, enquiryEndDates, latePaymentEndDates } = applicant.credit ?? {};
    return [
        checkScore(policy, applicant),
        checkAge(policy, applicant),
        checkIncome(policy, applicant),
        checkBusinessAge(policy, applicant),
        checkPincode(policy, applicant),
        checkRecentCount("enquiries", maxEnquiries, enquiryCount, enquiryEndDates),
        checkRecentCount(
            "late_payments",
            maxLatePayments,
            latePaymentEndDates?.length,
            latePaymentEndDates,
        ),
        checkFoir(maxFoirPct, obligations),
    ].filter((result) => result !== null);
}
