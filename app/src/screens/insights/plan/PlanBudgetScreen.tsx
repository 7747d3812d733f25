import { useTranslation } from "react-i18next";
import PendingPage from "../../../components/PendingPage";
import type { ScreenProps } from "../../../navigation/types";
import { useInsights } from "../../../queries/insights";
import PlanForm from "./PlanForm";

export default function PlanBudgetScreen({ route, navigation }: ScreenProps<"PlanBudget">) {
    const { snapshotId, monthlyBudget } = route.params;
    const { t } = useTranslation("plan");
    const query = useInsights(snapshotId);
    if (!query.data) return <PendingPage title={t("title")} query={query} />;
    return (
        <PlanForm
            snapshotId={snapshotId}
            position={query.data.position}
            savedBudget={monthlyBudget}
            onSaved={() => navigation.goBack()}
        />
    );
}
