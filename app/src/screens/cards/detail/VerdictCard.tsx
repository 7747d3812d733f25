import { calculateCardValue } from "@seedhi/core/rules/cards/cardValue";
import { MONTHS_PER_YEAR, sumYearlySpend } from "@seedhi/core/rules/cards/spend";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import GradientCard from "../../../components/GradientCard";
import { useSpendProfile } from "../../../queries/spendProfile";
import { formatWorth } from "../formatWorth";
import EligibilityVerdict from "./EligibilityVerdict";
import type { ValuationProps } from "./valuation";

interface VerdictCardProps extends ValuationProps {
    cardId: string;
}

/** Answers both of a shopper's questions. The sections below it give the evidence. */
export default function VerdictCard({ cardId, terms, entries }: VerdictCardProps) {
    const { t } = useTranslation("cards");
    const { isDefault } = useSpendProfile();
    const { netYearly, netFirstYear } = calculateCardValue(terms, entries);
    const amount = sumYearlySpend(entries) / MONTHS_PER_YEAR;

    return (
        <GradientCard variant="navy" className="gap-4">
            <View accessible>
                <AppText variant="label" weight="regular" tone="inverse">
                    {t("verdict.earnQuestion")}
                </AppText>
                <AppText variant="amount" tone="inverse">
                    {formatWorth(netYearly)}
                </AppText>
                <AppText variant="meta" tone="inverse">
                    {t(isDefault ? "verdict.typicalBasis" : "verdict.ownBasis", { amount })}
                </AppText>
                {netFirstYear !== netYearly && (
                    <AppText variant="meta" weight="semibold" tone="inverse">
                        {t("verdict.firstYear", { worth: formatWorth(netFirstYear) })}
                    </AppText>
                )}
            </View>
            <View className="h-px bg-white/15" />
            <View>
                <AppText variant="label" weight="regular" tone="inverse">
                    {t("verdict.takeQuestion")}
                </AppText>
                <EligibilityVerdict cardId={cardId} />
            </View>
        </GradientCard>
    );
}
