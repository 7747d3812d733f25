import { expect } from "@playwright/test";
import { findButton, findText, openAppAs, openTab, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

test("a new enquiry's alert opens the enquiry", async ({ page }) => {
    await openAppAs(page, "typical");
    await findButton(page, /^Alerts, \d+ unread/).click();
    await expect(
        findButton(page, /^Your CIBIL score is 720 −\d+ since last time/).first(),
    ).toBeVisible();
    await checkScreen(page, "alerts");
    await findButton(page, /^New enquiry in your CIBIL report Bank of Palar/).click();
    await expect(findButton(page, /^Bank of Palar .*Not mine\?/)).toBeVisible();
});

test("marking all as read clears the bell's count", async ({ page }) => {
    await openAppAs(page, "damaged");
    await findButton(page, /^Alerts, \d+ unread/).click();
    await findButton(page, "Mark all as read").click();
    await findButton(page, "Back").click();
    await expect(findButton(page, "Alerts")).toBeVisible();
});

test("a denied permission leaves the in-app alerts", async ({ page }) => {
    await openAppAs(page, "typical");
    await openTab(page, "Score");
    await findButton(page, "Remind me").waitFor();
    await checkScreen(page, "reminder-prompt");
    await findButton(page, "Remind me").click();
    await expect(findText(page, "Notifications are off")).toBeVisible();

    await findButton(page, /^Alerts/).click();
    await expect(findText(page, "Your CIBIL score is 720")).toBeVisible();
    await findButton(page, "Notification settings").click();
    await expect(findButton(page, "Open phone settings")).toBeVisible();
    await checkScreen(page, "notification-settings");
});
