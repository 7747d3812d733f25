import type { Projection } from "@seedhi/core/api/simulations";
import { getPointRange } from "@seedhi/core/rules/insights/scoreEffects";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import FigureRow from "../../../components/FigureRow";
import ScoreGauge from "../../../components/ScoreGauge";
import { getChangeTone } from "../../../theme/colors";
import { formatScoreRange, formatUtilisationMove } from "./formatProjection";

interface ProjectionPanelProps {
    score: number;
    projection: Projection | null;
    fromPct: number | null;
    toPct: number | null;
}

export default function ProjectionPanel({
    score,
    projection,
    fromPct,
    toPct,
}: ProjectionPanelProps) {
    const { t } = useTranslation("simulator");
    const range = projection && getPointRange(projection);

    return (
        <Card isPanel className="gap-3">
            <ScoreGauge
                score={score}
                projectedRange={
                    projection
                        ? { low: projection.projectedLow, high: projection.projectedHigh }
                        : undefined
                }
            >
                {projection && (
                    <>
                        <AppText variant="hero" weight="figure" maxFontSizeMultiplier={1}>
                            {formatScoreRange(projection)}
                        </AppText>
                        <Badge label={t("estimate")} />
                    </>
                )}
            </ScoreGauge>
            <FigureRow
                figures={[
                    { label: t("panel.today"), value: String(score) },
                    {
                        label: t("panel.change"),
                        value: range ? t("pointRange", { replace: range }) : "–",
                        tone: range ? getChangeTone(range.low + range.high) : "ink",
                    },
                    { label: t("panel.cardUse"), value: formatUtilisationMove(fromPct, toPct) },
                ]}
            />
        </Card>
    );
}
