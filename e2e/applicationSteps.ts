import { expect, type Page } from "@playwright/test";
import type { ProductChoice } from "@seedhi/core/api/applications";
import { FIXED_RATE_LOAN_ID } from "@seedhi/dev-server/seed/loans";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import { addApplicationActions } from "@seedhi/dev-server/testing/applicationDriver";
import type { TestLoginName } from "@seedhi/dev-server/testLogins";
import { apiUrl } from "./support/addresses";
import { findButton, findText, openAppAs } from "./support/app";

export const NO_DOCUMENT_CARD = { productId: "nilgiri-flat" };
export const NO_DOCUMENT_LOAN = {
    productId: FIXED_RATE_LOAN_ID,
    amount: 5_00_000_00,
    tenureMonths: 60,
};

export async function openAppAsApplicant(page: Page, loginName: TestLoginName = "typical") {
    const user = await openAppAs(page, loginName);
    await declareIncome(user);
    await page.reload();
    return addApplicationActions(apiUrl, user);
}

/** Submits through the API, opens the tracker, and waits until the lender has the application. */
export async function openDeliveredApplication(page: Page, choice: ProductChoice) {
    const user = await openAppAsApplicant(page);
    const { id } = await user.submitApplication(choice);
    await page.reload();
    await findButton(page, / Submitted /).click();
    await expect(findText(page, "Received by the lender")).toBeVisible();
    return { user, id };
}
