import Bell from "lucide-react-native/icons/bell";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../utils/useAppNavigation";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function GeneralSettings() {
    const { t } = useTranslation(["profile", "alerts", "healthReport"]);
    const navigation = useAppNavigation();
    return (
        <SettingsGroup title={t("groups.general")}>
            <SettingsRow
                icon={ClipboardList}
                label={t("applications")}
                onPress={() => navigation.navigate("Applications")}
            />
            <SettingsRow
                icon={HeartPulse}
                label={t("healthReport:plan.title")}
                onPress={() => navigation.navigate("Subscription")}
            />
            <SettingsRow
                icon={Bell}
                label={t("alerts:settings.title")}
                onPress={() => navigation.navigate("NotificationSettings")}
            />
        </SettingsGroup>
    );
}
