import type { ApplicationDocument } from "@seedhi/core/api/applications";
import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";

interface DocumentRowProps {
    document: ApplicationDocument;
    trailing?: ReactNode;
    onPress?: () => void;
}

export default function DocumentRow({
    document: { type, fileName, byteCount },
    ...rowProps
}: DocumentRowProps) {
    const { t } = useTranslation("applications");
    return (
        <ListRow
            icon={FileCheck}
            iconTone="positive"
            title={t(`documents.types.${type}.name`)}
            subtitle={t("documents.file", { fileName, kilobytes: Math.ceil(byteCount / 1024) })}
            {...rowProps}
        />
    );
}
