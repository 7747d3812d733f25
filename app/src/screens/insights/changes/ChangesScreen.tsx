import type { ReportChange } from "@seedhi/core/api/changes";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import DetailPage from "../../../components/DetailPage";
import EmptyState from "../../../components/EmptyState";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import PendingPage from "../../../components/PendingPage";
import type { ScreenProps } from "../../../navigation/types";
import { useChanges } from "../../../queries/insights";
import { listBureauScores, useScore } from "../../../queries/score";
import Footnote from "../Footnote";
import ChangeGroup from "./ChangeGroup";
import ScoreMovePanel from "./ScoreMovePanel";

export default function ChangesScreen({ route, navigation }: ScreenProps<"Changes">) {
    const { t } = useTranslation("insightScreens");
    const query = useChanges(route.params.snapshotId);
    const overview = useScore().data;
    if (!query.data) return <PendingPage title={t("changes.title")} query={query} />;

    const { bureau, previous, current, changes, isUnexplained } = query.data;
    // Advice comes from the bureau's latest report, even when an older one is being compared.
    const latestScore =
        overview && listBureauScores(overview).find((entry) => entry.bureau === bureau);
    const snapshotId = latestScore?.snapshotId ?? route.params.snapshotId;
    const dock = (
        <Button
            label={t("changes.openInsights")}
            onPress={() => navigation.navigate("Insights", { snapshotId })}
        />
    );

    if (!previous) {
        return (
            <DetailPage title={t("changes.title")} dock={dock}>
                <EmptyState
                    icon={CalendarClock}
                    title={t("changes.firstTitle")}
                    message={t("changes.firstMessage")}
                />
            </DetailPage>
        );
    }

    const hasRisen = (current.score ?? 0) > (previous.score ?? 0);
    const effects: ReportChange["effect"][] = hasRisen
        ? ["helps", "hurts", "neutral"]
        : ["hurts", "helps", "neutral"];
    const newEntry = changes.find(
        ({ code }) => code === "account_opened" || code === "enquiry_added",
    );

    return (
        <DetailPage title={t("changes.title")} dock={dock}>
            <ScoreMovePanel bureau={bureau} previous={previous} current={current} />
            {isUnexplained && (
                <Notice
                    title={t("changes.unexplainedTitle")}
                    message={t("changes.unexplainedMessage")}
                />
            )}
            {!isUnexplained && changes.length === 0 && (
                <Notice tone="muted" message={t("changes.none")} />
            )}
            {effects.map((effect) => (
                <ChangeGroup
                    key={effect}
                    effect={effect}
                    changes={changes.filter((change) => change.effect === effect)}
                />
            ))}
            {newEntry && (
                <ListRow
                    icon={ShieldAlert}
                    title={t("changes.unrecognizedTitle")}
                    subtitle={t("changes.unrecognizedMessage")}
                    onPress={() =>
                        navigation.navigate("ReportEntries", {
                            bureau,
                            section: newEntry.account ? "accounts" : "enquiries",
                        })
                    }
                />
            )}
            <Footnote text={t("changes.footnote")} />
        </DetailPage>
    );
}
