import type { BillCategory, Biller, BillerSummary } from "@seedhi/core/api/bills";
import { ApiError } from "@seedhi/core/api/errors";
import { splitSearchWords } from "@seedhi/core/rules/bills";
import { and, eq, getTableColumns, ilike, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { billers, type BillerRow } from "./tables";

const MAX_SEARCH_RESULTS = 30;

export const billerSummaryColumns = {
    id: billers.id,
    category: billers.category,
    name: billers.name,
    region: billers.region,
};

export function listBillers({ db }: Context, category: BillCategory): Promise<BillerSummary[]> {
    return db
        .select(billerSummaryColumns)
        .from(billers)
        .where(and(billers.isActive, eq(billers.category, category)))
        .orderBy(billers.name);
}

export async function searchBillers({ db }: Context, text: string): Promise<BillerSummary[]> {
    const words = splitSearchWords(text);
    if (words.length === 0) return [];

    // Case folding is faster in the C collation, and Indian scripts have no case.
    const searchedText = sql`concat_ws(' ', ${billers.name}, ${billers.region}, ${billers.category}) collate "C"`;
    return db
        .select(billerSummaryColumns)
        .from(billers)
        .where(and(billers.isActive, ...words.map((word) => ilike(searchedText, `%${word}%`))))
        .orderBy(sql`${billers.name} not ilike ${`${words.join(" ")}%`}`, billers.name)
        .limit(MAX_SEARCH_RESULTS);
}

export async function getActiveBiller({ db }: Context, billerId: string): Promise<Biller> {
    const [biller] = await db
        .select()
        .from(billers)
        .where(and(billers.isActive, eq(billers.id, billerId)));
    if (!biller) throw new ApiError("not_found");
    return biller;
}

export async function upsertBillers({ db }: Context, rows: BillerRow[]): Promise<void> {
    const set = Object.fromEntries(
        Object.entries(getTableColumns(billers)).map(([key, column]) => [
            key,
            getExcludedValue(column),
        ]),
    );
    for (const batch of splitIntoBatches(rows)) {
        await db.insert(billers).values(batch).onConflictDoUpdate({ target: billers.id, set });
    }
}
