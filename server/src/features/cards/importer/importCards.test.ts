import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { getCardEndpoint, listCardsEndpoint } from "@seedhi/core/api/cards";
import {
    buildFeeRecord,
    buildRewardRecord,
    buildSourceCard,
} from "@seedhi/dev-server/testing/sourceCardFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, onTestFinished, test } from "vitest";
import { stringify } from "yaml";

const server = await startTestServer();

const serializeCard = (id, overrides) => stringify(buildSourceCard({ id, ...overrides }));
const listCardIds = async () =>
    (await server.callAsGuest(listCardsEndpoint)).cards.map(({ id }) => id);
const getCard = (id) => server.callAsGuest(getCardEndpoint, { params: { id } });

async function importFiles(fileContents, ...options) {
    const directory = await mkdtemp(join(tmpdir(), "seedhi-cards-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    const files = [
        ["issuers/teesta.yaml", stringify({ id: "teesta", name: "Teesta Bank" })],
        ...fileContents.map((content, index) => [`cards/teesta/${index}.yaml`, content]),
    ];
    for (const [relativePath, content] of files) {
        await mkdir(dirname(join(directory, relativePath)), { recursive: true });
        await writeFile(join(directory, relativePath), content);
    }
    return server.runAdminCommand("import-cards", directory, ...options);
}

test("an API that has cached the catalogue serves a later import", async () => {
    await listCardIds();
    await importFiles([serializeCard("fresh")]);
    expect(await listCardIds()).toContain("fresh");
});

test("repeating an import changes nothing", async () => {
    await importFiles([serializeCard("repeated")]);
    expect(await importFiles([serializeCard("repeated")])).toBe("0 added, 0 changed, 1 unchanged.");
});

test("the report names each changed field", async () => {
    await importFiles([serializeCard("repriced")]);
    const fees = [buildFeeRecord({ annual_fee_inr: 750 })];
    expect(await importFiles([serializeCard("repriced", { fees })])).toContain(
        "changed repriced: terms.fees.annualFee\n",
    );
});

test("a dry run reports a change without saving it", async () => {
    const before = await server.dumpDatabase();
    expect(await importFiles([serializeCard("previewed")], "--dry-run")).toContain(
        "added previewed",
    );
    expect(await server.dumpDatabase()).toBe(before);
});

test("a partial directory removes no card", async () => {
    await importFiles([serializeCard("first"), serializeCard("second")]);
    await importFiles([serializeCard("second")]);
    expect(await listCardIds()).toContain("first");
});

test.each(["invite-only", "on-hold", "discontinued"])(
    "the status %s retires a card",
    async (status) => {
        await importFiles([serializeCard("retired")]);
        await importFiles([serializeCard("retired", { status })]);
        expect(await listCardIds()).not.toContain("retired");
    },
);

test("a byte-order mark and CRLF line ends give the same card", async () => {
    await importFiles([serializeCard("windows")]);
    const savedOnWindows = `\uFEFF${serializeCard("windows").replaceAll("\n", "\r\n")}`;
    expect(await importFiles([savedOnWindows])).toContain("1 unchanged");
});

test.each([
    [
        /1\.yaml: fees\[0\]\.annual_fee_inr: .*negative/,
        serializeCard("bad", { fees: [buildFeeRecord({ annual_fee_inr: -1 })] }),
    ],
    [
        /1\.yaml: rewards\[0\]: .*reward_cpa/,
        serializeCard("bad", { rewards: [buildRewardRecord({ reward_cpa: 1 })] }),
    ],
    [
        /1\.yaml: application\.apply_url/,
        serializeCard("bad", { application: { apply_url: "javascript:void(0)" } }),
    ],
    [/1\.yaml: name: /, serializeCard("bad", { name: "River\u0000" })],
    [/1\.yaml: issuer: "unknown"/, serializeCard("bad", { issuer: "unknown" })],
    [/1\.yaml: id: also used by .*0\.yaml/, serializeCard("valid")],
    [/1\.yaml: .* at line 2/, "id: a\nid: b\n"],
    [/1\.yaml: .*utf-8/, Buffer.from(`\uFEFF${serializeCard("bad")}`, "utf16le")],
    [/1\.yaml: top level/, ""],
])("a bad file fails with %s and nothing is saved", async (expectedMessage, content) => {
    await expect(importFiles([serializeCard("valid"), content])).rejects.toThrow(expectedMessage);
    expect(await listCardIds()).not.toContain("valid");
});

test("a directory with no card file is refused", async () => {
    await expect(importFiles([])).rejects.toThrow("No card file matches");
});

test("an announced fee takes effect on its date without another import", async () => {
    const fees = [
        buildFeeRecord({ effective_until: "2027-01-31" }),
        buildFeeRecord({ effective_from: "2027-02-01", annual_fee_inr: 1000 }),
    ];
    await importFiles([serializeCard("announced", { fees })]);
    expect((await getCard("announced")).terms.fees.annualFee).toBe(500_00);
    await listCardIds();

    server.clock.setTime("2027-02-01T00:00:00+05:30");
    const { cards } = await server.callAsGuest(listCardsEndpoint);
    expect(cards.find(({ id }) => id === "announced").annualFeeWithGst).toBe(1180_00);
});
