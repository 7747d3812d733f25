import type { SnapshotChanges } from "@seedhi/core/api/changes";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import { getChangeTone, type TextTone } from "../../../theme/colors";
import { useDateFormat } from "../../../utils/useDateFormat";

type ComparedReport = SnapshotChanges["current"];

interface ScoreMovePanelProps {
    bureau: SnapshotChanges["bureau"];
    previous: ComparedReport;
    current: ComparedReport;
}

export default function ScoreMovePanel({ bureau, previous, current }: ScoreMovePanelProps) {
    const { t } = useTranslation(["insightScreens", "credit"]);
    const { formatDate } = useDateFormat();
    const change =
        current.score === null || previous.score === null ? null : current.score - previous.score;

    function describeMove(points: number): string {
        if (points === 0) return t("changes.unchanged");
        return t(points > 0 ? "changes.rose" : "changes.fell", { count: Math.abs(points) });
    }

    function renderScore({ score, fetchedAt }: ComparedReport, tone: TextTone) {
        return (
            <View accessible className="flex-1 items-center">
                <AppText variant="amount" weight="figure" tone={tone}>
                    {score ?? "–"}
                </AppText>
                <AppText variant="meta" tone="muted" className="text-center">
                    {formatDate(fetchedAt)}
                </AppText>
            </View>
        );
    }

    return (
        <Card isPanel className="gap-3">
            <View className="flex-row items-center justify-between gap-3">
                <AppText weight="semibold">
                    {t("changes.scoreTitle", { bureau: t(`credit:bureaus.${bureau}`) })}
                </AppText>
                {change !== null && (
                    <Badge label={describeMove(change)} tone={getChangeTone(change)} />
                )}
            </View>
            <View className="flex-row items-center">
                {renderScore(previous, "muted")}
                <Icon icon={ArrowRight} tone="muted" size={24} />
                {renderScore(current, "ink")}
            </View>
        </Card>
    );
}
