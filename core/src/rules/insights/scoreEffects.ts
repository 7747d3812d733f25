import type { PointRange } from "../../api/insights";
import type { Projection, SimulationEffect } from "../../api/simulations";
import { MAX_SCORE, MIN_SCORE } from "../score/scoreBand";

export type EffectReason = SimulationEffect["reason"];

const ENQUIRY_RANGE: PointRange = { low: -15, high: -5 };

export const EFFECT_RANGES: Record<EffectReason, PointRange> = {
    pay_down_crosses_threshold: { low: 10, high: 40 },
    pay_down: { low: 0, high: 10 },
    card_enquiry: ENQUIRY_RANGE,
    loan_enquiry: ENQUIRY_RANGE,
    missed_payment: { low: -100, high: -50 },
    closure: { low: -10, high: 0 },
    closure_crosses_threshold: { low: -40, high: -10 },
};

/** Effects add up, and each end of the range is then clamped to the score's bounds. */
export function projectScore(baseScore: number, reasons: EffectReason[]): Projection {
    const effects = reasons.map((reason) => ({ reason, ...EFFECT_RANGES[reason] }));
    const projectBound = (bound: keyof PointRange) => {
        const score = effects.reduce((total, effect) => total + effect[bound], baseScore);
        return Math.min(MAX_SCORE, Math.max(MIN_SCORE, score));
    };
    return {
        baseScore,
        projectedLow: projectBound("low"),
        projectedHigh: projectBound("high"),
        effects,
    };
}

export function getPointRange({ baseScore, projectedLow, projectedHigh }: Projection): PointRange {
    return { low: projectedLow - baseScore, high: projectedHigh - baseScore };
}
