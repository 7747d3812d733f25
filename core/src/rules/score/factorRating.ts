import type { Factor } from "../../api/creditReport";
import type { ScoreFactors } from "../../api/score";
import { UTILISATION_THRESHOLD_PCT } from "./utilisation";

export type FactorRating = "good" | "fair" | "poor" | "unknown";

const MIN_ON_TIME_PCT = { good: 100, fair: 95 };
const MIN_CREDIT_AGE_MONTHS = { good: 60, fair: 24 };
const MIN_UTILISATION_PCT = { fair: UTILISATION_THRESHOLD_PCT, poor: 50 };
const MIN_ENQUIRY_COUNT = { fair: 2, poor: 4 };

function rateHigherAsBetter(
    value: number | null,
    minimums: { good: number; fair: number },
): FactorRating {
    if (value === null) return "unknown";
    if (value >= minimums.good) return "good";
    return value >= minimums.fair ? "fair" : "poor";
}

function rateLowerAsBetter(
    value: number | null,
    minimums: { fair: number; poor: number },
): FactorRating {
    if (value === null) return "unknown";
    if (value >= minimums.poor) return "poor";
    return value >= minimums.fair ? "fair" : "good";
}

/** Never `poor`: a narrow mix is no reason to borrow. */
function rateMix(mix: ScoreFactors["mix"]): FactorRating {
    const groupCount = Object.values(mix).filter((accountCount) => accountCount > 0).length;
    if (groupCount === 0) return "unknown";
    return groupCount > 1 ? "good" : "fair";
}

/** The thresholds are Seedhi's own. Bureaus do not publish theirs. */
export function rateFactor(factor: Factor, factors: ScoreFactors): FactorRating {
    switch (factor) {
        case "payment_history":
            return rateHigherAsBetter(factors.paymentHistory.onTimePct, MIN_ON_TIME_PCT);
        case "utilisation":
            return rateLowerAsBetter(factors.utilisationPct, MIN_UTILISATION_PCT);
        case "credit_age":
            return rateHigherAsBetter(factors.creditAgeMonths, MIN_CREDIT_AGE_MONTHS);
        case "enquiries":
            return rateLowerAsBetter(factors.enquiries6m, MIN_ENQUIRY_COUNT);
        case "mix":
            return rateMix(factors.mix);
    }
}
