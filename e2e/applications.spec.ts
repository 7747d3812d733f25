import { expect } from "@playwright/test";
import { MAX_DOCUMENT_BYTES } from "@seedhi/core/api/applications";
import { CONTROL_PATH, sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import { addApplicationActions } from "@seedhi/dev-server/testing/applicationDriver";
import { SAMPLE_PDF, SAMPLE_PNG } from "@seedhi/dev-server/testing/documentFixtures";
import {
    NO_DOCUMENT_CARD,
    NO_DOCUMENT_LOAN,
    openAppAsApplicant,
    openDeliveredApplication,
} from "./applicationSteps";
import { apiUrl, standInUrl } from "./support/addresses";
import { findButton, findField, findText, openAppAs, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

const DOCUMENT_CARD = { productId: "palar-everyday" };
const CACHE_WRITE_DELAY_MS = 2000;

const findHeading = (page, name) => page.getByRole("heading", { name, exact: true });

async function openApplicationList(page) {
    await page.reload();
    await page
        .getByRole("heading", { name: "Your applications" })
        .locator("..")
        .getByRole("button")
        .click();
    await expect(findHeading(page, "Applications")).toBeVisible();
}

async function openDraft(page, choice, loginName) {
    const user = await openAppAsApplicant(page, loginName);
    const { id } = await user.saveDraft(choice);
    await page.reload();
    await findButton(page, / Draft /).click();
    return id;
}

async function chooseIncomeProof(page, name, buffer) {
    const fileChooser = page.waitForEvent("filechooser");
    await findButton(page, /^Income proof/).click();
    await (await fileChooser).setFiles({ name, buffer, mimeType: "application/pdf" });
}

test("acceptance 5: four taps from Home's offer put a submitted application in Applications", async ({
    page,
}) => {
    await openAppAsApplicant(page);
    await findButton(page, /^(Nilgiri|Konark).*Pre-qualified/)
        .first()
        .click();
    await findButton(page, "Apply for this card").click();
    await expect(findText(page, "Draft saved")).toBeVisible();
    await expect(page.getByRole("checkbox")).not.toBeChecked();
    await checkScreen(page, "apply-card");
    await page.getByRole("checkbox").click();
    await findButton(page, "Submit application").click();

    await expect(findHeading(page, "Submitted")).toBeVisible();
    await checkScreen(page, "application-submitted");
    await openApplicationList(page);
    await expect(findButton(page, / Submitted /)).toBeVisible();
});

test("acceptance 6: the lender stand-in's approval updates the status and the timeline", async ({
    page,
    context,
}) => {
    const { id } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    const lenderPage = await context.newPage();
    await lenderPage.goto(standInUrl + CONTROL_PATH);
    await lenderPage.locator(`[id="${id}"]`).getByRole("button", { name: "approved" }).click();

    await page.bringToFront();
    await expect(findHeading(page, "Approved")).toBeVisible();
    await expect(findText(page, /^Approved\d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
    await checkScreen(page, "application-approved");
});

test("a loan is submitted and tracked to disbursed", async ({ page }) => {
    const id = await openDraft(page, NO_DOCUMENT_LOAN);
    await expect(findText(page, "₹11,122.22")).toBeVisible();
    await checkScreen(page, "apply-loan");
    await page.getByRole("checkbox").click();
    await findButton(page, "Submit application").click();
    await expect(findText(page, "Received by the lender")).toBeVisible();

    for (const [status, label] of [
        ["under_review", "Under review"],
        ["approved", "Approved"],
        ["disbursed", "Disbursed"],
    ]) {
        await sendLenderStatus(standInUrl, id, { status });
        await expect(findHeading(page, label)).toBeVisible();
    }
    await checkScreen(page, "application-disbursed");
});

test("a draft's document survives a restart and reaches the lender", async ({ page }) => {
    const id = await openDraft(page, DOCUMENT_CARD);
    await chooseIncomeProof(page, "Salary slip December.png", SAMPLE_PNG);
    await expect(findText(page, "Salary slip December.png")).toBeVisible();

    await page.reload();
    await findButton(page, / Draft /).click();
    await findButton(page, /Salary slip December\.png/).click();
    await expect(page.getByRole("img", { name: "Salary slip December.png" })).toBeVisible();
    await checkScreen(page, "apply-document-sheet");
    await findButton(page, "Close").click();
    await page.getByRole("checkbox").click();
    await findButton(page, "Submit application").click();
    await expect(findText(page, "Received by the lender")).toBeVisible();

    const download = await fetch(
        `${standInUrl}${CONTROL_PATH}/applications/${id}/documents/income_proof`,
    );
    expect(Buffer.from(await download.arrayBuffer())).toEqual(SAMPLE_PNG);
});

test("an oversized file and a file of another format are refused with the reason", async ({
    page,
}) => {
    await openDraft(page, DOCUMENT_CARD);
    await chooseIncomeProof(page, "scan.pdf", Buffer.concat([SAMPLE_PDF], MAX_DOCUMENT_BYTES + 1));
    await expect(findText(page, "This file is over 10 MB")).toBeVisible();
    await chooseIncomeProof(page, "notes.pdf", Buffer.from("Plain text"));
    await expect(findText(page, "This file isn’t a PDF, JPEG or PNG")).toBeVisible();
    await checkScreen(page, "apply-document-refused");
});

test("a low chance leads to a better-suited card", async ({ page }) => {
    await openDraft(page, NO_DOCUMENT_CARD, "damaged");
    await expect(findText(page, "Your chance of approval is low")).toBeVisible();
    await expect(findText(page, "A card that suits you better")).toBeVisible();
    await checkScreen(page, "apply-low-chance");
    await findButton(page, /Pre-qualified/).click();
    await findButton(page, "Apply for this card").click();
    await expect(findText(page, "Draft saved")).toBeVisible();
    await expect(findText(page, "Your chance of approval is low")).toBeHidden();
});

test("Apply asks for a missing income and then continues, on a small phone too", async ({
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await addApplicationActions(apiUrl, await openAppAs(page, "typical")).saveDraft(
        NO_DOCUMENT_CARD,
    );
    await page.reload();
    await findButton(page, / Draft /).click();
    await findButton(page, "Add my income").click();
    await findField(page, "Monthly income").fill("80,000");
    await findButton(page, "Save and check").click();

    await page.getByRole("checkbox").click();
    await findButton(page, "Submit application").click();
    await expect(findHeading(page, "Submitted")).toBeVisible();
});

test("discarding the only draft empties Applications", async ({ page }) => {
    await (await openAppAsApplicant(page)).saveDraft(NO_DOCUMENT_CARD);
    await openApplicationList(page);
    await findButton(page, / Draft /).click();
    await findButton(page, "Discard draft").click();
    await findButton(page, "Discard").click();
    await expect(findText(page, "No applications yet")).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();
    await checkScreen(page, "applications-empty");
});

test("a rejection shows the lender's reason and a next step", async ({ page }) => {
    const { id } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    const reason = "Your card balances are high for your income.";
    await sendLenderStatus(standInUrl, id, {
        status: "rejected",
        reasonCode: "existing_debt",
        reason,
    });
    await expect(findText(page, reason)).toBeVisible();
    await checkScreen(page, "application-rejected");
    await findButton(page, "Improve my score").click();
    await expect(findHeading(page, "Credit score")).toBeVisible();
});

test("an approval after a withdrawal is explained", async ({ page }) => {
    const { id } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    await findButton(page, "Withdraw application").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await checkScreen(page, "application-withdraw");
    await findButton(page, "Withdraw").click();
    await expect(findHeading(page, "Withdrawn")).toBeVisible();

    await sendLenderStatus(standInUrl, id, { status: "approved" });
    await expect(findText(page, "went ahead although you had withdrawn")).toBeVisible();
    await checkScreen(page, "application-withdrawn");
});

test("offline, applications are shown read-only", async ({ page }) => {
    const user = await openAppAsApplicant(page);
    await user.withdrawApplication((await user.submitApplication(NO_DOCUMENT_CARD)).id);
    await user.submitApplication(NO_DOCUMENT_LOAN);
    await user.saveDraft(DOCUMENT_CARD);
    await page.reload();
    await expect(findButton(page, / Submitted /)).toBeVisible();
    await checkScreen(page, "home-applications");
    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);

    await page.route("**/api/**", (route) => route.abort());
    await openApplicationList(page);
    await checkScreen(page, "applications-offline");
    await findButton(page, / Submitted /).click();
    await expect(findButton(page, "Withdraw application")).toBeDisabled();
});
