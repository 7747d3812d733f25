import { expect, type Page } from "@playwright/test";
import { generateAuthenticatorCode, staffLogins } from "@seedhi/dev-server/staffLogins";
import { apiUrl } from "./support/addresses";

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** A code is accepted once, so tests that run in parallel must use different logins. */
export async function signInToConsole(
    page: Page,
    login = staffLogins.reviewer,
    serverUrl = apiUrl,
): Promise<void> {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.goto(`${serverUrl}/console`);
    await page.getByLabel("Email").fill(login.email);
    await page.getByLabel("Password").fill(login.password);
    await page.getByLabel("Authenticator code").fill(generateAuthenticatorCode(login, new Date()));
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
}
