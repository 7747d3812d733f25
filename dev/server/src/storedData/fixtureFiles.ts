import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { migrationsDirectory } from "@seedhi/server/platform/migrate";
import type { RowsByTable } from "../scenario/databaseRows";
import type { RouteRequest } from "../scenario/routeRequest";

const fixturesDirectory = join(import.meta.dirname, "fixtures");

/** What one release stored, and what its API answered for it. */
interface Fixture {
    manifest: {
        frozenAt: string;
        /** The development keys that encrypted and hashed the rows. */
        settings: Record<string, string | undefined>;
        queuedApplicationId: string;
    };
    rowsByTable: RowsByTable;
    jobs: { name: string; data: object }[];
    /** Without `expectedBody`, only the status is compared. */
    exchanges: { request: RouteRequest; expectedBody?: unknown }[];
}

export const journalPath = "meta/_journal.json";

export async function readJournal() {
    const text = await readFile(join(migrationsDirectory, journalPath), "utf8");
    return JSON.parse(text) as { entries: { tag: string; when: number }[] };
}

/** A fixture is named after the last migration of the release that wrote it. */
export function listFixtureTags(): Promise<string[]> {
    return readdir(fixturesDirectory);
}

export async function writeFixture(tag: string, fixture: Fixture): Promise<void> {
    const { manifest, rowsByTable, jobs, exchanges } = fixture;
    const rows = Object.entries(rowsByTable).flatMap(([table, tableRows]) =>
        tableRows.map((row) => ({ table, row })),
    );
    await mkdir(join(fixturesDirectory, tag), { recursive: true });
    for (const [name, records] of Object.entries({ manifest: [manifest], rows, jobs, exchanges })) {
        const lines = records.map((record) => `${JSON.stringify(record)}\n`);
        await writeFile(join(fixturesDirectory, tag, `${name}.jsonl`), lines);
    }
}

export async function readFixture(tag: string): Promise<Fixture> {
    async function readRecords<Item>(name: string): Promise<Item[]> {
        const text = await readFile(join(fixturesDirectory, tag, `${name}.jsonl`), "utf8");
        return text
            .trimEnd()
            .split("\n")
            .map((line) => JSON.parse(line) as Item);
    }

    const [manifest] = (await readRecords("manifest")) as [Fixture["manifest"]];
    const rowsByTable: RowsByTable = {};
    for (const { table, row } of await readRecords<{ table: string; row: object }>("rows"))
        (rowsByTable[table] ??= []).push(row);
    return {
        manifest,
        rowsByTable,
        jobs: await readRecords("jobs"),
        exchanges: await readRecords("exchanges"),
    };
}
