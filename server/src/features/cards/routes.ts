import {
    getCardEndpoint,
    listCardsEndpoint,
    listMerchantsEndpoint,
    rankCardsEndpoint,
} from "@seedhi/core/api/cards";
import { rankCards } from "@seedhi/core/rules/cards/cardValue";
import type { Context } from "../../context";
import { sendCompressedJson } from "../../platform/compression";
import type { Router } from "../../platform/router";
import { createCatalogueReader } from "./catalogue";
import { getCard } from "./service";

export function registerCardRoutes(router: Router, context: Context): void {
    const readCatalogue = createCatalogueReader(context);

    router.addRoute(listCardsEndpoint, async ({ request, reply }) => {
        const { listJson, gzippedListJson } = await readCatalogue();
        return sendCompressedJson(request, reply, listJson, gzippedListJson);
    });
    router.addRoute(rankCardsEndpoint, async ({ body, request, reply }) => {
        const { cards } = await readCatalogue();
        const ranking = rankCardsEndpoint.response.encode({ cards: rankCards(cards, body) });
        return sendCompressedJson(request, reply, JSON.stringify(ranking));
    });
    router.addRoute(listMerchantsEndpoint, async () => ({
        merchants: (await readCatalogue()).merchants,
    }));
    router.addRoute(getCardEndpoint, ({ params }) => getCard(context, params.id));
}
