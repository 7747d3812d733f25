import { eq, max } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { acquireTransactionLock, getOnlyRow, runInTransaction } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { saveIndicativeCriteria } from "../lenders/policies";
import { upsertProducts } from "../lenders/products";
import { cardCatalogueRevisions, cards, type CardRecord } from "./tables";

export async function listCardRecords({ db }: Context): Promise<CardRecord[]> {
    const rows = await db.select().from(cards).orderBy(cards.productId);
    return rows.map(({ record }) => record);
}

export async function findCardRecord(
    { db }: Context,
    cardId: string,
): Promise<CardRecord | undefined> {
    const [row] = await db.select().from(cards).where(eq(cards.productId, cardId));
    return row?.record;
}

const getRevisionQuery = definePreparedQuery("card_catalogue_revision", (db) =>
    db.select({ id: max(cardCatalogueRevisions.id) }).from(cardCatalogueRevisions),
);

export async function getCatalogueRevision({ db }: Context): Promise<number> {
    return getOnlyRow(await getRevisionQuery(db).execute()).id ?? 0;
}

/** Upserts each card with its product and indicative criteria. Each issuer must be a lender. */
export function saveCards(context: Context, records: readonly CardRecord[]): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const { db, clock } = transaction;
        // Revisions must commit in the order of their ids.
        await acquireTransactionLock(db, "card-catalogue");
        await upsertProducts(
            transaction,
            records.map(({ id, issuerId, name, status, types }) => ({
                id,
                lenderId: issuerId,
                category: "card",
                name,
                isActive: status === "active",
                isSecured: types.includes("secured"),
            })),
        );
        await saveIndicativeCriteria(
            transaction,
            records.map(({ id, criteria, minDeposit }) => ({
                productId: id,
                criteria: { ...criteria, minDeposit },
            })),
        );
        for (const batch of splitIntoBatches(records)) {
            await db
                .insert(cards)
                .values(batch.map((record) => ({ productId: record.id, record })))
                .onConflictDoUpdate({
                    target: cards.productId,
                    set: { record: getExcludedValue(cards.record) },
                });
        }
        await db.insert(cardCatalogueRevisions).values({ savedAt: clock.now() });
    });
}
