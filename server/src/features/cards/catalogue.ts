import { listCardsEndpoint } from "@seedhi/core/api/cards";
import type { Merchant } from "@seedhi/core/api/cardTerms";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { compileTerms, type CompiledTerms } from "@seedhi/core/rules/cards/compileTerms";
import { listRewardedMerchants, summarizeCard } from "@seedhi/core/rules/cards/summary";
import type { Context } from "../../context";
import { compressText } from "../../platform/compression";
import { listLenders } from "../lenders/lenders";
import { getTermsInForce } from "./service";
import { getCatalogueRevision, listCardRecords } from "./store";

/** The cards on offer on one date, in the forms that the routes need. */
interface Catalogue {
    cards: { id: string; terms: CompiledTerms }[];
    merchants: Merchant[];
    listJson: string;
    gzippedListJson: Buffer;
}

async function loadCatalogue(context: Context, date: CalendarDate): Promise<Catalogue> {
    const records = await listCardRecords(context);
    const lenderNames = new Map((await listLenders(context)).map(({ id, name }) => [id, name]));
    const cards = records
        .filter(({ status }) => status === "active")
        .map((record) => ({
            ...record,
            issuerName: lenderNames.get(record.issuerId) ?? record.issuerName,
            terms: getTermsInForce(record, date),
        }));

    const listJson = JSON.stringify(
        listCardsEndpoint.response.encode({ cards: cards.map(summarizeCard) }),
    );
    return {
        cards: cards.map(({ id, terms }) => ({ id, terms: compileTerms(terms) })),
        merchants: listRewardedMerchants(cards),
        listJson,
        gzippedListJson: await compressText(listJson),
    };
}

/** Returns a reader that reloads when any process has saved cards, or when the date changes. */
export function createCatalogueReader(context: Context): () => Promise<Catalogue> {
    let cache: { key: string; catalogue: Promise<Catalogue> } | undefined;

    return async () => {
        const today = getIndianDate(context.clock.now());
        const key = `${await getCatalogueRevision(context)}:${today}`;
        if (cache?.key !== key) cache = { key, catalogue: loadCatalogue(context, today) };
        try {
            return await cache.catalogue;
        } catch (error) {
            cache = undefined;
            throw error;
        }
    };
}
