import type { LoanTerms } from "@seedhi/core/api/loans";

/** ₹50,000 to ₹40,00,000 over 12 to 84 months, at 12% with a 1% fee. */
export function buildLoanTerms(overrides: Partial<LoanTerms> = {}): LoanTerms {
    return {
        minAmount: 50_000_00,
        maxAmount: 40_00_000_00,
        minTenureMonths: 12,
        maxTenureMonths: 84,
        minRatePct: 12,
        maxRatePct: 12,
        feePct: 1,
        minFee: 0,
        maxFee: null,
        hasInstantDisbursal: false,
        transferCategory: null,
        ...overrides,
    };
}
