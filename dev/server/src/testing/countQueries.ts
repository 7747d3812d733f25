import type { Context } from "@seedhi/server/context";
import { drizzle } from "drizzle-orm/node-postgres";

/** Returns the number of SQL statements that `work` sends through the context that it receives. */
export async function countQueries(
    context: Context,
    work: (countingContext: Context) => Promise<unknown>,
): Promise<number> {
    let queryCount = 0;
    const logger = { logQuery: () => void (queryCount += 1) };
    await work({ ...context, db: drizzle(context.db.$client, { casing: "snake_case", logger }) });
    return queryCount;
}
