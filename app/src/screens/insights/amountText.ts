import { formatRupees, type Paise } from "@seedhi/core/rules/money";

/** Formats `amount` for an amount field, which draws its own rupee sign. */
export function formatAmountText(amount: Paise): string {
    return formatRupees(amount).replace("₹", "");
}
