import { join } from "node:path";
import {
    approveInstrumentEndpoint,
    listInstrumentReviewsEndpoint,
    listInstrumentsEndpoint,
} from "@seedhi/core/api/invest";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { createStaffMember } from "@seedhi/dev-server/testing/staffDriver";
import { beforeEach, expect, test } from "vitest";
import { readCsv } from "../../platform/csv/readCsv";
import { instrumentImport } from "./importInstruments";

const server = await startMoneyServer();
const staff = await createStaffMember(server, "Imran Qureshi");
const payer = await server.createPayer();
let instrumentCount = 0;
let id;

beforeEach(() => {
    id = `test-bond-${++instrumentCount}`;
});

async function importInstrument(overrides = {}) {
    const row = {
        id,
        kind: "bond",
        issuer: "Test Finance",
        ytm: "13.26%",
        tenure_months: 24,
        payout: "monthly",
        min_invest: 10000,
        ...overrides,
    };
    const content = Buffer.from(`${Object.keys(row)}\n${Object.values(row)}`);
    return instrumentImport.importRows(
        server.context,
        readCsv(content, instrumentImport.rowSchema),
    );
}

const approveRevision = (revision, { call } = staff) =>
    call(approveInstrumentEndpoint, { params: { id }, body: { revision } });
const isListed = async () =>
    (await server.callAsGuest(listInstrumentsEndpoint)).instruments.some(
        (instrument) => instrument.id === id,
    );

test.each([
    ["13.25%", true],
    ["13.26%", false],
])("without approval, a yield of %s is listed: %s", async (ytm, expected) => {
    await importInstrument({ ytm });
    expect(await isListed()).toBe(expected);
});

test("an unapproved instrument cannot be ordered", async () => {
    await importInstrument();
    await expect(payer.startOrder(id, 10_000_00)).rejects.toMatchObject({ code: "not_found" });
});

test("an approval records who gave it", async () => {
    await importInstrument();
    await approveRevision(1);
    const { reviews } = await staff.call(listInstrumentReviewsEndpoint);
    expect(reviews.find(({ instrument }) => instrument.id === id).approval.staffName).toBe(
        "Imran Qureshi",
    );
});

test("a user cannot approve an instrument", async () => {
    await importInstrument();
    await expect(approveRevision(1, payer)).rejects.toMatchObject({ code: "unauthenticated" });
});

test.each([
    [{}, true],
    [{ ytm: "14%" }, false],
    [{ rating: "BB" }, false],
])(
    "after a re-import with the changes %j, an approved instrument is listed: %s",
    async (changes, expected) => {
        await importInstrument();
        await approveRevision(1);
        await importInstrument(changes);
        expect(await isListed()).toBe(expected);
    },
);

test("terms that changed since they were read cannot be approved", async () => {
    await importInstrument();
    await importInstrument({ ytm: "18%" });
    await expect(approveRevision(1)).rejects.toMatchObject({ code: "instrument_terms_changed" });
});

test("terms that changed since they were read cannot be ordered", async () => {
    await importInstrument({ ytm: "11%" });
    await importInstrument({ ytm: "9%" });
    await expect(payer.startOrder(id, 10_000_00)).rejects.toMatchObject({
        code: "instrument_terms_changed",
    });
});

test("an order keeps its terms after a re-import", async () => {
    await importInstrument({ ytm: "11%" });
    const order = await payer.startOrder(id, 10_000_00);
    await importInstrument({ ytm: "9%" });
    expect((await payer.getOrder(order)).instrument.ytmPct).toBe(11);
});

test.each([
    [{ ytm: "0.11" }, "write it with a % sign"],
    [{ kind: "fd" }, "must be quarterly or at_maturity"],
    [{ unit_amount: 3000 }, "must be a multiple of unit_amount"],
    [{ max_invest: 5000 }, "must not be below min_invest"],
])("a row with %j is refused", async (overrides, expectedMessage) => {
    await expect(importInstrument(overrides)).rejects.toThrow(expectedMessage);
});

test("the documented example imports", async () => {
    const examplePath = join(import.meta.dirname, "../../../../docs/examples/instruments.csv");
    expect(await server.runAdminCommand("import-instruments", examplePath)).toContain("2 added");
});
