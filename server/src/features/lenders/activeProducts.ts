import type { Policy } from "@seedhi/core/api/eligibility";
import type { ProductCategory } from "@seedhi/core/api/lenders";
import { EMPTY_CRITERIA } from "@seedhi/core/rules/eligibility/criteria";
import { and, eq, or, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { lenders, productPolicies, products } from "./tables";

/** Selects the products of any of `categories`, and those with any of `productIds`. */
interface ProductFilter {
    categories?: ProductCategory[];
    productIds?: string[];
    /** Limits `categories` to the products with a lender's own policy. */
    requiresLenderPolicy?: boolean;
}

export type ActiveProduct = Awaited<ReturnType<typeof listActiveProducts>>[number];

function listPrefixes(pincode: string): string[] {
    return Array.from(pincode, (_, index) => pincode.slice(0, index + 1));
}

const getProductsQuery = definePreparedQuery("active_products", (db) => {
    const { id, name, category, isSecured, requiredDocuments } = products;
    const matchesId = sql`${id} = any(${sql.placeholder("productIds")})`;
    const matchesCategory = and(
        sql`${category} = any(${sql.placeholder("categories")})`,
        or(
            eq(productPolicies.source, "lender"),
            sql`not ${sql.placeholder("requiresLenderPolicy")}`,
        ),
    );
    return db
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
            isPincodeServed: sql<
                boolean | null
            >`${productPolicies.pincodePrefixes} && ${sql.placeholder("prefixes")}`,
        })
        .from(products)
        .innerJoin(lenders, eq(lenders.id, products.lenderId))
        .leftJoin(productPolicies, eq(productPolicies.productId, id))
        .where(and(products.isActive, or(matchesCategory, matchesId)))
        .orderBy(id);
});

/** Lists products with their policies in one query. Pincode lists are long, so SQL resolves them. */
export async function listActiveProducts(
    { db }: Context,
    { categories = [], productIds = [], requiresLenderPolicy = false }: ProductFilter,
    pincode: string | null,
) {
    const rows = await getProductsQuery(db).execute({
        categories,
        productIds,
        requiresLenderPolicy,
        prefixes: listPrefixes(pincode ?? ""),
    });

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
