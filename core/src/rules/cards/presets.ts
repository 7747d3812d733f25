import type { SpendCategory, SpendProfile } from "../../api/cardSpend";
import { convertRupeesToPaise } from "../money";

/** Builds a profile, with no merchant and no UPI spend, from monthly amounts in rupees. */
export function createSpendProfile(rupees: Partial<Record<SpendCategory, number>>): SpendProfile {
    const monthlySpend = Object.fromEntries(
        Object.entries(rupees).map(([category, amount]) => [
            category,
            convertRupeesToPaise(amount),
        ]),
    );
    return { monthlySpend, merchantSpend: [], upiSpend: {} };
}

export const SPEND_PRESETS = {
    starter: createSpendProfile({
        online: 3000,
        groceries: 2000,
        dining: 2000,
        utilities: 1000,
        entertainment: 500,
        other: 1500,
    }),
    everyday: createSpendProfile({
        online: 7000,
        groceries: 5000,
        dining: 3000,
        fuel: 2000,
        travel: 2000,
        utilities: 2000,
        entertainment: 1000,
        other: 3000,
    }),
    family: createSpendProfile({
        online: 10_000,
        groceries: 12_000,
        dining: 4000,
        fuel: 5000,
        travel: 3000,
        utilities: 5000,
        entertainment: 1000,
        insurance: 3000,
        education: 7000,
        other: 5000,
    }),
    traveller: createSpendProfile({
        online: 12_000,
        groceries: 6000,
        dining: 10_000,
        fuel: 3000,
        travel: 30_000,
        utilities: 3000,
        entertainment: 2000,
        international: 15_000,
        other: 9000,
    }),
};
export type SpendPresetName = keyof typeof SPEND_PRESETS;

export const DEFAULT_SPEND_PROFILE = SPEND_PRESETS.everyday;
