import { expect } from "@playwright/test";
import { listPaymentsEndpoint } from "@seedhi/core/api/bills";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { standInUrl } from "./support/addresses";
import { findButton, findField, findText, openAppAs, openTab, test } from "./support/app";
import { completeCheckout } from "./support/checkout";
import { checkScreen } from "./support/checkScreen";

async function openBillPay(page) {
    const user = await openAppAs(page, "typical");
    await openTab(page, "Money");
    await findButton(page, "All bills").click();
    return user;
}

async function fetchElectricityBill(page, consumerNumber = "0012 345 678") {
    await findButton(page, "Electricity").click();
    await findButton(page, /^Kaveri Power Electricity/).click();
    await findField(page, "Consumer number").fill(consumerNumber);
    await findButton(page, "Get bill").click();
}

const listPayments = async (user) => (await user.call(listPaymentsEndpoint, { query: {} })).items;

test("acceptance 7: an electricity bill of ₹1,240 has no fee and earns a reward", async ({
    page,
}) => {
    await openBillPay(page);
    await checkScreen(page, "bill-pay");
    await fetchElectricityBill(page);
    await expect(findText(page, "12 points")).toBeVisible();
    await checkScreen(page, "bill-confirm");

    await completeCheckout(findButton(page, "Pay ₹1,240"), "Pay");
    await expect(findText(page, /^Success$/)).toBeVisible();
    await expect(findText(page, /^Platform fee₹0$/)).toBeVisible();
    await expect(findText(page, "0012345678")).toBeVisible();
    await checkScreen(page, "receipt-success");

    await findButton(page, /^You earned 12 points/).click();
    await expect(findButton(page, "Kaveri Power Reward earned +12")).toBeVisible();
    await checkScreen(page, "rewards");
    await openTab(page, "Home");
    await expect(findButton(page, "Rewards 12 points")).toBeVisible();
    await checkScreen(page, "home-money");
});

test("acceptance 8: a declined payment fails with no reward", async ({ page }) => {
    await openBillPay(page);
    await fetchElectricityBill(page);
    await completeCheckout(findButton(page, "Pay ₹1,240"), "Decline");
    await expect(findText(page, /^Failed$/)).toBeVisible();
    await checkScreen(page, "receipt-failed");

    await findButton(page, "Done").click();
    await findButton(page, /^Rewards 0 points/).click();
    await expect(findText(page, "No points yet")).toBeVisible();
    await checkScreen(page, "rewards-empty");
});

test("acceptance 9: Bill Pay opened offline has a banner and a disabled Pay button", async ({
    page,
    context,
}) => {
    await openAppAs(page, "typical");
    await openTab(page, "Money");
    await context.setOffline(true);
    await findButton(page, "All bills").click();
    await expect(findText(page, "You’re offline")).toBeVisible();
    await expect(findButton(page, "Pay")).toBeDisabled();
    await checkScreen(page, "bill-pay-offline");
});

test("a tap on Pay while offline is not sent on reconnecting", async ({ page, context }) => {
    const user = await openBillPay(page);
    await fetchElectricityBill(page);
    const payButton = findButton(page, "Pay ₹1,240");
    await payButton.click({ trial: true });
    await context.setOffline(true);
    await payButton.click({ force: true });
    await expect(payButton).toBeDisabled();

    await Promise.all([page.waitForResponse("**/api/rewards"), context.setOffline(false)]);
    await expect(payButton).toBeEnabled();
    expect(await listPayments(user)).toEqual([]);
});

test("reopening the app during a payment shows its true status", async ({ page }) => {
    const user = await openBillPay(page);
    await fetchElectricityBill(page);
    await completeCheckout(findButton(page, "Pay ₹1,240"), "Leave pending");

    await page.reload();
    await findButton(page, /^Kaveri Power .* Pending$/).click();
    await expect(findButton(page, "Open payment page")).toBeVisible();
    await checkScreen(page, "receipt-pending");

    await page.goto("about:blank");
    const [{ charge }] = await listPayments(user);
    await controlCharge(standInUrl, charge.id, { status: "paid" });
    await page.goto("/");
    await expect(findButton(page, /^Kaveri Power .* Success$/)).toBeVisible();
    await expect(findButton(page, "Rewards 12 points")).toBeVisible();
});

test("a pending payment can be finished from its receipt", async ({ page }) => {
    await openBillPay(page);
    await fetchElectricityBill(page);
    await completeCheckout(findButton(page, "Pay ₹1,240"), "Leave pending");
    await completeCheckout(findButton(page, "Open payment page"), "Pay");
    await expect(findText(page, /^Success$/)).toBeVisible();
});

test("paying a bill again asks first and can use points", async ({ page }) => {
    await openBillPay(page);
    await fetchElectricityBill(page);
    await completeCheckout(findButton(page, "Pay ₹1,240"), "Pay");
    await findButton(page, "Pay again").click();
    await findButton(page, "Get bill").click();
    await page.getByRole("checkbox", { name: "Use 12 points for ₹1.20 off" }).click();
    await findButton(page, "Pay ₹1,238.80").click();
    await expect(findText(page, "You already paid ₹1,240")).toBeVisible();
    await checkScreen(page, "bill-repeat");

    await completeCheckout(findButton(page, "Pay ₹1,238.80 again"), "Pay");
    await expect(findText(page, /^Success$/)).toBeVisible();
    await findButton(page, "Done").click();
    await checkScreen(page, "money");
    await findButton(page, "History").click();
    await expect(findButton(page, /^Kaveri Power .* Success$/)).toHaveCount(2);
    await checkScreen(page, "payment-history");
});

test("a bill that cannot be fetched says why", async ({ page }) => {
    await openBillPay(page);
    await findButton(page, "Electricity").click();
    await expect(findButton(page, /^Awadh Power/)).toBeVisible();
    await checkScreen(page, "billers");
    await page.getByRole("searchbox").fill("karnatka");
    await expect(findButton(page, /^Awadh Power/)).toBeHidden();
    await findButton(page, /^Kaveri Power/).click();

    for (const [consumerNumber, expectedText] of [
        ["123", "doesn’t match the biller’s format"],
        ["1234560000", "Nothing due"],
        ["1234560404", "Number not found"],
        ["1234560503", "Biller not answering"],
    ]) {
        await findField(page, "Consumer number").fill(consumerNumber);
        await findButton(page, "Get bill").click();
        await expect(findText(page, expectedText)).toBeVisible();
    }
    await checkScreen(page, "bill-unavailable");
});

test("a recharge that the operator rejects is refunded", async ({ page }) => {
    await openBillPay(page);
    await page.getByRole("searchbox").fill("setu prepaid");
    await findButton(page, /^Setu Prepaid/).click();
    await findField(page, "Mobile number").fill("+91 98450 10422");
    await findButton(page, "See plans").click();
    await expect(findText(page, "Choose a plan")).toBeVisible();
    await checkScreen(page, "recharge-plans");

    await findButton(page, /^₹299 for 28 days/).click();
    await completeCheckout(findButton(page, "Pay ₹299"), "Pay");
    await expect(findText(page, /^Refunded$/)).toBeVisible();
    await checkScreen(page, "receipt-refunded");
});

test("a card bill accepts another amount", async ({ page }) => {
    await openBillPay(page);
    await findButton(page, "Credit card").click();
    await findButton(page, /^Megh Bank Card/).click();
    await findField(page, "Last digits of the card").fill("0417");
    await findField(page, "Mobile number").fill("9845012345");
    await findButton(page, "Get bill").click();
    await findField(page, "Amount to pay").fill("Rs. 5,000/-");
    await checkScreen(page, "bill-amount");
    await completeCheckout(findButton(page, "Pay ₹5,000"), "Pay");
    await expect(findText(page, "You earned 50 points")).toBeVisible();
});
