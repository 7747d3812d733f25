import type { Application, TimelineEntry } from "@seedhi/core/api/applications";
import { listRemainingStages } from "@seedhi/core/rules/applicationStatus";
import Check from "lucide-react-native/icons/check";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import { TINT_CLASSES } from "../../../theme/colors";
import { useDateFormat } from "../../../utils/useDateFormat";

function getMarker(step: TimelineEntry["step"]) {
    if (step === "rejected") return { icon: X, tone: "negative" } as const;
    if (step === "withdrawn") return { icon: Undo, tone: "muted" } as const;
    return { icon: Check, tone: "positive" } as const;
}

interface TimelineProps {
    application: Application;
}

export default function Timeline({ application }: TimelineProps) {
    const { t } = useTranslation("applications");
    const { formatDateTime } = useDateFormat();
    const upcoming = listRemainingStages(application).map((step) => ({ step, occurredAt: null }));
    const entries = [...application.timeline, ...upcoming];

    return (
        <Card>
            {entries.map(({ step, occurredAt }, index) => {
                const marker = getMarker(step);
                const isLast = index === entries.length - 1;
                const isPendingDecision = occurredAt === null && step === "approved";
                return (
                    <View key={step} accessible className="flex-row gap-3">
                        <View className="items-center">
                            <View
                                className={`size-7 items-center justify-center rounded-full ${occurredAt ? TINT_CLASSES[marker.tone] : "border-2 border-line"}`}
                            >
                                {occurredAt !== null && <Icon {...marker} size={16} />}
                            </View>
                            {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
                        </View>
                        <View className={`flex-1 pt-1 ${isLast ? "" : "min-h-12 pb-4"}`}>
                            <AppText
                                weight={occurredAt ? "semibold" : "regular"}
                                tone={occurredAt ? "ink" : "muted"}
                            >
                                {t(isPendingDecision ? "timeline.decision" : `statuses.${step}`)}
                            </AppText>
                            <AppText variant="meta" tone="muted">
                                {occurredAt ? formatDateTime(occurredAt) : t("timeline.upcoming")}
                            </AppText>
                        </View>
                    </View>
                );
            })}
        </Card>
    );
}
