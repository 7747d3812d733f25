import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { readPdfText } from "@seedhi/dev-server/testing/pdfText";
import { subscribeUser } from "@seedhi/dev-server/testing/subscriptionDriver";
import { standInUrl } from "./support/addresses";
import { findButton, openAppAs, openTab, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

async function openDownloadSheet(page) {
    await openTab(page, "Score");
    await findButton(page, /^Download your report/).click();
    await findButton(page, "Download PDF").waitFor();
}

async function downloadReport(page) {
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        findButton(page, "Download PDF").click(),
    ]);
    const text = await readPdfText(await readFile(await download.path()));
    return { fileName: download.suggestedFilename(), text };
}

test("a user picks Tamil and downloads the report", async ({ page }) => {
    await openAppAs(page, "typical");
    await openDownloadSheet(page);
    await page.getByRole("combobox", { name: "Report language" }).selectOption("ta");
    await checkScreen(page, "report-download");

    const { fileName, text } = await downloadReport(page);
    expect(fileName).toMatch(/^seedhi-cibil-report-[\d-]+-ta\.pdf$/);
    expect(text).toMatch(/Ananya Sharma.* 720 \p{Script=Tamil}/u);
    await expect(page.getByRole("dialog")).toBeHidden();
});

test("a subscriber's download includes the accounts", async ({ page }) => {
    const user = await openAppAs(page, "damaged");
    await subscribeUser({ standInUrl }, user);
    await openDownloadSheet(page);
    expect((await downloadReport(page)).text).toContain("Account details and payments");
});

test("the download is disabled offline", async ({ page, context }) => {
    await openAppAs(page, "typical");
    await openDownloadSheet(page);
    await context.setOffline(true);
    await expect(findButton(page, "Download PDF")).toBeDisabled();
    await checkScreen(page, "report-download-offline");
});
