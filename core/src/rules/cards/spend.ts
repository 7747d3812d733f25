import { SPEND_CATEGORIES, type SpendCategory, type SpendProfile } from "../../api/cardSpend";
import { sumAmounts, type Paise } from "../money";

export const MONTHS_PER_YEAR = 12;

/** A part of a spend profile that one reward rule covers entirely. */
export interface SpendEntry {
    category: SpendCategory;
    /** The index of `category` in `SPEND_CATEGORIES`. */
    categoryIndex: number;
    merchant: string | null;
    merchantKey: string | null;
    isUpi: boolean;
    yearlyAmount: Paise;
}

export function getMerchantKey(merchantName: string, category: SpendCategory): string {
    return `${category}:${merchantName.toLowerCase()}`;
}

export function getTotalMonthlySpend({ monthlySpend }: SpendProfile): Paise {
    return sumAmounts(Object.values(monthlySpend));
}

export function sumYearlySpend(entries: SpendEntry[]): Paise {
    return sumAmounts(entries.map(({ yearlyAmount }) => yearlyAmount));
}

/** Splits each category into its merchants, its UPI payments and the remainder. */
export function listSpendEntries(profile: SpendProfile): SpendEntry[] {
    return SPEND_CATEGORIES.flatMap((category, categoryIndex) => {
        const createEntry = (amount: Paise, merchant: string | null, isUpi: boolean) => ({
            category,
            categoryIndex,
            merchant,
            merchantKey: merchant === null ? null : getMerchantKey(merchant, category),
            isUpi,
            yearlyAmount: amount * MONTHS_PER_YEAR,
        });
        const merchantParts = profile.merchantSpend.filter((part) => part.category === category);
        const merchantAmount = sumAmounts(merchantParts.map(({ amount }) => amount));
        const upiAmount = profile.upiSpend[category] ?? 0;
        const remainder = (profile.monthlySpend[category] ?? 0) - merchantAmount - upiAmount;
        return [
            ...merchantParts.map(({ amount, merchant }) => createEntry(amount, merchant, false)),
            createEntry(upiAmount, null, true),
            createEntry(remainder, null, false),
        ].filter(({ yearlyAmount }) => yearlyAmount > 0);
    });
}
