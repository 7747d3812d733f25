import {
    getCardEndpoint,
    listCardsEndpoint,
    listMerchantsEndpoint,
    rankCardsEndpoint,
} from "@seedhi/core/api/cards";
import { ApiError } from "@seedhi/core/api/errors";
import { rankCards } from "@seedhi/core/rules/cards/cardValue";
import { compileTerms } from "@seedhi/core/rules/cards/compileTerms";
import { listRewardedMerchants, summarizeCard } from "@seedhi/core/rules/cards/summary";
import {
    buildCard,
    buildMilestone,
    buildRule,
    buildTerms,
} from "@seedhi/dev-server/testing/cardFixtures";
import type { MemoryServer } from "./memoryServer";

const NON_PARTNER_ID = "spiti-bank";

const fixedCards = [
    buildCard({
        id: "nilgiri-cashback",
        name: "Nilgiri Cashback",
        terms: buildTerms({
            fee: 1000,
            waiverSpend: 3_00_000,
            rules: [
                buildRule(5, { categories: ["online"], capRupees: 1000 }),
                buildRule(10, { merchants: [{ name: "Swiggy", category: "dining" }] }),
            ],
            milestones: [
                buildMilestone(10_000, 500, {
                    description: "Welcome voucher",
                    monthCount: 3,
                    recurrence: "once",
                }),
            ],
        }),
    }),
    buildCard({
        id: "konark-first-step",
        name: "Konark First Step",
        issuerId: "konark-bank",
        issuerName: "Konark Bank",
        network: "rupay",
        types: ["upi", "secured"],
        minDeposit: 5000_00,
        terms: buildTerms({ basePercent: 0.5, acceptsUpi: true }),
    }),
    buildCard({
        id: "spiti-voyager",
        name: "Spiti Voyager",
        issuerId: NON_PARTNER_ID,
        issuerName: "Spiti Bank",
        types: ["travel"],
        issuerPageUrl: "https://spiti-bank.example/voyager",
        terms: buildTerms({
            fee: 3000,
            forexMarkupPercent: 0,
            rules: [buildRule(5, { categories: ["travel"] })],
        }),
    }),
];

export function addCardsRecords(server: MemoryServer): void {
    const compiledCards = fixedCards.map(({ id, terms }) => ({ id, terms: compileTerms(terms) }));
    server.setHandler(listCardsEndpoint, () => ({ cards: fixedCards.map(summarizeCard) }));
    server.setHandler(rankCardsEndpoint, ({ body }) => ({ cards: rankCards(compiledCards, body) }));
    server.setHandler(listMerchantsEndpoint, () => ({
        merchants: listRewardedMerchants(fixedCards),
    }));
    server.setHandler(getCardEndpoint, ({ params }) => {
        const card = fixedCards.find(({ id }) => id === params.id);
        if (!card) throw new ApiError("not_found");
        return { ...card, isPartner: card.issuerId !== NON_PARTNER_ID };
    });
}
