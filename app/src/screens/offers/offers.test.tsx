import { checkEligibilityEndpoint } from "@seedhi/core/api/eligibility";
import { getIncomeEndpoint, getOffersEndpoint, saveIncomeEndpoint } from "@seedhi/core/api/offers";
import { evaluateEligibility } from "@seedhi/core/rules/eligibility/evaluate";
import { fixedApplicant, fixedIncome, fixedOffer } from "@seedhi/dev-app/memoryServer/offers";
import { fixedScore } from "@seedhi/dev-app/memoryServer/score";
import {
    fillField,
    openScreen,
    pressControl,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { buildTestPolicy } from "@seedhi/dev-server/testing/eligibilityFixtures";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

function renderWithOffers(overview = {}, income = {}) {
    const device = createTestDevice();
    device.server.setHandler(getOffersEndpoint, () => ({
        offers: [],
        unmatchedCards: [],
        missingInput: null,
        ...overview,
    }));
    device.server.setHandler(getIncomeEndpoint, () => ({ ...fixedIncome, ...income }));
    return renderSignedInApp(device);
}

async function openIncomeForm(income = {}) {
    const device = await renderWithOffers({ missingInput: "income" }, { profile: null, ...income });
    await pressControl(/^Check my eligibility/);
    await screen.findByLabelText("Monthly income");
    return device;
}

function buildNearMiss(rule) {
    const { productId, productName, lenderName } = fixedOffer;
    return {
        productId,
        productName,
        lenderName,
        blockingRules: [{ ...rule, status: "not_met" }],
        isNearMiss: true,
    };
}

describe("Home", () => {
    test("shows an offer with what it earns", async () => {
        await renderWithOffers({ offers: [fixedOffer] });
        expect(await screen.findByRole("button", { name: /Nilgiri Cashback/ })).toHaveTextContent(
            /₹[\d,]+net a year.*Pre-qualified/,
        );
    });

    test("opens a pre-approved loan", async () => {
        const firmOffer = {
            id: "6f1c1f0e-8c1b-4f6e-9a55-0c2d7b1e4a10",
            amountMax: 3_00_000_00,
            ratePct: 10.75,
            expiresOn: "2027-02-07",
        };
        const offer = {
            ...fixedOffer,
            productId: "nilgiri-personal",
            category: "personal",
            status: "pre_approved",
            firmOffer,
        };
        await renderWithOffers({ offers: [offer] });
        await pressControl(/Up to ₹3,00,000 until 7 Feb 2027/);
        expect(await screen.findByText("Key facts")).toBeVisible();
    });

    test("shows the new offers once the income is saved", async () => {
        const { server } = await openIncomeForm();
        server.setHandler(getOffersEndpoint, () => ({
            offers: [fixedOffer],
            unmatchedCards: [],
            missingInput: null,
        }));
        await fillField("Monthly income", "65000");
        await pressControl("Save and check");
        expect(await screen.findByText("Pre-qualified")).toBeVisible();
    });
});

describe("the income form", () => {
    test("sends the typed income with the report's EMIs", async () => {
        const { server } = await openIncomeForm();
        await fillField("Monthly income", "1.2 lakh");
        await pressControl("Save and check");
        await waitFor(() =>
            expect(server.listRequests(saveIncomeEndpoint).map(({ body }) => body)).toEqual([
                { monthlyIncome: 1_20_000_00, employmentType: "salaried", existingEmis: 8_400_00 },
            ]),
        );
    });

    test("asks before typed values are lost", async () => {
        await openIncomeForm();
        await fillField("Monthly income", "65000");
        await pressControl("Back");
        expect(await screen.findByRole("button", { name: /^Discard/ })).toBeOnTheScreen();
    });

    test("leaves the EMIs empty when a loan reports none", async () => {
        await openIncomeForm({ missingEmiCount: 1 });
        expect(screen.getByLabelText("Existing EMIs a month")).toHaveDisplayValue("");
    });

    test("requires the years in business of a self-employed user", async () => {
        await openIncomeForm();
        fireEvent(screen.getByLabelText("Employment type"), "valueChange", "self_employed");
        await fillField("Monthly income", "65000");
        await pressControl("Save and check");
        expect(await screen.findByText("Please fill this in.")).toBeVisible();
    });
});

test.each([
    [
        { rule: "enquiries", actual: 2, max: 1, failsUntil: "2027-03-14" },
        "One enquiry too many until 14 Mar 2027",
    ],
    [
        { rule: "late_payments", actual: 2, max: 0, failsUntil: "2027-09-30" },
        "2 late payments too many until 30 Sep 2027",
    ],
    [{ rule: "score", actual: 720, min: 750 }, "30 more points to reach 750"],
    [
        { rule: "foir", actual: 52, max: 50, excessEmis: 2_000_00 },
        "EMIs would be ₹2,000 a month over its 50% limit",
    ],
])("the near miss %j reads: %s", async (rule, expected) => {
    await renderWithOffers({ unmatchedCards: [buildNearMiss(rule)] });
    await openScreen("Offers");
    await pressControl("Almost · 1", "radio");
    expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe("the simulator", () => {
    const scoreNearMiss = buildNearMiss({ rule: "score", actual: 720, min: 750 });

    async function simulatePayment(overview, amountText) {
        const device = await renderWithOffers(overview);
        await openScreen("Simulator", { snapshotId: fixedScore.snapshotId });
        await fillField("Amount to pay", amountText);
        return device;
    }

    test("names a card only while the projected range reaches its minimum", async () => {
        await simulatePayment({ unmatchedCards: [scoreNearMiss] }, "70,000");
        expect(await screen.findByText("Could bring 1 card within reach")).toBeVisible();
        await fillField("Amount to pay", "1,000");
        expect(screen.queryByText(/within reach/)).toBeNull();
    });

    test("makes no request for a new range", async () => {
        const { server } = await simulatePayment({ unmatchedCards: [scoreNearMiss] }, "1,000");
        await fillField("Amount to pay", "70,000");
        await screen.findByText(/within reach/);
        expect(server.listRequests(getOffersEndpoint)).toHaveLength(1);
    });

    test("warns of an offer that the low end of the range would lose", async () => {
        await simulatePayment({ offers: [{ ...fixedOffer, minScore: 715 }] }, "1,000");
        await pressControl("New card", "checkbox");
        expect(await screen.findByText("You could lose 1 pre-qualified card.")).toBeVisible();
    });
});

test("a card's chance comes with a warning when its typical criteria are not met", async () => {
    const { server } = await renderWithOffers();
    const policy = buildTestPolicy({ minScore: 780, minAge: 40 }, { source: "indicative" });
    server.setHandler(checkEligibilityEndpoint, () =>
        evaluateEligibility({ applicant: fixedApplicant, policy, firmOffer: null }),
    );
    await openScreen("CardDetail", { cardId: "spiti-voyager" });
    expect(await screen.findByText(/^You miss 2 of the typical criteria/)).toBeVisible();
});
