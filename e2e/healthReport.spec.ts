import { expect } from "@playwright/test";
import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import { getSubscriptionEndpoint } from "@seedhi/core/api/subscription";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { standInUrl } from "./support/addresses";
import { findButton, findText, openAppAs, openTab, test } from "./support/app";
import { completeCheckout } from "./support/checkout";
import { checkScreen } from "./support/checkScreen";

async function openPaywall(page, loginName) {
    const user = await openAppAs(page, loginName);
    await openTab(page, "Score");
    await findButton(page, /^Health Report .*₹99 for 30 days/).click();
    return user;
}

test("acceptance 10: buying the Health Report makes it active and shows the detail", async ({
    page,
}) => {
    await openPaywall(page, "damaged");
    await expect(findText(page, "one free full report a year")).toBeVisible();
    await checkScreen(page, "health-paywall");
    await completeCheckout(findButton(page, "Buy for ₹99"), "Pay");

    await expect(findButton(page, /^Active Access until/)).toBeVisible();
    await expect(findButton(page, /ending 7706 .*Balance ₹83,000 Limit ₹75,000/)).toBeVisible();
    await checkScreen(page, "health-accounts");
    await findButton(page, /ending 7706/).click();
    await expect(page.getByRole("img", { name: /^\w+ \d{4}: / })).toHaveCount(36);
    await expect(page.getByRole("img", { name: "62 days late" })).toBeVisible();
    await checkScreen(page, "health-account");
    await findButton(page, "Back").click();

    for (const [section, expected] of [
        ["Enquiries", "₹1,50,000"],
        ["Compare", "Where they differ"],
        ["Tips", "closed but shows ₹6,400 due"],
    ]) {
        await page.getByRole("radio", { name: section }).click();
        await expect(findText(page, expected)).toBeVisible();
        await checkScreen(page, `health-${section.toLowerCase()}`);
    }
});

test("a declined purchase leaves the user unsubscribed, with a message", async ({ page }) => {
    const user = await openPaywall(page, "typical");
    await completeCheckout(findButton(page, "Buy for ₹99"), "Decline");
    await expect(findText(page, "was declined, so nothing was bought")).toBeVisible();
    await checkScreen(page, "health-declined");
    await expect(user.call(getHealthReportEndpoint, { query: {} })).rejects.toMatchObject({
        code: "subscription_required",
    });
});

test("a pending purchase opens the report once the bank confirms it", async ({ page }) => {
    const user = await openPaywall(page, "typical");
    await completeCheckout(findButton(page, "Buy for ₹99"), "Leave pending");
    await expect(findText(page, "Waiting for your payment")).toBeVisible();
    await checkScreen(page, "health-pending");

    const { charge } = await user.call(getSubscriptionEndpoint);
    await controlCharge(standInUrl, charge.id, { status: "paid" });
    await expect(findText(page, "Total balance")).toBeVisible();
});

test("a cancelled plan keeps the report open", async ({ page }) => {
    await openPaywall(page, "excellent");
    await completeCheckout(findButton(page, "Buy for ₹99"), "Pay");
    await findButton(page, /Manage$/).click();
    await expect(findButton(page, "Cancel plan")).toBeVisible();
    await checkScreen(page, "health-plan");
    await findButton(page, "Cancel plan").click();
    await findButton(page, "Yes, cancel it").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await findButton(page, "Back").click();

    await expect(findButton(page, /^Cancelled Access until/)).toBeVisible();
    await expect(findText(page, "Total balance")).toBeVisible();
});
