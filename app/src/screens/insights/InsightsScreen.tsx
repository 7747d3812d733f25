import { listPlanSteps } from "@seedhi/core/rules/insights/plan";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useInsights, usePlan } from "../../queries/insights";
import Footnote from "./Footnote";
import InsightCard from "./InsightCard";
import InsightCounts from "./InsightCounts";

const EXPANDED_INSIGHT_COUNT = 2;

export default function InsightsScreen({ route, navigation }: ScreenProps<"Insights">) {
    const { snapshotId } = route.params;
    const { t } = useTranslation(["insightScreens", "credit"]);
    const query = useInsights(snapshotId);
    const hasPlan = Boolean(usePlan().data?.plan);
    if (!query.data) return <PendingPage title={t("insights.title")} query={query} />;

    const { bureau, reportDate, insights, position } = query.data;
    const { score } = position;
    const concerns = insights.filter(({ isStrength }) => !isStrength);
    const strengths = insights.filter(({ isStrength }) => isStrength);
    const cardProps = { snapshotId, hasScore: score !== null };
    const dock = listPlanSteps(position).length > 0 && (
        <Button
            label={t(hasPlan ? "insights.openPlan" : "insights.startPlan")}
            onPress={() => navigation.navigate("Plan", { snapshotId })}
        />
    );

    return (
        <DetailPage title={t("insights.title")} dock={dock} onRefresh={query.refetch}>
            <InsightCounts insights={insights} />
            <View className="gap-3">
                {concerns.map((insight, index) => (
                    <InsightCard
                        key={insight.id}
                        insight={insight}
                        isInitiallyExpanded={index < EXPANDED_INSIGHT_COUNT}
                        {...cardProps}
                    />
                ))}
            </View>
            {strengths.length > 0 && (
                <Section title={t("insights.strengthsTitle")}>
                    {strengths.map((insight) => (
                        <InsightCard
                            key={insight.id}
                            insight={insight}
                            isInitiallyExpanded={false}
                            {...cardProps}
                        />
                    ))}
                </Section>
            )}
            <Footnote
                text={t("insights.source", {
                    bureau: t(`credit:bureaus.${bureau}`),
                    date: reportDate,
                })}
            />
        </DetailPage>
    );
}
