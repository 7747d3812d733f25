import { sql, type SQL } from "drizzle-orm";
import { bigint, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

const PAGE_SIZE = 30;

/** One more row than a page holds, which tells whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Insertion order. Timestamps cannot give it, because rows can share one. */
export const sequenceColumn = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/** Matches the user's rows that are older than the row whose id is `cursor`, if there is one. */
export function matchPage(
    table: PgTable & Record<"userId" | "sequence", PgColumn>,
    userId: string,
    cursor: string | undefined,
): SQL {
    const matchesUser = sql`${table.userId} = ${userId}`;
    if (cursor === undefined) return matchesUser;
    return sql`${matchesUser} and ${table.sequence} < (select sequence from ${table} where id = ${cursor} and ${matchesUser})`;
}

export function buildPage<Item extends { id: string }>(rows: Item[]) {
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
