import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { migrationsDirectory } from "@seedhi/server/platform/migrate";
import { PartnerError } from "@seedhi/server/platform/partnerHttp";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import PgBoss from "pg-boss";
import { afterAll, describe, expect, test } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../postgres";
import { insertRows, readRows } from "../scenario/databaseRows";
import { formatRoute, sendRouteRequest } from "../scenario/routeRequest";
import { fetchLenderRecord } from "../standIns/lender/control";
import { startTestServer } from "../testing/testServer";
import { journalPath, listFixtureTags, readFixture, readJournal } from "./fixtureFiles";

async function migrateThrough(client, lastTag) {
    const journal = await readJournal();
    const entries = journal.entries.slice(
        0,
        journal.entries.findIndex(({ tag }) => tag === lastTag) + 1,
    );
    const directory = await mkdtemp(join(tmpdir(), "seedhi-migrations-"));
    try {
        await cp(migrationsDirectory, directory, { recursive: true });
        await writeFile(join(directory, journalPath), JSON.stringify({ ...journal, entries }));
        await migrate(drizzle(client), { migrationsFolder: directory });
    } finally {
        await rm(directory, { recursive: true });
    }
}

async function insertJobs(client, jobs) {
    const db = { executeSql: (text, values) => client.query(text, values) };
    const boss = await new PgBoss({ db, supervise: false, schedule: false }).start();
    for (const name of new Set(jobs.map((job) => job.name))) await boss.createQueue(name);
    await boss.insert(jobs);
    await boss.stop({ graceful: false });
}

/** Rebuilds a release's database without any feature code. Returns the tables left empty. */
async function loadFixture(databaseUrl, tag, { rowsByTable, jobs }) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    try {
        await migrateThrough(client, tag);
        await insertRows(client, rowsByTable);
        // Any value above the fixture's ids prevents a collision with later inserts.
        await client.query(
            "select setval(quote_ident(sequencename), 1000000) from pg_sequences where schemaname = 'public'",
        );
        await insertJobs(client, jobs);
        const loadedRows = await readRows(client);
        return Object.keys(loadedRows).filter((table) => loadedRows[table].length === 0);
    } finally {
        await client.end();
    }
}

describe.each(await listFixtureTags())("a database written at %s", async (tag) => {
    const fixture = await readFixture(tag);
    const { manifest, jobs, exchanges } = fixture;
    const databaseUrl = await createTemporaryDatabase();
    afterAll(() => dropDatabase(databaseUrl));
    const emptyTables = await loadFixture(databaseUrl, tag, fixture);

    // Starting the server applies the later migrations.
    const server = await startTestServer({ ...manifest.settings, DATABASE_URL: databaseUrl });
    server.clock.setTime(manifest.frozenAt);
    // The stored endpoint has the port of the stand-in that ran when the fixture was written.
    await server.runAdminCommand(
        "update-partner",
        "nilgiri-bank",
        "--endpoint",
        `${server.standInUrl}/lenders/nilgiri-bank`,
    );

    test("has rows in every table", () => {
        expect(emptyTables).toEqual([]);
    });

    test.each(exchanges.map((exchange) => [formatRoute(exchange.request), exchange]))(
        "answers %s as its release did",
        async (_route, { request, expectedBody }) => {
            const response = await sendRouteRequest(server, request);
            expect(response.statusCode).toBe(200);
            if (expectedBody) expect(response.json()).toMatchObject(expectedBody);
        },
    );

    test("has no job in a queue without a handler", () => {
        const queueNames = server.context.features
            .flatMap(({ jobHandlers = [] }) => jobHandlers)
            .map(({ queue }) => queue.name);
        expect(jobs.filter(({ name }) => !queueNames.includes(name))).toEqual([]);
    });

    test("runs its queued jobs", async () => {
        const errors = await server.runQueuedJobs({ allowFailures: true });
        // The payment stand-in is new, so it refuses the fixture's charges.
        expect(errors.filter((error) => !(error instanceof PartnerError))).toEqual([]);
    });

    test("delivers its queued application with the decrypted PAN", async () => {
        await server.runQueuedJobs({ allowFailures: true });
        const record = await fetchLenderRecord(server.standInUrl, manifest.queuedApplicationId);
        expect(record.submission.applicant.pan).toMatch(/^TSTPU\d{4}K$/);
    });
});
