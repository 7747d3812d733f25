import type { Insight } from "@seedhi/core/api/insights";
import { describeInsight } from "@seedhi/core/locales/describeInsight";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import InsightRows from "./InsightRows";

interface InsightStepProps {
    insight: Insight;
}

export default function InsightStep({ insight }: InsightStepProps) {
    const { i18n } = useTranslation();
    const { step, paymentRows, estimate, caution } = describeInsight(i18n, insight);
    return (
        <View className="gap-2 rounded-xl bg-inset p-3">
            <AppText weight="semibold">{step}</AppText>
            <InsightRows rows={paymentRows} />
            {estimate !== null && (
                <View className="flex-row items-center gap-2">
                    <Icon icon={TrendingUp} tone="positive" size={16} />
                    <AppText variant="meta" weight="semibold" tone="positive" className="flex-1">
                        {estimate}
                    </AppText>
                </View>
            )}
            {caution !== null && (
                <AppText variant="meta" tone="warning">
                    {caution}
                </AppText>
            )}
        </View>
    );
}
