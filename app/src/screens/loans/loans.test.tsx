import { matchLoansEndpoint } from "@seedhi/core/api/loans";
import { saveIncomeEndpoint } from "@seedhi/core/api/offers";
import {
    fillField,
    openScreen,
    pressControl,
    renderGuestApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function submitRequest(category, fields) {
    const device = await renderSignedInApp();
    await openScreen("LoanRequest", { category });
    for (const [label, text] of Object.entries(fields)) await fillField(label, text);
    await pressControl("See my offers");
    return device;
}

async function openOffer(productId = "nilgiri-personal") {
    await renderSignedInApp();
    await openScreen("LoanOffer", { productId });
}

describe("a guest", () => {
    test("browses the loans of each kind", async () => {
        await renderGuestApp();
        await openScreen("Loans");
        await pressControl("Balance Transfer", "radio");
        expect(await screen.findByText("Personal Loan Transfer")).toBeOnTheScreen();
        expect(screen.queryByText("Tapti Finance")).toBeNull();
    });

    test("is quoted the lender's highest rate", async () => {
        await renderGuestApp();
        await openScreen("LoanOffer", { productId: "tapti-personal" });
        expect(await screen.findByText("22% a year")).toBeVisible();
    });
});

describe("a request", () => {
    test("above ₹50,00,000 shows an error and sends nothing", async () => {
        const { server } = await submitRequest("personal", { "Loan amount": "60,00,000" });
        expect(
            await screen.findByText("A personal loan is from ₹1,000 to ₹50,00,000."),
        ).toBeVisible();
        expect([
            ...server.listRequests(saveIncomeEndpoint),
            ...server.listRequests(matchLoansEndpoint),
        ]).toEqual([]);
    });

    test("lists a match with its range, EMI, rate, APR and chance", async () => {
        await submitRequest("personal", { "Loan amount": "5 lakh", "Tenure in months": "60" });
        expect(await screen.findByRole("button", { name: /Nilgiri Bank/ })).toHaveTextContent(
            /₹50,000 to ₹40 lakh.*₹11,122\.22.*12%.*12\.52%.*Medium chance.*No documents.*Instant disbursal/,
        );
    });

    test("lists a lender that did not match with its reason", async () => {
        await submitRequest("personal", { "Loan amount": "5 lakh" });
        expect(await screen.findByRole("button", { name: /Tapti Finance/ })).toHaveTextContent(
            /Lends ₹50,000 to ₹3 lakh/,
        );
    });

    test("for a balance transfer shows a loss as a loss", async () => {
        await submitRequest("balance_transfer", {
            "Balance you still owe": "5,00,000",
            "Present rate, % a year": "12%",
            "Months left": "60",
            "Foreclosure charge": "10,000",
            "New tenure in months": "60",
        });
        expect(await screen.findByText("Costs ₹15,900 more after fees")).toBeOnTheScreen();
    });
});

describe("an offer", () => {
    test("recalculates the EMI as the user types", async () => {
        await openOffer();
        await fillField("Loan amount", "5,00,000");
        await fillField("Tenure in months", "60");
        expect(screen.getAllByText("₹11,122.22")[0]).toBeVisible();
    });

    test("allows no application for an amount outside the lender's range", async () => {
        await openOffer();
        await fillField("Loan amount", "60,00,000");
        expect(screen.getByText(/^Out of range/)).toBeVisible();
        expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
    });

    test("that was withdrawn says so", async () => {
        await openOffer("retired-loan");
        expect(await screen.findByText("This loan is no longer offered")).toBeVisible();
    });
});
