import type { Alert, AlertContent } from "@seedhi/core/api/alerts";
import type { LucideIcon } from "lucide-react-native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FilePlus from "lucide-react-native/icons/file-plus";
import Gauge from "lucide-react-native/icons/gauge";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import type { Tone } from "../../theme/colors";
import { useDateFormat } from "../../utils/useDateFormat";
import { describeAlert } from "./describeAlert";

const KIND_ICONS: Record<AlertContent["kind"], { icon: LucideIcon; tone: Tone }> = {
    new_score: { icon: Gauge, tone: "brand" },
    new_account: { icon: FilePlus, tone: "warning" },
    new_enquiry: { icon: ScanSearch, tone: "warning" },
    late_payment: { icon: CalendarX, tone: "negative" },
    consent_expiring: { icon: ShieldCheck, tone: "warning" },
    dispute_overdue: { icon: Hourglass, tone: "negative" },
    subscription_ending: { icon: HeartPulse, tone: "brand" },
    subscription_past_due: { icon: HeartPulse, tone: "warning" },
    application_update: { icon: ClipboardList, tone: "brand" },
    expert_reply: { icon: MessageCircle, tone: "brand" },
    firm_offer: { icon: BadgeCheck, tone: "positive" },
    refund: { icon: Undo2, tone: "positive" },
};

interface AlertRowProps {
    alert: Alert;
    onPress: () => void;
}

export default function AlertRow({ alert, onPress }: AlertRowProps) {
    const { t, i18n } = useTranslation("alerts");
    const { formatDate } = useDateFormat();
    const { title, message } = describeAlert(i18n, alert.content);

    return (
        <Card onPress={onPress} className="mb-3 flex-row gap-3">
            <IconTile {...KIND_ICONS[alert.content.kind]} />
            <View className="flex-1 gap-0.5">
                <AppText weight={alert.isRead ? "regular" : "bold"}>{title}</AppText>
                <AppText variant="label" weight="regular" tone="muted">
                    {message}
                </AppText>
                <View className="mt-1 flex-row items-center gap-1.5">
                    <AppText variant="meta" tone="muted" className="flex-1">
                        {formatDate(alert.dueAt)}
                    </AppText>
                    {!alert.isRead && (
                        <>
                            <View className="size-2 rounded-full bg-brand-fill" />
                            <AppText variant="meta" weight="semibold" tone="brand">
                                {t("unread")}
                            </AppText>
                        </>
                    )}
                </View>
            </View>
        </Card>
    );
}
