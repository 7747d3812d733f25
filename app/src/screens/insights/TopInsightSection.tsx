import type { Factor } from "@seedhi/core/api/creditReport";
import { findTopInsight } from "@seedhi/core/rules/insights/deriveInsights";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Section from "../../components/Section";
import { useInsights } from "../../queries/insights";
import { useAppNavigation } from "../../utils/useAppNavigation";
import InsightHeading from "./InsightHeading";
import InsightStep from "./InsightStep";

interface TopInsightSectionProps {
    snapshotId: string;
    /** Considers only the insights about this factor. */
    factor?: Factor;
    /** Omits the step under the insight's heading. */
    isCompact?: boolean;
    /** Follows the insight, and is rendered even while that loads or fails. */
    children?: ReactNode;
}

export default function TopInsightSection({
    snapshotId,
    factor,
    isCompact = false,
    children,
}: TopInsightSectionProps) {
    const { t } = useTranslation("insightScreens");
    const navigation = useAppNavigation();
    const insights = useInsights(snapshotId).data?.insights ?? [];
    const insight = findTopInsight(
        factor ? insights.filter((candidate) => candidate.factor === factor) : insights,
    );
    if (!insight && !children) return null;

    return (
        <Section title={t(insight?.isStrength ? "nextStep.healthyTitle" : "nextStep.title")}>
            {insight && (
                <Card
                    className="gap-3"
                    onPress={() => navigation.navigate("Insights", { snapshotId })}
                >
                    <InsightHeading insight={insight} trailingIcon={ChevronRight} />
                    {!isCompact && !insight.isStrength && <InsightStep insight={insight} />}
                </Card>
            )}
            {children}
        </Section>
    );
}
