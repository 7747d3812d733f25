import { formatRupees, type Paise } from "@seedhi/core/rules/money";

/** Returns the text of an amount field, which draws its own rupee sign. */
export function formatTypedAmount(amount: Paise): string {
    return formatRupees(amount).replace("₹", "");
}
