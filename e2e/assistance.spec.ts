import { expect } from "@playwright/test";
import { staffLogins } from "@seedhi/dev-server/staffLogins";
import { sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import { NO_DOCUMENT_CARD, NO_DOCUMENT_LOAN, openDeliveredApplication } from "./applicationSteps";
import { signInToConsole } from "./consoleSession";
import { standInUrl } from "./support/addresses";
import { findButton, findField, findText, test } from "./support/app";
import { checkScreen } from "./support/checkScreen";

// The tests share one console session, because an authenticator code works only once.
test.describe.configure({ mode: "serial" });

let consolePage;

test.beforeAll(async ({ browser }) => {
    consolePage = await (await browser.newContext()).newPage();
    await signInToConsole(consolePage, staffLogins.expert);
});

test.afterAll(() => consolePage.context().close());

async function sendMessage(page, text) {
    await findField(page, "Your message").fill(text);
    await findButton(page, "Send").click();
    await expect(findText(page, "We’ll alert you when an expert replies")).toBeVisible();
}

function findQueueEntry(queueName, applicationId) {
    return consolePage
        .getByRole("region", { name: queueName })
        .locator(`a[href$="${applicationId}"]`);
}

async function sendReply(text) {
    await findField(consolePage, "Your reply").fill(text);
    await findButton(consolePage, "Send reply").click();
    await expect(findField(consolePage, "Your reply")).toHaveValue("");
}

test("a user asks, an expert answers in the console, and the user reads the reply", async ({
    page,
}) => {
    const { id } = await openDeliveredApplication(page, NO_DOCUMENT_LOAN);
    await findButton(page, "Ask an expert").click();
    await expect(findText(page, "Ask us anything")).toBeVisible();
    await checkScreen(page, "assistance-empty");
    await sendMessage(page, "How long will the bank take? I need the money by the 20th.");

    await findQueueEntry("Waiting", id).click();
    await expect(findText(consolePage, "How long will the bank take?")).toBeVisible();
    await expect(findText(consolePage, "Received by the lender")).toBeVisible();
    await sendReply("Usually two working days. Keep your phone on for the bank’s KYC call.");

    await expect(findText(page, "Usually two working days")).toBeVisible();
    await checkScreen(page, "assistance");
    await checkScreen(consolePage, "console-thread");
});

test("markup in a message or a name shows as text", async ({ page }) => {
    const { id } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    // The API refuses such a name, so it is substituted in the response.
    await consolePage.route(`**/staff/applications/${id}`, async (route) => {
        const supportCase = await (await route.fetch()).json();
        supportCase.user.name = "<i>Kavya</i>";
        await route.fulfill({ json: supportCase });
    });
    await findButton(page, "Ask an expert").click();
    await sendMessage(page, "Is <b>this</b> &amp; {{that}} fine?");

    await findQueueEntry("Waiting", id).click();
    await expect(consolePage.getByRole("heading", { name: "<i>Kavya</i>" })).toBeVisible();
    await expect(findText(consolePage, "Is <b>this</b> &amp; {{that}} fine?")).toBeVisible();
    await sendReply('Yes, <a href="/">it is</a>');
    await expect(findText(page, 'Yes, <a href="/">it is</a>')).toBeVisible();
});

test("an expert handles a flagged application", async ({ page }) => {
    const { user, id } = await openDeliveredApplication(page, NO_DOCUMENT_CARD);
    await user.withdrawApplication(id);
    await sendLenderStatus(standInUrl, id, { status: "approved" });

    await findQueueEntry("Flagged", id).click();
    await expect(findText(consolePage, "Approved after the user withdrew")).toBeVisible();
    await checkScreen(consolePage, "console-flag");
    await findButton(consolePage, "Mark as handled").click();
    await expect(findQueueEntry("Flagged", id)).toBeHidden();
});

test("signing out of the console returns to its sign-in page", async () => {
    await findButton(consolePage, "Sign out").click();
    await expect(consolePage.getByRole("heading", { name: "Staff sign-in" })).toBeVisible();
    await checkScreen(consolePage, "console-sign-in");
});
