import { expect } from "@playwright/test";
import { findButton, findText, openAppAs, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

const SCORE_CARD = /^Your credit score CIBIL 720/;
const CACHE_WRITE_DELAY_MS = 2000;

test("an unreachable server leaves the cached score and a banner until it returns", async ({
    page,
}) => {
    await openAppAs(page, "typical");
    await expect(findButton(page, SCORE_CARD)).toBeVisible();
    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);

    await page.route("**/api/**", (route) => route.abort());
    await page.reload();
    await expect(findText(page, "Showing what was last saved")).toBeVisible();
    await expect(findButton(page, SCORE_CARD)).toBeVisible();
    await checkScreen(page, "home-offline");

    await page.unroute("**/api/**");
    await expect(findText(page, "Showing what was last saved")).toBeHidden();
});

test("a slow call shows a spinner and then a retry", async ({ page }) => {
    await page.route("**/api/score", () => undefined);
    await openAppAs(page, "typical");
    await expect(page.getByRole("progressbar").first()).toBeVisible();
    await expect(findText(page, "This is taking too long")).toBeVisible({ timeout: 40_000 });
    await checkScreen(page, "home-timeout");

    await page.unroute("**/api/score");
    await findButton(page, "Try again").click();
    await expect(findButton(page, SCORE_CARD)).toBeVisible();
});
