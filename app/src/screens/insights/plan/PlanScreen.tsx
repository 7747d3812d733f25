import { listPlanSteps } from "@seedhi/core/rules/insights/plan";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import DetailPage from "../../../components/DetailPage";
import EmptyState from "../../../components/EmptyState";
import PendingPage from "../../../components/PendingPage";
import type { ScreenProps } from "../../../navigation/types";
import { useInsights, usePlan } from "../../../queries/insights";
import ExcludedDebts from "./ExcludedDebts";
import PlanForm from "./PlanForm";
import PlanOverview from "./PlanOverview";

export default function PlanScreen({ route, navigation }: ScreenProps<"Plan">) {
    const { t } = useTranslation("plan");
    const planQuery = usePlan();
    const plan = planQuery.data?.plan;
    const snapshotId = plan?.snapshotId ?? route.params.snapshotId;
    const insightsQuery = useInsights(snapshotId);
    if (!planQuery.data) return <PendingPage title={t("title")} query={planQuery} />;
    if (!insightsQuery.data) return <PendingPage title={t("title")} query={insightsQuery} />;

    const { position } = insightsQuery.data;
    if (plan) return <PlanOverview plan={plan} report={insightsQuery.data} />;
    if (listPlanSteps(position).length > 0)
        return <PlanForm snapshotId={snapshotId} position={position} />;
    return (
        <DetailPage title={t("title")}>
            <EmptyState
                icon={CircleCheck}
                tone="positive"
                title={t("emptyTitle")}
                message={t("emptyMessage")}
            >
                <Button
                    label={t("openInsights")}
                    variant="secondary"
                    onPress={() => navigation.replace("Insights", { snapshotId })}
                />
            </EmptyState>
            <ExcludedDebts overdueDebts={position.overdueDebts} />
        </DetailPage>
    );
}
