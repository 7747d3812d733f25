import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import { useRestoreSubscription } from "../../queries/healthReport";

export default function RestoreButton() {
    const { t } = useTranslation("healthReport");
    const restore = useRestoreSubscription();
    return (
        <View aria-live="polite" className="gap-2">
            <ErrorNotice error={restore.error} />
            {restore.isSuccess && (
                <Notice
                    tone={restore.data.hasAccess ? "positive" : "warning"}
                    message={t(restore.data.hasAccess ? "restore.upToDate" : "restore.notFound")}
                />
            )}
            <Button
                label={t("restore.action")}
                variant="text"
                requiresNetwork
                isLoading={restore.isPending}
                onPress={restore.mutate}
            />
        </View>
    );
}
