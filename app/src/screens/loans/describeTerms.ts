import type { LoanTerms } from "@seedhi/core/api/loans";
import type { LoanSize } from "@seedhi/core/rules/loans/limits";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import type { TFunction } from "i18next";

const LAKH: Paise = 1_00_000_00;
const CRORE: Paise = 100 * LAKH;

/** Uses lakh or crore only where two decimals state the amount exactly. */
export function formatShortAmount(t: TFunction<"loans">, amount: Paise): string {
    const isExactIn = (unit: Paise) => amount >= unit && amount % (unit / 100) === 0;
    if (isExactIn(CRORE)) return t("crore", { value: amount / CRORE });
    return isExactIn(LAKH) ? t("lakh", { value: amount / LAKH }) : formatRupees(amount);
}

export function describeAmountRange(
    t: TFunction<"loans">,
    { minAmount, maxAmount }: LoanTerms,
): string {
    return t("range", {
        min: formatShortAmount(t, minAmount),
        max: formatShortAmount(t, maxAmount),
    });
}

/** States the range that the lender allows for `field`. */
export function describeLimit(
    t: TFunction<"loans">,
    terms: LoanTerms,
    field: keyof LoanSize,
): string {
    if (field === "amount") return t("limits.amount", { range: describeAmountRange(t, terms) });
    return t("limits.tenure", { min: terms.minTenureMonths, max: terms.maxTenureMonths });
}
