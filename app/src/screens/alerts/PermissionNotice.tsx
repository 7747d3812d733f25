import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ErrorNotice from "../../components/ErrorNotice";
import { useRequestNotificationPermission } from "../../queries/notifications";
import { useRuntime } from "../../queries/runtime";

interface PermissionNoticeProps {
    isBlocked: boolean;
}

export default function PermissionNotice({ isBlocked }: PermissionNoticeProps) {
    const { t } = useTranslation("alerts");
    const { notifications } = useRuntime().services;
    const request = useRequestNotificationPermission();

    return (
        <EmptyState
            icon={BellOff}
            title={t("permission.offTitle")}
            message={t("permission.offMessage")}
        >
            <ErrorNotice error={request.error} />
            {isBlocked ? (
                <Button
                    label={t("permission.openSettings")}
                    variant="secondary"
                    onPress={() => void notifications.openSettings()}
                />
            ) : (
                <Button
                    label={t("permission.turnOn")}
                    isLoading={request.isPending}
                    onPress={request.mutate}
                />
            )}
        </EmptyState>
    );
}
