import { expect } from "@playwright/test";
import { fetchLatestOtp } from "@seedhi/dev-server/standIns/sms/outbox";
import { standInUrl } from "./support/addresses";
import {
    completeOnboarding,
    findButton,
    findField,
    findText,
    openAppAs,
    openTab,
    signInOnScreen,
    test,
} from "./support/app";
import { checkScreen } from "./support/checkScreen";
import { generateIdentity } from "./support/identity";

test("acceptance 1: a new user signs in, consents and sees a score on Home", async ({ page }) => {
    const { phone, pan } = generateIdentity();
    await page.goto("/");
    await findField(page, "Mobile number").fill(phone);
    await checkScreen(page, "sign-in");
    await findButton(page, "Get code").click();
    await findField(page, "6-digit code").waitFor();
    await checkScreen(page, "otp");
    await findField(page, "6-digit code").fill(await fetchLatestOtp(standInUrl, phone));
    await expect(page.getByRole("checkbox")).not.toBeChecked();
    await checkScreen(page, "onboarding");
    await completeOnboarding(page, pan);

    await expect(
        findButton(page, /^Your credit score CIBIL \d{3} .* Updated \d+ \w+ \d{4}$/),
    ).toBeVisible();
    await openTab(page, "Score");
    await expect(findText(page, "Your history starts here")).toBeVisible();
    await checkScreen(page, "score-first");
});

test("Score shows the evidence behind each factor", async ({ page }) => {
    await openAppAs(page, "typical");
    await expect(findButton(page, /^Your credit score CIBIL 720/)).toBeVisible();
    await checkScreen(page, "home");
    await findButton(page, /^Your credit score/).click();
    await expect(findText(page, "30 points to “Very good”")).toBeVisible();
    await checkScreen(page, "score");

    for (const factor of [
        "Payment history",
        "Card utilisation",
        "Credit age",
        "Enquiries",
        "Credit mix",
    ]) {
        await findButton(page, new RegExp(`^${factor} `))
            .last()
            .click();
        await expect(findText(page, "From your report of")).toBeVisible();
        await checkScreen(page, `factor-${factor.toLowerCase().replace(" ", "-")}`);
        await findButton(page, "Back").click();
    }
});

for (const [loginName, expected] of [
    ["excellent", "You are in the top band"],
    ["damaged", "points to “Fair”"],
    ["noFile", "We sent these details"],
    ["tooNew", "needs about six months"],
    ["mismatch", "Your details didn’t match"],
    ["bureauDown", "isn’t answering"],
]) {
    test(`the ${loginName} login sees its outcome on Score`, async ({ page }) => {
        await openAppAs(page, loginName);
        await openTab(page, "Score");
        await expect(findText(page, expected)).toBeVisible();
        await checkScreen(page, `score-${loginName}`);
        await openTab(page, "Home");
        await checkScreen(page, `home-${loginName}`);
    });
}

test("the bureau's own OTP releases the score", async ({ page }) => {
    const { phone } = await openAppAs(page, "verification");
    await openTab(page, "Score");
    await findButton(page, "Confirm it’s me").click();
    await checkScreen(page, "verification-otp");

    const texts = await (await fetch(`${standInUrl}/sms?phone=${phone}`)).json();
    await findField(page, "6-digit code").fill(
        texts.find(({ text }) => text.includes("CIBIL")).text.match(/\d{6}/)[0],
    );
    await findButton(page, "Send to CIBIL").click();
    await expect(findText(page, "Next refresh")).toBeVisible();
});

test("correct answers to the bureau's questions release the score", async ({ page }) => {
    await openAppAs(page, "questions");
    await findButton(page, "Confirm it’s me").click();
    await page.getByRole("radio", { name: "Tapti Finance" }).click();
    await findField(page, /last four digits/).fill("4417");
    await checkScreen(page, "verification-questions");
    await findButton(page, "Send to CIBIL").click();
    await expect(findButton(page, /^Your credit score CIBIL \d{3}/)).toBeVisible();
});

test("the mobile number on the bureau's file leads to the bureau's OTP", async ({ page }) => {
    await openAppAs(page, "alternateMobile");
    await findButton(page, "Confirm it’s me").click();
    await findField(page, "Other mobile number").fill("90000 00099");
    await checkScreen(page, "verification-alternate-mobile");
    await findButton(page, "Send to CIBIL").click();
    await expect(findField(page, "6-digit code")).toBeVisible();
});

test("a bureau that needs gender and address gets what the user types", async ({ page }) => {
    await openAppAs(page, "demographics");
    await openTab(page, "Score");
    await page.getByRole("radio", { name: "CIBIL" }).click();
    await findButton(page, "Confirm it’s me").click();
    await page.getByRole("radio", { name: "Female" }).click();
    await findField(page, "House and street").fill("12, Sayyaji Rao Road");
    await findField(page, "City or town").fill("Mysuru");
    await page.getByRole("combobox", { name: "State" }).selectOption("Karnataka");
    await checkScreen(page, "verification-demographics");
    await findButton(page, "Send to CIBIL").click();
    await expect(findText(page, "Next refresh")).toBeVisible();
});

test("corrected details appear among those sent to the bureau", async ({ page }) => {
    await openAppAs(page, "noFile");
    await openTab(page, "Score");
    await findButton(page, "Correct my details").click();
    await findField(page, "Date of birth").fill("31.01.2003");
    await checkScreen(page, "edit-profile");
    await findButton(page, "Save").click();
    await expect(findText(page, "31 Jan 2003")).toBeVisible();
});

test("consent skipped at onboarding can be given from Score", async ({ page }) => {
    const { phone, pan } = generateIdentity();
    await page.goto("/");
    await signInOnScreen(page, phone);
    await completeOnboarding(page, pan, { hasConsent: false });
    await findButton(page, "Get my free score").click();
    await page.getByRole("checkbox").click();
    await checkScreen(page, "score-consent");
    await findButton(page, "Give consent").click();
    await expect(findText(page, "Next refresh")).toBeVisible();
});
