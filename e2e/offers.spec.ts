import { expect } from "@playwright/test";
import { FIXED_RATE_LOAN_ID } from "@seedhi/dev-server/seed/loans";
import { sendFirmOffer } from "@seedhi/dev-server/standIns/lender/control";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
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

async function openOffersAs(page, loginName) {
    await declareIncome(await openAppAs(page, loginName));
    await page.reload();
    await findButton(page, "All offers").click();
}

test("a user gives their income once and sees pre-qualified cards on Home", async ({ page }) => {
    await openAppAs(page, "typical");
    await findButton(page, /^Check my eligibility/).click();
    await expect(findField(page, "Existing EMIs a month")).toHaveValue("8,401");
    await findField(page, "Monthly income").fill("80,000");
    await checkScreen(page, "income-form");
    await findButton(page, "Save and check").click();
    await expect(findText(page, "Pre-qualified")).toBeVisible();

    await page.reload();
    await expect(findButton(page, /₹[\d,]+ net a year Pre-qualified/)).toHaveCount(2);
    await checkScreen(page, "home-offers");
});

test("an offer's card shows each rule with the user's figure beside the lender's", async ({
    page,
}) => {
    await openOffersAs(page, "typical");
    const offer = findButton(page, /Pre-qualified/).first();
    await expect(findText(page, /^Ordered by what each earns/)).toBeVisible();
    await checkScreen(page, "offers");

    await offer.click();
    await expect(findText(page, /^Credit scoreAt least \d{3}720Met$/)).toBeVisible();
    await checkScreen(page, "eligibility-met");
});

test("a near miss says what would change it and when", async ({ page }) => {
    await openOffersAs(page, "typical");
    await page.getByRole("radio", { name: /^Almost/ }).click();
    await expect(findText(page, "10 more points to reach 730")).toBeVisible();
    await checkScreen(page, "near-misses");

    await findButton(page, /One enquiry too many until \d+ \w+ \d{4}/)
        .first()
        .click();
    await expect(findText(page, "Not met")).toBeVisible();
    await checkScreen(page, "eligibility-not-met");
});

test("a user with no credit history is offered secured cards with their deposits", async ({
    page,
}) => {
    await openOffersAs(page, "noFile");
    await expect(findButton(page, /Pre-qualified Deposit from ₹/).first()).toBeVisible();
    await checkScreen(page, "offers-secured");

    await page.getByRole("radio", { name: /^Not yet/ }).click();
    await expect(findText(page, /^Needs a credit score of \d{3}$/)).toBeVisible();
    await checkScreen(page, "offers-not-yet");
});

test("the simulator names the cards that a pay-down could bring within reach", async ({ page }) => {
    await openOffersAs(page, "typical");
    await openTab(page, "Score");
    await findButton(page, /simulator/i).click();
    await page.getByRole("radio", { name: "20%" }).click();
    await expect(findText(page, /^Could bring \d+ cards within reach$/)).toBeVisible();
    await checkScreen(page, "cards-within-reach");
});

test("a lender's firm offer appears on Home and carries its rate into the application", async ({
    page,
}) => {
    const { phone, pan } = generateIdentity();
    await page.goto("/");
    await signInOnScreen(page, phone);
    await completeOnboarding(page, pan);
    await findButton(page, /^Your credit score CIBIL/).waitFor();
    const offer = {
        lenderId: "nilgiri-bank",
        productId: FIXED_RATE_LOAN_ID,
        amountMax: "200000",
        ratePct: 10.75,
    };
    await sendFirmOffer(standInUrl, { ...offer, phone, pan });

    await findButton(page, /^Check my eligibility/).click();
    await findField(page, "Monthly income").fill("1.5 lakh");
    await findButton(page, "Save and check").click();
    const offerRow = findButton(page, /Pre-approved Up to ₹2,00,000 until/);
    await expect(offerRow).toBeVisible();
    await checkScreen(page, "home-firm-offer");

    await offerRow.click();
    await expect(findField(page, "Loan amount")).toHaveValue("2,00,000");
    await findButton(page, "Apply").click();
    await expect(findButton(page, "Submit application")).toBeVisible();
    await expect(findText(page, /^Pre-approved rate10.75% a year$/)).toBeVisible();
});
