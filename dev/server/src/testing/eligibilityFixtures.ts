import type { Applicant, Policy } from "@seedhi/core/api/eligibility";
import { EMPTY_CRITERIA, type Criteria } from "@seedhi/core/rules/eligibility/criteria";

/** A salaried 36-year-old with ₹1,00,000 a month, no EMIs and a clean report. */
export function buildTestApplicant({
    score = 720,
    ...overrides
}: Partial<Applicant> & { score?: number | null } = {}): Applicant {
    return {
        age: 36,
        pincode: "560001",
        employmentType: "salaried",
        monthlyIncome: 1_00_000_00,
        businessYears: null,
        existingEmis: 0,
        credit: { score, enquiryCount: 0, enquiryEndDates: [], latePaymentEndDates: [] },
        ...overrides,
    };
}

/** A lender's policy for an unsecured product that is sold at every pincode. */
export function buildTestPolicy(
    criteria: Partial<Criteria> = {},
    overrides: Partial<Policy> = {},
): Policy {
    return {
        source: "lender",
        criteria: { ...EMPTY_CRITERIA, ...criteria },
        isSecured: false,
        isPincodeServed: null,
        ...overrides,
    };
}
