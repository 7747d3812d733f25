import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ConfirmSheet from "../../components/ConfirmSheet";
import DetailPage from "../../components/DetailPage";
import ListRow from "../../components/ListRow";
import PendingPage from "../../components/PendingPage";
import { useDeletionPreview, useRequestDeletion } from "../../queries/privacy";
import DataExportSheet from "./DataExportSheet";
import KeptRecordsSection from "./KeptRecordsSection";
import OpenItemsSection from "./OpenItemsSection";

export default function DeleteAccountScreen() {
    const { t } = useTranslation("privacy");
    const previewQuery = useDeletionPreview();
    const deletion = useRequestDeletion();
    const [openSheet, setOpenSheet] = useState<"export" | "confirm" | null>(null);
    const closeSheet = () => setOpenSheet(null);
    const preview = previewQuery.data;
    if (!preview) return <PendingPage title={t("deletion.title")} query={previewQuery} />;

    const dock = (
        <Button
            label={t("deletion.title")}
            variant="danger"
            requiresNetwork
            onPress={() => setOpenSheet("confirm")}
        />
    );

    return (
        <DetailPage title={t("deletion.title")} dock={dock}>
            <Card isPanel className="pt-2.5">
                <ListRow
                    isBare
                    icon={Lock}
                    iconTone="warning"
                    title={t("deletion.lockTitle")}
                    subtitle={t("deletion.lockDetail")}
                />
                <ListRow
                    isBare
                    icon={Trash}
                    iconTone="negative"
                    title={t("deletion.purgeTitle", { date: preview.purgeBy })}
                    subtitle={t("deletion.purgeDetail")}
                />
                <Button
                    label={t("deletion.exportFirst")}
                    variant="secondary"
                    icon={Download}
                    className="mt-2"
                    onPress={() => setOpenSheet("export")}
                />
            </Card>
            <OpenItemsSection openItems={preview.openItems} />
            <KeptRecordsSection keptRecords={preview.keptRecords} />
            <DataExportSheet isOpen={openSheet === "export"} onClose={closeSheet} />
            <ConfirmSheet
                isOpen={openSheet === "confirm"}
                onClose={closeSheet}
                title={t("deletion.confirmTitle")}
                message={t("deletion.confirmMessage")}
                confirmLabel={t("deletion.confirm")}
                cancelLabel={t("deletion.cancel")}
                mutation={deletion}
                onConfirm={() => deletion.mutate(preview)}
            />
        </DetailPage>
    );
}
