import type { DocumentType } from "@seedhi/core/api/lenders";
import { EMPTY_CRITERIA, type Criteria } from "@seedhi/core/rules/eligibility/criteria";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { runInTransaction } from "../../platform/database";
import { productPolicies, products } from "./tables";

export interface LenderPolicy {
    productId: string;
    criteria: Criteria;
    pincodePrefixes: string[] | null;
    requiredDocuments: DocumentType[];
}

async function upsertPolicies(
    { db }: Context,
    rows: (typeof productPolicies.$inferInsert)[],
    overwriteCondition?: SQL,
): Promise<void> {
    for (const batch of splitIntoBatches(rows)) {
        await db
            .insert(productPolicies)
            .values(batch)
            .onConflictDoUpdate({
                target: productPolicies.productId,
                set: {
                    source: getExcludedValue(productPolicies.source),
                    criteria: getExcludedValue(productPolicies.criteria),
                    pincodePrefixes: getExcludedValue(productPolicies.pincodePrefixes),
                },
                setWhere: overwriteCondition,
            });
    }
}

/** Stores criteria that no lender confirmed. A product with a lender's own policy keeps it. */
export function saveIndicativeCriteria(
    context: Context,
    inputs: readonly { productId: string; criteria: Partial<Criteria> }[],
): Promise<void> {
    const rows = inputs.map(({ productId, criteria }) => ({
        productId,
        source: "indicative" as const,
        criteria: { ...EMPTY_CRITERIA, ...criteria },
    }));
    return upsertPolicies(context, rows, eq(productPolicies.source, "indicative"));
}

/** Replaces each product's whole policy and its required documents. */
export function saveLenderPolicies(context: Context, policies: LenderPolicy[]): Promise<void> {
    const documentLists = policies.map(({ productId, requiredDocuments }) => ({
        id: productId,
        documents: requiredDocuments,
    }));
    return runInTransaction(context, async (transaction) => {
        await upsertPolicies(
            transaction,
            policies.map((policy) => ({ ...policy, source: "lender" })),
        );
        await transaction.db
            .update(products)
            .set({ requiredDocuments: sql`input.documents` })
            .from(
                sql`jsonb_to_recordset(${JSON.stringify(documentLists)}) as input(id text, documents text[])`,
            )
            .where(sql`${products.id} = input.id`);
    });
}

export function listLenderPolicies({ db }: Context): Promise<LenderPolicy[]> {
    const { productId, criteria, pincodePrefixes } = productPolicies;
    return db
        .select({
            productId,
            criteria,
            pincodePrefixes,
            requiredDocuments: products.requiredDocuments,
        })
        .from(productPolicies)
        .innerJoin(products, eq(products.id, productId))
        .where(eq(productPolicies.source, "lender"))
        .orderBy(productId);
}
