import type { Order } from "@seedhi/core/api/invest";
import { calculateHoldingTotals } from "@seedhi/core/rules/invest/holdingTotals";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import GradientCard from "../../components/GradientCard";

interface HoldingsSummaryProps {
    holdings: Order[];
}

export default function HoldingsSummary({ holdings }: HoldingsSummaryProps) {
    const { t } = useTranslation("invest");
    const { principal, value } = calculateHoldingTotals(holdings);
    if (value === 0) return null;

    return (
        <View className="mb-2">
            <GradientCard variant="navy" className="gap-1">
                <AppText weight="semibold" tone="inverse">
                    {t("holdings.value")}
                </AppText>
                <AppText
                    variant="hero"
                    tone="inverse"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    className="mt-3"
                >
                    {formatRupees(value)}
                </AppText>
                <AppText tone="inverse">
                    {t("holdings.breakdown", { principal, interest: value - principal })}
                </AppText>
            </GradientCard>
        </View>
    );
}
