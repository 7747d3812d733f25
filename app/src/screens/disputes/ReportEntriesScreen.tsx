import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { listBureauScores, useScore } from "../../queries/score";
import ReportBureauSwitch from "../shared/ReportBureauSwitch";
import ReportEntryList from "./ReportEntryList";

/** The free list of a report's accounts or enquiries, where the user can disown one. */
export default function ReportEntriesScreen({ route }: ScreenProps<"ReportEntries">) {
    const { section } = route.params;
    const { t } = useTranslation("disputes");
    const query = useScore();
    const [selectedBureau, setSelectedBureau] = useState(route.params.bureau);
    const title = t(`entries.${section}.title`);
    if (!query.data) return <PendingPage title={title} query={query} />;

    const { bureau, snapshotId } =
        listBureauScores(query.data).find((entry) => entry.bureau === selectedBureau) ?? query.data;
    return (
        <DetailPage title={title}>
            <ReportBureauSwitch selectedBureau={bureau} onSelect={setSelectedBureau} />
            <AppText tone="muted">{t(`entries.${section}.intro`)}</AppText>
            {snapshotId === null ? (
                <Notice message={t(`entries.${section}.empty`)} />
            ) : (
                <ReportEntryList bureau={bureau} snapshotId={snapshotId} section={section} />
            )}
        </DetailPage>
    );
}
