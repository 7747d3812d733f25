import type { CardTerms, RewardRule } from "@seedhi/core/api/cardTerms";
import {
    getHighestRate,
    isConditionalRule,
    isGeneralRule,
} from "@seedhi/core/rules/cards/rewardRule";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import { formatRuleRate, joinUniqueNames, useTermLabels } from "../useTermLabels";
import TermRow, { type TermText } from "./TermRow";

interface RewardsSectionProps {
    terms: CardTerms;
}

export default function RewardsSection({ terms }: RewardsSectionProps) {
    const { t } = useTranslation("cards");
    const labels = useTermLabels();
    const { unit, baseRule, rules, excludedCategories, totalCap } = terms.rewards;
    const highestFirst = [...rules].sort(
        (left, right) => getHighestRate(right) - getHighestRate(left),
    );

    function describeScope(rule: RewardRule): string {
        const { categories, merchants, upiCategories } = rule;
        if (isGeneralRule(rule)) return t(rule === baseRule ? "rules.base" : "rules.mostSpending");
        if (categories.length === 0 && upiCategories.length > 0) return t("rules.upi");
        return joinUniqueNames([
            ...categories.map((category) => t(`categories.${category}`)),
            ...merchants.map(({ name }) => name),
        ]);
    }

    function describeRule(rule: RewardRule): TermText {
        const limits = [...labels.describeSlabs(rule), ...labels.describeCap(rule)];
        if (isConditionalRule(rule))
            return { title: rule.label, details: [...limits, t("rules.notCounted")] };

        // Hotels and flights on one portal differ only in the issuer's name for each rule.
        const title = describeScope(rule);
        const isAmbiguous = rules.some((other) => other !== rule && describeScope(other) === title);
        return { title, details: isAmbiguous ? [rule.label, ...limits] : limits };
    }

    return (
        <Section title={t("rules.title")}>
            <Card className="gap-3">
                {[...highestFirst, baseRule].map((rule, index) => (
                    <TermRow key={index} {...describeRule(rule)} value={formatRuleRate(rule)} />
                ))}
                {excludedCategories.length > 0 && (
                    <TermRow
                        title={t("rules.excluded")}
                        details={[labels.describeCategories(excludedCategories)]}
                        value="0%"
                        valueTone="muted"
                    />
                )}
                {totalCap && (
                    <TermRow
                        title={t("rules.totalCap", {
                            period: labels.describePeriod(totalCap.monthCount),
                        })}
                        value={formatRupees(totalCap.amount)}
                    />
                )}
            </Card>
            {terms.milestones.length > 0 && (
                <Card className="gap-3">
                    {terms.milestones.map((milestone, index) => (
                        <TermRow
                            key={index}
                            title={milestone.description}
                            details={[labels.describeMilestoneCondition(milestone)]}
                            value={formatRupees(milestone.value)}
                        />
                    ))}
                </Card>
            )}
            {unit && unit.value > 0 && (
                <AppText variant="meta" tone="muted">
                    {t("rules.unitValue", unit)}
                </AppText>
            )}
        </Section>
    );
}
