import { createDatabaseIfMissing, runQuery } from "@seedhi/dev-server/postgres";
import type { Environment } from "../environment";
import { assertEqual } from "./assertEqual";

const DUMP_FILE_NAME = "seedhi.dump";

async function listTableDigests(databaseUrl: string) {
    const statements = await runQuery<{ text: string }>(
        databaseUrl,
        `select format(
            $$select %L as name, count(*)::int as "rowCount",
                md5(string_agg(md5(t::text), '' order by md5(t::text))) as digest from only %I.%I t$$,
            schemaname || '.' || tablename, schemaname, tablename) as text
         from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    return runQuery<{ name: string; rowCount: number; digest: string | null }>(
        databaseUrl,
        statements.map(({ text }) => text).join(" union all "),
    );
}

/** Indexes, constraints, and sequences with their positions. */
async function listSchemaObjects(databaseUrl: string): Promise<string[]> {
    const rows = await runQuery<{ description: string }>(
        databaseUrl,
        `select concat('index ', indexname) as description from pg_indexes
         union all select concat('constraint ', conrelid::regclass, ' ', conname) from pg_constraint
         union all select concat('sequence ', sequencename, ' at ', last_value) from pg_sequences`,
    );
    return rows.map(({ description }) => description);
}

/** Dumps the idle database, restores it into a new one and compares the two. Returns the new URL. */
export async function checkRestore({ cluster, databaseUrl, report }: Environment): Promise<string> {
    const restoredUrl = cluster.getDatabaseUrl("seedhi_restored");
    await createDatabaseIfMissing(restoredUrl);
    await cluster.runProgram("pg_dump", "--format=custom", `--file=${DUMP_FILE_NAME}`, databaseUrl);
    await cluster.runProgram(
        "pg_restore",
        "--single-transaction",
        `--dbname=${restoredUrl}`,
        DUMP_FILE_NAME,
    );

    const restoredTables = await listTableDigests(restoredUrl);
    for (const table of await listTableDigests(databaseUrl)) {
        const restoredTable = restoredTables.find(({ name }) => name === table.name);
        await report.runChecked("restore", () => assertEqual("table", restoredTable, table));
        report.addToFigure("Results: rows restored", restoredTable?.rowCount ?? 0);
    }

    const restoredObjects = new Set(await listSchemaObjects(restoredUrl));
    for (const description of await listSchemaObjects(databaseUrl)) {
        if (!restoredObjects.has(description)) report.addViolation(`Not restored: ${description}`);
    }
    return restoredUrl;
}
