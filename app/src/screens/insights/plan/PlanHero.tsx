import type { Bureau } from "@seedhi/core/api/creditReport";
import type { Plan } from "@seedhi/core/api/plan";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import GradientCard from "../../../components/GradientCard";
import { useAppNavigation } from "../../../utils/useAppNavigation";

interface PlanHeroProps {
    plan: Plan;
    bureau: Bureau;
}

export default function PlanHero({ plan, bureau }: PlanHeroProps) {
    const { t } = useTranslation(["plan", "credit"]);
    const navigation = useAppNavigation();
    const { snapshotId, monthlyBudget, amountThisMonth, initialAmount, totalAmount, startedAt } =
        plan;
    const clearedAmount = initialAmount - totalAmount;

    return (
        <GradientCard variant="navy" className="gap-1">
            <View className="flex-row items-center gap-3">
                <AppText weight="semibold" tone="inverse" className="flex-1">
                    {t("hero.title")}
                </AppText>
                <Badge label={t(`credit:bureaus.${bureau}`)} tone="inverse" />
            </View>
            <AppText variant="amount" weight="figure" tone="inverse">
                {formatRupees(amountThisMonth)}
            </AppText>
            {clearedAmount > 0 && (
                <View className="my-1 h-1.5 rounded-full bg-white/20">
                    <View
                        className="h-1.5 rounded-full bg-white"
                        style={{ width: `${(100 * clearedAmount) / initialAmount}%` }}
                    />
                </View>
            )}
            <AppText variant="label" weight="regular" tone="inverse">
                {clearedAmount > 0
                    ? t("hero.progress", { amount: clearedAmount, date: startedAt })
                    : t("hero.awaitingReport")}
            </AppText>
            <Button
                label={t("changeBudget")}
                variant="onGradient"
                className="mt-3"
                onPress={() => navigation.navigate("PlanBudget", { snapshotId, monthlyBudget })}
            />
        </GradientCard>
    );
}
