import { interfaceLanguageSchema } from "@seedhi/core/api/profile";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import ChoiceTiles from "../../components/ChoiceTiles";
import SegmentedControl from "../../components/SegmentedControl";
import { usePreferences } from "../../queries/preferences";
import SettingsGroup from "./SettingsGroup";

export default function AppearanceSettings() {
    const { t } = useTranslation(["profile", "common"]);
    const { language, theme, updatePreferences } = usePreferences();
    return (
        <>
            <SettingsGroup title={t("groups.language")}>
                <SegmentedControl
                    label={t("groups.language")}
                    options={interfaceLanguageSchema.options.map((value) => ({
                        value,
                        label: t("common:languageName", { lng: value }),
                    }))}
                    selectedValue={language}
                    onSelect={(value) => updatePreferences({ language: value })}
                />
            </SettingsGroup>
            <SettingsGroup title={t("groups.theme")}>
                <ChoiceTiles
                    options={[
                        { value: "light", label: t("themes.light"), icon: Sun },
                        { value: "dark", label: t("themes.dark"), icon: Moon },
                        { value: "system", label: t("themes.system"), icon: Smartphone },
                    ]}
                    selectedValue={theme}
                    onSelect={(value) => updatePreferences({ theme: value })}
                />
            </SettingsGroup>
        </>
    );
}
