import { rankCardsEndpoint } from "@seedhi/core/api/cards";
import { ApiError } from "@seedhi/core/api/errors";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { createUnscoredOverview } from "@seedhi/dev-app/memoryServer/score";
import {
    fillField,
    openScreen,
    pressControl,
    renderApp,
    renderGuestApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen, waitFor } from "@testing-library/react-native";
import { createCardSearch } from "./catalogue/cardSearch";

async function openAsUser(name, params, device = createTestDevice()) {
    await renderSignedInApp(device);
    await openScreen(name, params);
    return device;
}

async function openSpending() {
    const device = await openAsUser("Cards");
    await pressControl(/Ranked for typical spending/);
    return device;
}

const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

describe("search", () => {
    const searchCards = createCardSearch([
        {
            id: "millennia",
            name: "Millennia Credit Card",
            issuerName: "HDFC Bank",
            types: ["cashback"],
        },
        { id: "first", name: "FIRST Millennia", issuerName: "IDFC FIRST Bank", types: [] },
        { id: "magnus", name: "Magnus", issuerName: "Axis Bank", types: ["travel"] },
    ]);

    test.each([
        ["milenia", ["millennia", "first"]],
        ["milenia hdfc", ["millennia"]],
        ["  AXIS credit card ", ["magnus"]],
        ["mangus", ["magnus"]],
        ["cash back", ["millennia"]],
        ["zzzz", []],
    ])("%j finds %j", (query, expectedIds) => {
        expect(searchCards(query).map(({ id }) => id)).toEqual(expectedIds);
    });
});

describe("catalogue", () => {
    test("a guest sees each card's net value", async () => {
        await renderGuestApp();
        await openScreen("Cards");
        await expectText("₹4,940");
    });

    test("the filter sheet narrows the list by fee", async () => {
        await openAsUser("Cards");
        await pressControl("Filter and sort");
        await pressControl("Up to ₹1,000", "radio");
        await expectText("Show 2 cards");
    });

    test("a failed ranking shows an error, not an empty list", async () => {
        const device = createTestDevice();
        device.server.setHandler(rankCardsEndpoint, () => {
            throw new ApiError("internal_error");
        });
        await openAsUser("Cards", undefined, device);
        await expectText("That didn’t load");
    });

    test("a user with no credit history sees secured cards", async () => {
        const device = createTestDevice();
        device.server.setHandler(getScoreEndpoint, () =>
            createUnscoredOverview({ outcome: "no_file" }),
        );
        await openAsUser("Score", undefined, device);
        await expectText("Deposit from ₹5,000");
    });

    test("a comparison marks the card that earns more", async () => {
        await openAsUser("ChooseCards", { cardIds: ["nilgiri-cashback"] });
        await pressControl(/Spiti Voyager/, "checkbox");
        await pressControl("Compare side by side");
        expect(
            await screen.findByLabelText("Nilgiri Cashback, Net each year, ₹4,940, Best"),
        ).toBeOnTheScreen();
    });
});

describe("card detail", () => {
    test("it says how far the fee waiver is", async () => {
        await openAsUser("CardDetail", { cardId: "nilgiri-cashback" });
        await expectText("You are ₹2,000 a month short");
    });

    test("the first year's working includes the welcome gift", async () => {
        await openAsUser("CardDetail", { cardId: "nilgiri-cashback" });
        await pressControl("First year", "radio");
        await expectText("+₹500");
    });

    test("a non-partner's card opens the issuer's page", async () => {
        const device = createTestDevice();
        const openWebPage = jest.spyOn(device.services, "openWebPage");
        await openAsUser("CardDetail", { cardId: "spiti-voyager" }, device);
        await pressControl("Apply on the bank’s site");
        await waitFor(() =>
            expect(openWebPage).toHaveBeenCalledWith("https://spiti-bank.example/voyager"),
        );
    });
});

describe("spending", () => {
    test("a saved profile survives a restart", async () => {
        const device = await openSpending();
        await fillField("Travel", "0.5 lakh");
        await pressControl("Rank cards for me");
        await expectText("Ranked for your spending");
        screen.unmount();

        await renderApp(device);
        await openScreen("Cards");
        await expectText("₹73,000 a month");
    });

    test("naming a merchant counts its rate", async () => {
        await openSpending();
        await pressControl("Add a merchant or UPI: Dining");
        await pressControl("Swiggy", "checkbox");
        await pressControl("Rank cards for me");
        await expectText("₹8,180");
    });

    test("removing one part keeps the other's amount", async () => {
        await openSpending();
        await pressControl("Add a merchant or UPI: Groceries");
        await pressControl("Paid by UPI", "checkbox");
        await pressControl("Add a merchant or UPI: Dining");
        await pressControl("Swiggy", "checkbox");
        await pressControl("Remove UPI");
        expect(screen.getByLabelText("Of this, Swiggy")).toHaveDisplayValue("3,000");
    });

    test("a part above its category's amount is refused", async () => {
        await openSpending();
        await pressControl("Add a merchant or UPI: Dining");
        await pressControl("Paid by UPI", "checkbox");
        await fillField("Of this, UPI", "3001");
        await pressControl("Rank cards for me");
        await expectText("The merchant and UPI amounts add up to more than this.");
    });

    test.each([
        ["-5", "An amount can’t be negative."],
        ["1 crore", "The total can’t be above ₹1 crore a month."],
    ])("the amount %j is refused", async (text, expectedMessage) => {
        await openSpending();
        await fillField("Travel", text);
        await pressControl("Rank cards for me");
        await expectText(expectedMessage);
    });

    test("leaving with unsaved changes asks first", async () => {
        await openSpending();
        await pressControl("Family", "radio");
        await pressControl("Back");
        await expectText("Save your changes?");
    });
});
