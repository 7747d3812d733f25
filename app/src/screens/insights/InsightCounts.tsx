import type { Insight } from "@seedhi/core/api/insights";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import { TINT_CLASSES } from "../../theme/colors";
import { getInsightTone } from "./insightTone";

const GROUPS = [
    { name: "high", tone: "negative" },
    { name: "med", tone: "warning" },
    { name: "strength", tone: "positive" },
] as const;

interface InsightCountsProps {
    insights: Insight[];
}

export default function InsightCounts({ insights }: InsightCountsProps) {
    const { t } = useTranslation("insights");
    return (
        <View className="flex-row gap-2">
            {GROUPS.map((group) => {
                const count = insights.filter(
                    (insight) => getInsightTone(insight) === group.tone,
                ).length;
                const tone = count > 0 ? group.tone : "muted";
                return (
                    <View
                        key={group.name}
                        accessible
                        className={`flex-1 items-center rounded-2xl px-1 py-2.5 ${count > 0 ? TINT_CLASSES[tone] : "bg-card shadow-row"}`}
                    >
                        <AppText variant="title" weight="figure" tone={tone}>
                            {count}
                        </AppText>
                        <AppText
                            variant="meta"
                            weight="semibold"
                            tone={tone}
                            className="text-center"
                        >
                            {t(`severities.${group.name}`)}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}
