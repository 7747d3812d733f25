import { calculatePointsValue } from "@seedhi/core/rules/rewards";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import GradientCard from "../../components/GradientCard";
import Icon from "../../components/Icon";
import { useRewardBalance } from "../../queries/rewards";

interface RewardCardProps {
    /** Marks the card as the content of a button. */
    hasChevron?: boolean;
}

export default function RewardCard({ hasChevron = false }: RewardCardProps) {
    const { t } = useTranslation("rewards");
    const balance = useRewardBalance();

    function describeBalance(): string {
        if (!balance) return t("pitch");
        return balance < 0
            ? t("negativeBalance")
            : t("worth", { amount: calculatePointsValue(balance) });
    }

    return (
        <GradientCard variant="navy" className="min-h-40 justify-between gap-2">
            <View className="flex-row items-center gap-2">
                <Icon icon={Gift} tone="inverse" size={18} />
                <AppText weight="semibold" tone="inverse" className="flex-1">
                    {t("title")}
                </AppText>
                {hasChevron && <Icon icon={ChevronRight} tone="inverse" />}
            </View>
            <View className="gap-1">
                <AppText variant={balance === undefined ? "title" : "hero"} tone="inverse">
                    {balance === undefined ? t("onEveryBill") : t("points", { count: balance })}
                </AppText>
                <AppText tone="inverse">{describeBalance()}</AppText>
            </View>
        </GradientCard>
    );
}
