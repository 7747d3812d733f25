import { reportLanguageSchema } from "@seedhi/core/api/report";
import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import ReportDownloadSheet from "./ReportDownloadSheet";

interface ReportDownloadRowProps {
    snapshotId: string;
}

export default function ReportDownloadRow({ snapshotId }: ReportDownloadRowProps) {
    const { t } = useTranslation("report");
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                icon={FileDown}
                title={t("title")}
                subtitle={t("subtitle", { languageCount: reportLanguageSchema.options.length })}
                onPress={() => setIsSheetOpen(true)}
            />
            <ReportDownloadSheet
                snapshotId={snapshotId}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}
