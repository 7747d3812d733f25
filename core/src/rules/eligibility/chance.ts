import type { Chance } from "../../api/eligibility";
import type { Paise } from "../money";

export const HIGH_CHANCE_BAND = { chance: "high", maxFoirPct: 40, minScore: 750 } as const;
export const MEDIUM_CHANCE_BAND = { chance: "medium", maxFoirPct: 55, minScore: 680 } as const;

const CHANCE_ORDER = ["high", "medium", "low", null];

export interface Obligations {
    /** Existing EMIs plus the new one. */
    totalEmis: Paise;
    monthlyIncome: Paise;
}

/** Rounds up to one decimal, so that a ratio just above a limit never reads as the limit. */
export function calculateFoirPct({ totalEmis, monthlyIncome }: Obligations): number | null {
    return monthlyIncome === 0 ? null : Math.ceil((totalEmis * 1000) / monthlyIncome) / 10;
}

/** Returns the monthly amount by which EMIs exceed `maxFoirPct` of income, or 0. */
export function calculateExcessEmis(
    { totalEmis, monthlyIncome }: Obligations,
    maxFoirPct: number,
): Paise {
    const maxEmis = Math.floor((monthlyIncome * Math.round(maxFoirPct * 100)) / 10_000);
    return Math.max(0, totalEmis - maxEmis);
}

export function rateChance(score: number | null, obligations: Obligations): Chance {
    const band = [HIGH_CHANCE_BAND, MEDIUM_CHANCE_BAND].find(
        ({ minScore, maxFoirPct }) =>
            score !== null &&
            score >= minScore &&
            calculateExcessEmis(obligations, maxFoirPct) === 0,
    );
    return band?.chance ?? "low";
}

/** Sorts the best chance first and an unknown chance last. */
export function compareChances(a: Chance | null, b: Chance | null): number {
    return CHANCE_ORDER.indexOf(a) - CHANCE_ORDER.indexOf(b);
}
