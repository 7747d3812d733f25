import { interfaceLanguageSchema } from "@seedhi/core/api/profile";
import { useTranslation } from "react-i18next";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import { usePreferences } from "../../queries/preferences";

export default function LanguageSwitch() {
    const { t } = useTranslation();
    const { language: selectedLanguage, updatePreferences } = usePreferences();
    return (
        <ChipRow>
            {interfaceLanguageSchema.options.map((language) => (
                <Chip
                    key={language}
                    label={t("languageName", { lng: language })}
                    isSelected={language === selectedLanguage}
                    onPress={() => updatePreferences({ language })}
                />
            ))}
        </ChipRow>
    );
}
