import type { BureauScore } from "@seedhi/core/api/score";
import { formatSignedCount } from "@seedhi/core/rules/money";
import { SCORE_BANDS } from "@seedhi/core/rules/score/scoreBand";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import ScoreGauge from "../../components/ScoreGauge";
import { getChangeTone } from "../../theme/colors";
import { useDateFormat } from "../../utils/useDateFormat";
import RefreshButton from "./RefreshButton";

interface ScorePanelProps {
    bureauScore: BureauScore & { score: number };
    canRefresh: boolean;
    hasConsent: boolean;
}

export default function ScorePanel({ bureauScore, canRefresh, hasConsent }: ScorePanelProps) {
    const { t } = useTranslation(["score", "credit"]);
    const { formatDate } = useDateFormat();
    const { score, change, fetchedAt, nextRefreshAt, outcome } = bureauScore;
    const nextBand = SCORE_BANDS.find(({ minScore }) => minScore > score);

    return (
        <Card isPanel className="gap-4">
            <ScoreGauge score={score} />
            <AppText tone="muted" className="text-center">
                {nextBand
                    ? t("panel.toNextBand", {
                          count: nextBand.minScore - score,
                          band: t(`credit:bands.${nextBand.band}`),
                      })
                    : t("panel.topBand")}
            </AppText>
            <FigureRow
                figures={[
                    {
                        label: t("panel.change"),
                        value: change === null ? t("panel.firstScore") : formatSignedCount(change),
                        tone: change ? getChangeTone(change) : "ink",
                    },
                    {
                        label: t("panel.updated"),
                        value: fetchedAt === null ? "–" : formatDate(fetchedAt),
                    },
                    {
                        label: t("panel.nextRefresh"),
                        value:
                            hasConsent && nextRefreshAt !== null
                                ? formatDate(nextRefreshAt)
                                : t("panel.paused"),
                    },
                ]}
            />
            {canRefresh && outcome === "scored" && <RefreshButton label={t("panel.refresh")} />}
        </Card>
    );
}
