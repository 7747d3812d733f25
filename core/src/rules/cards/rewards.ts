import type { Paise } from "../money";
import { getCoverage, type CompiledRule, type CompiledTerms } from "./compileTerms";
import type { ScaledPaise } from "./rate";
import type { SpendEntry } from "./spend";

/** What one rule earns in a year. */
export interface RuleEarning {
    rule: CompiledRule;
    spend: Paise;
    /** The part of `spend` that comes after the cap is reached. */
    spendPastCap: Paise;
    reward: ScaledPaise;
}

function calculateRuleEarning(rule: CompiledRule, spend: Paise, cap: ScaledPaise): RuleEarning {
    let reward = 0;
    let slabStart = 0;
    for (const { upTo, rate, maxReward } of rule.slabs) {
        if (spend <= slabStart) break;
        const slabReward = Math.min((Math.min(spend, upTo) - slabStart) * rate, maxReward);
        if (reward + slabReward > cap) {
            const spendAtCap = slabStart + Math.ceil((cap - reward) / rate);
            return { rule, spend, spendPastCap: spend - spendAtCap, reward: cap };
        }
        reward += slabReward;
        slabStart = upTo;
    }
    return { rule, spend, spendPastCap: 0, reward };
}

function getRemainingCap({ source, cap }: CompiledRule, earnings: RuleEarning[]): ScaledPaise {
    if (source.capGroup === null) return cap;
    let remainingCap = cap;
    for (const { rule, reward } of earnings)
        if (rule.source.capGroup === source.capGroup) remainingCap -= reward;
    return Math.max(remainingCap, 0);
}

/** Returns one earning for each rule that `entries` reach, before the card's total cap. */
export function listRuleEarnings(terms: CompiledTerms, entries: SpendEntry[]): RuleEarning[] {
    const spendByRule = terms.rules.map(() => 0);
    for (const entry of entries) {
        const { ruleIndex } = getCoverage(terms, entry);
        if (ruleIndex !== null)
            spendByRule[ruleIndex] = (spendByRule[ruleIndex] ?? 0) + entry.yearlyAmount;
    }

    const earnings: RuleEarning[] = [];
    let overflowSpend = 0;
    terms.rules.forEach((rule, ruleIndex) => {
        const isBaseRule = ruleIndex === terms.rules.length - 1;
        const spend = (spendByRule[ruleIndex] ?? 0) + (isBaseRule ? overflowSpend : 0);
        if (spend === 0) return;
        const earning = calculateRuleEarning(rule, spend, getRemainingCap(rule, earnings));
        if (rule.source.earnsBasePastCap) overflowSpend += earning.spendPastCap;
        earnings.push(earning);
    });
    return earnings;
}
