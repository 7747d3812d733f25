import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type PgBoss from "pg-boss";
import { serverDirectory } from "../paths";
import type { JobHandler } from "./jobs";

const MIGRATION_LOCK_ID = 7001;

export const migrationsDirectory = join(serverDirectory, "migrations");

/**
 * Applies migrations, starts `boss` and creates its queues. The advisory lock is required: two
 * concurrent migrators apply a migration twice, and concurrent `createQueue` calls deadlock.
 */
export async function migrateDatabase(
    databaseUrl: string,
    boss: PgBoss,
    jobHandlers: JobHandler[],
): Promise<void> {
    const client = new pg.Client(databaseUrl);
    // Without a listener, a lost connection terminates the process. The next query reports it.
    client.on("error", () => undefined);
    await client.connect();
    try {
        await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
        await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
        await boss.start();
        for (const { queue, cron } of jobHandlers) {
            await boss.createQueue(queue.name);
            if (cron)
                await boss.schedule(queue.name, cron, {}, { ...queue.options, tz: "Asia/Kolkata" });
        }
        await client.query("select pg_advisory_unlock($1)", [MIGRATION_LOCK_ID]);
    } finally {
        await client.end();
    }
}
