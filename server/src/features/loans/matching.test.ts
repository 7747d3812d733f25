import { listLoanProductsEndpoint, matchLoansEndpoint } from "@seedhi/core/api/loans";
import { createApplicant } from "@seedhi/dev-server/testing/applicantFixtures";
import { countQueries } from "@seedhi/dev-server/testing/countQueries";
import { createLoanProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, test } from "vitest";
import { products } from "../lenders/tables";
import { matchLoans } from "./matching";
import { quoteLoan } from "./quote";

const server = await startTestServer();
const { context } = server;
const user = await createApplicant(server, { score: 780 });

const REQUEST = { category: "personal", amount: 5_00_000_00, tenureMonths: 60 };

beforeEach(async () => {
    await context.db.update(products).set({ isActive: false });
});

function requestMatches(overrides = {}) {
    return user.call(matchLoansEndpoint, { body: { ...REQUEST, ...overrides } });
}

async function listMatchIds(overrides) {
    const { matches } = await requestMatches(overrides);
    return matches.map(({ product }) => product.id);
}

function createFixedRateLoan(id, ratePct, feePct) {
    return createLoanProduct(server, {
        id,
        terms: { minRatePct: ratePct, maxRatePct: ratePct, feePct },
    });
}

describe("request limits", () => {
    function postRawRequest(overrides) {
        return server.app.inject({
            method: "POST",
            url: "/loans/matches",
            headers: { authorization: `Bearer ${user.session.token}` },
            payload: { ...REQUEST, amount: "500000", ...overrides },
        });
    }

    test.each([
        [{ amount: "60,00,000" }, "amount", "personal_loan_amount"],
        [{ amount: "5000000.01" }, "amount", "personal_loan_amount"],
        [{ tenureMonths: 5 }, "tenureMonths", "personal_loan_tenure"],
        [{ tenureMonths: 85 }, "tenureMonths", "personal_loan_tenure"],
        [{ category: "home", tenureMonths: 361 }, "tenureMonths", "home_loan_tenure"],
        [{ category: "balance_transfer" }, "transferCategory", "required"],
        [
            { category: "balance_transfer", transferCategory: "personal", amount: "60 lakh" },
            "amount",
            "personal_loan_amount",
        ],
    ])("refuse %j", async (overrides, field, cause) => {
        const response = await postRawRequest(overrides);
        expect(response.statusCode).toBe(422);
        expect(response.json().fieldErrors).toEqual([{ field, cause }]);
    });

    test.each([
        { amount: "50,00,000", tenureMonths: 84 },
        { tenureMonths: 6 },
        { category: "home", amount: "60,00,000", tenureMonths: 360 },
    ])("accept %j", async (overrides) => {
        expect((await postRawRequest(overrides)).statusCode).toBe(200);
    });
});

describe("matches", () => {
    test("are ordered by APR, not by rate", async () => {
        await createFixedRateLoan("high-fee", 11.5, 4);
        await createFixedRateLoan("no-fee", 12, 0);
        expect(await listMatchIds()).toEqual(["no-fee", "high-fee"]);
    });

    test("are ordered by chance before APR", async () => {
        await createFixedRateLoan("low-apr", 12, 0);
        await createFixedRateLoan("low-emi", 11.5, 4);
        const { matches } = await requestMatches({ amount: 14_50_000_00 });
        expect(matches.map(({ product, chance }) => `${product.id} ${chance}`)).toEqual([
            "low-emi high",
            "low-apr medium",
        ]);
    });

    test("of a balance transfer take over that kind of loan", async () => {
        for (const transferCategory of ["personal", "home"]) {
            await createLoanProduct(server, {
                id: `${transferCategory}-transfer`,
                category: "balance_transfer",
                terms: { transferCategory },
            });
        }
        expect(
            await listMatchIds({ category: "balance_transfer", transferCategory: "home" }),
        ).toEqual(["home-transfer"]);
    });

    test("take the same number of queries for any number of lenders", async () => {
        const countMatchQueries = () =>
            countQueries(context, (countingContext) =>
                matchLoans(countingContext, user.userId, REQUEST),
            );
        await createLoanProduct(server, { id: "first-loan" });
        const expected = await countMatchQueries();

        for (let index = 0; index < 5; index++) {
            await createLoanProduct(server, { id: `loan-${index}`, lenderId: `lender-${index}` });
        }
        expect(expected).toBeGreaterThan(0);
        expect(await countMatchQueries()).toBe(expected);
    });
});

test.each([
    [{ terms: { maxAmount: 4_00_000_00 } }, { exceededLimits: ["amount"] }],
    [{ terms: { maxTenureMonths: 48 } }, { exceededLimits: ["tenureMonths"] }],
    [{ criteria: { minScore: 800 } }, { failedRules: [{ rule: "score", actual: 780, min: 800 }] }],
    [{ criteria: { maxFoirPct: 10 } }, { failedRules: [{ rule: "foir", excessEmis: 3_122_22 }] }],
])("a lender with %j is listed with its reason", async (fixture, expected) => {
    await createLoanProduct(server, { id: "unmatched-loan", ...fixture });
    expect(await requestMatches()).toMatchObject({ matches: [], unmatched: [expected] });
});

test("a guest can list the active products, lowest rate first", async () => {
    await createFixedRateLoan("expensive", 18, 1);
    await createFixedRateLoan("inexpensive", 11, 1);
    const response = await server.callAsGuest(listLoanProductsEndpoint);
    expect(response.products.map(({ id }) => id)).toEqual(["inexpensive", "expensive"]);
});

describe("quoteLoan", () => {
    async function requestQuote(overrides = {}) {
        await createLoanProduct(server, { id: "quoted-loan" });
        return quoteLoan(context, user.userId, {
            productId: "quoted-loan",
            ...REQUEST,
            ...overrides,
        });
    }

    test("prices the loan", async () => {
        expect(await requestQuote()).toMatchObject({ ratePct: 12, emi: 11_122_22 });
    });

    test.each([
        [{ amount: 60_00_000_00 }, "loan_amount_out_of_range"],
        [{ amount: 49_999_99 }, "loan_amount_out_of_range"],
        [{ tenureMonths: 85 }, "loan_tenure_out_of_range"],
        [{ productId: "missing" }, "not_found"],
    ])("refuses %j", async (overrides, code) => {
        await expect(requestQuote(overrides)).rejects.toMatchObject({ code });
    });
});
