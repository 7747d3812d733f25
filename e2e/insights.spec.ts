import { expect } from "@playwright/test";
import { savePlanEndpoint } from "@seedhi/core/api/plan";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import { findButton, findField, findText, openAppAs, openTab, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

async function openFromScore(page, loginName, buttonName) {
    await openAppAs(page, loginName);
    await openTab(page, "Score");
    await findButton(page, buttonName).click();
}

test("acceptance 2: paying down to 20% projects a range above 720, as an estimate", async ({
    page,
}) => {
    await openFromScore(page, "typical", "Simulator");
    await expect(findField(page, "Amount to pay")).toBeVisible();
    await checkScreen(page, "simulator-empty");
    await page.getByRole("radio", { name: "20%" }).click();

    await expect(findText(page, "55% → 20%")).toBeVisible();
    await expect(findText(page, "730–760")).toBeVisible();
    await expect(findText(page, /^Estimate$/)).toBeVisible();
    await checkScreen(page, "simulator");
});

test("a score drop leads to its cause, the insight, the simulator and the plan", async ({
    page,
}) => {
    await declareIncome(await openAppAs(page, "typical"));
    await page.reload();
    await expect(findText(page, "Your next step")).toBeVisible();
    await checkScreen(page, "home-next-step");
    await findButton(page, "See what changed").click();
    await expect(findText(page, "Down 21 points")).toBeVisible();
    await expect(findText(page, "Card balance up by ₹41,000")).toBeVisible();
    await checkScreen(page, "changes");

    await findButton(page, "See what to do next").click();
    await expect(findText(page, "Pay ₹50,001 to bring your total use under 30%.")).toBeVisible();
    await expect(findText(page, /Could bring \d+ cards? within reach/)).toBeVisible();
    await checkScreen(page, "insights");

    await findButton(page, "Try it in the simulator").click();
    await expect(findText(page, "730–760")).toBeVisible();
    await checkScreen(page, "simulator-prefilled");
    await findField(page, "Amount to pay").fill("50,000");
    await expect(findText(page, "720–730")).toBeVisible();

    await findButton(page, /^Can’t pay it all at once/).click();
    await findField(page, "What can you pay this month?").fill("20,000");
    await expect(findText(page, "₹20,000 this month")).toBeVisible();
    await checkScreen(page, "plan-form");
    await findButton(page, "Start this plan").click();
    await expect(findText(page, "Steps tick themselves off")).toBeVisible();
    await checkScreen(page, "plan");
});

test("an earlier point of the history chart opens its own changes", async ({ page }) => {
    await openAppAs(page, "typical");
    await openTab(page, "Score");
    await page
        .getByRole("radio", { name: /\d{4}: \d{3}$/ })
        .nth(1)
        .click();
    await checkScreen(page, "score-next-step");
    await findButton(page, "See what changed").click();
    await expect(findText(page, "From ₹1,18,000 to ₹1,12,000")).toBeVisible();
});

test("the simulator combines actions offline and saves them once online", async ({
    page,
    context,
}) => {
    await openFromScore(page, "typical", "Simulator");
    await expect(findField(page, "Amount to pay")).toBeVisible();
    await context.setOffline(true);
    for (const name of ["Pay down", "New loan", "Miss a payment", "Close oldest card"]) {
        await page.getByRole("checkbox", { name }).click();
    }
    await findField(page, "Loan amount").fill("5 lakh");
    await expect(findText(page, "595–665")).toBeVisible();
    await expect(findButton(page, "Save estimate")).toBeDisabled();

    await context.setOffline(false);
    await findButton(page, "Save estimate").click();
    await expect(findText(page, "Loan of ₹5,00,000 + Missed payment")).toBeVisible();
    await checkScreen(page, "simulator-combined");
});

test("a damaged file's plan pays the overdue card first, and can be ended", async ({ page }) => {
    await openFromScore(page, "damaged", "All insights");
    await expect(findText(page, "Written off with ₹72,500 unpaid")).toBeVisible();
    await checkScreen(page, "insights-damaged");
    await findButton(page, "Make a payment plan").click();
    await page.getByRole("radio", { name: "6 months" }).click();
    await findButton(page, "Start this plan").click();
    await expect(findButton(page, "Change monthly amount")).toBeVisible();
    await expect(findText(page, /^1Clear the overdue₹12,450/)).toBeVisible();
    await checkScreen(page, "plan-damaged");

    await findButton(page, "End this plan").click();
    await findButton(page, "End plan").click();
    await expect(findField(page, "What can you pay this month?")).toBeEmpty();
    await expect(page.getByRole("dialog")).toBeHidden();
});

test("a plan shows the progress that later reports record", async ({ page }) => {
    const { call } = await openAppAs(page, "typical");
    const [{ snapshotId }] = (await call(getScoreEndpoint)).history;
    await call(savePlanEndpoint, { body: { snapshotId, monthlyBudget: 10_000_00 } });
    await openTab(page, "Score");
    await findButton(page, "Payment plan").click();
    await expect(findText(page, "₹17,000 less to pay")).toBeVisible();
    await checkScreen(page, "plan-progress");
});

test("a healthy file shows its strengths and needs no plan", async ({ page }) => {
    await openFromScore(page, "excellent", "All insights");
    await expect(findText(page, "You have a long credit history")).toBeVisible();
    await checkScreen(page, "insights-excellent");
    await findButton(page, "Back").click();
    await findButton(page, "Payment plan").click();
    await expect(findText(page, "Nothing to catch up on")).toBeVisible();
    await checkScreen(page, "plan-empty");
});

for (const [loginName, expected] of [
    ["noFile", "Get a secured card"],
    ["tooNew", "First account opened"],
]) {
    test(`the ${loginName} login sees its path to a first score`, async ({ page }) => {
        await openAppAs(page, loginName);
        await openTab(page, "Score");
        await expect(findText(page, expected)).toBeVisible();
        await checkScreen(page, `starter-${loginName}`);
    });
}
