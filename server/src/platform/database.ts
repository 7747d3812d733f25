import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "./logger";

/** Omits drizzle's `transaction`, which leaks the connection when `BEGIN` fails. */
export type Database = Omit<NodePgDatabase, "transaction"> & { $client: pg.Pool | pg.PoolClient };

export function createPool(connectionString: string, size: number, log: Logger): pg.Pool {
    // `query_timeout` is deliberately unset: it can return an open transaction to the pool.
    const pool = new pg.Pool({
        connectionString,
        max: size,
        connectionTimeoutMillis: 10_000,
        statement_timeout: 30_000,
        idle_in_transaction_session_timeout: 30_000,
    });
    // Without both listeners, a PostgreSQL restart terminates the process.
    const logError = (err: Error) => log.warn({ err }, "Database connection error");
    pool.on("error", logError);
    pool.on("connect", (client) => client.on("error", logError));
    return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
    return drizzle(client, { casing: "snake_case" });
}

/**
 * Runs `work` with a copy of `context` whose queries, jobs and events share one transaction.
 * A nested call joins the enclosing transaction. Never call a partner inside `work`.
 */
export async function runInTransaction<C extends { db: Database }, Result>(
    context: C,
    work: (transaction: C) => Promise<Result>,
): Promise<Result> {
    if (!(context.db.$client instanceof pg.Pool)) return work(context);

    const client = await context.db.$client.connect();
    let isClientBroken = false;
    try {
        await client.query("begin");
        const result = await work({ ...context, db: createDatabase(client) });
        // PostgreSQL answers COMMIT with ROLLBACK when `work` caught and ignored a SQL error.
        const { command } = await client.query("commit");
        if (command !== "COMMIT") throw new Error("Transaction aborted by an earlier SQL error");
        return result;
    } catch (error) {
        await client.query("rollback").catch(() => (isClientBroken = true));
        throw error;
    } finally {
        client.release(isClientBroken);
    }
}

/** Blocks until no other transaction holds `key`. The lock ends with the transaction. */
export async function acquireTransactionLock(db: Database, key: string): Promise<void> {
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`);
    return row;
}
