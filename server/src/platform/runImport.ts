import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { CommandTools } from "../feature";
import { acquireTransactionLock, runInTransaction } from "./database";

/**
 * Runs `importData` in one transaction and prints the lines that it returns. Imports with the same
 * `name` run one at a time. A dry run does all the work and then rolls it back.
 */
export async function runImport(
    { runWithContext, printLine }: CommandTools,
    { name, dryRun = false }: { name: string; dryRun?: boolean },
    importData: (transaction: Context) => Promise<string[]>,
): Promise<void> {
    const lines = await runWithContext((context) =>
        runInTransaction(context, async (transaction) => {
            await acquireTransactionLock(transaction.db, name);
            await transaction.db.execute(sql`savepoint before_import`);
            const report = await importData(transaction);
            if (dryRun) await transaction.db.execute(sql`rollback to savepoint before_import`);
            return report;
        }),
    );
    for (const line of lines) printLine(line);
    if (dryRun) printLine("Dry run: nothing was saved.");
}
