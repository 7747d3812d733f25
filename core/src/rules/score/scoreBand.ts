export const MIN_SCORE = 300;
export const MAX_SCORE = 900;

/** In ascending order. Each band ends where the next begins. */
export const SCORE_BANDS = [
    { band: "poor", minScore: MIN_SCORE },
    { band: "fair", minScore: 650 },
    { band: "good", minScore: 700 },
    { band: "very_good", minScore: 750 },
    { band: "excellent", minScore: 800 },
] as const;

export type ScoreBand = (typeof SCORE_BANDS)[number]["band"];

export function getScoreBand(score: number): ScoreBand {
    return SCORE_BANDS.filter(({ minScore }) => score >= minScore).pop()?.band ?? "poor";
}
