import type { DeletionSummary } from "@seedhi/core/api/privacy";
import { formatRupees } from "@seedhi/core/rules/money";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PageFrame from "../../components/PageFrame";
import { useSaveFile } from "../../queries/privacy";
import { useLegalInfo } from "../../queries/profile";
import FileSaveNotice from "./FileSaveNotice";
import KeptRecordsSection from "./KeptRecordsSection";
import OpenItemsSection from "./OpenItemsSection";
import { useKeptRecordText } from "./useKeptRecordText";

interface DeletionRequestedScreenProps {
    summary: DeletionSummary;
    onDone: () => void;
}

/** Replaces the navigator after the session has ended, so it uses no route and no token. */
export default function DeletionRequestedScreen({ summary, onDone }: DeletionRequestedScreenProps) {
    const { t } = useTranslation(["privacy", "common"]);
    const describeKeptRecord = useKeptRecordText();
    const fileSave = useSaveFile();
    const officer = useLegalInfo().data?.grievanceOfficer;
    const title = t("deletion.requestedTitle");
    const message = t("deletion.requestedMessage", { date: summary.purgeBy });
    const contact = officer ? t("deletion.contact", officer) : "";

    function saveCopy(): void {
        const paragraphs = [
            [`${t("common:appName")}: ${title}`, message],
            ...summary.openItems.map((item) => [
                `${t(`deletion.openKinds.${item.kind}`)}: ${item.title}, ${formatRupees(item.amount)}`,
                `${t("deletion.reference")}: ${item.reference}`,
            ]),
            ...summary.keptRecords
                .map(describeKeptRecord)
                .map((record) => [
                    `${t("deletion.keptTitle")}: ${record.title}`,
                    record.reason,
                    record.period,
                ]),
            [contact],
        ];
        const content = paragraphs.map((lines) => lines.join("\n")).join("\n\n");
        fileSave.mutate({ baseName: "seedhi-deletion", extension: "txt", content });
    }

    const dock = (
        <>
            <FileSaveNotice fileSave={fileSave} />
            <Button
                label={t("deletion.saveCopy")}
                variant="secondary"
                icon={Download}
                isLoading={fileSave.isPending}
                onPress={saveCopy}
            />
            <Button label={t("common:actions.done")} onPress={onDone} />
        </>
    );

    return (
        <PageFrame dock={dock}>
            <View className="mt-3">
                <EmptyState icon={CircleCheck} tone="positive" title={title} message={message} />
            </View>
            <OpenItemsSection openItems={summary.openItems} />
            <KeptRecordsSection keptRecords={summary.keptRecords} />
            <AppText selectable tone="muted">
                {contact}
            </AppText>
        </PageFrame>
    );
}
