import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename, join } from "node:path";
import { createTemporaryDatabase, dropDatabase, runQuery } from "@seedhi/dev-server/postgres";
import { getDevSettings } from "@seedhi/dev-server/settings";
import { readJournal } from "@seedhi/dev-server/storedData/fixtureFiles";
import { expect, inject, onTestFinished, test } from "vitest";
import drizzleConfig from "../../drizzle.config";
import { readConfig } from "../config";
import { openContext } from "../openContext";
import { serverDirectory } from "../paths";
import { migrationsDirectory } from "./migrate";

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
    "drizzle-kit/api",
);

const { entries } = await readJournal();

async function createDatabase(templateName) {
    const databaseUrl = await createTemporaryDatabase(templateName);
    onTestFinished(() => dropDatabase(databaseUrl));
    return databaseUrl;
}

async function buildDeclaredSnapshot() {
    const sourceDirectory = join(serverDirectory, "src");
    const paths = await readdir(sourceDirectory, { recursive: true });
    const modules = await Promise.all(
        paths
            .filter((path) => basename(path) === "tables.ts")
            .map((path) => import(join(sourceDirectory, path))),
    );
    return generateDrizzleJson(
        Object.assign({}, ...modules),
        undefined,
        undefined,
        drizzleConfig.casing,
    );
}

/** Returns the sorted definitions of every column, constraint and index. */
function describeSchema(databaseUrl) {
    return runQuery(
        databaseUrl,
        `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, is_identity, column_default) as definition
        from information_schema.columns where table_schema = 'public'
        union all select concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
        from pg_constraint where connamespace = 'public'::regnamespace
        union all select indexdef from pg_indexes where schemaname = 'public'
        order by 1`,
    );
}

// The migrator silently skips a migration that is not newer than the last one applied.
test("each journal entry is newer than the one before it", () => {
    expect(entries.filter(({ when }, index) => when <= (entries[index - 1]?.when ?? 0))).toEqual(
        [],
    );
});

test("the journal lists every migration file in order", async () => {
    const fileNames = (await readdir(migrationsDirectory)).filter((name) => name.endsWith(".sql"));
    expect(entries.map(({ tag }) => `${tag}.sql`)).toEqual(fileNames.sort());
});

test("the last snapshot matches the tables.ts files", async () => {
    const [prefix] = entries.at(-1).tag.split("_");
    const snapshot = await readFile(
        join(migrationsDirectory, `meta/${prefix}_snapshot.json`),
        "utf8",
    );
    expect(JSON.parse(snapshot).tables).toEqual((await buildDeclaredSnapshot()).tables);
});

test("the migrations create the schema that the tables.ts files declare", async () => {
    const statements = await generateMigration(
        generateDrizzleJson({}),
        await buildDeclaredSnapshot(),
    );
    const declaredUrl = await createDatabase();
    await runQuery(declaredUrl, statements.join("\n"));

    const migratedUrl = await createDatabase(inject("templateDatabaseName"));
    expect(await describeSchema(migratedUrl)).toEqual(await describeSchema(declaredUrl));
});

test("two servers that start together on an empty database apply each migration once", async () => {
    const databaseUrl = await createDatabase();
    const urls = { databaseUrl, apiUrl: "http://127.0.0.1", standInUrl: "http://127.0.0.1" };
    const config = readConfig({ ...getDevSettings(urls), PROCESS_ROLE: "api" });

    for (const { closeContext } of await Promise.all([openContext(config), openContext(config)]))
        await closeContext();

    const applied = await runQuery(databaseUrl, "select hash from drizzle.__drizzle_migrations");
    expect(applied).toHaveLength(entries.length);
});
