import { checkEligibilityEndpoint, getCriteriaEndpoint } from "@seedhi/core/api/eligibility";
import {
    getCardStandingsEndpoint,
    getIncomeEndpoint,
    getOffersEndpoint,
} from "@seedhi/core/api/offers";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { createApplicant, declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import { createLoanProduct, createPartnerProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, test } from "vitest";
import { saveIndicativeCriteria } from "../lenders/policies";
import { upsertProducts } from "../lenders/products";
import { products } from "../lenders/tables";
import { storeReport } from "../score/storeReport";
import { recordFirmOffer } from "./firmOffers";

const server = await startTestServer();
const { context, clock } = server;
const startTime = clock.now();

beforeEach(async () => {
    clock.setTime(startTime);
    await context.db.update(products).set({ isActive: false });
});

function createCard(criteria, overrides = {}) {
    return createPartnerProduct(server, { id: "test-card", criteria, ...overrides });
}

async function listOfferIds(user) {
    const { offers } = await user.call(getOffersEndpoint);
    return offers.map(({ productId }) => productId);
}

describe("pre-qualified offers", () => {
    test("follow a new report", async () => {
        await createCard({ minScore: 750 });
        const user = await createApplicant(server, { score: 749 });
        expect(await listOfferIds(user)).toEqual([]);

        clock.advanceTime(DAY_MS);
        await storeReport(context, user.userId, buildReport({ score: 750 }));
        expect(await listOfferIds(user)).toEqual(["test-card"]);
    });

    test("follow a new income", async () => {
        await createCard({ minYearlyIncomeSalaried: 6_00_000_00 });
        const user = await createApplicant(server);
        expect(await listOfferIds(user)).toEqual(["test-card"]);

        await declareIncome(user, { monthlyIncome: 30_000_00 });
        expect(await listOfferIds(user)).toEqual([]);
    });

    test("follow a new policy", async () => {
        await createCard({ minScore: 700 });
        const user = await createApplicant(server);
        expect(await listOfferIds(user)).toEqual(["test-card"]);

        await createCard({ minScore: 730 });
        expect(await listOfferIds(user)).toEqual([]);
    });

    test("end when the report is over 45 days old", async () => {
        await createCard({ minScore: 700 });
        const user = await createApplicant(server, { reportDate: "2026-11-23" });
        expect(await user.call(getOffersEndpoint)).toEqual({
            offers: [],
            unmatchedCards: [],
            missingInput: "report",
        });
    });

    test("wait for a declared income", async () => {
        await createCard({ minYearlyIncomeSalaried: 0 });
        const user = await server.createUser({ bureauConsent: false });
        expect(await user.call(getOffersEndpoint)).toMatchObject({
            offers: [],
            missingInput: "income",
        });
    });

    test("leave out an inactive card", async () => {
        await upsertProducts(context, [{ ...(await createCard({})), isActive: false }]);
        expect(await listOfferIds(await createApplicant(server))).toEqual([]);
    });

    test.each([
        [["560001"], ["test-card"]],
        [["11", "56"], ["test-card"]],
        [["560002", "60"], []],
    ])("with the pincodes %j, a user in 560001 gets %j", async (pincodePrefixes, expected) => {
        await createCard({}, { pincodePrefixes });
        expect(await listOfferIds(await createApplicant(server))).toEqual(expected);
    });

    test("include only secured cards for a user with no credit file", async () => {
        await createCard({ minScore: 700 });
        await createCard(
            { maxLatePayments: 0, minDeposit: 5_000_00 },
            { id: "secured-card", isSecured: true },
        );
        const user = await createUserWithFile(server, "noFile");
        const { offers } = await user.call(getOffersEndpoint);
        expect(offers).toMatchObject([
            { productId: "secured-card", minDeposit: 5_000_00, chance: null },
        ]);
    });

    test("make no bureau pull", async () => {
        await createCard({ minScore: 700 });
        const user = await createUserWithFile(server, "typical");
        const pullCounts = await user.countPulls();
        await declareIncome(user);
        await user.call(getOffersEndpoint);
        await server.runQueuedJobs();
        expect(await user.countPulls()).toEqual(pullCounts);
    });
});

test("a near miss on enquiries becomes an offer on the day after its stated date", async () => {
    await createCard({ maxEnquiries: 0 });
    const user = await createApplicant(server, {
        enquiries: [buildEnquiry({ enquiredOn: "2026-07-14" })],
    });
    const { unmatchedCards } = await user.call(getOffersEndpoint);
    expect(unmatchedCards).toMatchObject([
        {
            isNearMiss: true,
            blockingRules: [{ rule: "enquiries", actual: 1, max: 0, failsUntil: "2027-01-14" }],
        },
    ]);

    clock.setTime("2027-01-14T23:59:00+05:30");
    expect(await listOfferIds(user)).toEqual([]);
    clock.setTime("2027-01-15T00:00:00+05:30");
    expect(await listOfferIds(user)).toEqual(["test-card"]);
});

test("standings group partners' cards and omit indicative ones", async () => {
    const card = await createCard({ minScore: 700 });
    await createCard({ minScore: 800 }, { id: "strict-card" });
    await upsertProducts(context, [{ ...card, id: "indicative-card" }]);
    await saveIndicativeCriteria(context, [
        { productId: "indicative-card", criteria: { minScore: 700 } },
    ]);

    const user = await createApplicant(server);
    expect((await user.call(getCardStandingsEndpoint)).groups).toEqual([
        { status: "not_eligible", chance: "medium", productIds: ["strict-card"] },
        { status: "pre_qualified", chance: "medium", productIds: ["test-card"] },
    ]);
});

describe("one card's rules", () => {
    const request = { params: { productId: "test-card" } };

    test("show the user's figure beside the lender's", async () => {
        await createCard({ minScore: 750 });
        const user = await createApplicant(server);
        expect((await user.call(checkEligibilityEndpoint, request)).rules).toEqual([
            { rule: "score", status: "not_met", actual: 720, min: 750 },
            { rule: "age", status: "met", actual: 36, min: 18, max: null },
        ]);
    });

    test("are all unknown for a guest", async () => {
        await createCard({ minScore: 750 }, { pincodePrefixes: ["56"] });
        const { rules } = await server.callAsGuest(getCriteriaEndpoint, request);
        expect(rules.map(({ rule, status }) => `${rule} ${status}`)).toEqual([
            "score unknown",
            "age unknown",
            "pincode unknown",
        ]);
    });

    test("are not found for an unknown card", async () => {
        await expect(
            server.callAsGuest(getCriteriaEndpoint, { params: { productId: "missing" } }),
        ).rejects.toMatchObject({ code: "not_found" });
    });
});

describe("a firm offer", () => {
    async function sendFirmOffer({ userId }, overrides = {}) {
        await createLoanProduct(server, { id: "test-loan" });
        const offer = {
            lenderId: "nilgiri-bank",
            productId: "test-loan",
            amountMax: 3_00_000_00,
            ratePct: 10.75,
            expiresOn: "2027-01-10",
        };
        return recordFirmOffer(context, { ...offer, userId, offeredAt: clock.now(), ...overrides });
    }

    test("is pre-approved through its last day", async () => {
        const user = await createApplicant(server);
        await sendFirmOffer(user);

        clock.setTime("2027-01-10T23:59:00+05:30");
        expect((await user.call(getOffersEndpoint)).offers).toMatchObject([
            {
                status: "pre_approved",
                category: "personal",
                firmOffer: { amountMax: 3_00_000_00, ratePct: 10.75 },
            },
        ]);
        clock.setTime("2027-01-11T00:00:00+05:30");
        expect(await listOfferIds(user)).toEqual([]);
    });

    test("replaces the earlier offer for the product", async () => {
        const user = await createApplicant(server);
        await sendFirmOffer(user);
        await sendFirmOffer(user, { amountMax: 1_00_000_00 });
        expect((await user.call(getOffersEndpoint)).offers).toMatchObject([
            { firmOffer: { amountMax: 1_00_000_00 } },
        ]);
    });

    test("is not replaced by an older one that arrives late", async () => {
        const user = await createApplicant(server);
        await sendFirmOffer(user);
        await sendFirmOffer(user, { amountMax: 1_00_000_00, offeredAt: new Date("2027-01-07") });
        expect((await user.call(getOffersEndpoint)).offers).toMatchObject([
            { firmOffer: { amountMax: 3_00_000_00 } },
        ]);
    });

    test("is not shown to another user", async () => {
        await sendFirmOffer(await createApplicant(server));
        expect(await listOfferIds(await createApplicant(server))).toEqual([]);
    });

    test("is refused for another lender's product", async () => {
        const user = await createApplicant(server);
        await expect(sendFirmOffer(user, { lenderId: "konark-bank" })).rejects.toMatchObject({
            code: "not_found",
        });
    });
});

describe("the income profile", () => {
    test("is prefilled with the EMIs on the report", async () => {
        const user = await server.createUser({ bureauConsent: false });
        const accounts = [8_000_00, null].map((emi) =>
            buildAccount({ key: `loan-${emi}`, group: "secured_loan", emi }),
        );
        await storeReport(context, user.userId, buildReport({ accounts }));
        expect(await user.call(getIncomeEndpoint)).toEqual({
            profile: null,
            reportedEmis: 8_000_00,
            missingEmiCount: 1,
        });
    });

    test("keeps only the detail that fits the employment type", async () => {
        const user = await createApplicant(server);
        await declareIncome(user, {
            employmentType: "self_employed",
            employerName: "Kaveri Textiles",
            businessYears: 4,
        });
        expect((await user.call(getIncomeEndpoint)).profile).toMatchObject({
            employerName: null,
            businessYears: 4,
        });
    });

    test("is encrypted at rest", async () => {
        await declareIncome(await createApplicant(server), { employerName: "Kaveri Textiles" });
        expect(await server.dumpDatabase()).not.toContain("Kaveri Textiles");
    });
});
