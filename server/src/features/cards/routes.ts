import {
    getCardEndpoint,
    listCardsEndpoint,
    listMerchantsEndpoint,
    rankCardsEndpoint,
    type CardWorth,
} from "@seedhi/core/api/cards";
import { rankCards } from "@seedhi/core/rules/cards/cardValue";
import { formatDecimalRupees } from "@seedhi/core/rules/money";
import type * as z from "zod";
import type { Context } from "../../context";
import { sendCompressedJson } from "../../platform/compression";
import type { Router } from "../../platform/router";
import { createCatalogueReader } from "./catalogue";
import { getCard } from "./service";

// Encoding through the response schema costs several times as much as the ranking itself.
function serializeRanking(ranking: CardWorth[]): string {
    const body: z.input<typeof rankCardsEndpoint.response> = {
        cards: ranking.map(({ id, netYearly, netFirstYear }) => ({
            id,
            netYearly: formatDecimalRupees(netYearly),
            netFirstYear: formatDecimalRupees(netFirstYear),
        })),
    };
    return JSON.stringify(body);
}

export function registerCardRoutes(router: Router, context: Context): void {
    const readCatalogue = createCatalogueReader(context);

    router.addRoute(listCardsEndpoint, async ({ request, reply }) => {
        const { listJson, gzippedListJson } = await readCatalogue();
        return sendCompressedJson(request, reply, listJson, gzippedListJson);
    });
    router.addRoute(rankCardsEndpoint, async ({ body, request, reply }) => {
        const { cards } = await readCatalogue();
        return sendCompressedJson(request, reply, serializeRanking(rankCards(cards, body)));
    });
    router.addRoute(listMerchantsEndpoint, async () => ({
        merchants: (await readCatalogue()).merchants,
    }));
    router.addRoute(getCardEndpoint, ({ params }) => getCard(context, params.id));
}
