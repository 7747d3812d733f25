import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import { useAlertSummary } from "../../queries/alerts";
import { useAppNavigation } from "../../utils/useAppNavigation";

export default function AlertsButton() {
    const { t } = useTranslation("alerts");
    const navigation = useAppNavigation();
    const unreadCount = useAlertSummary().data?.unreadCount ?? 0;
    return (
        <IconButton
            isRaised
            icon={Bell}
            label={unreadCount > 0 ? t("bellLabel", { unreadCount }) : t("title")}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate("Alerts")}
        />
    );
}
