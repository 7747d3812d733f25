import type { Insight } from "@seedhi/core/api/insights";
import { describeInsight } from "@seedhi/core/locales/describeInsight";
import { UTILISATION_THRESHOLD_PCT } from "@seedhi/core/rules/score/utilisation";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Meter from "../../components/Meter";
import InsightActionButton from "./InsightActionButton";
import InsightHeading from "./InsightHeading";
import InsightRows from "./InsightRows";
import InsightStep from "./InsightStep";
import { getInsightTone } from "./insightTone";
import ProjectedOffers from "./ProjectedOffers";

interface InsightCardProps {
    insight: Insight;
    snapshotId: string;
    score: number | null;
    isInitiallyExpanded: boolean;
}

export default function InsightCard({
    insight,
    snapshotId,
    score,
    isInitiallyExpanded,
}: InsightCardProps) {
    const { i18n } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
    const { evidence, evidenceRows } = describeInsight(i18n, insight);
    const { percent } = insight.values;

    return (
        <Card className="gap-3">
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                className="-m-3 p-3 active:opacity-70"
            >
                <InsightHeading
                    insight={insight}
                    trailingIcon={isExpanded ? ChevronUp : ChevronDown}
                />
            </Pressable>
            {isExpanded && (
                <>
                    {percent !== undefined && (
                        <Meter
                            percent={percent}
                            tone={getInsightTone(insight)}
                            markerPercent={UTILISATION_THRESHOLD_PCT}
                        />
                    )}
                    <View className="gap-2">
                        <AppText variant="label" weight="regular" tone="muted">
                            {evidence}
                        </AppText>
                        <InsightRows rows={evidenceRows} />
                    </View>
                    <InsightStep insight={insight} />
                    {score !== null && insight.estimate && (
                        <ProjectedOffers
                            snapshotId={snapshotId}
                            projectedLow={score + insight.estimate.low}
                            projectedHigh={score + insight.estimate.high}
                        />
                    )}
                    <InsightActionButton
                        insight={insight}
                        snapshotId={snapshotId}
                        hasScore={score !== null}
                    />
                </>
            )}
        </Card>
    );
}
