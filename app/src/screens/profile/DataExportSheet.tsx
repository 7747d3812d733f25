import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import Sheet, { type SheetProps } from "../../components/Sheet";
import { useExportData, useSaveFile } from "../../queries/privacy";
import FileSaveNotice from "./FileSaveNotice";

type DataExportSheetProps = Pick<SheetProps, "isOpen" | "onClose">;

export default function DataExportSheet(sheetProps: DataExportSheetProps) {
    const { t } = useTranslation("privacy");
    const dataExport = useExportData();
    const fileSave = useSaveFile();

    function saveData(data: object): void {
        const content = JSON.stringify(data, null, 2);
        fileSave.mutate({ baseName: "seedhi-data", extension: "json", content });
    }

    function startExport(): void {
        fileSave.reset();
        dataExport.mutate(undefined, { onSuccess: saveData });
    }

    return (
        <Sheet title={t("export.title")} {...sheetProps}>
            <AppText>{t("export.message")}</AppText>
            <Notice tone="warning" message={t("export.warning")} />
            <ErrorNotice error={dataExport.error} />
            <FileSaveNotice fileSave={fileSave} />
            <Button
                label={t("export.submit")}
                icon={Download}
                requiresNetwork
                isLoading={dataExport.isPending || fileSave.isPending}
                onPress={startExport}
            />
        </Sheet>
    );
}
