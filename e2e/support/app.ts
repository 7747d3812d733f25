import { randomBytes } from "node:crypto";
import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { signInByOtp, type SignedInUser } from "@seedhi/dev-server/testing/apiClient";
import type { TestLoginName } from "@seedhi/dev-server/testLogins";
import { apiUrl, appUrl, standInUrl } from "./addresses";

/** Also fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const errors: string[] = [];
        page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
        page.on("console", (message) => {
            // Chromium itself logs each 4xx response and each request made offline.
            const isExpected = /^Failed to load resource: (net::|.* status of 4\d\d)/.test(
                message.text(),
            );
            if (message.type() === "error" && !isExpected) errors.push(message.text());
        });
        await runTest(page);
        expect(errors).toEqual([]);
    },
});

/** Screens behind the current one stay in the DOM, so `page.getByText` would match them too. */
export function findText(page: Page, text: string | RegExp): Locator {
    return page
        .getByText(text)
        .and(page.locator(":not([aria-hidden=true] *)"))
        .filter({ visible: true })
        .first();
}

export function findButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true });
}

export function findField(page: Page, name: string | RegExp): Locator {
    return page.getByRole("textbox", { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole("tab", { name }).click();
}

export async function openAppWithSession(
    page: Page,
    session: SignedInUser["session"],
): Promise<void> {
    const storedSession = JSON.stringify({
        ...session,
        cacheKey: randomBytes(32).toString("base64"),
    });
    await page.goto("/metadata.json");
    await page.evaluate((value) => localStorage.setItem("secure:session", value), storedSession);
    await page.goto("/");
}

/** Opens Home as a private copy of a test login. The returned `call` acts as the same user. */
export async function openAppAs(page: Page, loginName: TestLoginName) {
    const response = await fetch(`${appUrl}/test-logins/${loginName}`, { method: "POST" });
    const { phone } = (await response.json()) as { phone: string };
    const user = await signInByOtp({ apiUrl, standInUrl }, phone);

    await openAppWithSession(page, user.session);
    return user;
}

export async function openAppAsGuest(page: Page): Promise<void> {
    await page.goto("/");
    await findButton(page, "Look around first").click();
}

/** Completes the mobile number and OTP screens. */
export async function signInOnScreen(
    page: Page,
    phone: string,
    smsStandInUrl = standInUrl,
): Promise<void> {
    await findField(page, "Mobile number").fill(phone);
    await findButton(page, "Get code").click();
    await findField(page, "6-digit code").waitFor();
    await findField(page, "6-digit code").fill(await fetchLatestOtp(smsStandInUrl, phone));
}

export async function completeOnboarding(
    page: Page,
    pan: string,
    { hasConsent = true } = {},
): Promise<void> {
    await findField(page, "Full name").fill("R. Meenakshi");
    await findField(page, "Date of birth").fill("5 Mar 1990");
    await findField(page, "PAN").fill(pan.toLowerCase());
    await findField(page, "Pincode").fill("560 001");
    if (hasConsent) await page.getByRole("checkbox").click();
    await findButton(page, hasConsent ? "Get my free score" : "Continue without my score").click();
}
