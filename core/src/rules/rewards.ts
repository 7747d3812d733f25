import { PAISE_PER_RUPEE, type Paise } from "./money";

/** The smallest charge that a payment partner accepts. Points never cover this part of a bill. */
export const MIN_CHARGE_AMOUNT: Paise = PAISE_PER_RUPEE;

export const REWARD_RULE = {
    amountPerPoint: 100 * PAISE_PER_RUPEE,
    minPoints: 1,
    maxPoints: 100,
    pointValue: 10,
};

/** `chargedAmount` is the part of a bill that was paid in money. */
export function calculateEarnedPoints(chargedAmount: Paise): number {
    const { amountPerPoint, minPoints, maxPoints } = REWARD_RULE;
    return Math.min(Math.max(Math.floor(chargedAmount / amountPerPoint), minPoints), maxPoints);
}

export function calculatePointsValue(points: number): Paise {
    return points * REWARD_RULE.pointValue;
}

export function calculateRedeemablePoints(balance: number, billAmount: Paise): number {
    const coverablePoints = Math.floor((billAmount - MIN_CHARGE_AMOUNT) / REWARD_RULE.pointValue);
    return Math.max(0, Math.min(balance, coverablePoints));
}
