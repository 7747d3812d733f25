import { listMerchantUpsides, listSpendTargets } from "@seedhi/core/rules/cards/opportunities";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Meter from "../../../components/Meter";
import Section from "../../../components/Section";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import { formatWorth } from "../formatWorth";
import { joinUniqueNames, useTermLabels } from "../useTermLabels";
import TermRow from "./TermRow";
import type { ValuationProps } from "./valuation";

export default function OpportunitiesSection({ terms, entries }: ValuationProps) {
    const { t } = useTranslation("cards");
    const navigation = useAppNavigation();
    const { describeMilestoneCondition } = useTermLabels();
    const targets = listSpendTargets(terms, entries);
    const upsides = listMerchantUpsides(terms, entries);
    if (targets.length + upsides.length === 0) return null;

    return (
        <Section title={t("opportunities.title")}>
            {targets.map(
                ({ milestone, yearlySpend, yearlyThreshold, monthlyShortfall, yearlyGain }) => (
                    <Card key={milestone ? "milestone" : "waiver"} className="gap-2">
                        <TermRow
                            title={milestone?.description ?? t("facts.waiver")}
                            details={[
                                ...(milestone ? [describeMilestoneCondition(milestone)] : []),
                                t("opportunities.shortfall", { amount: monthlyShortfall }),
                            ]}
                            value={t("opportunities.gain", { worth: formatWorth(yearlyGain) })}
                        />
                        <Meter percent={(100 * yearlySpend) / yearlyThreshold} />
                        <AppText variant="meta" tone="muted">
                            {t("opportunities.progress", { yearlySpend, yearlyThreshold })}
                        </AppText>
                    </Card>
                ),
            )}
            {upsides.length > 0 && (
                <Card className="gap-3">
                    {upsides.map(({ category, merchantNames, yearlyGain }) => (
                        <TermRow
                            key={category}
                            title={joinUniqueNames(merchantNames)}
                            details={[
                                t("opportunities.merchant", {
                                    category: t(`categories.${category}`),
                                }),
                            ]}
                            value={t("opportunities.gain", { worth: formatWorth(yearlyGain) })}
                        />
                    ))}
                    <Button
                        label={t("opportunities.nameMerchants")}
                        variant="secondary"
                        onPress={() => navigation.navigate("Spending")}
                    />
                </Card>
            )}
        </Section>
    );
}
