import { gunzipSync } from "node:zlib";
import {
    CARD_TYPES,
    getCardEndpoint,
    listCardsEndpoint,
    rankCardsEndpoint,
} from "@seedhi/core/api/cards";
import { DEFAULT_SPEND_PROFILE } from "@seedhi/core/rules/cards/presets";
import { seedCards, seededCards } from "@seedhi/dev-server/seed/cards";
import { seedLenders } from "@seedhi/dev-server/seed/lenders";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { getCardKeyFacts } from "./service";

const server = await startTestServer();
await seedLenders(server.context, server.standInUrl);
await seedCards(server.context, server.standInUrl);

const postRanking = (payload) =>
    server.app.inject({ method: "POST", url: "/cards/ranking", payload });
const getCatalogue = (encoding) =>
    server.app.inject({ url: "/cards", headers: { "accept-encoding": encoding } });
const getCard = (id) => server.callAsGuest(getCardEndpoint, { params: { id } });

test("a guest sees over 100 seeded cards, of every type", async () => {
    const { cards } = await server.callAsGuest(listCardsEndpoint);
    expect(cards.length).toBeGreaterThan(100);
    expect(new Set(cards.flatMap(({ types }) => types))).toEqual(new Set(CARD_TYPES));
});

test("the ranking has every card, best first", async () => {
    const { cards } = await server.callAsGuest(rankCardsEndpoint, { body: DEFAULT_SPEND_PROFILE });
    const values = cards.map(({ netYearly }) => netYearly);
    expect(values).toHaveLength(seededCards.length);
    expect(values).toEqual(values.toSorted((left, right) => right - left));
});

test("an amount as people type it ranks like a plain one", async () => {
    const plain = await postRanking({ monthlySpend: { online: "150000" } });
    const typed = await postRanking({ monthlySpend: { online: "₹1.5 lakh" } });
    expect(typed.json().cards[0]).toEqual(plain.json().cards[0]);
});

test.each([
    [{ monthlySpend: { online: "-5" } }, "amount_negative"],
    [{ monthlySpend: { online: "60 lakh", rent: "41 lakh" } }, "spend_too_large"],
    [{ monthlySpend: { dining: "100" }, upiSpend: { dining: "101" } }, "spend_parts_exceed_total"],
    [
        {
            monthlySpend: {},
            merchantSpend: [{ category: "dining", merchant: "Swiggy", amount: "1" }],
        },
        "spend_parts_exceed_total",
    ],
    [{ monthlySpend: { jewellery: "100" } }, "invalid"],
])("the profile %j is refused as %s", async (payload, cause) => {
    expect((await postRanking(payload)).json()).toMatchObject({
        code: "validation_failed",
        fieldErrors: [{ cause }],
    });
});

test("the gzipped catalogue equals the plain one", async () => {
    const compressed = await getCatalogue("br, gzip");
    expect(compressed.headers["content-encoding"]).toBe("gzip");
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(
        (await getCatalogue("identity")).body,
    );
});

test.each([
    ["nilgiri-bank", true],
    ["spiti-bank", false],
])("a card of %s has isPartner %s", async (issuerId, isPartner) => {
    const { id } = seededCards.find((card) => card.issuerId === issuerId);
    expect(await getCard(id)).toMatchObject({ isPartner });
});

test("an unknown card is not found", async () => {
    await expect(getCard("missing")).rejects.toMatchObject({ code: "not_found" });
});

test("key facts state the fee with GST", async () => {
    const { id } = seededCards.find(({ terms }) => terms.fees.annualFee === 999_00);
    expect(await getCardKeyFacts(server.context, id)).toMatchObject({ annualFeeWithGst: 1178_82 });
});
