import { REMINDER_TOPICS, type Reminder, type ReminderTopic } from "@seedhi/core/rules/reminders";
import * as ExpoNotifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "reminders";

/** `blocked` can be changed only in the phone's settings. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface ReminderNotification extends Reminder {
    title: string;
    body: string;
}

/** `channelName` is the label of the Android channel in the phone's settings. */
export interface Notifications {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(channelName: string): Promise<NotificationPermission>;
    openSettings(): Promise<void>;
    replaceReminders(reminders: ReminderNotification[], channelName: string): Promise<void>;
    /** Cancels scheduled reminders and removes delivered ones. */
    clearReminders(): Promise<void>;
    /** Also reports the tap that started the app, once. */
    subscribeToTaps(onTap: (topic: ReminderTopic) => void): () => void;
}

function readPermission({
    status,
    granted,
    canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
    if (status === ExpoNotifications.PermissionStatus.GRANTED) return "granted";
    // Android 13 reports `denied` before the first request. It also reports `denied` with `granted`
    // set when the app holds the permission and its notifications are switched off.
    return canAskAgain && !granted ? "requestable" : "blocked";
}

async function createChannel(name: string): Promise<void> {
    if (Platform.OS !== "android") return;
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
}

let lastUpdate = Promise.resolve();

/** Runs updates one at a time, so that one in flight cannot schedule after a sign-out's clear. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
}

export const deviceNotifications: Notifications = {
    getPermission: async () => readPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission(channelName) {
        // Android 13 shows no permission prompt until a channel exists.
        await createChannel(channelName);
        return readPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    replaceReminders: (reminders, channelName) =>
        enqueueUpdate(async () => {
            await createChannel(channelName);
            await ExpoNotifications.cancelAllScheduledNotificationsAsync();
            for (const { topic, title, body, notifyAt } of reminders) {
                await ExpoNotifications.scheduleNotificationAsync({
                    content: { title, body, data: { topic } },
                    trigger: {
                        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                        date: notifyAt,
                        channelId: CHANNEL_ID,
                    },
                });
            }
        }),
    clearReminders: () =>
        enqueueUpdate(async () => {
            await ExpoNotifications.cancelAllScheduledNotificationsAsync();
            await ExpoNotifications.dismissAllNotificationsAsync();
        }),
    subscribeToTaps(onTap) {
        function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
            ExpoNotifications.clearLastNotificationResponse();
            const { data } = notification.request.content;
            const topic = REMINDER_TOPICS.find((candidate) => candidate === data?.topic);
            if (topic) onTap(topic);
        }

        const launchResponse = ExpoNotifications.getLastNotificationResponse();
        if (launchResponse) handleResponse(launchResponse);
        const subscription =
            ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },
};
