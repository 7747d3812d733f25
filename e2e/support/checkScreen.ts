import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const MAX_SCREENSHOT_HEIGHT = 2200;
const ANIMATION_MS = 900;
const LAYOUT_MS = 250;

const VARIANTS = [
    { width: 390, colorScheme: "light", language: "en" },
    { width: 360, colorScheme: "dark", language: "en" },
    { width: 320, colorScheme: "light", language: "en" },
    { width: 360, colorScheme: "light", language: "hi" },
    { width: 430, colorScheme: "dark", language: "hi" },
] as const;

/** The app follows the device's theme and language unless the user has chosen one. */
async function applyVariant(
    page: Page,
    { width, colorScheme, language }: (typeof VARIANTS)[number],
) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ ...PHONE_VIEWPORT, width });
    await page.evaluate((tag) => {
        Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
        window.dispatchEvent(new Event("languagechange"));
    }, `${language}-IN`);
    await page.waitForTimeout(LAYOUT_MS);
}

function measureScrollOverflow(page: Page): Promise<number> {
    return page
        .locator("div:not([aria-hidden=true] *)")
        .evaluateAll((elements) =>
            Math.max(
                0,
                ...elements
                    .filter((element) => getComputedStyle(element).overflowY === "auto")
                    .map((element) => element.scrollHeight - element.clientHeight),
            ),
        );
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${pathPrefix}.png` });
    const hasOpenSheet = await page.getByRole("dialog").first().isVisible();

    for (const [index, variant] of VARIANTS.entries()) {
        await applyVariant(page, variant);
        const overflow = hasOpenSheet ? 0 : await measureScrollOverflow(page);
        await page.setViewportSize({
            width: variant.width,
            height: Math.min(MAX_SCREENSHOT_HEIGHT, PHONE_VIEWPORT.height + overflow),
        });
        await page.waitForTimeout(LAYOUT_MS);
        await page.screenshot({
            path: `${pathPrefix}.${index}-${Object.values(variant).join("-")}.png`,
        });
    }
    await applyVariant(page, VARIANTS[0]);
}

/**
 * Asserts that the current screen has no serious accessibility violation and no untranslated key.
 * With `SCREENSHOT_DIR` set, it also saves the screen in several widths, themes and languages.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
    if (process.env.SCREENSHOT_DIR)
        await captureVariants(page, join(process.env.SCREENSHOT_DIR, name));

    // A browser keeps inactive tabs in the DOM under `aria-hidden`. A phone detaches them.
    const { violations } = await new AxeBuilder({ page })
        .exclude("[aria-hidden=true]")
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
    const seriousViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
        );
    expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
    expect
        .soft(await page.locator("body").innerText(), `text of ${name}`)
        .not.toMatch(/{{|\bundefined\b|\bNaN\b|^[a-z]\w+(\.[a-z]\w+)+$/m);
}
