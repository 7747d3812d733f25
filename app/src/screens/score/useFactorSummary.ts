import type { Factor } from "@seedhi/core/api/creditReport";
import type { ScoreFactors } from "@seedhi/core/api/score";
import { describeFactor } from "@seedhi/core/locales/describeFactor";
import { rateFactor, type FactorRating } from "@seedhi/core/rules/score/factorRating";
import { useTranslation } from "react-i18next";
import type { Tone } from "../../theme/colors";

const RATING_TONES: Record<FactorRating, Tone> = {
    good: "positive",
    fair: "warning",
    poor: "negative",
    unknown: "muted",
};

export function getFactorTone(factor: Factor, factors: ScoreFactors): Tone {
    return RATING_TONES[rateFactor(factor, factors)];
}

export function useFactorSummary(factor: Factor, factors: ScoreFactors) {
    const { i18n } = useTranslation();
    return { ...describeFactor(i18n, factor, factors), tone: getFactorTone(factor, factors) };
}
