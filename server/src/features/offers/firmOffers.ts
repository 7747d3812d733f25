import type { FirmOffer } from "@seedhi/core/api/eligibility";
import { ApiError } from "@seedhi/core/api/errors";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { and, eq, gte, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { getProduct } from "../lenders/products";
import { getActiveUserForUpdate } from "../profile/users";
import { firmOffers } from "./tables";

interface FirmOfferInput extends Omit<FirmOffer, "id"> {
    lenderId: string;
    userId: string;
    productId: string;
    /** When the lender made the offer. Webhooks can arrive out of order. */
    offeredAt: Date;
}

const offerColumns = {
    id: firmOffers.id,
    amountMax: firmOffers.amountMax,
    ratePct: firmOffers.ratePct,
    expiresOn: firmOffers.expiresOn,
};

/**
 * Replaces the user's offer for the product, and resolves to false if a later one is stored. A past
 * `expiresOn` withdraws the offer. Throws `not_found` for another lender's product, and `locked`
 * for a locked account.
 */
export function recordFirmOffer(context: Context, input: FirmOfferInput): Promise<boolean> {
    const { lenderId, userId, productId, amountMax, ratePct, expiresOn, offeredAt } = input;

    return runInTransaction(context, async (transaction) => {
        const product = await getProduct(transaction, productId);
        if (product.lenderId !== lenderId || !product.isActive) {
            throw new ApiError("not_found", {
                detail: `Lender ${lenderId} has no active product ${productId}`,
            });
        }
        await getActiveUserForUpdate(transaction, userId);

        const terms = { amountMax, ratePct, expiresOn, offeredAt };
        const { rowCount } = await transaction.db
            .insert(firmOffers)
            .values({ userId, productId, ...terms })
            .onConflictDoUpdate({
                target: [firmOffers.userId, firmOffers.productId],
                set: terms,
                setWhere: lte(firmOffers.offeredAt, offeredAt),
            });
        return rowCount === 1;
    });
}

const getOffersQuery = definePreparedQuery("unexpired_firm_offers", (db) =>
    db
        .select({ productId: firmOffers.productId, offer: offerColumns })
        .from(firmOffers)
        .where(
            and(
                eq(firmOffers.userId, sql.placeholder("userId")),
                gte(firmOffers.expiresOn, sql.placeholder("today")),
            ),
        ),
);

/** Returns the user's unexpired offers by product id. */
export async function getFirmOffers(
    { db, clock }: Context,
    userId: string,
): Promise<Map<string, FirmOffer>> {
    const rows = await getOffersQuery(db).execute({ userId, today: getIndianDate(clock.now()) });
    return new Map(rows.map(({ productId, offer }) => [productId, offer]));
}
