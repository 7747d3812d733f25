import { join } from "node:path";
import { createPartnerProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { runCsvImport } from "@seedhi/dev-server/testing/runCsvImport";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { listLoanProducts } from "./matching";

const EXAMPLE_PATH = join(import.meta.dirname, "../../../../docs/examples/products.csv");
const VALID_ROW = {
    product_id: "new-loan",
    lender_id: "nilgiri-bank",
    category: "Personal",
    name: "New Loan",
    min_amount: "₹50,000",
    max_amount: "50 lakh",
    min_tenure_months: "6",
    max_tenure_months: "84",
    min_rate: "10.5%",
    max_rate: "16%",
    processing_fee: "1",
};

const server = await startTestServer();
await createPartnerProduct(server, { id: "nilgiri-card" });
await createPartnerProduct(server, {
    id: "konark-loan",
    lenderId: "konark-bank",
    category: "personal",
});

function importRow(overrides, ...options) {
    const row = { ...VALID_ROW, ...overrides };
    return runCsvImport(
        server,
        "import-products",
        [Object.keys(row).join(";"), Object.values(row).join(";")],
        ...options,
    );
}

async function findLoan(productId) {
    const products = await listLoanProducts(server.context);
    return products.find(({ id }) => id === productId);
}

test("the documented example stores amounts, tenures, rates and fees", async () => {
    await server.runAdminCommand("import-products", EXAMPLE_PATH);
    expect((await findLoan("nilgiri-festival-loan")).terms).toEqual({
        minAmount: 50_000_00,
        maxAmount: 25_00_000_00,
        minTenureMonths: 12,
        maxTenureMonths: 60,
        minRatePct: 10.5,
        maxRatePct: 16.25,
        feePct: 1.5,
        minFee: 999_00,
        maxFee: 15_000_00,
        hasInstantDisbursal: true,
        transferCategory: null,
    });
});

test("the output tells added, unchanged and changed products apart", async () => {
    const row = { product_id: "repriced-loan" };
    expect(await importRow(row)).toBe("added repriced-loan\n1 added, 0 changed, 0 unchanged.");
    expect(await importRow(row)).toBe("0 added, 0 changed, 1 unchanged.");
    expect(await importRow({ ...row, max_rate: "15" })).toBe(
        "changed repriced-loan\n0 added, 1 changed, 0 unchanged.",
    );
});

test("a column that the sheet omits keeps its stored value", async () => {
    await importRow({ product_id: "fee-loan", min_fee: "999" });
    await importRow({ product_id: "fee-loan" });
    expect((await findLoan("fee-loan")).terms.minFee).toBe(999_00);
});

test("a dry run saves nothing", async () => {
    await importRow({ product_id: "draft-loan" }, "--dry-run");
    expect(await findLoan("draft-loan")).toBeUndefined();
});

test("an inactive row removes the product from the list", async () => {
    await importRow({ product_id: "retired-loan" });
    await importRow({ product_id: "retired-loan", active: "no" });
    expect(await findLoan("retired-loan")).toBeUndefined();
});

test("a product with no policy is not marked as needing no documents", async () => {
    await importRow({ product_id: "unchecked-loan" });
    expect((await findLoan("unchecked-loan")).needsNoDocuments).toBe(false);
});

test.each([
    [{ max_amount: "60,00,000" }, "max_amount: must be at most ₹50,00,000 for a personal loan"],
    [{ max_tenure_months: "96" }, "max_tenure_months: must be at most 84"],
    [{ min_tenure_months: "3" }, "min_tenure_months: must be at least 6"],
    [{ max_amount: "40" }, "max_amount: is below min_amount"],
    [{ max_rate: "9" }, "max_rate: is below min_rate"],
    [{ min_rate: "0.12" }, 'min_rate: "0.12" could mean 0.12% or 12%'],
    [{ processing_fee: "0.02" }, 'processing_fee: "0.02" could mean 0.02% or 2%'],
    [{ min_fee: "50,000" }, "min_amount: is not above its processing fee"],
    [{ max_fee: "0" }, "max_fee: is 0, which cancels processing_fee"],
    [{ category: "Balance Transfer" }, "transfer_category: is required"],
    [{ lender_id: "missing-bank" }, 'lender_id: "missing-bank" is not a partner'],
    [{ product_id: "konark-loan" }, "lender_id: cannot change from konark-bank"],
    [{ product_id: "nilgiri-card" }, "category: cannot change from card"],
])("%j is refused with: %s", async (overrides, expected) => {
    await expect(importRow(overrides)).rejects.toThrow(`Row 2, column ${expected}`);
});
