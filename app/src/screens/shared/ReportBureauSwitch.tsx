import type { Bureau } from "@seedhi/core/api/creditReport";
import { useTranslation } from "react-i18next";
import SegmentedControl from "../../components/SegmentedControl";
import { listBureauScores, useScore } from "../../queries/score";

interface ReportBureauSwitchProps {
    selectedBureau: Bureau;
    onSelect: (bureau: Bureau) => void;
}

/** Chooses between the bureaus that have a report. It renders nothing when only one has. */
export default function ReportBureauSwitch({ selectedBureau, onSelect }: ReportBureauSwitchProps) {
    const { t } = useTranslation(["score", "credit"]);
    const overview = useScore().data;
    const options = (overview ? listBureauScores(overview) : [])
        .filter(({ snapshotId }) => snapshotId !== null)
        .map(({ bureau }) => ({ value: bureau, label: t(`credit:bureaus.${bureau}`) }));
    if (options.length < 2) return null;

    return (
        <SegmentedControl
            label={t("bureauSwitch")}
            options={options}
            selectedValue={selectedBureau}
            onSelect={onSelect}
        />
    );
}
