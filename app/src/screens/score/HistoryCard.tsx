import type { ScorePoint } from "@seedhi/core/api/score";
import { formatSignedCount } from "@seedhi/core/rules/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import { getChangeTone } from "../../theme/colors";
import { useDateFormat } from "../../utils/useDateFormat";
import WhatChangedButton from "../insights/WhatChangedButton";
import HistoryChart from "./HistoryChart";

interface HistoryCardProps {
    history: ScorePoint[];
}

export default function HistoryCard({ history }: HistoryCardProps) {
    const { t } = useTranslation("score");
    const { formatDate } = useDateFormat();
    const [selectedIndex, setSelectedIndex] = useState(history.length - 1);
    const point = history[selectedIndex];
    const previous = history[selectedIndex - 1];
    if (!point) return null;

    return (
        <Card className="gap-3">
            <View aria-live="polite" className="flex-row items-center gap-2">
                <AppText variant="title" weight="figure">
                    {point.score}
                </AppText>
                {previous && (
                    <Badge
                        label={formatSignedCount(point.score - previous.score)}
                        tone={getChangeTone(point.score - previous.score)}
                    />
                )}
                <AppText tone="muted" className="flex-1 text-right">
                    {formatDate(point.fetchedAt)}
                </AppText>
            </View>
            <HistoryChart
                history={history}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
            />
            {previous ? (
                <WhatChangedButton snapshotId={point.snapshotId} variant="secondary" />
            ) : (
                <View className="min-h-12 justify-center">
                    <AppText variant="meta" tone="muted" className="text-center">
                        {t(history.length === 1 ? "history.onlyPoint" : "history.earliestPoint")}
                    </AppText>
                </View>
            )}
        </Card>
    );
}
