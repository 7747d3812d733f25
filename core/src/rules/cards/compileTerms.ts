import { SPEND_CATEGORIES, UPI_CATEGORIES, type SpendCategory } from "../../api/cardSpend";
import type { CardTerms, RewardRule } from "../../api/cardTerms";
import { addGst, GST_PERCENT, type Paise } from "../money";
import { convertPercentToRate, RATE_SCALE, type ScaledPaise } from "./rate";
import { getInitialRate } from "./rewardRule";
import { getMerchantKey, MONTHS_PER_YEAR, type SpendEntry } from "./spend";

/** The most common markup, and the highest. It stands in for one that is not published. */
export const ASSUMED_FOREX_MARKUP_PERCENT = 3.5;

/** A reward rule whose limits are yearly. A missing limit is `Infinity`. */
export interface CompiledRule {
    source: RewardRule;
    slabs: { upTo: Paise; rate: number; maxReward: ScaledPaise }[];
    cap: ScaledPaise;
}

/** How a card treats one spend entry. */
interface Coverage {
    /** An index into `CompiledTerms.rules`, or null when the spend earns nothing. */
    ruleIndex: number | null;
    /** Whether the spend counts towards the fee waiver and milestones. */
    isQualifying: boolean;
}

/** Everything about a card's value that does not depend on the spend profile. */
export interface CompiledTerms {
    source: CardTerms;
    /** In evaluation order: lowest rate first, and the base rule last. */
    rules: CompiledRule[];
    /** Indexed like `SPEND_CATEGORIES`. */
    categoryCoverage: Coverage[];
    upiCoverage: Coverage[];
    merchantCoverage: Map<string, Coverage>;
    totalCap: ScaledPaise;
    joiningFeeWithGst: Paise;
    annualFeeWithGst: Paise;
    forexRateWithGst: number;
}

const EXCLUDED: Coverage = { ruleIndex: null, isQualifying: false };
const UNREWARDED: Coverage = { ruleIndex: null, isQualifying: true };

// A profile has twelve equal months, so a limit that resets is reached equally in every period.
function convertToYearlyLimit(limit: Paise | null, monthCount: number): Paise {
    return limit === null ? Infinity : (limit * MONTHS_PER_YEAR) / monthCount;
}

function compileRule(source: RewardRule): CompiledRule {
    return {
        source,
        slabs: source.slabs.map(({ upTo, rate, maxReward }) => ({
            upTo: convertToYearlyLimit(upTo, source.monthCount),
            rate,
            maxReward: convertToYearlyLimit(maxReward, source.monthCount) * RATE_SCALE,
        })),
        cap: convertToYearlyLimit(source.cap, source.monthCount) * RATE_SCALE,
    };
}

export function compileTerms(source: CardTerms): CompiledTerms {
    const { fees, acceptsUpi } = source;
    const { baseRule, excludedCategories, totalCap } = source.rewards;
    // Where several rules cover the same spend, the first match is then the one that pays least.
    const specialRules = [...source.rewards.rules].sort(
        (left, right) => getInitialRate(left) - getInitialRate(right),
    );
    const rules = [...specialRules, baseRule];
    const createCoverage = (rule: RewardRule): Coverage => ({
        ruleIndex: rules.indexOf(rule),
        isQualifying: true,
    });
    const findCategoryRule = (category: SpendCategory) =>
        rules.find(({ categories }) => categories.includes(category));

    function resolveCategoryCoverage(category: SpendCategory): Coverage {
        if (excludedCategories.includes(category)) return EXCLUDED;
        const rule = findCategoryRule(category);
        return rule ? createCoverage(rule) : UNREWARDED;
    }

    function resolveUpiCoverage(category: SpendCategory): Coverage {
        const isPayable = acceptsUpi && UPI_CATEGORIES.includes(category);
        if (!isPayable || excludedCategories.includes(category)) return EXCLUDED;
        const upiRule = rules.find(({ upiCategories }) => upiCategories.includes(category));
        if (!upiRule) return EXCLUDED;
        if (upiRule !== baseRule) return createCoverage(upiRule);

        // Terms seldom say whether a category's rate holds on UPI, so only a reduced one does.
        const categoryRule = findCategoryRule(category) ?? baseRule;
        const isReduced = getInitialRate(categoryRule) < getInitialRate(baseRule);
        return createCoverage(isReduced ? categoryRule : baseRule);
    }

    const merchantCoverage = new Map<string, Coverage>();
    for (const rule of specialRules) {
        for (const { name, category } of rule.merchants) {
            const key = getMerchantKey(name, category);
            if (!merchantCoverage.has(key)) merchantCoverage.set(key, createCoverage(rule));
        }
    }

    const markupPercent = fees.forexMarkupPercent ?? ASSUMED_FOREX_MARKUP_PERCENT;
    return {
        source,
        rules: rules.map(compileRule),
        categoryCoverage: SPEND_CATEGORIES.map(resolveCategoryCoverage),
        upiCoverage: SPEND_CATEGORIES.map(resolveUpiCoverage),
        merchantCoverage,
        totalCap: totalCap
            ? convertToYearlyLimit(totalCap.amount, totalCap.monthCount) * RATE_SCALE
            : Infinity,
        joiningFeeWithGst: addGst(fees.joiningFee),
        annualFeeWithGst: addGst(fees.annualFee),
        forexRateWithGst: convertPercentToRate((markupPercent * (100 + GST_PERCENT)) / 100),
    };
}

export function getCoverage(terms: CompiledTerms, entry: SpendEntry): Coverage {
    const merchantCoverage =
        entry.merchantKey === null ? undefined : terms.merchantCoverage.get(entry.merchantKey);
    const coverageByCategory = entry.isUpi ? terms.upiCoverage : terms.categoryCoverage;
    return merchantCoverage ?? coverageByCategory[entry.categoryIndex] ?? EXCLUDED;
}
