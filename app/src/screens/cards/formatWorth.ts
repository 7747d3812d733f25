import { formatRupees, PAISE_PER_RUPEE, type Paise } from "@seedhi/core/rules/money";

/** Formats a headline value in whole rupees. Rounding down never overstates it. */
export function formatWorth(amount: Paise): string {
    return formatRupees(Math.floor(amount / PAISE_PER_RUPEE) * PAISE_PER_RUPEE);
}
