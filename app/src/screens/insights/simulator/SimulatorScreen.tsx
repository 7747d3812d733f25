import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import DetailPage from "../../../components/DetailPage";
import EmptyState from "../../../components/EmptyState";
import PendingPage from "../../../components/PendingPage";
import type { ScreenProps } from "../../../navigation/types";
import { useInsights } from "../../../queries/insights";
import SimulatorForm from "./SimulatorForm";

export default function SimulatorScreen({ route, navigation }: ScreenProps<"Simulator">) {
    const { snapshotId } = route.params;
    const { t } = useTranslation("simulator");
    const query = useInsights(snapshotId);
    if (!query.data) return <PendingPage title={t("title")} query={query} />;

    const { position } = query.data;
    if (position.score !== null) {
        return (
            <SimulatorForm {...route.params} position={{ ...position, score: position.score }} />
        );
    }
    return (
        <DetailPage title={t("title")}>
            <EmptyState
                icon={Hourglass}
                title={t("noScoreTitle")}
                message={t("errors.simulation_no_score")}
            >
                <Button
                    label={t("openInsights")}
                    variant="secondary"
                    onPress={() => navigation.replace("Insights", { snapshotId })}
                />
            </EmptyState>
        </DetailPage>
    );
}
