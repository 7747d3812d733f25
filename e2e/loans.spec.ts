import { expect } from "@playwright/test";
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

async function submitLoanRequest(page, tabName, fields, loginName = "typical") {
    const user = await openAppAs(page, loginName);
    await openTab(page, "Loans");
    await page.getByRole("radio", { name: tabName }).click();
    await findButton(page, "Check my offers").click();
    for (const [label, text] of Object.entries({ "Monthly income": "80,000", ...fields })) {
        await findField(page, label).fill(text);
    }
    await findButton(page, "See my offers").click();
    return user;
}

async function openFixedRateOffer(page) {
    await findButton(page, /^Nilgiri Bank .* Rate 12% /).click();
}

test("acceptance 3: ₹60,00,000 gives a validation error and no submission", async ({ page }) => {
    const submissions = [];
    page.on("request", (request) => {
        if (/income|loans/.test(request.url()) && request.postData())
            submissions.push(request.url());
    });
    await submitLoanRequest(page, "Personal", { "Loan amount": "60,00,000" });

    await expect(findText(page, "A personal loan is from ₹1,000 to ₹50,00,000.")).toBeVisible();
    await checkScreen(page, "loan-request");
    expect(submissions).toEqual([]);
});

test("acceptance 4: ₹5,00,000 at 12% for 60 months has an EMI of ₹11,122.22", async ({ page }) => {
    await submitLoanRequest(page, "Personal", { "Loan amount": "3 lakh" });
    await expect(findText(page, "₹3,00,000 over 36 months")).toBeVisible();
    await checkScreen(page, "loan-matches");
    await openFixedRateOffer(page);

    await findField(page, "Loan amount").fill("5,00,000");
    await findField(page, "Tenure in months").fill("60");
    await expect(findText(page, "₹11,122.22")).toBeInViewport();
    await expect(findText(page, "12% a year · APR 12.52%")).toBeVisible();
    await checkScreen(page, "loan-offer");
});

test("a guest browses loans and works out an EMI", async ({ page }) => {
    await openAppAsGuest(page);
    await openTab(page, "Loans");
    await expect(findText(page, "33 lenders")).toBeVisible();
    await checkScreen(page, "loans");

    await page.getByRole("radio", { name: "Home" }).click();
    await findButton(page, /Home Loan Rate from/)
        .first()
        .click();
    await expect(findText(page, /we show its highest rate/)).toBeVisible();
    await findField(page, "Tenure in months").fill("400");
    await expect(findText(page, /^Out of range/)).toBeVisible();
    await checkScreen(page, "loan-offer-invalid");
});

test("a user whom no lender matches sees each lender's reasons", async ({ page }) => {
    await submitLoanRequest(page, "Personal", { "Loan amount": "2 lakh" }, "damaged");
    await expect(findText(page, "No lender matches this yet")).toBeVisible();
    await expect(findText(page, /more points to reach/)).toBeVisible();
    await checkScreen(page, "loan-unmatched");
});

test("a balance transfer's saving becomes a loss over a longer tenure", async ({ page }) => {
    await submitLoanRequest(page, "Balance Transfer", {
        "Balance you still owe": "5,00,000",
        "Present rate, % a year": "18",
        "Months left": "36",
        "New tenure in months": "36",
    });
    await expect(findField(page, "Foreclosure charge")).toBeFocused();
    await checkScreen(page, "transfer-request");
    await findField(page, "Foreclosure charge").fill("10,000");
    await findButton(page, "See my offers").click();

    await findButton(page, /Saves ₹[\d,.]+ after fees/)
        .first()
        .click();
    await findField(page, "Tenure in months").fill("84");
    await expect(findText(page, /^Costs ₹[\d,.]+ more after fees$/)).toBeVisible();
    await checkScreen(page, "transfer-offer");
});
