import type { Application, ProductChoice } from "@seedhi/core/api/applications";
import type { DocumentType } from "@seedhi/core/api/lenders";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import ErrorNotice from "../../../components/ErrorNotice";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import Spinner from "../../../components/Spinner";
import { useRemoveDocument, useUploadDocument } from "../../../queries/applications";
import DocumentRow from "../DocumentRow";
import DocumentImage from "./DocumentImage";

interface DocumentSlotProps {
    choice: ProductChoice;
    type: DocumentType;
    draft: Application | undefined;
}

export default function DocumentSlot({ choice, type, draft }: DocumentSlotProps) {
    const { t } = useTranslation("applications");
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const upload = useUploadDocument(choice, type);
    const removal = useRemoveDocument();
    const document = draft?.documents.find((candidate) => candidate.type === type);
    const title = t(`documents.types.${type}.name`);
    const isBusy = upload.isPending || removal.isPending;
    const spinner = isBusy ? <Spinner size="small" /> : undefined;

    function pickFile(): void {
        setIsSheetOpen(false);
        removal.reset();
        if (!isBusy) upload.mutate();
    }

    function removeFile(draftId: string): void {
        setIsSheetOpen(false);
        upload.reset();
        removal.mutate({ params: { id: draftId, type } });
    }

    return (
        <>
            {document ? (
                <DocumentRow
                    document={document}
                    trailing={spinner}
                    onPress={() => setIsSheetOpen(!isBusy)}
                />
            ) : (
                <ListRow
                    icon={FileUp}
                    title={title}
                    subtitle={t(`documents.types.${type}.examples`)}
                    trailing={spinner ?? <Badge label={t("documents.add")} />}
                    onPress={pickFile}
                />
            )}
            <ErrorNotice error={upload.error ?? removal.error} />
            <Sheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
                {draft && document && (
                    <>
                        {document.mediaType.startsWith("image/") && (
                            <DocumentImage applicationId={draft.id} document={document} />
                        )}
                        <AppText tone="muted">{document.fileName}</AppText>
                        <Button
                            label={t("documents.replace")}
                            variant="secondary"
                            requiresNetwork
                            onPress={pickFile}
                        />
                        <Button
                            label={t("documents.remove")}
                            variant="dangerText"
                            requiresNetwork
                            onPress={() => removeFile(draft.id)}
                        />
                    </>
                )}
            </Sheet>
        </>
    );
}
