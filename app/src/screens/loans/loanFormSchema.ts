import { amountField, defineTypedField } from "@seedhi/core/api/fields";
import type { LoanCategory } from "@seedhi/core/api/lenders";
import { loanRequestSchema, validateLoanLimits } from "@seedhi/core/api/loans";
import { parsePercent, parseWholeNumber } from "@seedhi/core/rules/input/number";
import { LOAN_LIMITS, type LoanSize } from "@seedhi/core/rules/loans/limits";
import * as z from "zod";
import { incomeFormSchema } from "../offers/incomeFormSchema";

/** The starting values of the request form and the offer calculator. */
export const TYPICAL_LOAN_SIZES: Record<LoanCategory, LoanSize> = {
    personal: { amount: 3_00_000_00, tenureMonths: 36 },
    micro: { amount: 25_000_00, tenureMonths: 12 },
    business: { amount: 10_00_000_00, tenureMonths: 36 },
    home: { amount: 40_00_000_00, tenureMonths: 240 },
    balance_transfer: { amount: 5_00_000_00, tenureMonths: 36 },
};

const currentLoanSchema = z.object({
    ratePct: defineTypedField(parsePercent, z.number()),
    remainingMonths: defineTypedField(
        parseWholeNumber,
        z
            .int()
            .min(1, "remaining_months")
            .max(LOAN_LIMITS.home.maxTenureMonths, "remaining_months"),
    ),
    foreclosureCharge: amountField,
});

export const loanFormSchema = incomeFormSchema.extend({
    request: loanRequestSchema
        .extend({ tenureMonths: defineTypedField(parseWholeNumber, z.int()) })
        .superRefine(validateLoanLimits),
    currentLoan: currentLoanSchema.optional(),
});

export type LoanFormValues = z.input<typeof loanFormSchema>;

export function getLoanDefaults(category: LoanCategory): Omit<LoanFormValues, "income"> {
    if (category !== "balance_transfer") {
        return {
            request: {
                category,
                amount: "",
                tenureMonths: String(TYPICAL_LOAN_SIZES[category].tenureMonths),
            },
        };
    }
    return {
        request: { category, transferCategory: "personal", amount: "", tenureMonths: "" },
        currentLoan: { ratePct: "", remainingMonths: "", foreclosureCharge: "" },
    };
}
