import type { Paise } from "../money";

/**
 * A rate is an integer fraction of this scale. The factor 3 makes rates quoted for each ₹150 exact,
 * and spend multiplied by a rate is a safe integer for yearly rewards of up to ₹3 crore.
 */
export const RATE_SCALE = 3_000_000;

/** Paise multiplied by `RATE_SCALE`. */
export type ScaledPaise = number;

/** Returns the rate at which `spend` earns `reward`. Both have the same unit. */
export function calculateRate(reward: number, spend: number): number {
    return Math.round((reward * RATE_SCALE) / spend);
}

export function convertPercentToRate(percent: number): number {
    return calculateRate(percent, 100);
}

/** Rounds to two decimals, for display. */
export function convertRateToPercent(rate: number): number {
    return Math.round((rate * 10_000) / RATE_SCALE) / 100;
}

export function roundToPaise(amount: ScaledPaise): Paise {
    return Math.round(amount / RATE_SCALE);
}
