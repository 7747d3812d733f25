import type { Card, CardSummary, TopRate } from "../../api/cards";
import type { CardKeyFacts, Merchant } from "../../api/cardTerms";
import { addGst } from "../money";
import { convertRateToPercent } from "./rate";
import { getHighestRate, isConditionalRule, isGeneralRule } from "./rewardRule";
import { getMerchantKey } from "./spend";

function findTopRate({ terms: { rewards } }: Card): TopRate | null {
    const [rule] = [rewards.baseRule, ...rewards.rules]
        .filter((candidate) => !isConditionalRule(candidate) && getHighestRate(candidate) > 0)
        .sort((left, right) => getHighestRate(right) - getHighestRate(left));
    if (!rule) return null;

    const percent = convertRateToPercent(getHighestRate(rule));
    const [category] = rule.categories;
    const [merchant] = rule.merchants;
    if (isGeneralRule(rule)) return { scope: "general", percent };
    if (category) return { scope: "category", percent, category };
    if (merchant) return { scope: "merchant", percent, merchantName: merchant.name };
    return { scope: "upi", percent };
}

export function summarizeCard(card: Card): CardSummary {
    const { id, name, issuerId, issuerName, types, audience, imageUrl, minDeposit, terms } = card;
    return {
        id,
        name,
        issuerId,
        issuerName,
        types,
        audience,
        imageUrl,
        minDeposit,
        isLifetimeFree: terms.fees.joiningFee === 0 && terms.fees.annualFee === 0,
        annualFeeWithGst: addGst(terms.fees.annualFee),
        redemptionBrand: terms.rewards.redemptionBrand,
        topRate: findTopRate(card),
    };
}

export function buildKeyFacts({ terms, minDeposit, verifiedOn }: Card): CardKeyFacts {
    const { joiningFee, annualFee, ...otherFees } = terms.fees;
    return {
        ...otherFees,
        joiningFeeWithGst: addGst(joiningFee),
        annualFeeWithGst: addGst(annualFee),
        minDeposit,
        verifiedOn,
    };
}

/** Returns each merchant that a rule of `cards` names, the most often named first. */
export function listRewardedMerchants(cards: Card[]): Merchant[] {
    const tallies = new Map<string, { merchant: Merchant; ruleCount: number }>();
    const rules = cards.flatMap(({ terms }) => terms.rewards.rules);
    for (const merchant of rules.flatMap(({ merchants }) => merchants)) {
        const key = getMerchantKey(merchant.name, merchant.category);
        tallies.set(key, { merchant, ruleCount: (tallies.get(key)?.ruleCount ?? 0) + 1 });
    }
    return [...tallies.values()]
        .sort((left, right) => right.ruleCount - left.ruleCount)
        .map(({ merchant }) => merchant);
}
