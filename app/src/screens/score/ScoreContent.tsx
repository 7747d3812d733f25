import type { Bureau } from "@seedhi/core/api/creditReport";
import type { ScoreOverview } from "@seedhi/core/api/score";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Section from "../../components/Section";
import SegmentedControl from "../../components/SegmentedControl";
import { listBureauScores } from "../../queries/score";
import ReminderPrompt from "../alerts/ReminderPrompt";
import SecuredCardsSection from "../cards/SecuredCardsSection";
import PossibleErrorsRow from "../disputes/PossibleErrorsRow";
import HealthReportRow from "../healthReport/HealthReportRow";
import ScoreNextStepsSection from "../insights/ScoreNextStepsSection";
import StarterPathSection from "../insights/StarterPathSection";
import ReportDownloadRow from "../report/ReportDownloadRow";
import ConsentPrompt from "./ConsentPrompt";
import FactorTiles from "./FactorTiles";
import HistoryCard from "./HistoryCard";
import OutcomeCard from "./OutcomeCard";
import ScorePanel from "./ScorePanel";

interface ScoreContentProps {
    overview: ScoreOverview;
}

export default function ScoreContent({ overview }: ScoreContentProps) {
    const { t } = useTranslation(["score", "credit"]);
    const [selectedBureau, setSelectedBureau] = useState<Bureau>();
    const bureauScores = listBureauScores(overview);
    const selected = bureauScores.find(({ bureau }) => bureau === selectedBureau) ?? overview;
    const { outcome, score, snapshotId, factors, history } = selected;
    const isNewToCredit =
        overview.score === null && (outcome === "no_file" || outcome === "too_new");

    return (
        <>
            {bureauScores.length > 1 && overview.outcome !== "not_requested" && (
                <SegmentedControl
                    label={t("bureauSwitch")}
                    options={bureauScores.map((entry) => ({
                        value: entry.bureau,
                        label: [t(`credit:bureaus.${entry.bureau}`), entry.score]
                            .filter(Boolean)
                            .join(" · "),
                    }))}
                    selectedValue={selected.bureau}
                    onSelect={setSelectedBureau}
                />
            )}
            {score !== null && (
                <ScorePanel
                    bureauScore={{ ...selected, score }}
                    canRefresh={overview.canRefresh}
                    hasConsent={overview.consentExpiresAt !== null}
                />
            )}
            <ConsentPrompt overview={overview} />
            <OutcomeCard bureauScore={selected} />
            {bureauScores
                .filter(({ bureau, challenge }) => challenge !== null && bureau !== selected.bureau)
                .map((entry) => (
                    <OutcomeCard key={entry.bureau} bureauScore={entry} />
                ))}
            {isNewToCredit && <StarterPathSection />}
            {isNewToCredit && <SecuredCardsSection />}
            {snapshotId !== null && factors !== null && (
                <>
                    <ScoreNextStepsSection snapshotId={snapshotId} />
                    {history.length > 0 && (
                        <Section title={t("history.title")}>
                            <HistoryCard key={snapshotId} history={history} />
                        </Section>
                    )}
                    {overview.consentExpiresAt !== null && <ReminderPrompt topic="refresh" />}
                    <Section title={t("factorsTitle")}>
                        <FactorTiles snapshotId={snapshotId} factors={factors} />
                    </Section>
                    <Section title={t("reportTitle")}>
                        <PossibleErrorsRow />
                        <HealthReportRow snapshotId={snapshotId} />
                        <ReportDownloadRow snapshotId={snapshotId} />
                    </Section>
                </>
            )}
        </>
    );
}
