import {
    previewApplicationEndpoint,
    submitApplicationEndpoint,
    uploadDocumentEndpoint,
} from "@seedhi/core/api/applications";
import { listMessagesEndpoint, sendMessageEndpoint } from "@seedhi/core/api/assistance";
import { ApiError } from "@seedhi/core/api/errors";
import { buildPreview } from "@seedhi/dev-app/memoryServer/applicationPreview";
import { sendLenderDecision } from "@seedhi/dev-app/memoryServer/applications";
import { buildMessage } from "@seedhi/dev-app/memoryServer/assistance";
import {
    fillField,
    openScreen,
    pressControl,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { SAMPLE_PDF } from "@seedhi/dev-server/testing/documentFixtures";
import { screen, waitFor } from "@testing-library/react-native";

const CARD = { productId: "nilgiri-cashback" };
const LOAN = { productId: "nilgiri-personal", amount: 5_00_000_00, tenureMonths: 60 };

async function openApply(choice = CARD, previewOverrides = {}, device = createTestDevice()) {
    device.server.setHandler(previewApplicationEndpoint, () => ({
        ...buildPreview(choice),
        ...previewOverrides,
    }));
    await renderSignedInApp(device);
    await openScreen("Apply", choice);
    await screen.findByText("Draft saved");
    return device;
}

async function consentAndSubmit() {
    await pressControl(/^I allow Seedhi/, "checkbox");
    await pressControl("Submit application");
}

const findStatus = (name) => screen.findByRole("heading", { name });

async function submitCard() {
    const device = await openApply();
    await consentAndSubmit();
    await findStatus("Submitted");
    return device;
}

describe("Apply", () => {
    test("the consent starts unticked and names the lender and the fields", async () => {
        await openApply();
        const name =
            /name, date of birth, PAN, mobile number, pincode, income, employment and EMIs with Nilgiri Bank/;
        expect(screen.getByRole("checkbox", { name })).not.toBeChecked();
    });

    test("nothing is submitted without consent", async () => {
        const { server } = await openApply();
        await pressControl("Submit application");
        expect(await screen.findByText(/^Tick the box/)).toBeVisible();
        expect(server.listRequests(submitApplicationEndpoint)).toEqual([]);
    });

    test("changed terms clear the consent", async () => {
        const { server } = await openApply();
        server.setHandler(previewApplicationEndpoint, () => ({
            ...buildPreview(CARD),
            termsVersion: "version-2",
        }));
        server.setHandler(submitApplicationEndpoint, () =>
            Promise.reject(new ApiError("application_terms_changed")),
        );
        await consentAndSubmit();
        await screen.findByText(/have just changed/);
        await waitFor(() => expect(screen.getByRole("checkbox")).not.toBeChecked());
    });

    test("a submission whose response is lost still opens the tracker", async () => {
        const device = createTestDevice();
        device.services.fetchFromApi = async (url, init) => {
            const response = await device.server.fetchFromApi(url, init);
            if (url === "/applications" && init.method === "POST")
                throw new TypeError("Network request failed");
            return response;
        };
        await openApply(CARD, {}, device);
        await consentAndSubmit();
        expect(await findStatus("Submitted")).toBeVisible();
    });

    test("applying again opens the existing application", async () => {
        await submitCard();
        await openScreen("Apply", CARD);
        expect(await screen.findByText(/^You have already applied/)).toBeVisible();
    });

    test("a low chance names a better-suited card", async () => {
        await openApply({ productId: "konark-reserve" }, { isApprovalUnlikely: true });
        await screen.findByText("A card that suits you better");
        expect(screen.getByRole("button", { name: /Nilgiri Cashback/ })).toBeVisible();
    });

    test("a missing income is asked for in place of the consent", async () => {
        await openApply(CARD, { isIncomeMissing: true });
        expect(screen.getByRole("button", { name: "Add my income" })).toBeVisible();
        expect(screen.queryByRole("checkbox")).toBeNull();
    });

    test("a loan cannot be submitted without its document", async () => {
        await openApply(LOAN);
        expect(screen.getByRole("button", { name: "Submit application" })).toBeDisabled();
    });

    test("the picked file's bytes are uploaded", async () => {
        const { server } = await openApply(LOAN);
        await pressControl(/^Income proof/);
        await screen.findByText("salary slip.pdf · 240 KB");
        expect(server.listRequests(uploadDocumentEndpoint)).toMatchObject([
            { params: { type: "income_proof" }, body: SAMPLE_PDF },
        ]);
    });

    test("an oversized file is explained", async () => {
        const { services } = await openApply(LOAN);
        services.documents.pickDocument.mockRejectedValue(new ApiError("document_too_large"));
        await pressControl(/^Income proof/);
        expect(await screen.findByText(/^This file is over 10 MB/)).toBeVisible();
    });
});

describe("tracking", () => {
    test("the detail of a card that was applied for opens its tracker", async () => {
        await submitCard();
        await openScreen("CardDetail", { cardId: CARD.productId });
        await pressControl("Track my application");
        expect(await findStatus("Submitted")).toBeVisible();
    });

    test("an offer that was applied for shows the application's status", async () => {
        await submitCard();
        await openScreen("Offers");
        expect(await screen.findByRole("button", { name: /Nilgiri Cashback/ })).toHaveTextContent(
            /net a yearSubmitted$/,
        );
    });

    test("Applications lists a submission", async () => {
        await submitCard();
        await openScreen("Applications");
        expect(await screen.findByRole("button", { name: /Nilgiri Cashback/ })).toHaveTextContent(
            /Submitted/,
        );
    });

    test("the lender's approval appears on the open tracker", async () => {
        const { server } = await submitCard();
        sendLenderDecision(server, "approved");
        expect(await findStatus("Approved")).toBeVisible();
    });

    test("a rejection shows its reason and a next step", async () => {
        const { server } = await submitCard();
        sendLenderDecision(server, "rejected", {
            code: "credit_history",
            reason: "Two late payments.",
        });
        expect(await screen.findByText("Two late payments.")).toBeVisible();
        expect(screen.getByRole("button", { name: "Improve my score" })).toBeVisible();
    });

    test("an application is withdrawn after confirmation", async () => {
        await submitCard();
        await pressControl("Withdraw application");
        await pressControl("Withdraw");
        expect(await findStatus("Withdrawn")).toBeVisible();
    });
});

describe("Assistance", () => {
    async function typeQuestion() {
        const device = await openApply();
        await pressControl("Ask an expert");
        await fillField("Your message", "How long will it take?");
        return device;
    }

    test("a sent message moves from the field to the thread", async () => {
        await typeQuestion();
        await pressControl("Send");
        expect(await screen.findByText("How long will it take?")).toBeVisible();
        expect(screen.getByLabelText("Your message")).toHaveDisplayValue("");
    });

    test("a message that fails to send keeps its text", async () => {
        const { server } = await typeQuestion();
        server.setHandler(sendMessageEndpoint, () =>
            Promise.reject(new ApiError("service_unavailable")),
        );
        await pressControl("Send");
        await screen.findByRole("alert");
        expect(screen.getByLabelText("Your message")).toHaveDisplayValue("How long will it take?");
    });

    test("unsent text survives leaving the thread", async () => {
        await typeQuestion();
        await pressControl("Back");
        await pressControl("Ask an expert");
        expect(await screen.findByLabelText("Your message")).toHaveDisplayValue(
            "How long will it take?",
        );
    });

    test("a reply appears while the thread is open", async () => {
        const { server } = await typeQuestion();
        await screen.findByText(/^Ask us anything/);
        server.setHandler(listMessagesEndpoint, () => ({
            messages: [buildMessage("About two days.", "Asha Menon")],
        }));
        expect(await screen.findByText("About two days.")).toBeVisible();
    });
});
