import type { RuleResult } from "../../api/eligibility";
import type { OffersOverview } from "../../api/offers";
import type { Paise } from "../money";

const MAX_SCORE_GAP = 50;
const MAX_EXCESS_COUNT = 2;
const MIN_INCOME_RATIO = 0.8;

/** Returns the lender's monthly minimum for the user's employment type. */
export function findIncomeMinimum({
    minimums,
    employmentType,
}: Extract<RuleResult, { rule: "income" }>): Paise | undefined {
    return minimums.find((minimum) => minimum.employmentType === employmentType)?.min;
}

/** True when a single rule blocks the product, and by a gap that the user can close. */
export function isNearMiss(
    [result, ...otherResults]: RuleResult[],
    existingEmis: Paise | null,
): boolean {
    if (result?.status !== "not_met" || result.actual === null || otherResults.length > 0)
        return false;

    switch (result.rule) {
        case "score":
            return result.min - result.actual <= MAX_SCORE_GAP;
        case "enquiries":
        case "late_payments":
            return result.actual - result.max <= MAX_EXCESS_COUNT;
        case "age":
        case "business_age":
            return result.min === result.actual + 1;
        case "income":
            return result.actual >= (findIncomeMinimum(result) ?? Infinity) * MIN_INCOME_RATIO;
        case "foir":
            return result.excessEmis <= (existingEmis ?? 0);
        case "pincode":
            return false;
    }
}

/** Lists the cards that only the score blocks, and whose minimum is at most `projectedScore`. */
export function listCardsWithinReach({ unmatchedCards }: OffersOverview, projectedScore: number) {
    return unmatchedCards.flatMap(({ blockingRules: [result, ...otherResults], ...card }) =>
        result?.rule === "score" && otherResults.length === 0 && result.min <= projectedScore
            ? [{ ...card, minScore: result.min }]
            : [],
    );
}

/** Lists the pre-qualified cards whose minimum is above `projectedScore`. */
export function listOffersAtRisk({ offers }: OffersOverview, projectedScore: number) {
    return offers.filter(
        ({ status, minScore }) => status === "pre_qualified" && (minScore ?? 0) > projectedScore,
    );
}
