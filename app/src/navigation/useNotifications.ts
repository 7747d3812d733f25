import { listReminders } from "@seedhi/core/rules/reminders";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAlertSummary } from "../queries/alerts";
import { useNotificationChoices, useNotificationPermission } from "../queries/notifications";
import { useRuntime } from "../queries/runtime";
import { useScore } from "../queries/score";
import { useIsSignedIn } from "../queries/session";
import { useAppNavigation } from "../utils/useAppNavigation";

/** Screens of the Score tab. `initial: false` keeps Score beneath the screen that opens. */
const TOPIC_DESTINATIONS = {
    refresh: { screen: "Score", pop: true },
    consent: { screen: "Score", pop: true },
    dispute: { screen: "Disputes", initial: false },
    renewal: { screen: "HealthReport", initial: false },
} as const;

function useScheduledReminders(): void {
    const { t } = useTranslation("alerts");
    const { notifications } = useRuntime().services;
    const permission = useNotificationPermission();
    const disabledTopics = useNotificationChoices().choices?.disabledTopics;
    const overview = useScore().data;
    const upcomingAlerts = useAlertSummary().data?.upcoming;

    useEffect(() => {
        if (permission !== "granted" || !disabledTopics || !overview || !upcomingAlerts) return;
        // The texts are fixed, so a lock screen never shows a score, an amount or a lender.
        const reminders = listReminders(overview, upcomingAlerts, new Date())
            .filter(({ topic }) => !disabledTopics.includes(topic))
            .map((reminder) => ({
                ...reminder,
                title: t(`topics.${reminder.topic}.notificationTitle`),
                body: t(`topics.${reminder.topic}.notificationBody`),
            }));
        void notifications.replaceReminders(reminders, t("channelName"));
    }, [notifications, permission, disabledTopics, overview, upcomingAlerts, t]);
}

/** Schedules the user's reminders, opens a tapped one, and clears them when the session ends. */
export function useNotifications(): void {
    useScheduledReminders();
    const { sessionStore, services } = useRuntime();
    const { notifications } = services;
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();

    useEffect(() => {
        if (!isSignedIn) return;
        return notifications.subscribeToTaps((topic) =>
            navigation.navigate("Tabs", {
                screen: "ScoreTab",
                params: { ...TOPIC_DESTINATIONS[topic] },
            }),
        );
    }, [isSignedIn, navigation, notifications]);

    // The navigator unmounts when the session ends, so no render observes the change.
    useEffect(
        () =>
            sessionStore.subscribe(() => {
                if (!sessionStore.getSession()) void notifications.clearReminders();
            }),
        [notifications, sessionStore],
    );
}
