import type { CardWorth } from "../../api/cards";
import type { SpendCategory, SpendProfile } from "../../api/cardSpend";
import type { Milestone } from "../../api/cardTerms";
import type { Paise } from "../money";
import { getCoverage, type CompiledTerms } from "./compileTerms";
import { roundToPaise } from "./rate";
import { listRuleEarnings, type RuleEarning } from "./rewards";
import { listSpendEntries, MONTHS_PER_YEAR, type SpendEntry } from "./spend";

export type CardYear = "first" | "later";

interface CardValue {
    earnings: RuleEarning[];
    /** The sum of `earnings` after the card's total cap, rounded once. */
    reward: Paise;
    forexCost: Paise;
    isFeeWaived: boolean;
    netFirstYear: Paise;
    netYearly: Paise;
}

/** Returns the yearly spend that counts towards a waiver or a milestone. */
export function getQualifyingSpend(
    terms: CompiledTerms,
    entries: SpendEntry[],
    categories: SpendCategory[] | null = null,
): Paise {
    let total = 0;
    for (const entry of entries) {
        const isInScope = categories === null || categories.includes(entry.category);
        if (isInScope && getCoverage(terms, entry).isQualifying) total += entry.yearlyAmount;
    }
    return total;
}

export function getForeignSpend(entries: SpendEntry[]): Paise {
    let total = 0;
    for (const entry of entries)
        if (entry.category === "international") total += entry.yearlyAmount;
    return total;
}

/** Returns the yearly spend at which twelve equal months reach `milestone`. */
export function getYearlyThreshold({ spend, monthCount }: Milestone): Paise {
    return Math.ceil((spend * MONTHS_PER_YEAR) / monthCount);
}

export function isMilestoneReached(
    terms: CompiledTerms,
    entries: SpendEntry[],
    milestone: Milestone,
): boolean {
    return (
        getQualifyingSpend(terms, entries, milestone.categories) >= getYearlyThreshold(milestone)
    );
}

/** Returns how many times a reached milestone pays in `year`. */
export function countAwards({ recurrence, monthCount }: Milestone, year: CardYear): number {
    if (recurrence === "once") return year === "first" ? 1 : 0;
    if (recurrence === "renewal") return year === "later" ? 1 : 0;
    return Math.floor(MONTHS_PER_YEAR / monthCount);
}

export function calculateCardValue(terms: CompiledTerms, entries: SpendEntry[]): CardValue {
    const earnings = listRuleEarnings(terms, entries);
    const uncappedReward = earnings.reduce((total, earning) => total + earning.reward, 0);
    const reward = roundToPaise(Math.min(uncappedReward, terms.totalCap));
    const forexCost = roundToPaise(getForeignSpend(entries) * terms.forexRateWithGst);

    const { waiverSpend } = terms.source.fees;
    const isFeeWaived = waiverSpend !== null && getQualifyingSpend(terms, entries) >= waiverSpend;

    // The joining fee is the first year's fee. A waiver needs a previous year's spend.
    let netFirstYear = reward - forexCost - terms.joiningFeeWithGst;
    let netYearly = reward - forexCost - (isFeeWaived ? 0 : terms.annualFeeWithGst);
    for (const milestone of terms.source.milestones) {
        if (!isMilestoneReached(terms, entries, milestone)) continue;
        netFirstYear += milestone.value * countAwards(milestone, "first");
        netYearly += milestone.value * countAwards(milestone, "later");
    }
    return { earnings, reward, forexCost, isFeeWaived, netFirstYear, netYearly };
}

/** Returns the cards best first. Cards of equal value in every year keep their order. */
export function rankCards(
    cards: readonly { id: string; terms: CompiledTerms }[],
    profile: SpendProfile,
): CardWorth[] {
    const entries = listSpendEntries(profile);
    return cards
        .map(({ id, terms }) => {
            const { netYearly, netFirstYear } = calculateCardValue(terms, entries);
            return { id, netYearly, netFirstYear };
        })
        .sort(
            (left, right) =>
                right.netYearly - left.netYearly || right.netFirstYear - left.netFirstYear,
        );
}
