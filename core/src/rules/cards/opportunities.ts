import type { SpendCategory } from "../../api/cardSpend";
import type { Merchant, Milestone } from "../../api/cardTerms";
import { PAISE_PER_RUPEE, type Paise } from "../money";
import {
    calculateCardValue,
    countAwards,
    getQualifyingSpend,
    getYearlyThreshold,
} from "./cardValue";
import type { CompiledTerms } from "./compileTerms";
import { getMerchantKey, MONTHS_PER_YEAR, type SpendEntry } from "./spend";

/** A fee waiver or a milestone that the profile does not reach. */
interface SpendTarget {
    /** Null for the fee waiver. */
    milestone: Milestone | null;
    yearlySpend: Paise;
    yearlyThreshold: Paise;
    /** Rounded up to a rupee. */
    monthlyShortfall: Paise;
    yearlyGain: Paise;
}

/** What the card would add if the remainder of `category` were spent at one of `merchantNames`. */
interface MerchantUpside {
    category: SpendCategory;
    merchantNames: string[];
    yearlyGain: Paise;
}

function createTarget(target: Omit<SpendTarget, "monthlyShortfall">): SpendTarget {
    const shortfall = (target.yearlyThreshold - target.yearlySpend) / MONTHS_PER_YEAR;
    return {
        ...target,
        monthlyShortfall: Math.ceil(shortfall / PAISE_PER_RUPEE) * PAISE_PER_RUPEE,
    };
}

function findWaiverTarget(terms: CompiledTerms, entries: SpendEntry[]): SpendTarget | undefined {
    const { waiverSpend } = terms.source.fees;
    const yearlySpend = getQualifyingSpend(terms, entries);
    if (waiverSpend === null || yearlySpend >= waiverSpend || terms.annualFeeWithGst === 0)
        return undefined;
    return createTarget({
        milestone: null,
        yearlySpend,
        yearlyThreshold: waiverSpend,
        yearlyGain: terms.annualFeeWithGst,
    });
}

function findMilestoneTarget(terms: CompiledTerms, entries: SpendEntry[]): SpendTarget | undefined {
    return terms.source.milestones
        .map((milestone) =>
            createTarget({
                milestone,
                yearlySpend: getQualifyingSpend(terms, entries, milestone.categories),
                yearlyThreshold: getYearlyThreshold(milestone),
                yearlyGain: milestone.value * countAwards(milestone, "later"),
            }),
        )
        .sort((left, right) => left.monthlyShortfall - right.monthlyShortfall)
        .find(({ monthlyShortfall, yearlyGain }) => monthlyShortfall > 0 && yearlyGain > 0);
}

/** Returns the unreached fee waiver and the nearest unreached recurring milestone. */
export function listSpendTargets(terms: CompiledTerms, entries: SpendEntry[]): SpendTarget[] {
    const targets = [findWaiverTarget(terms, entries), findMilestoneTarget(terms, entries)];
    return targets.filter((target) => target !== undefined);
}

function moveRemainderToMerchant(
    entries: SpendEntry[],
    { name, category }: Merchant,
): SpendEntry[] {
    return entries.map((entry) =>
        entry.category === category && entry.merchant === null && !entry.isUpi
            ? { ...entry, merchant: name, merchantKey: getMerchantKey(name, category) }
            : entry,
    );
}

/** Returns the best-paying merchants of each category, largest gain first. */
export function listMerchantUpsides(terms: CompiledTerms, entries: SpendEntry[]): MerchantUpside[] {
    const { netYearly } = calculateCardValue(terms, entries);
    const upsides = new Map<SpendCategory, MerchantUpside>();
    for (const merchant of terms.source.rewards.rules.flatMap(({ merchants }) => merchants)) {
        const { name, category } = merchant;
        const movedEntries = moveRemainderToMerchant(entries, merchant);
        const yearlyGain = calculateCardValue(terms, movedEntries).netYearly - netYearly;
        const best = upsides.get(category);
        if (yearlyGain > (best?.yearlyGain ?? 0))
            upsides.set(category, { category, merchantNames: [name], yearlyGain });
        else if (yearlyGain === best?.yearlyGain && !best.merchantNames.includes(name))
            best.merchantNames.push(name);
    }
    return [...upsides.values()].sort((left, right) => right.yearlyGain - left.yearlyGain);
}
