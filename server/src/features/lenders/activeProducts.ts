import type { Policy } from "@seedhi/core/api/eligibility";
import type { ProductCategory } from "@seedhi/core/api/lenders";
import { EMPTY_CRITERIA } from "@seedhi/core/rules/eligibility/criteria";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { lenders, productPolicies, products } from "./tables";

/** Selects the products of any of `categories`, and those with any of `productIds`. */
interface ProductFilter {
    categories?: ProductCategory[];
    productIds?: string[];
}

export type ActiveProduct = Awaited<ReturnType<typeof listActiveProducts>>[number];

function listPrefixes(pincode: string): string[] {
    return Array.from(pincode, (_, index) => pincode.slice(0, index + 1));
}

/** Lists products with their policies in one query. Pincode lists are long, so SQL resolves them. */
export async function listActiveProducts(
    { db }: Context,
    { categories = [], productIds = [] }: ProductFilter,
    pincode: string | null,
) {
    const { id, name, category, isSecured, requiredDocuments } = products;
    const prefixes = sql.param(listPrefixes(pincode ?? ""));
    const rows = await db
        .select({
            id,
            name,
            category,
            isSecured,
            requiredDocuments,
            lender: {
                name: lenders.name,
                kind: lenders.kind,
                grievanceContact: lenders.grievanceContact,
            },
            source: productPolicies.source,
            criteria: productPolicies.criteria,
            isPincodeServed: sql<boolean | null>`${productPolicies.pincodePrefixes} && ${prefixes}`,
        })
        .from(products)
        .innerJoin(lenders, eq(lenders.id, products.lenderId))
        .leftJoin(productPolicies, eq(productPolicies.productId, id))
        .where(and(products.isActive, or(inArray(category, categories), inArray(id, productIds))))
        .orderBy(id);

    return rows.map(
        ({ source, criteria, isSecured, isPincodeServed, requiredDocuments, ...product }) => {
            const policy: Policy = {
                source: source ?? "indicative",
                criteria: criteria ?? EMPTY_CRITERIA,
                isSecured,
                isPincodeServed,
            };
            return {
                ...product,
                needsNoDocuments: source === "lender" && requiredDocuments.length === 0,
                policy,
            };
        },
    );
}
