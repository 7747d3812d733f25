import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { getRetentionEndDate, RETENTION_YEARS } from "./retention";

test.each([
    ["2027-01-08", "2035-03-31"],
    ["2027-03-31", "2035-03-31"],
    ["2027-04-01", "2036-03-31"],
])("payment records settled on %s are kept until %s", (startDate, expected) => {
    expect(getRetentionEndDate("payment_records", startDate)).toBe(expected);
});

test("docs/privacy.md lists exactly the declared categories and periods", () => {
    const page = readFileSync(join(import.meta.dirname, "../../../docs/privacy.md"), "utf8");
    const rows = [...page.matchAll(/^\| `(\w+)` +\| (\d+) years/gm)];
    const documentedYears = rows.map(([, category, years]) => [category, Number(years)]);
    expect(Object.fromEntries(documentedYears)).toEqual(RETENTION_YEARS);
});
