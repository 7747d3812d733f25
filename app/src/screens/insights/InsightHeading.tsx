import type { Insight } from "@seedhi/core/api/insights";
import { describeInsight } from "@seedhi/core/locales/describeInsight";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";
import { FACTOR_ICONS } from "../shared/factorIcons";
import { getInsightTone } from "./insightTone";

interface InsightHeadingProps {
    insight: Insight;
    trailingIcon: LucideIcon;
}

export default function InsightHeading({ insight, trailingIcon }: InsightHeadingProps) {
    const { i18n } = useTranslation();
    const { factor, severity, title, subject } = describeInsight(i18n, insight);
    const tone = getInsightTone(insight);

    return (
        <View className="flex-row gap-3">
            <IconTile icon={FACTOR_ICONS[insight.factor]} tone={tone} />
            <View className="flex-1 justify-center">
                <AppText variant="meta" tone="muted">
                    <AppText variant="meta" weight="semibold" tone={tone}>
                        {severity}
                    </AppText>
                    {` · ${factor}`}
                </AppText>
                <AppText variant="row">{title}</AppText>
                {subject !== null && (
                    <AppText variant="meta" tone="muted">
                        {subject}
                    </AppText>
                )}
            </View>
            <View className="-ml-1 h-11 justify-center">
                <Icon icon={trailingIcon} tone="muted" size={18} />
            </View>
        </View>
    );
}
