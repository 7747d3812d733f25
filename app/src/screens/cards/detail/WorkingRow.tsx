import type { CardTerms } from "@seedhi/core/api/cardTerms";
import { ASSUMED_FOREX_MARKUP_PERCENT } from "@seedhi/core/rules/cards/compileTerms";
import { sumYearlySpend, type SpendEntry } from "@seedhi/core/rules/cards/spend";
import type { RewardLine, WorkingLine } from "@seedhi/core/rules/cards/working";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { getChangeTone } from "../../../theme/colors";
import { formatRuleRate, joinUniqueNames, useTermLabels } from "../useTermLabels";
import TermRow, { type TermText } from "./TermRow";

interface WorkingRowProps {
    line: WorkingLine;
    terms: CardTerms;
}

export default function WorkingRow({ line, terms }: WorkingRowProps) {
    const { t } = useTranslation("cards");
    const labels = useTermLabels();
    const describeEntries = (entries: SpendEntry[]) =>
        joinUniqueNames(entries.map(labels.describeEntry));

    function describeReward({ rule, entries, spend, spendPastCap }: RewardLine): TermText {
        const names = entries.map(labels.describeEntry);
        if (spend > sumYearlySpend(entries)) names.push(t("working.overflow"));
        const details = [
            t("working.spendAtRate", { amount: spend - spendPastCap, rate: formatRuleRate(rule) }),
            ...labels.describeSlabs(rule),
        ];
        if (spendPastCap > 0) {
            const outcome = t(
                rule.earnsBasePastCap ? "working.pastCapBase" : "working.pastCapNothing",
                { amount: spendPastCap },
            );
            details.push(...labels.describeCap(rule), outcome);
        }
        const scope = joinUniqueNames(names);
        if (rule === terms.rewards.baseRule)
            return { title: t("rules.base"), details: [...details, scope] };
        return { title: scope, details };
    }

    function describeLine(): TermText {
        switch (line.kind) {
            case "reward":
                return describeReward(line);
            case "no_reward":
            case "upi_unsupported":
                return {
                    title: describeEntries(line.entries),
                    details: [t(`working.${line.kind}`, { amount: sumYearlySpend(line.entries) })],
                };
            case "milestone": {
                const { milestone, awardCount } = line;
                const details = [labels.describeMilestoneCondition(milestone)];
                if (awardCount > 1)
                    details.push(`${awardCount} × ${formatRupees(milestone.value)}`);
                return { title: milestone.description, details };
            }
            case "forex_markup": {
                const percent = terms.fees.forexMarkupPercent ?? ASSUMED_FOREX_MARKUP_PERCENT;
                return {
                    title: t("facts.forex"),
                    details: [t("working.forex", { percent, amount: line.spend })],
                };
            }
            case "total_cap":
                return { title: t("working.totalCap") };
            case "joining_fee":
                return { title: t("facts.joiningFee") };
            case "annual_fee":
                return { title: t("facts.annualFee") };
            case "fee_waiver":
                return {
                    title: t("working.feeWaived"),
                    details: [t("working.waiverReached", { amount: terms.fees.waiverSpend })],
                };
        }
    }

    const value = `${line.amount > 0 ? "+" : ""}${formatRupees(line.amount)}`;
    return <TermRow {...describeLine()} value={value} valueTone={getChangeTone(line.amount)} />;
}
