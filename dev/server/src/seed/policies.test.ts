import { loanCategorySchema } from "@seedhi/core/api/lenders";
import { listLoanProductsEndpoint, matchLoansEndpoint } from "@seedhi/core/api/loans";
import { getOffersEndpoint } from "@seedhi/core/api/offers";
import { expect, test } from "vitest";
import { declareIncome } from "../testing/applicantFixtures";
import { createUserWithFile } from "../testing/scoreDriver";
import { startTestServer } from "../testing/testServer";
import { seedCards } from "./cards";
import { seedLenders } from "./lenders";
import { FIXED_RATE_LOAN_ID, seedLoans } from "./loans";
import { seedPolicies } from "./policies";

const server = await startTestServer();
for (const runStep of [seedLenders, seedCards, seedLoans, seedPolicies])
    await runStep(server.context, server.standInUrl);

const typicalUser = await createUserWithFile(server, "typical");
await declareIncome(typicalUser);

async function countLenders(category) {
    const { products } = await server.callAsGuest(listLoanProductsEndpoint);
    return new Set(
        products
            .filter((product) => product.category === category)
            .map(({ lender }) => lender.name),
    ).size;
}

test("over 30 lenders have a personal loan", async () => {
    expect(await countLenders("personal")).toBeGreaterThan(30);
});

test.each(loanCategorySchema.options)("several lenders have a %s loan", async (category) => {
    expect(await countLenders(category)).toBeGreaterThan(4);
});

test("the typical login is pre-qualified for several unsecured cards that need no documents", async () => {
    const { offers } = await typicalUser.call(getOffersEndpoint);
    expect(
        offers.filter(({ isSecured, needsNoDocuments }) => !isSecured && needsNoDocuments).length,
    ).toBeGreaterThan(3);
});

test.each(["score", "enquiries"])("the typical login has a near miss on %s", async (expected) => {
    const { unmatchedCards } = await typicalUser.call(getOffersEndpoint);
    const nearMisses = unmatchedCards.filter(({ isNearMiss }) => isNearMiss);
    expect(nearMisses.map(({ blockingRules }) => blockingRules[0].rule)).toContain(expected);
});

test("the typical login matches a personal loan at 12%", async () => {
    const body = { category: "personal", amount: 5_00_000_00, tenureMonths: 60 };
    const { matches } = await typicalUser.call(matchLoansEndpoint, { body });
    expect(matches.find(({ product }) => product.id === FIXED_RATE_LOAN_ID).quote).toMatchObject({
        ratePct: 12,
        emi: 11_122_22,
    });
});

test("the login with no credit file is offered secured cards only", async () => {
    const user = await createUserWithFile(server, "noFile");
    await declareIncome(user);
    const { offers } = await user.call(getOffersEndpoint);
    expect([...new Set(offers.map(({ isSecured }) => isSecured))]).toEqual([true]);
});
