import type {
    NotificationPermission,
    Notifications,
} from "@seedhi/app/src/services/device/notifications";

let permission: NotificationPermission = "requestable";

/** A browser cannot schedule notifications, so it acts as a phone whose user denies permission. */
export const browserNotifications: Notifications = {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
        permission = "blocked";
        return Promise.resolve(permission);
    },
    openSettings: () =>
        Promise.resolve(window.alert("On a phone, this opens the system settings.")),
    replaceReminders: () => Promise.resolve(),
    clearReminders: () => Promise.resolve(),
    subscribeToTaps: () => () => undefined,
};
