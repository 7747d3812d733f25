import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";

// PostgreSQL accepts 65,535 parameters in one statement.
const ROWS_PER_STATEMENT = 1000;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
    const batches: Row[][] = [];
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        batches.push(rows.slice(start, start + ROWS_PER_STATEMENT));
    }
    return batches;
}

/** In `onConflictDoUpdate`, the value that the insert proposed for `column`. */
export function getExcludedValue(column: PgColumn): SQL {
    return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}
