import { ApiError } from "@seedhi/core/api/errors";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { lenderColumns, type Lender } from "./lenders";
import { lenders, products } from "./tables";

export type Product = typeof products.$inferSelect & { lender: Lender };

type ProductInput = Omit<typeof products.$inferInsert, "requiredDocuments">;

/** Lists the products with the given ids, or every product. Inactive products are included. */
export function listProducts({ db }: Context, productIds?: string[]): Promise<Product[]> {
    return db
        .select({ ...getTableColumns(products), lender: lenderColumns })
        .from(products)
        .innerJoin(lenders, eq(lenders.id, products.lenderId))
        .where(productIds && sql`${products.id} = any(${sql.param(productIds)})`)
        .orderBy(products.id);
}

export async function getProduct(context: Context, productId: string): Promise<Product> {
    const [product] = await listProducts(context, [productId]);
    if (!product)
        throw new ApiError("not_found", { detail: `Product ${productId} does not exist` });
    return product;
}

export async function getProductsById(
    context: Context,
    productIds: string[],
): Promise<Map<string, Product>> {
    const storedProducts = await listProducts(context, productIds);
    return new Map(storedProducts.map((product) => [product.id, product]));
}

/**
 * Keeps each product's required documents. Throws if an input changes a product's lender or
 * category, because its applications and policy would then belong to another lender.
 */
export async function upsertProducts(
    context: Context,
    inputs: readonly ProductInput[],
): Promise<void> {
    const storedProducts = await getProductsById(
        context,
        inputs.map(({ id }) => id),
    );
    for (const { id, lenderId, category } of inputs) {
        const stored = storedProducts.get(id);
        if (stored && (stored.lenderId !== lenderId || stored.category !== category)) {
            throw new Error(
                `Product id ${id} is in use by a ${stored.category} product of ${stored.lenderId}`,
            );
        }
    }

    for (const batch of splitIntoBatches(inputs)) {
        await context.db
            .insert(products)
            .values(batch)
            .onConflictDoUpdate({
                target: products.id,
                set: {
                    name: getExcludedValue(products.name),
                    isActive: getExcludedValue(products.isActive),
                    isSecured: getExcludedValue(products.isSecured),
                },
            });
    }
}
