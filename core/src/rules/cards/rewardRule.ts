import type { RewardRule } from "../../api/cardTerms";

const MAX_SPECIFIC_CATEGORY_COUNT = 5;

/** Returns an uncapped rule with one slab that covers nothing until `overrides` says what. */
export function createRewardRule(rate: number, overrides: Partial<RewardRule>): RewardRule {
    return {
        label: "",
        categories: [],
        merchants: [],
        upiCategories: [],
        slabs: [{ upTo: null, rate, maxReward: null }],
        monthCount: 1,
        cap: null,
        capGroup: null,
        earnsBasePastCap: false,
        ...overrides,
    };
}

export function getInitialRate({ slabs }: RewardRule): number {
    return slabs[0]?.rate ?? 0;
}

export function getHighestRate({ slabs }: RewardRule): number {
    return Math.max(...slabs.map(({ rate }) => rate));
}

/** True when a rule covers too many categories to be described by them. */
export function isGeneralRule({ categories }: RewardRule): boolean {
    return categories.length > MAX_SPECIFIC_CATEGORY_COUNT;
}

export function isConditionalRule({ categories, merchants, upiCategories }: RewardRule): boolean {
    return categories.length + merchants.length + upiCategories.length === 0;
}
