import { getAlertSummaryEndpoint, listAlertsEndpoint } from "@seedhi/core/api/alerts";
import { ApiError } from "@seedhi/core/api/errors";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { interfaceResources } from "@seedhi/core/locales/interface";
import { createTranslator } from "@seedhi/core/locales/translator";
import { addAlertsRecords } from "@seedhi/dev-app/memoryServer/alerts";
import { FIXED_SNAPSHOT_ID, fixedScore } from "@seedhi/dev-app/memoryServer/score";
import {
    openScreen,
    pressControl,
    renderApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { navigationRef } from "../../navigation/navigationRef";
import { describeAlert } from "./describeAlert";

const account = {
    bureau: "cibil",
    lenderName: "Kaveri Bank",
    type: "credit_card",
    numberSuffix: "4417",
};
const productName = "Kaveri Everyday";

/** Each kind with its values, a part of its English text, and the route that it opens. */
const ALERT_CASES = [
    ["new_score", { bureau: "cibil", score: 720, change: -14 }, "−14 since last time", "Changes"],
    [
        "new_score",
        { bureau: "cibil", score: 720, change: null },
        "Your CIBIL score is 720",
        "Score",
    ],
    ["new_account", account, "Kaveri Bank · Credit card ending 4417", "ReportEntries"],
    [
        "new_enquiry",
        { bureau: "experian", lenderName: null, enquiredOn: "2026-12-14" },
        "Lender not named, on 14 Dec 2026",
        "ReportEntries",
    ],
    ["late_payment", account, "Late payment in your CIBIL report", "Factor"],
    ["consent_expiring", { expiresAt: "2027-07-07T18:30:00.000Z" }, "8 Jul 2027", "Score"],
    [
        "dispute_overdue",
        { bureau: "cibil", lenderName: "Kaveri Bank" },
        "CIBIL’s 30 days",
        "Dispute",
    ],
    ["subscription_ending", { periodEnd: "2027-02-07" }, "until 7 Feb 2027", "HealthReport"],
    ["subscription_past_due", { accessEnd: "2027-02-14" }, "after 14 Feb 2027", "HealthReport"],
    ["application_update", { productName, status: "approved" }, "is approved", "ApplicationDetail"],
    ["expert_reply", { productName }, productName, "Assistance"],
    ["firm_offer", { productName }, productName, "Offers"],
    ["refund", { amount: 1240_50 }, "₹1,240.50 refunded", "Money"],
];

function buildAlert(kind, values) {
    const id = "00000000-0000-4000-8000-000000000401";
    const dueAt = "2027-01-08T04:30:00.000Z";
    return { id, content: { kind, values }, subjectId: FIXED_SNAPSHOT_ID, isRead: false, dueAt };
}

async function openInbox(alert) {
    const device = createTestDevice();
    addAlertsRecords(device.server, [alert]);
    await renderSignedInApp(device);
    await pressControl("Alerts, 1 unread");
}

async function renderWithNotifications(initialState) {
    const device = createTestDevice();
    const { notifications } = device.services;
    Object.assign(notifications.state, initialState);
    device.server.setHandler(getScoreEndpoint, () => ({
        ...fixedScore,
        nextRefreshAt: "2098-02-07T01:00:00.000Z",
    }));
    device.server.setHandler(getAlertSummaryEndpoint, () => ({
        unreadCount: 0,
        upcoming: [{ kind: "dispute_overdue", dueAt: "2098-02-09T18:30:00.000Z" }],
    }));
    await renderSignedInApp(device);

    const waitForTopics = (topics) =>
        waitFor(() =>
            expect(notifications.state.scheduledReminders.map(({ topic }) => topic)).toEqual(
                topics,
            ),
        );
    return { device, notifications, waitForTopics };
}

function waitForRoute(name) {
    return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}

describe("the inbox", () => {
    test.each(ALERT_CASES)("opens the subject of %s %j", async (kind, values, text, route) => {
        await openInbox(buildAlert(kind, values));
        await pressControl(new RegExp(text));
        await waitForRoute(route);
    });

    test.each(ALERT_CASES)("fills every Hindi placeholder of %s", (kind, values) => {
        const texts = describeAlert(createTranslator(interfaceResources, "hi"), { kind, values });
        expect(`${texts.title} ${texts.message}`).not.toMatch(/{{|kinds\.|undefined/);
    });

    test.each([/refunded/, "Mark all as read"])(
        "clears the bell's count on pressing %s",
        async (name) => {
            await openInbox(buildAlert("refund", { amount: 99_00 }));
            await pressControl(name);
            await openScreen("Score");
            expect(await screen.findByRole("button", { name: "Alerts" })).toBeVisible();
        },
    );

    test("explains itself when empty", async () => {
        await renderSignedInApp();
        await pressControl("Alerts");
        expect(await screen.findByText("No alerts yet")).toBeVisible();
    });
});

describe("reminders", () => {
    test.each(["en", "hi"])("have no figure or placeholder in %s", (language) => {
        const texts = Object.values(interfaceResources[language].alerts.topics).map(
            ({ notificationTitle, notificationBody }) => notificationTitle + notificationBody,
        );
        expect(texts.join()).not.toMatch(/[\d₹{]/);
    });

    test("are not requested until the user accepts the prompt", async () => {
        const { notifications, waitForTopics } = await renderWithNotifications({});
        await openScreen("Score");
        await screen.findByText(/Want a reminder/);
        expect(notifications.requestPermission).not.toHaveBeenCalled();
        await pressControl("Remind me");
        await waitForTopics(["refresh", "dispute"]);
    });

    test("are not scheduled after a denial", async () => {
        const { notifications } = await renderWithNotifications({ promptAnswer: "blocked" });
        await openScreen("NotificationSettings");
        await pressControl("Turn on notifications");
        await screen.findByRole("button", { name: "Open phone settings" });
        expect(notifications.state.scheduledReminders).toEqual([]);
    });

    test("omit a topic that is switched off, also after a restart", async () => {
        const { device, notifications, waitForTopics } = await renderWithNotifications({
            permission: "granted",
        });
        await openScreen("NotificationSettings");
        await waitForTopics(["refresh", "dispute"]);
        fireEvent(screen.getByLabelText("Monthly score"), "valueChange", false);
        await waitForTopics(["dispute"]);

        screen.unmount();
        notifications.state.scheduledReminders = [];
        await renderApp(device);
        await waitForTopics(["dispute"]);
    });

    test("are cleared when the session ends", async () => {
        const { device, waitForTopics } = await renderWithNotifications({ permission: "granted" });
        await waitForTopics(["refresh", "dispute"]);
        device.server.setHandler(listAlertsEndpoint, () => {
            throw new ApiError("locked");
        });
        await pressControl("Alerts");
        await screen.findByLabelText("Mobile number");
        await waitForTopics([]);
    });

    test.each([
        ["refresh", "Score"],
        ["dispute", "Disputes"],
    ])("about a %s open %s when a tap starts the app", async (launchTopic, route) => {
        await renderWithNotifications({ permission: "granted", launchTopic });
        await waitForRoute(route);
    });

    test("return to Score from an inner screen when tapped", async () => {
        const { notifications } = await renderWithNotifications({
            permission: "granted",
            launchTopic: "refresh",
        });
        await waitForRoute("Score");
        await openScreen("Disputes");
        act(() => notifications.state.tapReminder("refresh"));
        await waitForRoute("Score");
    });
});
