import type { SnapshotInsights } from "@seedhi/core/api/insights";
import type { Plan } from "@seedhi/core/api/plan";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import ConfirmSheet from "../../../components/ConfirmSheet";
import DetailPage from "../../../components/DetailPage";
import EmptyState from "../../../components/EmptyState";
import { useDeletePlan } from "../../../queries/insights";
import { useIsUnavailable } from "../../../queries/payments";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import Footnote from "../Footnote";
import ExcludedDebts from "./ExcludedDebts";
import PlanFigures from "./PlanFigures";
import PlanHero from "./PlanHero";
import PlanSteps from "./PlanSteps";

interface PlanOverviewProps {
    plan: Plan;
    report: SnapshotInsights;
}

export default function PlanOverview({ plan, report }: PlanOverviewProps) {
    const { t } = useTranslation("plan");
    const navigation = useAppNavigation();
    const deletion = useDeletePlan();
    const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
    const isBillPayUnavailable = useIsUnavailable("bills");
    const { steps, completedSteps } = plan;
    const hasCardPayment = steps.some(
        ({ account, amountThisMonth }) => account.group === "credit_card" && amountThisMonth > 0,
    );

    const dock = hasCardPayment && !isBillPayUnavailable && (
        <Button
            label={t("payCardBill")}
            onPress={() => navigation.navigate("Billers", { category: "credit_card" })}
        />
    );

    return (
        <DetailPage title={t("title")} dock={dock}>
            {steps.length > 0 ? (
                <>
                    <PlanHero plan={plan} bureau={report.bureau} />
                    <Card>
                        <PlanFigures schedule={plan} hasBudget />
                    </Card>
                </>
            ) : (
                <EmptyState
                    icon={PartyPopper}
                    tone="positive"
                    title={t("completeTitle")}
                    message={t("completeMessage")}
                />
            )}
            <PlanSteps steps={steps} completedSteps={completedSteps} hasBudget />
            <ExcludedDebts overdueDebts={report.position.overdueDebts} />
            {steps.length > 0 && <Footnote text={t("footnote")} />}
            <Button
                label={t("end.open")}
                variant="dangerText"
                onPress={() => setIsConfirmingEnd(true)}
            />
            <ConfirmSheet
                title={t("end.title")}
                message={t("end.message")}
                confirmLabel={t("end.confirm")}
                isOpen={isConfirmingEnd}
                mutation={deletion}
                onConfirm={() => deletion.mutate()}
                onClose={() => setIsConfirmingEnd(false)}
            />
        </DetailPage>
    );
}
