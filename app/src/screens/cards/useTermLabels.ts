import type { SpendCategory } from "@seedhi/core/api/cardSpend";
import type { LoungeAccess, Milestone, RewardRule } from "@seedhi/core/api/cardTerms";
import { convertRateToPercent } from "@seedhi/core/rules/cards/rate";
import { MONTHS_PER_YEAR, type SpendEntry } from "@seedhi/core/rules/cards/spend";
import { PAISE_PER_RUPEE } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";

export function joinUniqueNames(names: string[]): string {
    return [...new Set(names)].join(", ");
}

/** Formats a rule's rate as `5%`, or its slabs as `2–7%`. */
export function formatRuleRate({ slabs }: RewardRule): string {
    const percents = slabs.map(({ rate }) => convertRateToPercent(rate));
    return `${[...new Set([Math.min(...percents), Math.max(...percents)])].join("–")}%`;
}

/** Puts a card's terms into the user's language. */
export function useTermLabels() {
    const { t } = useTranslation("cards");

    function describePeriod(monthCount: number): string {
        return monthCount === MONTHS_PER_YEAR
            ? t("period.year")
            : t("period.months", { count: monthCount });
    }

    function describeCategories(categories: SpendCategory[]): string {
        return joinUniqueNames(categories.map((category) => t(`categories.${category}`)));
    }

    function describeEntry({ category, merchant, isUpi }: SpendEntry): string {
        const name = t(`categories.${category}`);
        return merchant ?? (isUpi ? t("rules.byUpi", { name }) : name);
    }

    function describeSlabs({ slabs, monthCount }: RewardRule): string[] {
        if (slabs.length === 1) return [];
        const period = describePeriod(monthCount);
        return slabs.map(({ upTo, rate }) => {
            const percent = convertRateToPercent(rate);
            return upTo === null
                ? t("rules.lastSlab", { percent })
                : t("rules.slab", { percent, amount: upTo, period });
        });
    }

    function describeCap({ cap, capGroup, monthCount }: RewardRule): string[] {
        if (cap === null) return [];
        const values = { amount: cap, period: describePeriod(monthCount) };
        return [t(capGroup === null ? "rules.cap" : "rules.sharedCap", values)];
    }

    function describeMilestoneCondition({
        spend,
        monthCount,
        recurrence,
        categories,
    }: Milestone): string {
        if (spend === 0)
            return t(recurrence === "renewal" ? "milestones.onRenewal" : "milestones.onJoining");
        if (spend <= PAISE_PER_RUPEE) return t("milestones.onFirstPurchase");
        const values = { amount: spend, period: describePeriod(monthCount) };
        const condition = t(
            recurrence === "once" ? "milestones.once" : "milestones.recurring",
            values,
        );
        return categories ? `${condition} (${describeCategories(categories)})` : condition;
    }

    function describeLounge(lounge: LoungeAccess | null): string {
        if (lounge === null) return t("facts.none");
        const count = lounge.yearlyVisitCount;
        const visits = count === null ? t("benefits.unlimited") : t("benefits.visits", { count });
        return lounge.requiresSpend ? t("benefits.withMinimumSpend", { visits }) : visits;
    }

    return {
        describePeriod,
        describeCategories,
        describeEntry,
        describeSlabs,
        describeCap,
        describeMilestoneCondition,
        describeLounge,
    };
}
