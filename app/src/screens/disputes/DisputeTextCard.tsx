import type { Finding } from "@seedhi/core/api/disputes";
import { interfaceResources } from "@seedhi/core/locales/interface";
import { createTranslator } from "@seedhi/core/locales/translator";
import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import SegmentedControl from "../../components/SegmentedControl";
import { useAccount } from "../../queries/account";
import { writeDisputeText } from "./describeClaim";

/** The bureaus' dispute forms are in English, so the text starts in English in every language. */
const FORM_LANGUAGE = "en";

interface DisputeTextCardProps {
    finding: Finding;
}

export default function DisputeTextCard({ finding }: DisputeTextCardProps) {
    const { t, i18n } = useTranslation(["disputes", "common"]);
    const profile = useAccount().data?.profile;
    const [language, setLanguage] = useState<string>(FORM_LANGUAGE);
    const [copiedText, setCopiedText] = useState<string>();
    const translator = useMemo(() => createTranslator(interfaceResources, language), [language]);
    const text = writeDisputeText(translator, finding, profile?.nameOnPan ?? profile?.name);
    const isCopied = copiedText === text;

    async function copyText(): Promise<void> {
        if (await setStringAsync(text)) setCopiedText(text);
    }

    return (
        <Card className="gap-3">
            {i18n.language !== FORM_LANGUAGE && (
                <SegmentedControl
                    label={t("steps.textLanguage")}
                    options={[FORM_LANGUAGE, i18n.language].map((value) => ({
                        value,
                        label: t("common:languageName", { lng: value }),
                    }))}
                    selectedValue={language}
                    onSelect={setLanguage}
                />
            )}
            <View className="rounded-xl bg-inset p-4">
                <AppText selectable variant="label" weight="regular">
                    {text}
                </AppText>
            </View>
            <Button
                label={t(isCopied ? "steps.copied" : "steps.copy")}
                icon={isCopied ? Check : Copy}
                variant="secondary"
                onPress={() => void copyText()}
            />
        </Card>
    );
}
