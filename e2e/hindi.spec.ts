import { expect } from "@playwright/test";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { standInUrl } from "./support/addresses";
import { findButton, findField, findText, openAppAs, openTab, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";
import { generateIdentity } from "./support/identity";

test.use({ viewport: { width: 360, height: 740 } });

/** Lenders' names are capitalized, so a lower-case Latin word is untranslated text. */
async function checkHindiScreen(page, name) {
    expect
        .soft(await page.locator("body").innerText(), `text of ${name}`)
        .not.toMatch(/\b[a-z]{3,}\b/);
    await checkScreen(page, `hindi-${name}`);
}

test("a new user completes the score journey in Hindi", async ({ page }) => {
    const { phone, pan } = generateIdentity();
    await page.goto("/");
    await findText(page, "हिन्दी").click();
    await findField(page, "मोबाइल नंबर").fill(phone);
    await checkHindiScreen(page, "sign-in");
    await findButton(page, "कोड पाएँ").click();
    await findField(page, "6 अंकों का कोड").waitFor();
    await findField(page, "6 अंकों का कोड").fill(await fetchLatestOtp(standInUrl, phone));

    await findField(page, "पूरा नाम").fill("अनन्या शर्मा");
    await findField(page, "अंग्रेज़ी अक्षरों में नाम").fill("Ananya Sharma");
    await findField(page, "जन्मतिथि").fill("०५/०३/१९९०");
    await findField(page, "PAN").fill(pan);
    await findField(page, "पिनकोड").fill("५६०००१");
    await page.getByRole("checkbox").click();
    await checkHindiScreen(page, "onboarding");
    await findButton(page, "मेरा मुफ़्त स्कोर दिखाएँ").click();

    await findButton(page, /^आपका क्रेडिट स्कोर CIBIL \d{3} .* \d{4} को अपडेट$/).click();
    await expect(findText(page, "आपका स्कोर किससे बनता है")).toBeVisible();
    await checkHindiScreen(page, "score");
    await findButton(page, /^भुगतान का रिकॉर्ड /)
        .last()
        .click();
    await expect(findText(page, /^आपकी .* की रिपोर्ट से$/)).toBeVisible();
    await checkHindiScreen(page, "factor");
});

test("a returning user follows a change to its advice and an estimate in Hindi", async ({
    page,
}) => {
    await openAppAs(page, "typical");
    await findButton(page, "Profile").click();
    await page.getByRole("radio", { name: "हिन्दी" }).click();
    await page.reload();

    await findButton(page, "देखें क्या बदला").click();
    await expect(findText(page, /^21 अंक/)).toBeVisible();
    await checkHindiScreen(page, "changes");

    await openTab(page, "स्कोर");
    await findButton(page, "सारे सुझाव").click();
    await expect(findText(page, "₹50,001")).toBeVisible();
    await checkHindiScreen(page, "insights");

    await findButton(page, "वापस").click();
    await findButton(page, "सिम्युलेटर").click();
    await page.getByRole("radio", { name: "20%" }).click();
    await expect(findText(page, "730–760")).toBeVisible();
    await checkHindiScreen(page, "simulator");
});
