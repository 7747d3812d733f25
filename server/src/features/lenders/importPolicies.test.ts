import { join } from "node:path";
import { createPartnerProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { runCsvImport } from "@seedhi/dev-server/testing/runCsvImport";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, expect, test } from "vitest";
import { upsertLenders } from "./lenders";
import { listLenderPolicies } from "./policies";
import { upsertProducts } from "./products";

const EXAMPLE_PATH = join(import.meta.dirname, "../../../../docs/examples/policies.csv");
const HEADER = "product_id,min_score,min_limit";

const server = await startTestServer();
const { context } = server;

await upsertLenders(context, [{ id: "listed-bank", name: "Listed Bank", kind: "bank" }]);
await upsertProducts(context, [
    {
        id: "listed-card",
        lenderId: "listed-bank",
        category: "card",
        name: "Listed",
        isActive: true,
    },
]);

beforeEach(async () => {
    await createPartnerProduct(server, { id: "nilgiri-flat" });
    await createPartnerProduct(server, { id: "nilgiri-foundation", isSecured: true });
    await createPartnerProduct(server, { id: "nilgiri-bank-personal-loan", category: "personal" });
});

function importLines(lines, ...options) {
    return runCsvImport(server, "import-policies", lines, ...options);
}

async function getPolicy(productId) {
    const policies = await listLenderPolicies(context);
    return policies.find((policy) => policy.productId === productId);
}

test("the documented example stores each rule", async () => {
    await server.runAdminCommand("import-policies", EXAMPLE_PATH);
    expect(await getPolicy("nilgiri-flat")).toEqual({
        productId: "nilgiri-flat",
        pincodePrefixes: ["560", "411004"],
        requiredDocuments: [],
        criteria: {
            minScore: 700,
            minAge: 21,
            maxAge: 60,
            minYearlyIncomeSalaried: 3_00_000_00,
            minYearlyIncomeSelfEmployed: 4_80_000_00,
            minBusinessYears: 2,
            maxEnquiries: 3,
            maxLatePayments: 0,
            maxFoirPct: 50,
            minCreditLimit: 30_000_00,
            minDeposit: null,
        },
    });
});

test("a policy sets the product's required documents", async () => {
    await server.runAdminCommand("import-policies", EXAMPLE_PATH);
    expect((await getPolicy("nilgiri-bank-personal-loan")).requiredDocuments).toEqual([
        "income_proof",
        "bank_statement",
    ]);
});

test("a repeated import reports no change", async () => {
    await server.runAdminCommand("import-policies", EXAMPLE_PATH);
    expect(await server.runAdminCommand("import-policies", EXAMPLE_PATH)).toBe(
        "0 added, 0 changed, 3 unchanged.",
    );
});

test("a column that the sheet omits keeps its stored rule", async () => {
    await server.runAdminCommand("import-policies", EXAMPLE_PATH);
    const stored = await getPolicy("nilgiri-flat");
    await importLines(["product_id,min_score", "nilgiri-flat,750"]);
    expect(await getPolicy("nilgiri-flat")).toEqual({
        ...stored,
        criteria: { ...stored.criteria, minScore: 750 },
    });
});

test("an empty cell removes its rule", async () => {
    await server.runAdminCommand("import-policies", EXAMPLE_PATH);
    await importLines(["product_id,pincodes", "nilgiri-flat,"]);
    expect((await getPolicy("nilgiri-flat")).pincodePrefixes).toBeNull();
});

test("a dry run reports the change and saves nothing", async () => {
    const expected = await listLenderPolicies(context);
    expect(await importLines([HEADER, "nilgiri-flat,750,50000"], "--dry-run")).toContain(
        "changed nilgiri-flat",
    );
    expect(await listLenderPolicies(context)).toEqual(expected);
});

test("one bad row leaves every policy unchanged", async () => {
    const expected = await listLenderPolicies(context);
    await expect(
        importLines([HEADER, "nilgiri-flat,750,50000", "missing-card,750,50000"]),
    ).rejects.toThrow('Row 3, column product_id: "missing-card" is not a product');
    expect(await listLenderPolicies(context)).toEqual(expected);
});

test.each([
    [
        [HEADER, "listed-card,750,50000"],
        "column product_id: its lender listed-bank is not a partner",
    ],
    [[HEADER, "nilgiri-flat,750,50000", "NILGIRI-FLAT,700,50000"], '"nilgiri-flat" repeats row 2'],
    [["product_id,min_age", "nilgiri-flat,"], "has no rule, so it would pre-qualify every user"],
    [[HEADER, "nilgiri-flat,750,"], "column min_limit: is required for an unsecured card"],
    [[HEADER, "nilgiri-foundation,750,"], "column min_score: must be empty for a secured card"],
    [["product_id,min_age", "nilgiri-foundation,18"], "column min_deposit: is required"],
    [["product_id,min_age,max_age", "nilgiri-flat,60,21"], "column max_age: is below min_age"],
    [
        ["product_id,pincodes", 'nilgiri-flat,"560,001"'],
        'has the item "560", which must be a 6-digit pincode',
    ],
])("%j is refused with: %s", async (lines, expected) => {
    await expect(importLines(lines)).rejects.toThrow(expected);
});
