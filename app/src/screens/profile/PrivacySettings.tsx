import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../utils/useAppNavigation";
import DataExportSheet from "./DataExportSheet";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function PrivacySettings() {
    const { t } = useTranslation(["profile", "privacy"]);
    const navigation = useAppNavigation();
    const [isExportOpen, setIsExportOpen] = useState(false);
    return (
        <SettingsGroup title={t("groups.privacy")}>
            <SettingsRow
                icon={ShieldCheck}
                label={t("privacy:consents.title")}
                onPress={() => navigation.navigate("Consents")}
            />
            <SettingsRow
                icon={Eye}
                label={t("privacy:disclosures.title")}
                onPress={() => navigation.navigate("Disclosures")}
            />
            <SettingsRow
                icon={Download}
                label={t("privacy:export.title")}
                onPress={() => setIsExportOpen(true)}
            />
            <SettingsRow
                icon={MonitorSmartphone}
                label={t("devices.title")}
                onPress={() => navigation.navigate("Devices")}
            />
            <DataExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
        </SettingsGroup>
    );
}
