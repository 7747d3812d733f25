import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
    listCardsEndpoint,
    listMerchantsEndpoint,
    rankCardsEndpoint,
} from "@seedhi/core/api/cards";
import { compileTerms } from "@seedhi/core/rules/cards/compileTerms";
import { createSpendProfile, SPEND_PRESETS } from "@seedhi/core/rules/cards/presets";
import { listSpendEntries } from "@seedhi/core/rules/cards/spend";
import { explainCardValue } from "@seedhi/core/rules/cards/working";
import { convertRupeesToPaise, sumAmounts } from "@seedhi/core/rules/money";
import { spendProfileArbitrary } from "@seedhi/dev-server/testing/cardArbitraries";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { listCardRecords } from "../store";

const referenceDirectory = process.env.SEEDHI_REFERENCE_DIR;
const getReferencePath = (name) => join(referenceDirectory, "cards", name);
const server = referenceDirectory ? await startTestServer() : undefined;
const examples = referenceDirectory
    ? JSON.parse(readFileSync(getReferencePath("worked-examples.json"), "utf8")).examples
    : [];

function buildExampleProfile({ monthly_spend_inr, paid_through = {} }) {
    const profile = createSpendProfile(monthly_spend_inr);
    for (const [category, merchant] of Object.entries(paid_through)) {
        const amount = profile.monthlySpend[category];
        if (merchant === "UPI QR") profile.upiSpend[category] = amount;
        else profile.merchantSpend.push({ category, merchant, amount });
    }
    return profile;
}

async function getNetYearly(cardId, profile) {
    const { cards } = await server.callAsGuest(rankCardsEndpoint, { body: profile });
    return cards.find(({ id }) => id === cardId).netYearly;
}

describe.skipIf(!referenceDirectory)("the credit_cards_india data set", () => {
    let report;
    beforeAll(async () => {
        report = await server.runAdminCommand("import-cards", getReferencePath("data"));
    }, 60_000);

    test("all 320 cards import", () => {
        expect(report).toContain("320 added, 0 changed, 0 unchanged.");
    });

    test("280 cards are on offer", async () => {
        expect((await server.callAsGuest(listCardsEndpoint)).cards).toHaveLength(280);
    });

    test("every correction matches its card's file", () => {
        expect(report).not.toMatch(/corrected (rule|milestone)/);
    });

    test("one merchant with several tokens is listed once", async () => {
        const { merchants } = await server.callAsGuest(listMerchantsEndpoint);
        expect(merchants.filter(({ name }) => /indigo/i.test(name))).toEqual([
            { name: "IndiGo", category: "travel" },
        ]);
    });

    test.each(examples)("worked example $id is right to the paisa", async (example) => {
        expect(await getNetYearly(example.card_id, buildExampleProfile(example))).toBe(
            convertRupeesToPaise(example.right.net_inr),
        );
    });

    test.each([
        ["an online rate on dining in person", "sbi-cashback", { dining: 20_000 }, 2400],
        ["a weekend rate", "hdfc-diners-black", { dining: 15_000 }, 6000 - 11_800],
        ["a bank portal's rate", "kotak-air-plus", { travel: 10_000 }, 1680 - 3540],
        ["a higher slab below its threshold", "idfc-first-classic", { other: 15_000 }, 792],
        [
            "the base rate where a lower one applies",
            "icici-sapphiro",
            { utilities: 10_000 },
            240 - 4130,
        ],
        [
            "a yearly voucher every month",
            "amex-platinum-reserve",
            { other: 50_000 },
            6750 + 12_000 - 11_800,
        ],
    ])("the ranking does not pay %s", async (_, cardId, rupees, expectedRupees) => {
        expect(await getNetYearly(cardId, createSpendProfile(rupees))).toBe(expectedRupees * 100);
    });

    test("every card's working adds up to its total", async () => {
        const allTerms = (await listCardRecords(server.context)).map(({ terms }) =>
            compileTerms(terms),
        );
        const property = fc.property(
            spendProfileArbitrary,
            fc.constantFrom("first", "later"),
            (profile, year) => {
                const entries = listSpendEntries(profile);
                return allTerms.every((terms) => {
                    const { lines, total } = explainCardValue(terms, entries, year);
                    return sumAmounts(lines.map(({ amount }) => amount)) === total;
                });
            },
        );
        fc.assert(property, { seed: 4, numRuns: 50 });
    });

    test("the catalogue and the ranking total under 16 KB gzipped", async () => {
        const headers = { "accept-encoding": "gzip" };
        const payload = rankCardsEndpoint.body.encode(SPEND_PRESETS.traveller);
        const replies = await Promise.all([
            server.app.inject({ url: "/cards", headers }),
            server.app.inject({ method: "POST", url: "/cards/ranking", headers, payload }),
        ]);
        expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
        expect(replies[0].rawPayload.length + replies[1].rawPayload.length).toBeLessThan(16_000);
    });
});
