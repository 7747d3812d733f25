import type { CardDetail } from "@seedhi/core/api/cards";
import type { CardKeyFacts, CardTerms } from "@seedhi/core/api/cardTerms";
import { ApiError } from "@seedhi/core/api/errors";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { buildKeyFacts } from "@seedhi/core/rules/cards/summary";
import type { Context } from "../../context";
import { getProduct } from "../lenders/products";
import { findCardRecord } from "./store";
import type { CardRecord } from "./tables";

export function getTermsInForce(record: CardRecord, date: CalendarDate): CardTerms {
    return (
        record.scheduledTerms.findLast(({ startsOn }) => startsOn <= date)?.terms ?? record.terms
    );
}

export async function getCard(context: Context, cardId: string): Promise<CardDetail> {
    const record = await findCardRecord(context, cardId);
    if (!record) throw new ApiError("not_found", { detail: `Card ${cardId} does not exist` });
    const { lender } = await getProduct(context, cardId);
    return {
        ...record,
        issuerName: lender.name,
        isPartner: lender.isPartner,
        terms: getTermsInForce(record, getIndianDate(context.clock.now())),
    };
}

export async function getCardKeyFacts(context: Context, cardId: string): Promise<CardKeyFacts> {
    return buildKeyFacts(await getCard(context, cardId));
}
