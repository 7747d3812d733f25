import { randomBytes } from "node:crypto";
import pg from "pg";

// With no host in the URL, node-postgres uses PGHOST or localhost. Debian's default is a socket.
const DEFAULT_DATABASE_URLS = [
    "postgresql:///seedhi_dev",
    "postgresql:///seedhi_dev?host=/var/run/postgresql",
];
const UNKNOWN_DATABASE_CODE = "3D000";

export class DatabaseUnreachableError extends Error {}

export function getDatabaseName(databaseUrl: string): string {
    return new pg.Client(databaseUrl).database ?? "postgres";
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    // Not `URL`: it rejects a user with no host, as in `postgresql://me@/db?host=/tmp`.
    return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function runQuery<Row extends pg.QueryResultRow>(
    databaseUrl: string,
    text: string,
    values?: unknown[],
): Promise<Row[]> {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    try {
        await client.connect();
        return (await client.query<Row>(text, values)).rows;
    } finally {
        await client.end();
    }
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
    try {
        await runQuery(databaseUrl, "select 1");
        return true;
    } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return false;
        throw error;
    }
}

/** Returns `DATABASE_URL`, or else a local default, after checking that its server answers. */
export async function resolveDatabaseUrl(): Promise<string> {
    const configuredUrl = process.env.DATABASE_URL;
    const failures: string[] = [];
    for (const databaseUrl of configuredUrl ? [configuredUrl] : DEFAULT_DATABASE_URLS) {
        try {
            await checkDatabaseExists(databaseUrl);
            return databaseUrl;
        } catch (error) {
            const { message, code } = error as NodeJS.ErrnoException;
            failures.push(message || String(code));
        }
    }
    throw new DatabaseUnreachableError(
        `Cannot connect to PostgreSQL: ${failures[0]}\n` +
            "Start it and set DATABASE_URL, for example postgresql://user:password@localhost:5432/seedhi_dev",
    );
}

export async function createDatabaseIfMissing(
    databaseUrl: string,
    templateName = "template0",
): Promise<void> {
    if (await checkDatabaseExists(databaseUrl)) return;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runQuery(
        replaceDatabaseName(databaseUrl, "postgres"),
        `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
}

/** Creates a uniquely named database on the configured server and returns its URL. */
export async function createTemporaryDatabase(templateName?: string): Promise<string> {
    const name = `seedhi_test_${randomBytes(6).toString("hex")}`;
    const databaseUrl = replaceDatabaseName(await resolveDatabaseUrl(), name);
    await createDatabaseIfMissing(databaseUrl, templateName);
    return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runQuery(
        replaceDatabaseName(databaseUrl, "postgres"),
        `drop database if exists ${name} with (force)`,
    );
}
