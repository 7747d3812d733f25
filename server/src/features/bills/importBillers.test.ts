import { join } from "node:path";
import { getBillerEndpoint } from "@seedhi/core/api/bills";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { readCsv } from "../../platform/csv/readCsv";
import { billerImport } from "./importBillers";

const server = await startTestServer();

const VALID_ROW = {
    id: "KPCL00000KAR01",
    category: "Piped Gas",
    name: "Kaveri Gas",
    fetch_supported: "yes",
    amount_rule: "At least",
    field1_label: "Consumer number",
    field1_type: "digits",
    field1_pattern: '"0[0-9]{8,10}"',
};

async function importBiller(overrides = {}) {
    const row = { ...VALID_ROW, ...overrides };
    const content = Buffer.from(`${Object.keys(row)}\n${Object.values(row)}`);
    return billerImport.importRows(server.context, readCsv(content, billerImport.rowSchema));
}

const getBiller = () => server.callAsGuest(getBillerEndpoint, { params: { id: "kpcl00000kar01" } });

test("an imported biller is served with its fields", async () => {
    await importBiller({ field2_label: "Mobile", field2_type: "mobile" });
    expect(await getBiller()).toMatchObject({
        category: "piped_gas",
        amountRule: "at_least",
        fields: [
            { type: "digits", pattern: "0[0-9]{8,10}" },
            { type: "mobile", pattern: null },
        ],
    });
});

test("a repeated import reports no change", async () => {
    await importBiller();
    expect(await importBiller()).toEqual(["0 added, 0 changed, 1 unchanged."]);
});

test("an inactive biller is not served", async () => {
    await importBiller({ active: "no" });
    await expect(getBiller()).rejects.toMatchObject({ code: "not_found" });
});

test.each([
    [{ field1_pattern: "[0-9" }, "is not a valid regular expression"],
    [{ field1_pattern: "([0-9]+)+" }, "must not repeat a group"],
    [{ fetch_supported: "no" }, "at_least requires fetch_supported to be yes"],
    [{ amount_rule: "plan" }, "plan requires fetch_supported to be no"],
    [{ min_amount: "500", max_amount: "100" }, "must not be below min_amount"],
    [{ field2_label: "Mobile" }, "field2_type: is required"],
])("a row with %j is refused", async (overrides, expectedMessage) => {
    await expect(importBiller(overrides)).rejects.toThrow(expectedMessage);
});

test("the documented example imports", async () => {
    const examplePath = join(import.meta.dirname, "../../../../docs/examples/billers.csv");
    expect(await server.runAdminCommand("import-billers", examplePath)).toContain("3 added");
});
