import { REMINDER_TOPICS, type ReminderTopic } from "@seedhi/core/rules/reminders";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import ListRow from "../../components/ListRow";
import { useNotificationChoices, useNotificationPermission } from "../../queries/notifications";
import { useThemeColor } from "../../theme/colors";
import PermissionNotice from "./PermissionNotice";

export default function NotificationSettingsScreen() {
    const { t } = useTranslation("alerts");
    const permission = useNotificationPermission();
    const { choices, updateChoices } = useNotificationChoices();
    const trackColor = { false: useThemeColor("field"), true: useThemeColor("brand-fill") };
    const thumbColor = useThemeColor("inverse");
    const isGranted = permission === "granted";
    const disabledTopics = choices?.disabledTopics ?? [];

    function setTopicEnabled(topic: ReminderTopic, isEnabled: boolean): void {
        const otherTopics = disabledTopics.filter((candidate) => candidate !== topic);
        updateChoices({ disabledTopics: isEnabled ? otherTopics : [...otherTopics, topic] });
    }

    return (
        <DetailPage title={t("settings.title")}>
            {permission !== undefined && !isGranted && (
                <PermissionNotice isBlocked={permission === "blocked"} />
            )}
            <Card className="py-2">
                {REMINDER_TOPICS.map((topic) => (
                    <ListRow
                        key={topic}
                        isBare
                        title={t(`topics.${topic}.name`)}
                        subtitle={t(`topics.${topic}.description`)}
                        trailing={
                            <Switch
                                aria-label={t(`topics.${topic}.name`)}
                                disabled={!isGranted}
                                value={isGranted && !disabledTopics.includes(topic)}
                                onValueChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
                                trackColor={trackColor}
                                thumbColor={thumbColor}
                            />
                        }
                    />
                ))}
            </Card>
            <AppText variant="meta" tone="muted" className="text-center">
                {t("settings.lockScreenNote")}
            </AppText>
        </DetailPage>
    );
}
