import { expect } from "@playwright/test";
import { listInstrumentsEndpoint } from "@seedhi/core/api/invest";
import { createApiClient } from "@seedhi/dev-server/testing/apiClient";
import { signInToConsole } from "./consoleSession";
import { apiUrl } from "./support/addresses";
import {
    completeOnboarding,
    findButton,
    findField,
    findText,
    openAppAs,
    openAppAsGuest,
    openTab,
    signInOnScreen,
    test,
} from "./support/app";
import { completeCheckout } from "./support/checkout";
import { checkScreen } from "./support/checkScreen";
import { generateIdentity } from "./support/identity";

const CACHE_WRITE_DELAY_MS = 2000;

async function reviewBondOrder(page, amountText) {
    await openAppAs(page, "typical");
    await findButton(page, /^Invest Up to/).click();
    await findButton(page, /^Aangan Housing Finance/).click();
    await findField(page, "Amount to invest").fill(amountText);
    await findButton(page, "Review order").click();
}

test("acceptance 11: ₹5,000 of a bond with a ₹10,000 minimum is rejected", async ({ page }) => {
    await reviewBondOrder(page, "5,000");
    await expect(findText(page, "The minimum investment is ₹10,000.")).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();
    await checkScreen(page, "order-rejected");
});

test("a paid order becomes a holding that stays readable offline", async ({ page }) => {
    await reviewBondOrder(page, "50k");
    await expect(findButton(page, "Pay ₹50,000")).toBeVisible();
    await checkScreen(page, "order-confirm");
    await completeCheckout(findButton(page, "Pay ₹50,000"), "Pay");
    await expect(findText(page, /^Active$/)).toBeVisible();
    await checkScreen(page, "order-active");
    await findButton(page, "See my holdings").click();
    await expect(findButton(page, /Active .* Next payout ₹1,312.50/)).toBeVisible();
    await checkScreen(page, "holdings");

    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
    await page.route("**/api/**", (route) => route.abort());
    await page.reload();
    await findButton(page, "Holdings ₹50,000").click();
    await findButton(page, /^Aangan Housing Finance/).click();
    await expect(findText(page, "Holding number")).toBeVisible();
    await expect(findText(page, "You’re offline")).toBeVisible();
});

test("a bond lists its payouts for the typed amount", async ({ page }) => {
    await openAppAsGuest(page);
    await findButton(page, /^Invest Up to/).click();
    await findButton(page, /^Kanak Gold Loans/).click();
    await findField(page, "Amount to invest").fill("1,20,000");
    await checkScreen(page, "bond");
    await findButton(page, "See all 24 payouts").click();
    await expect(page.getByRole("dialog").getByText("₹1,325", { exact: true })).toHaveCount(23);
    await checkScreen(page, "payouts");
});

test("an order that the partner cannot fill is refunded", async ({ page }) => {
    await reviewBondOrder(page, "11 lakh");
    await completeCheckout(findButton(page, "Pay ₹11,00,000"), "Pay");
    await expect(findText(page, "₹11,00,000 was refunded")).toBeVisible();
});

test("a guest sees a deposit's returns and keeps the amount through sign-in", async ({ page }) => {
    await openAppAsGuest(page);
    await openTab(page, "Money");
    await expect(findButton(page, /^Bonds Up to/)).toBeVisible();
    await checkScreen(page, "money-guest");
    await findButton(page, /^Bonds Up to/).click();
    await checkScreen(page, "invest");
    await page.getByRole("radio", { name: "Fixed deposits" }).click();
    await findButton(page, /^Ankur Small Finance Bank .* 5 years/).click();
    await findField(page, "Amount to invest").fill("1 lakh");
    await expect(findText(page, "₹1,56,050.92")).toBeVisible();
    await checkScreen(page, "instrument");

    const { phone, pan } = generateIdentity();
    await findButton(page, "Review order").click();
    await signInOnScreen(page, phone);
    await completeOnboarding(page, pan, { hasConsent: false });
    await expect(findButton(page, "Pay ₹1,00,000")).toBeVisible();
});

test("staff approval puts a yield above 13.25% on offer", async ({ page }) => {
    const getBestRate = async () =>
        (await createApiClient(apiUrl)(listInstrumentsEndpoint)).instruments[0].ytmPct;
    expect(await getBestRate()).toBe(13.25);

    await signInToConsole(page);
    await page.getByRole("link", { name: "Instruments" }).click();
    await page.getByRole("button", { name: "Approve Tejas Microcredit" }).click();
    await expect(page.getByRole("row", { name: /Tejas Microcredit.*On offer/ })).toBeVisible();
    expect(await getBestRate()).toBe(14.1);
});
