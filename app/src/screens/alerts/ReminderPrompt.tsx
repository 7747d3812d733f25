import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import {
    useNotificationChoices,
    useNotificationPermission,
    useRequestNotificationPermission,
} from "../../queries/notifications";

interface ReminderPromptProps {
    topic: "refresh" | "dispute";
}

/** Explains a reminder before the system asks for permission. One answer hides it everywhere. */
export default function ReminderPrompt({ topic }: ReminderPromptProps) {
    const { t } = useTranslation("alerts");
    const permission = useNotificationPermission();
    const request = useRequestNotificationPermission();
    const { choices, updateChoices } = useNotificationChoices();
    const dismissPrompt = () => updateChoices({ isPromptDismissed: true });

    if (request.isSuccess && permission !== "granted")
        return (
            <Notice
                icon={BellOff}
                title={t("permission.offTitle")}
                message={t("permission.offMessage")}
            />
        );
    if (permission !== "requestable" || !choices || choices.isPromptDismissed) return null;

    return (
        <Card className="gap-1 pt-2">
            <ListRow
                isBare
                icon={BellRing}
                title={t(`prompt.${topic}`)}
                subtitle={t("prompt.reassurance")}
            />
            <View className="flex-row gap-2">
                <Button
                    label={t("prompt.decline")}
                    variant="text"
                    className="flex-1"
                    onPress={dismissPrompt}
                />
                <Button
                    label={t("prompt.accept")}
                    variant="secondary"
                    className="flex-1"
                    isLoading={request.isPending}
                    onPress={() => request.mutate(undefined, { onSuccess: dismissPrompt })}
                />
            </View>
        </Card>
    );
}
