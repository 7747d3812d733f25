import { expect } from "@playwright/test";
import { seededCards } from "@seedhi/dev-server/seed/cards";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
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
import { checkScreen } from "./support/checkScreen";
import { generateIdentity } from "./support/identity";

const CATALOGUE_PATHS = [
    "/cards",
    "/cards/ranking",
    "/offers/standings",
    "/me/income",
    "/applications",
];

const diningCard = seededCards.find(({ terms }) =>
    terms.rewards.rules.some(({ capGroup }) => capGroup === "dining"),
);
const nonPartnerCard = seededCards.find(
    ({ issuerId, terms }) => issuerId === "sundarban-bank" && terms.benefits.internationalLounge,
);

async function openCard(page, { name }) {
    await page.getByRole("searchbox").fill(name);
    await findButton(page, new RegExp(`^${name}`)).click();
}

async function openCatalogueAsGuest(page) {
    await openAppAsGuest(page);
    await openTab(page, "Cards");
    await expect(findText(page, `${seededCards.length} cards`)).toBeVisible();
}

async function openCatalogueAsUser(page) {
    await declareIncome(await openAppAs(page, "typical"));
    await page.reload();
    await openTab(page, "Cards");
    await expect(page.getByRole("checkbox", { name: "Pre-qualified" })).toBeVisible();
}

test("a guest finds a bank's cards despite a typo", async ({ page }) => {
    await openCatalogueAsGuest(page);
    await page.getByRole("searchbox").fill("qqqq");
    await expect(findText(page, "No card matches")).toBeVisible();
    await checkScreen(page, "cards-no-match");
    await findButton(page, "Show all cards").click();

    await page.getByRole("searchbox").pressSequentially("nilgri");
    await expect(findText(page, /^7 cards$/)).toBeVisible();
});

test("the filter sheet narrows the list by type and bank", async ({ page }) => {
    await openCatalogueAsGuest(page);
    await findButton(page, "Filter and sort").click();
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("checkbox", { name: "Secured" }).click();
    await checkScreen(page, "cards-filters");
    await expect(findButton(page, /^Show \d+ cards$/)).toBeInViewport();
    await sheet.getByRole("checkbox", { name: "Nilgiri Bank" }).click();
    await findButton(page, "Show 1 card").click();
    await expect(findButton(page, /^Nilgiri .*Deposit from/)).toBeVisible();
});

test("one screen says what a card earns and whether it will take the user", async ({ page }) => {
    await openCatalogueAsUser(page);
    await checkScreen(page, "cards");
    await page.getByRole("checkbox", { name: "Pre-qualified" }).click();
    await findButton(page, /Fee ₹.*net a year/)
        .first()
        .click();

    await expect(findText(page, /a year after fees/)).toBeInViewport();
    await expect(findText(page, /^Pre-qualified$/)).toBeInViewport();
    await checkScreen(page, "card-detail");
});

test("a named merchant is counted in the working and remembered", async ({ page }) => {
    await openCatalogueAsUser(page);
    await findButton(page, /Ranked for typical spending/).click();
    await page.getByRole("radio", { name: "Family" }).click();
    await findField(page, "Dining").fill("20k");
    await findButton(page, "Add a merchant or UPI: Dining").click();
    await page.getByRole("checkbox", { name: "Swiggy" }).waitFor();
    await checkScreen(page, "spending-merchants");
    await page.getByRole("checkbox", { name: "Swiggy" }).click();
    await findField(page, "Of this, Swiggy").fill("15,000");
    await expect(page.getByRole("dialog")).toBeHidden();
    await checkScreen(page, "spending");
    await findButton(page, "Rank cards for me").click();
    await expect(findText(page, "₹71,000 a month")).toBeVisible();

    await page.reload();
    await openTab(page, "Cards");
    await openCard(page, diningCard);
    await expect(findText(page, /^Swiggy$/)).toBeVisible();
    await expect(findText(page, /The other ₹.* earns nothing/)).toBeVisible();
    await checkScreen(page, "card-detail-capped");
});

test("unsaved spending can be discarded", async ({ page }) => {
    await openCatalogueAsGuest(page);
    await findButton(page, /Ranked for typical spending/).click();
    await findField(page, "Rent").fill("20000");
    await findButton(page, "Back").click();
    await findButton(page, "Discard changes").click();
    await expect(findText(page, "₹25,000 a month")).toBeVisible();
});

test("a guest who signs in returns to the card with their spending", async ({ page }) => {
    const { phone, pan } = generateIdentity();
    await openCatalogueAsGuest(page);
    await openCard(page, diningCard);
    await findButton(page, "Edit spending").click();
    await page.getByRole("radio", { name: "Traveller" }).click();
    await findButton(page, "Rank cards for me").click();
    await findButton(page, "Sign in to find out").click();
    await signInOnScreen(page, phone);
    await completeOnboarding(page, pan);

    await expect(findText(page, "on your ₹90,000 a month")).toBeVisible();
    await expect(findButton(page, "Sign in to find out")).toBeHidden();
});

test("a non-partner's card says that the application is on the bank's site", async ({ page }) => {
    await openCatalogueAsGuest(page);
    await openCard(page, nonPartnerCard);
    await expect(findText(page, "Sundarban Bank is not a Seedhi partner")).toBeVisible();
    await checkScreen(page, "card-detail-guest");
});

test("three cards compare side by side, and a fourth cannot be added", async ({ page }) => {
    await openCatalogueAsGuest(page);
    await findButton(page, "Compare").click();
    const rows = page.getByRole("checkbox", { name: /net a year/ });
    for (const index of [0, 1, 2]) await rows.nth(index).click();
    await expect(rows.nth(3)).toBeDisabled();
    await checkScreen(page, "cards-choose");
    await findButton(page, "Compare side by side").click();
    await expect(page.getByRole("group", { name: /Net each year/ })).toHaveCount(3);
    await checkScreen(page, "cards-compare");
});

test("the API replies behind the first catalogue screen total at most 16 KB", async ({ page }) => {
    await declareIncome(await openAppAs(page, "typical"));
    await page.goto("/metadata.json");
    const pendingSizes = [];
    page.on("requestfinished", (request) => {
        if (CATALOGUE_PATHS.some((path) => request.url().endsWith(path)))
            pendingSizes.push(request.sizes());
    });
    await page.goto("/");
    await openTab(page, "Cards");
    await expect(findButton(page, /net a year.*Pre-qualified/).first()).toBeVisible();

    const byteCounts = (await Promise.all(pendingSizes)).map((sizes) => sizes.responseBodySize);
    expect(byteCounts.length).toBeGreaterThanOrEqual(3);
    expect(byteCounts.reduce((total, count) => total + count)).toBeLessThanOrEqual(16_000);
});
