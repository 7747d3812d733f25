import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { createOrderEndpoint, getOrderEndpoint } from "@seedhi/core/api/invest";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { NO_DOCUMENT_CARD, openDeliveredApplication } from "./applicationSteps";
import { standInUrl } from "./support/addresses";
import {
    findButton,
    findField,
    findText,
    openAppAs,
    openAppAsGuest,
    openTab,
    test,
} from "./support/app";
import { checkScreen } from "./support/checkScreen";

// Longer than the 30 s that must pass between two OTPs to one number.
const OTP_RESEND_TIMEOUT_MS = 45_000;

async function openProfile(page) {
    const user = await openAppAs(page, "typical");
    await findButton(page, "Profile").click();
    return user;
}

/** Buys a bond through the API and returns the reference of the holding. */
async function buyBond({ call }) {
    const { id, charge } = await call(createOrderEndpoint, {
        body: { instrumentId: "aangan-housing", revision: 1, amount: 10_000_00 },
        idempotencyKey: randomUUID(),
    });
    await controlCharge(standInUrl, charge.id, { status: "paid" });
    const getOrder = () => call(getOrderEndpoint, { params: { id } });
    await expect.poll(getOrder).toMatchObject({ status: "active" });
    return (await getOrder()).holding.partnerRef;
}

function listStorageKeys(page) {
    return page.evaluate(() => Object.keys(localStorage));
}

test("acceptance 12: deletion is confirmed and the next sign-in is refused as locked", async ({
    page,
}) => {
    const { phone } = await openProfile(page);
    await findButton(page, "Delete my account").click();
    await expect(findText(page, "Consent records")).toBeVisible();
    await checkScreen(page, "deletion");
    await findButton(page, "Delete my account").click();
    await expect(findButton(page, "Keep my account")).toBeInViewport();
    await checkScreen(page, "deletion-confirm");
    await findButton(page, "Yes, delete my account").click();
    await expect(findText(page, "Deletion requested")).toBeVisible();
    await checkScreen(page, "deletion-requested");

    await findButton(page, "Done").click();
    await findField(page, "Mobile number").fill(phone);
    await findButton(page, "Get code").click();
    await findButton(page, "Send a new code").click({ timeout: OTP_RESEND_TIMEOUT_MS });
    await expect(findText(page, "You can ask for a new code")).toBeVisible();
    await findField(page, "6-digit code").fill(await fetchLatestOtp(standInUrl, phone));
    await expect(page.getByRole("alert")).toHaveText(/^This account is locked/);
});

test("the deletion confirmation shows a holding's reference after storage is wiped", async ({
    page,
}) => {
    const { user } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    const reference = await buyBond(user);
    await page.reload();
    await findButton(page, "Profile").click();
    await findButton(page, "Delete my account").click();
    await expect(findText(page, reference)).toBeVisible();
    await checkScreen(page, "deletion-open-items");
    await findButton(page, "Delete my account").click();
    await findButton(page, "Yes, delete my account").click();

    await expect(findText(page, "Deletion requested")).toBeVisible();
    await expect.poll(() => listStorageKeys(page)).toEqual([]);
    await expect(findText(page, reference)).toBeVisible();
    await checkScreen(page, "deletion-requested-open-items");
});

test("withdrawing a lender's consent withdraws the application", async ({ page }) => {
    await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    await page.reload();
    await findButton(page, "Profile").click();
    await findButton(page, "Consents").click();
    const card = page.getByRole("group", { name: "Nilgiri Bank" });
    await expect(card).toContainText("Active");
    await checkScreen(page, "consents-lender");
    await card.getByRole("button", { name: "Withdraw consent" }).click();
    await findButton(page, "Withdraw").click();
    await expect(card).toContainText("Withdrawn on");

    await findButton(page, "Back").click();
    await findButton(page, "My applications").click();
    await expect(findButton(page, / Withdrawn /)).toBeVisible();
});

test("sign-out leaves nothing in storage", async ({ page }) => {
    await openProfile(page);
    await expect.poll(() => listStorageKeys(page)).toContain("user:queries");
    await checkScreen(page, "profile");
    await findButton(page, "Sign out").click();
    await expect(findField(page, "Mobile number")).toBeVisible();
    await expect.poll(() => listStorageKeys(page)).toEqual([]);
});

test("withdrawing the bureau consent stops the updates on Score", async ({ page }) => {
    await openProfile(page);
    await findButton(page, "Consents").click();
    const card = page.getByRole("group", { name: "Credit report" });
    await expect(card).toContainText("Active");
    await checkScreen(page, "consents");
    await card.getByRole("button", { name: "Withdraw consent" }).click();
    await expect(findButton(page, "Cancel")).toBeInViewport();
    await checkScreen(page, "consent-withdrawal");
    await findButton(page, "Withdraw").click();
    await expect(card).toContainText("Withdrawn on");

    await openTab(page, "Score");
    await expect(findText(page, "Monthly updates have stopped")).toBeVisible();
});

test("a consent that is given again lists the earlier one", async ({ page }) => {
    await openProfile(page);
    await findButton(page, "Consents").click();
    const card = page.getByRole("group", { name: "Promotions" });
    for (const [action, confirmation] of [
        ["Give consent", "I agree"],
        ["Withdraw consent", "Withdraw"],
        ["Give consent", "I agree"],
    ]) {
        await card.getByRole("button", { name: action }).click();
        await findButton(page, confirmation).click();
    }
    await expect(findText(page, "Earlier consents")).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await checkScreen(page, "consents-earlier");
});

test("Who has my data lists the bureaus and the lender", async ({ page }) => {
    await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    await page.reload();
    await findButton(page, "Profile").click();
    await findButton(page, "Who has my data").click();
    await expect(findText(page, /^Nilgiri Bank$/)).toBeVisible();
    await expect(findText(page, /^CIBIL$/)).toBeVisible();
    await expect(findText(page, /^Experian$/)).toBeVisible();
    await checkScreen(page, "disclosures");
});

test("Download my data saves the user's records as JSON", async ({ page }) => {
    const { phone } = await openProfile(page);
    await findButton(page, "Download my data").click();
    const downloadEvent = page.waitForEvent("download");
    await findButton(page, "Save the file").click();
    const filePath = await (await downloadEvent).path();

    expect(JSON.parse(await readFile(filePath, "utf8")).records.users).toMatchObject([{ phone }]);
    await checkScreen(page, "data-export");
});

test("signing out everywhere ends the session on the server", async ({ page }) => {
    const { call } = await openProfile(page);
    await findButton(page, "Signed-in devices").click();
    await expect(findText(page, "This device")).toBeVisible();
    await checkScreen(page, "devices");
    await findButton(page, "Sign out of all devices").click();
    await findButton(page, "Sign out everywhere").click();

    await expect(findField(page, "Mobile number")).toBeVisible();
    await expect(call(getAccountEndpoint)).rejects.toMatchObject({ code: "session_ended" });
});

test("a language chosen in Profile reaches the account", async ({ page }) => {
    const { call } = await openProfile(page);
    await page.getByRole("radio", { name: "हिन्दी" }).click();
    await expect(findText(page, "प्रोफ़ाइल और प्राइवेसी")).toBeVisible();
    await expect.poll(async () => (await call(getAccountEndpoint)).language).toBe("hi");
});

test("a guest finds the grievance contact in Profile", async ({ page }) => {
    await openAppAsGuest(page);
    await findButton(page, "Profile").click();
    await checkScreen(page, "profile-guest");
    await findButton(page, "Help and legal").click();
    await expect(findText(page, "grievance@seedhi.example")).toBeVisible();
    await checkScreen(page, "legal");
});
