import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { runInTransaction } from "./database";
import { definePreparedQuery } from "./preparedQuery";
import { quotaUses } from "./tables";

const { context } = await startTestServer();

const getUsesQuery = definePreparedQuery("test_quota_uses", (db) =>
    db
        .select()
        .from(quotaUses)
        .where(eq(quotaUses.keyDigest, sql.placeholder("keyDigest"))),
);

test("builds the query once for a pool", () => {
    expect(getUsesQuery(context.db)).toBe(getUsesQuery(context.db));
});

test("reads a transaction's uncommitted rows after the pool has run the query", async () => {
    const row = { keyDigest: "uncommitted", usedAt: context.clock.now() };
    await getUsesQuery(context.db).execute(row);

    const rows = await runInTransaction(context, async ({ db }) => {
        await db.insert(quotaUses).values(row);
        return getUsesQuery(db).execute(row);
    });

    expect(rows).toEqual([row]);
});
