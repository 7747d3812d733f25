import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { migrateDatabase } from "./migrate";

const { context } = await startTestServer();

test("losing the connection that holds the migration lock rejects instead of crashing", async () => {
    const terminateLockHolder = () =>
        context.db.execute(
            `select pg_terminate_backend(pid, 10000) from pg_locks
             where locktype = 'advisory'
             and database = (select oid from pg_database where datname = current_database())`,
        );

    const migration = migrateDatabase(
        context.config.DATABASE_URL,
        { start: terminateLockHolder },
        [],
    );

    await expect(migration).rejects.toThrow(/connection/i);
});
