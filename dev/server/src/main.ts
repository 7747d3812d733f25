import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { waitForShutdownSignal } from "@seedhi/server/startServer";
import {
    createDatabaseIfMissing,
    DatabaseUnreachableError,
    resolveDatabaseUrl,
    runQuery,
} from "./postgres";
import { getDevSettings } from "./settings";
import { createFileStores } from "./standIns/stores";
import { startBackend } from "./startBackend";

const devDirectory = join(import.meta.dirname, "../..");
const cacheDirectory = join(devDirectory, "../.cache");
const appPort = process.env.APP_PORT ?? "8081";

const { values: flags } = parseArgs({
    options: { "server-only": { type: "boolean" }, "lan-host": { type: "string" } },
});
const lanHost = flags["lan-host"];

function startExpo(apiUrl: string) {
    const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
    return spawn(
        process.execPath,
        [expoCli, "start", "--web", lanHost ? "--lan" : "--localhost", "--port", appPort],
        {
            cwd: join(devDirectory, "app"),
            stdio: ["ignore", "inherit", "inherit"],
            env: {
                ...process.env,
                EXPO_PUBLIC_API_URL: apiUrl,
                REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_UNSTABLE_HEADLESS: "1",
                BROWSER: "none",
            },
        },
    );
}

/** `npm run admin` loads this file, so operator commands work on the development database. */
async function writeAdminSettings(settings: Record<string, string>): Promise<void> {
    const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(join(cacheDirectory, "admin.env"), lines.join(""), { mode: 0o600 });
}

async function runDevelopment(): Promise<void> {
    const databaseUrl = await resolveDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    // The OID changes when the database is recreated, which resets the stand-ins with it.
    const [database] = await runQuery<{ oid: number }>(
        databaseUrl,
        "select oid from pg_database where datname = current_database()",
    );

    const appOrigins = [lanHost ?? "127.0.0.1", "localhost"].map(
        (host) => `http://${host}:${appPort}`,
    );
    const { apiUrl, standInUrl, loopbackUrls, isSeeded, stopBackend } = await startBackend({
        databaseUrl,
        apiPort: Number(process.env.PORT ?? 4000),
        standInPort: Number(process.env.STANDIN_PORT ?? 4100),
        lanHost,
        settings: { CORS_ORIGINS: appOrigins.join(","), LOG_LEVEL: "error", ...process.env },
        openStore: createFileStores(join(cacheDirectory, `stand-ins-${database?.oid}.bin`)),
        printLine: console.log,
    });
    await writeAdminSettings(getDevSettings({ databaseUrl, ...loopbackUrls }));

    const expo = flags["server-only"] ? null : startExpo(apiUrl);
    console.log("\nSeedhi is running. Press Ctrl-C to stop.");
    if (expo) console.log(`  App            http://localhost:${appPort}`);
    if (expo && lanHost) console.log(`  Expo Go        exp://${lanHost}:${appPort}`);
    console.log(`  API            ${apiUrl}/openapi.json`);
    console.log(`  Staff console  ${apiUrl}/console`);
    console.log(`  Stand-ins      ${standInUrl}`);
    console.log(
        isSeeded
            ? "Sign in as 9000000001, or see dev/README.md for more logins. The OTP is printed here.\n"
            : "The database already held other data, so it was not seeded.\n",
    );

    const expoExit = expo && once(expo, "exit");
    await Promise.race(expoExit ? [waitForShutdownSignal(), expoExit] : [waitForShutdownSignal()]);
    expo?.kill();
    await Promise.all([stopBackend(), expoExit]);
    process.exit(expo?.exitCode ?? 0);
}

await runDevelopment().catch((error: unknown) => {
    console.error(error instanceof DatabaseUnreachableError ? error.message : error);
    process.exit(1);
});
