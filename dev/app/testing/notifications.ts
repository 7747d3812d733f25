import type {
    NotificationPermission,
    ReminderNotification,
} from "@seedhi/app/src/services/device/notifications";
import type { ReminderTopic } from "@seedhi/core/rules/reminders";

interface FakeNotificationState {
    permission: NotificationPermission;
    /** What the user answers to the system prompt. */
    promptAnswer: NotificationPermission;
    scheduledReminders: ReminderNotification[];
    /** The topic of the notification that started the app. */
    launchTopic?: ReminderTopic;
    tapReminder?: (topic: ReminderTopic) => void;
}

export function createFakeNotifications() {
    const state: FakeNotificationState = {
        permission: "requestable",
        promptAnswer: "granted",
        scheduledReminders: [],
    };

    function replaceReminders(reminders: ReminderNotification[]): Promise<void> {
        state.scheduledReminders = reminders;
        return Promise.resolve();
    }

    return {
        state,
        getPermission: () => Promise.resolve(state.permission),
        requestPermission: jest.fn(() => {
            state.permission = state.promptAnswer;
            return Promise.resolve(state.permission);
        }),
        openSettings: jest.fn(() => Promise.resolve()),
        replaceReminders,
        clearReminders: () => replaceReminders([]),
        subscribeToTaps: (onTap: (topic: ReminderTopic) => void) => {
            state.tapReminder = onTap;
            if (state.launchTopic) onTap(state.launchTopic);
            delete state.launchTopic;
            return () => void delete state.tapReminder;
        },
    };
}
