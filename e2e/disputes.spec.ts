import { expect } from "@playwright/test";
import { addCalendarDays, getIndianDate } from "@seedhi/core/rules/calendar";
import { findButton, findField, findText, openAppAs, openTab, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function openPossibleErrors(page, loginName) {
    await openAppAs(page, loginName);
    await openTab(page, "Score");
    await findButton(page, /^Possible errors/).click();
}

async function enterFilingDate(page, dayOffset) {
    await findField(page, "Filing date").fill(
        addCalendarDays(getIndianDate(new Date()), dayOffset),
    );
}

test("a flagged account leads to a dispute text and a 30-day clock", async ({ page }) => {
    await openPossibleErrors(page, "damaged");
    await expect(findText(page, "Seedhi files nothing for you")).toBeVisible();
    await checkScreen(page, "disputes");
    await findButton(page, "Dispute this").first().click();
    await findButton(page, "Copy text").waitFor();
    await checkScreen(page, "dispute-draft");
    await findButton(page, "Copy text").click();
    await expect(findButton(page, "Copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
        /ending 3391.*₹6,400.*Rohit Verma/s,
    );

    await findButton(page, "I have filed it").click();
    await enterFilingDate(page, -7);
    await checkScreen(page, "dispute-filing");
    await findButton(page, "Start the 30-day clock").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(findText(page, "23 days left")).toBeInViewport();
    await checkScreen(page, "dispute-clock");
});

test("a dispute past its 30 days raises an alert that opens it", async ({ page }) => {
    await openPossibleErrors(page, "damaged");
    await findButton(page, "Dispute this").last().click();
    await findButton(page, "I have filed it").click();
    await enterFilingDate(page, -34);
    await findButton(page, "Start the 30-day clock").click();
    await expect(page.getByRole("dialog")).toBeHidden();

    await openTab(page, "Home");
    await findButton(page, /^Alerts/).click();
    await findButton(page, /^Experian’s 30 days are up/).click();
    await expect(findText(page, "You are owed ₹400 so far")).toBeVisible();
    await checkScreen(page, "dispute-overdue");
});

test("an account marked as not the user's is flagged at the other bureau", async ({ page }) => {
    await openPossibleErrors(page, "typical");
    await expect(findText(page, "Nothing to flag")).toBeVisible();
    await checkScreen(page, "disputes-empty");
    await findButton(page, /^Check your accounts/).click();
    await findButton(page, /ending 2716/).waitFor();
    await checkScreen(page, "report-entries");
    await findButton(page, /ending 2716/).click();
    await findButton(page, "This is not mine").waitFor();
    await checkScreen(page, "disown-sheet");
    await findButton(page, "This is not mine").click();
    await expect(findText(page, "I did not open, sign for or guarantee")).toBeVisible();

    await findButton(page, "Back").click();
    await expect(findButton(page, /ending 2716 .*Marked not mine/)).toBeVisible();
    await findButton(page, "Back").click();
    await expect(findText(page, "You say this isn’t yours, but Experian lists it")).toBeVisible();
    await checkScreen(page, "disputes-open");
});
