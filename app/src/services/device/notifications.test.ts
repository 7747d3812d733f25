import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";
import { deviceNotifications } from "./notifications";

const mockCalls = [];

// The real module cannot load under the Android preset, which lacks its channel manager.
jest.mock("expo-notifications", () => {
    const recordCall = (name, result?) =>
        jest.fn(async () => {
            mockCalls.push(name);
            return result;
        });
    return {
        AndroidImportance: { DEFAULT: 5 },
        PermissionStatus: { GRANTED: "granted" },
        SchedulableTriggerInputTypes: { DATE: "date" },
        addNotificationResponseReceivedListener: jest.fn(),
        setNotificationChannelAsync: recordCall("channel"),
        requestPermissionsAsync: recordCall("request", { status: "granted" }),
        scheduleNotificationAsync: recordCall("schedule"),
        cancelAllScheduledNotificationsAsync: recordCall("cancel"),
        dismissAllNotificationsAsync: recordCall("dismiss"),
        getPermissionsAsync: jest.fn(),
        getLastNotificationResponse: jest.fn(),
        clearLastNotificationResponse: jest.fn(),
    };
});

const reminder = { topic: "refresh", title: "Title", body: "Body", notifyAt: new Date(2099, 0) };

beforeEach(() => {
    mockCalls.length = 0;
});

test.each([
    ["iOS before a request", { status: "undetermined", canAskAgain: true }, "requestable"],
    ["Android 13 before a request", { status: "denied", canAskAgain: true }, "requestable"],
    ["a final denial", { status: "denied", canAskAgain: false }, "blocked"],
    [
        "Android with notifications off",
        { status: "denied", canAskAgain: true, granted: true },
        "blocked",
    ],
    ["a grant", { status: "granted", canAskAgain: true, granted: true }, "granted"],
])("the permission reply of %s is read correctly", async (_label, reply, expected) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(reply);
    expect(await deviceNotifications.getPermission()).toBe(expected);
});

test("only Android gets a channel, before the permission prompt", async () => {
    await deviceNotifications.requestPermission("Reminders");
    expect(mockCalls).toEqual(Platform.OS === "android" ? ["channel", "request"] : ["request"]);
});

test("a reminder is scheduled with a date trigger on the channel", async () => {
    await deviceNotifications.replaceReminders([reminder], "Reminders");
    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
        content: { title: "Title", body: "Body", data: { topic: "refresh" } },
        trigger: { type: "date", date: reminder.notifyAt, channelId: "reminders" },
    });
});

test("a clear runs after scheduling that is in flight", async () => {
    void deviceNotifications.replaceReminders([reminder, reminder], "Reminders");
    await deviceNotifications.clearReminders();
    expect(mockCalls.slice(-4)).toEqual(["schedule", "schedule", "cancel", "dismiss"]);
});

test("the tap that started the app is reported and then cleared", () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data: { topic: "dispute" } } } },
    });
    const onTap = jest.fn();
    deviceNotifications.subscribeToTaps(onTap);
    expect(onTap.mock.calls).toEqual([["dispute"]]);
    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
