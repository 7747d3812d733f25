import type { LoanCategory } from "../../api/lenders";
import type { Paise } from "../money";

interface LoanLimits {
    minAmount: Paise;
    maxAmount: Paise;
    minTenureMonths: number;
    maxTenureMonths: number;
}

export interface LoanSize {
    amount: Paise;
    tenureMonths: number;
}

/** No request and no product of a category may go beyond these. */
export const LOAN_LIMITS: Record<Exclude<LoanCategory, "balance_transfer">, LoanLimits> = {
    personal: {
        minAmount: 1_000_00,
        maxAmount: 50_00_000_00,
        minTenureMonths: 6,
        maxTenureMonths: 84,
    },
    micro: { minAmount: 1_000_00, maxAmount: 2_00_000_00, minTenureMonths: 6, maxTenureMonths: 36 },
    business: {
        minAmount: 1_000_00,
        maxAmount: 5_00_00_000_00,
        minTenureMonths: 6,
        maxTenureMonths: 120,
    },
    home: {
        minAmount: 1_000_00,
        maxAmount: 50_00_00_000_00,
        minTenureMonths: 6,
        maxTenureMonths: 360,
    },
};

export function listExceededLimits(
    limits: LoanLimits,
    { amount, tenureMonths }: LoanSize,
): (keyof LoanSize)[] {
    const fields: (keyof LoanSize)[] = [];
    if (amount < limits.minAmount || amount > limits.maxAmount) fields.push("amount");
    if (tenureMonths < limits.minTenureMonths || tenureMonths > limits.maxTenureMonths)
        fields.push("tenureMonths");
    return fields;
}
