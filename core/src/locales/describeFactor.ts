import type { TFunction } from "i18next";
import type { Factor } from "../api/creditReport";
import type { ScoreFactors } from "../api/score";
import { rateFactor } from "../rules/score/factorRating";
import type { Translator } from "./translator";

/** Rounds down, so that a value just under a threshold never reads as the threshold. */
export function formatWholePercent(percent: number): string {
    return `${Math.floor(percent)}%`;
}

function formatMonthCount(t: TFunction<"credit">, monthCount: number): string {
    const years = t("duration.years", { count: Math.floor(monthCount / 12) });
    const months = t("duration.months", { count: monthCount % 12 });
    if (monthCount < 12) return months;
    return monthCount % 12 === 0 ? years : `${years} ${months}`;
}

function formatFactorValue(
    t: TFunction<"credit">,
    factor: Factor,
    factors: ScoreFactors,
): string | null {
    const {
        paymentHistory: { onTimePct },
        utilisationPct,
        creditAgeMonths,
        enquiries6m,
        mix,
    } = factors;
    switch (factor) {
        case "payment_history":
            return onTimePct === null ? null : formatWholePercent(onTimePct);
        case "utilisation":
            return utilisationPct === null ? null : formatWholePercent(utilisationPct);
        case "credit_age":
            return creditAgeMonths === null ? null : formatMonthCount(t, creditAgeMonths);
        case "enquiries":
            return String(enquiries6m);
        case "mix":
            return String(mix.cards + mix.securedLoans + mix.unsecuredLoans + mix.other);
    }
}

/** The texts of one factor, shared by the app and the PDF. */
export function describeFactor(translator: Translator, factor: Factor, factors: ScoreFactors) {
    const t = translator.getFixedT(null, "credit");
    const value = formatFactorValue(t, factor, factors);
    return {
        name: t(`factors.${factor}.name`),
        value: value ?? "–",
        caption: value === null ? t("notReported") : t(`factors.${factor}.caption`),
        rating: t(`ratings.${rateFactor(factor, factors)}`),
    };
}
