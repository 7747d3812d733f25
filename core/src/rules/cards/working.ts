import type { Milestone, RewardRule } from "../../api/cardTerms";
import type { Paise } from "../money";
import {
    calculateCardValue,
    countAwards,
    getForeignSpend,
    isMilestoneReached,
    type CardYear,
} from "./cardValue";
import { getCoverage, type CompiledTerms } from "./compileTerms";
import { roundToPaise } from "./rate";
import type { RuleEarning } from "./rewards";
import type { SpendEntry } from "./spend";

export interface RewardLine {
    kind: "reward";
    rule: RewardRule;
    entries: SpendEntry[];
    /** On the base rule, this includes spend that overflowed the caps of other rules. */
    spend: Paise;
    spendPastCap: Paise;
    amount: Paise;
}

/** One line of the explanation of a card's value. A cost has a negative `amount`. */
export type WorkingLine =
    | RewardLine
    | { kind: "no_reward" | "upi_unsupported"; entries: SpendEntry[]; amount: 0 }
    | { kind: "milestone"; milestone: Milestone; awardCount: number; amount: Paise }
    | { kind: "forex_markup"; spend: Paise; amount: Paise }
    | { kind: "total_cap" | "joining_fee" | "annual_fee" | "fee_waiver"; amount: Paise };

// Each line is the step in the rounded running total, so the lines add up to the rounded sum.
function listRewardLines(
    terms: CompiledTerms,
    entries: SpendEntry[],
    earnings: RuleEarning[],
    cappedReward: Paise,
): WorkingLine[] {
    const lines: WorkingLine[] = [];
    let runningTotal = 0;
    const largestFirst = [...earnings].sort((left, right) => right.reward - left.reward);
    for (const { rule, spend, spendPastCap, reward } of largestFirst) {
        const ruleIndex = terms.rules.indexOf(rule);
        lines.push({
            kind: "reward",
            rule: rule.source,
            entries: entries.filter((entry) => getCoverage(terms, entry).ruleIndex === ruleIndex),
            spend,
            spendPastCap,
            amount: roundToPaise(runningTotal + reward) - roundToPaise(runningTotal),
        });
        runningTotal += reward;
    }
    const excess = roundToPaise(runningTotal) - cappedReward;
    if (excess > 0) lines.push({ kind: "total_cap", amount: -excess });
    return lines;
}

function listUnrewardedLines(terms: CompiledTerms, entries: SpendEntry[]): WorkingLine[] {
    const unrewarded = entries.filter((entry) => getCoverage(terms, entry).ruleIndex === null);
    const unpayable = unrewarded.filter(({ isUpi }) => isUpi && !terms.source.acceptsUpi);
    const payable = unrewarded.filter((entry) => !unpayable.includes(entry));

    const lines: WorkingLine[] = [];
    if (payable.length > 0) lines.push({ kind: "no_reward", entries: payable, amount: 0 });
    if (unpayable.length > 0)
        lines.push({ kind: "upi_unsupported", entries: unpayable, amount: 0 });
    return lines;
}

function listMilestoneLines(
    terms: CompiledTerms,
    entries: SpendEntry[],
    year: CardYear,
): WorkingLine[] {
    return terms.source.milestones.flatMap((milestone) => {
        const awardCount = countAwards(milestone, year);
        if (awardCount === 0 || !isMilestoneReached(terms, entries, milestone)) return [];
        return { kind: "milestone", milestone, awardCount, amount: milestone.value * awardCount };
    });
}

/** Returns the card's net value in `year`, and the lines that add up to it. */
export function explainCardValue(
    terms: CompiledTerms,
    entries: SpendEntry[],
    year: CardYear,
): { lines: WorkingLine[]; total: Paise } {
    const value = calculateCardValue(terms, entries);
    const lines = [
        ...listRewardLines(terms, entries, value.earnings, value.reward),
        ...listUnrewardedLines(terms, entries),
        ...listMilestoneLines(terms, entries, year),
    ];
    if (value.forexCost > 0)
        lines.push({
            kind: "forex_markup",
            spend: getForeignSpend(entries),
            amount: -value.forexCost,
        });
    if (year === "first" && terms.joiningFeeWithGst > 0)
        lines.push({ kind: "joining_fee", amount: -terms.joiningFeeWithGst });
    if (year === "later" && terms.annualFeeWithGst > 0) {
        lines.push({ kind: "annual_fee", amount: -terms.annualFeeWithGst });
        if (value.isFeeWaived) lines.push({ kind: "fee_waiver", amount: terms.annualFeeWithGst });
    }
    return { lines, total: year === "first" ? value.netFirstYear : value.netYearly };
}
