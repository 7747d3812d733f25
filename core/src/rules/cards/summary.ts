import type { Card, CardSummary } from "../../api/cards";
import type { CardKeyFacts, Merchant } from "../../api/cardTerms";
import { addGst } from "../money";
import { getMerchantKey } from "./spend";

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
