import type { Insight } from "@seedhi/core/api/insights";
import type { SimulatedAction } from "@seedhi/core/api/simulations";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import { useAppNavigation } from "../../utils/useAppNavigation";

const DISPUTABLE_CODES: Insight["code"][] = [
    "disowned_account",
    "overdue_above_balance",
    "closed_with_balance",
];

function findSimulatedAction({
    code,
    payments,
    values,
    account,
}: Insight): SimulatedAction | undefined {
    if (code === "oldest_card") return { action: "close_oldest_card" };
    if (!payments || values.amount === undefined) return undefined;
    return { action: "pay_down", amount: values.amount, accountKey: account?.key };
}

interface InsightActionButtonProps {
    insight: Insight;
    snapshotId: string;
    hasScore: boolean;
}

/** Renders nothing for an insight whose step happens outside the app. */
export default function InsightActionButton({
    insight,
    snapshotId,
    hasScore,
}: InsightActionButtonProps) {
    const { t } = useTranslation("insightScreens");
    const navigation = useAppNavigation();
    const initialAction = findSimulatedAction(insight);

    if (DISPUTABLE_CODES.includes(insight.code)) {
        return (
            <Button
                label={t("insights.openDisputes")}
                variant="secondary"
                onPress={() => navigation.navigate("Disputes")}
            />
        );
    }
    if (!initialAction || !hasScore) return null;
    return (
        <Button
            label={t(
                initialAction.action === "pay_down"
                    ? "insights.simulatePayment"
                    : "insights.simulateClosure",
            )}
            variant="secondary"
            onPress={() => navigation.navigate("Simulator", { snapshotId, initialAction })}
        />
    );
}
