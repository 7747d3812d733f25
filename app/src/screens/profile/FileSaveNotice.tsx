import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Notice from "../../components/Notice";
import type { useSaveFile } from "../../queries/privacy";

interface FileSaveNoticeProps {
    fileSave: ReturnType<typeof useSaveFile>;
}

export default function FileSaveNotice({ fileSave }: FileSaveNoticeProps) {
    const { t } = useTranslation("privacy");
    const { data: fileName, isError } = fileSave;
    if (!fileName && !isError) return null;
    return (
        <View accessible role="alert" aria-live="polite">
            <Notice
                tone={isError ? "negative" : "positive"}
                message={isError ? t("file.failed") : t("file.saved", { fileName })}
            />
        </View>
    );
}
