import { reportLanguageSchema, type ReportLanguage } from "@seedhi/core/api/report";
import Download from "lucide-react-native/icons/download";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import PickerField from "../../components/PickerField";
import Sheet, { type SheetProps } from "../../components/Sheet";
import { usePreferences } from "../../queries/preferences";
import { useDownloadReport } from "../../queries/report";

interface ReportDownloadSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
    snapshotId: string;
}

export default function ReportDownloadSheet({
    snapshotId,
    isOpen,
    onClose,
}: ReportDownloadSheetProps) {
    const { t } = useTranslation("report");
    const { language: interfaceLanguage } = usePreferences();
    const [selectedLanguage, setSelectedLanguage] = useState<ReportLanguage>();
    const language = selectedLanguage ?? interfaceLanguage;
    const download = useDownloadReport();

    function closeSheet(): void {
        download.reset();
        onClose();
    }

    function startDownload(): void {
        download.mutate(
            { params: { id: snapshotId }, body: { language } },
            { onSuccess: closeSheet },
        );
    }

    return (
        <Sheet title={t("title")} isOpen={isOpen} onClose={closeSheet} isDraggedByHandleOnly>
            <AppText tone="muted">{t("contents")}</AppText>
            <PickerField
                label={t("language")}
                options={reportLanguageSchema.options.map((value) => ({
                    value,
                    label: t(`languages.${value}`),
                }))}
                selectedValue={language}
                onSelect={setSelectedLanguage}
            />
            <Notice tone="muted" icon={ShieldCheck} message={t("masking")} />
            <ErrorNotice error={download.error} />
            <Button
                label={t("submit")}
                icon={Download}
                requiresNetwork
                isLoading={download.isPending}
                onPress={startDownload}
            />
        </Sheet>
    );
}
