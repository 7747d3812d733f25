import type { LoanCategory } from "@seedhi/core/api/lenders";
import type { LoanTerms } from "@seedhi/core/api/loans";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { runInTransaction } from "../../platform/database";
import { upsertProducts } from "../lenders/products";
import { rateCards } from "./tables";

export interface RateCard {
    id: string;
    lenderId: string;
    category: LoanCategory;
    name: string;
    isActive: boolean;
    terms: LoanTerms;
}

export function saveRateCards(context: Context, inputs: RateCard[]): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        await upsertProducts(transaction, inputs);
        for (const batch of splitIntoBatches(inputs)) {
            await transaction.db
                .insert(rateCards)
                .values(batch.map(({ id, terms }) => ({ productId: id, terms })))
                .onConflictDoUpdate({
                    target: rateCards.productId,
                    set: { terms: getExcludedValue(rateCards.terms) },
                });
        }
    });
}

export async function getTermsByProductId(
    { db }: Context,
    productIds: string[],
): Promise<Map<string, LoanTerms>> {
    const rows = await db
        .select()
        .from(rateCards)
        .where(sql`${rateCards.productId} = any(${sql.param(productIds)})`);
    return new Map(rows.map(({ productId, terms }) => [productId, terms]));
}
