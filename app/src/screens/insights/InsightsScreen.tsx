import type { Insight } from "@seedhi/core/api/insights";
import { isPriorityInsight } from "@seedhi/core/rules/insights/deriveInsights";
import { listPlanSteps } from "@seedhi/core/rules/insights/plan";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useInsights, usePlan } from "../../queries/insights";
import Footnote from "./Footnote";
import InsightCard from "./InsightCard";
import InsightCounts from "./InsightCounts";

const EXPANDED_INSIGHT_COUNT = 2;

function listPaidAccountKeys({ code, account, payments = [] }: Insight): string[] {
    return code === "overdue" && account ? [account.key] : payments.map(({ card }) => card.key);
}

export default function InsightsScreen({ route, navigation }: ScreenProps<"Insights">) {
    const { snapshotId } = route.params;
    const { t } = useTranslation(["insightScreens", "credit"]);
    const query = useInsights(snapshotId);
    const hasPlan = Boolean(usePlan().data?.plan);
    if (!query.data) return <PendingPage title={t("insights.title")} query={query} />;

    const { bureau, reportDate, insights, position } = query.data;
    const priorities = insights.filter(isPriorityInsight);
    const strengths = insights.filter(({ isStrength }) => isStrength);
    const notes = insights.filter((insight) => !insight.isStrength && !isPriorityInsight(insight));
    const paidKeys = priorities.flatMap(listPaidAccountKeys);
    const hasOverlappingPayments = new Set(paidKeys).size < paidKeys.length;

    function renderCard(insight: Insight, index: number) {
        return (
            <InsightCard
                key={insight.id}
                insight={insight}
                snapshotId={snapshotId}
                score={position.score}
                isInitiallyExpanded={isPriorityInsight(insight) && index < EXPANDED_INSIGHT_COUNT}
            />
        );
    }

    const dock = listPlanSteps(position).length > 0 && (
        <Button
            label={t(hasPlan ? "insights.openPlan" : "insights.startPlan")}
            onPress={() => navigation.navigate("Plan", { snapshotId })}
        />
    );

    return (
        <DetailPage title={t("insights.title")} dock={dock} onRefresh={query.refetch}>
            <InsightCounts insights={insights} />
            {priorities.length > 0 && <View className="gap-3">{priorities.map(renderCard)}</View>}
            {hasOverlappingPayments && <Notice message={t("insights.overlap")} />}
            {strengths.length > 0 && (
                <Section title={t("insights.strengthsTitle")}>{strengths.map(renderCard)}</Section>
            )}
            {notes.length > 0 && (
                <Section title={t("insights.notesTitle")}>{notes.map(renderCard)}</Section>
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
