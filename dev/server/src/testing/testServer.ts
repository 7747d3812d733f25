import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { saveProfileEndpoint } from "@seedhi/core/api/profile";
import { buildAdminProgram } from "@seedhi/server/adminProgram";
import { buildApp } from "@seedhi/server/app";
import { readConfig } from "@seedhi/server/config";
import type { Context } from "@seedhi/server/context";
import { openContext } from "@seedhi/server/openContext";
import { createLogger } from "@seedhi/server/platform/logger";
import { afterAll, inject } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../postgres";
import { getDevSettings } from "../settings";
import { buildStandIns } from "../standIns";
import { createMemoryStores } from "../standIns/stores";
import { createApiClient, signInByOtp } from "./apiClient";
import { createJobRunner } from "./jobRunner";
import { createTestClock } from "./testClock";

type ProfileInput = RequestOf<typeof saveProfileEndpoint>["body"];

// The API and the stand-ins need each other's address, so both bind before either is built.
async function listenOnFreePort() {
    const server = createServer({ keepAliveTimeout: 120_000 }).listen(0, "127.0.0.1");
    await once(server, "listening");
    return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** Returns every row of every table as text, job queues included. */
async function dumpDatabase({ db }: Context): Promise<string> {
    const { rows: tables } = await db.execute<{ name: string }>(
        `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
    );
    const lines: string[] = [];
    for (const { name } of tables) {
        // The escape format leaves printable bytes readable, which exposes unencrypted bytea.
        const { rows } = await db.execute<{ row: string }>(
            `select set_config('bytea_output', 'escape', true), to_jsonb(t)::text as row from ${name} t`,
        );
        lines.push(...rows.map(({ row }) => `${name} ${row}`));
    }
    return lines.join("\n");
}

/** Runs an operator command and returns its standard output. */
async function runAdminCommand(context: Context, commandArguments: string[]): Promise<string> {
    const lines: string[] = [];
    const program = buildAdminProgram({
        runWithContext: (work) => work(context),
        printLine: (line) => lines.push(line),
    });
    await program.parseAsync(commandArguments, { from: "user" });
    return lines.join("\n");
}

/**
 * Starts the API and the stand-ins on a new, unseeded database with a test clock and no worker.
 * Await it at the top level of a test file. Everything stops after the file's last test.
 */
export async function startTestServer(settings: Record<string, string> = {}) {
    const databaseUrl = await createTemporaryDatabase(inject("templateDatabaseName"));
    const [apiListener, standInListener] = await Promise.all([
        listenOnFreePort(),
        listenOnFreePort(),
    ]);
    const urls = { apiUrl: apiListener.url, standInUrl: standInListener.url };
    const clock = createTestClock();
    const logLines: string[] = [];
    const failingPartnerPaths = new Set<string>();

    const openStore = createMemoryStores();
    const standIns = buildStandIns({ ...urls, clock, openStore, printLine: () => undefined });
    await standIns.ready();
    standInListener.server.on("request", (request, response) => {
        const isFailing = [...failingPartnerPaths].some((prefix) =>
            request.url?.startsWith(prefix),
        );
        if (isFailing) response.writeHead(503).end();
        else standIns.routing(request, response);
    });

    const config = readConfig({
        ...getDevSettings({ databaseUrl, ...urls }),
        PROCESS_ROLE: "api",
        ...settings,
    });
    const log = createLogger("info", { write: (line) => logLines.push(line) });
    const { context, closeContext } = await openContext(config, { clock, log });
    const app = await buildApp(context);
    apiListener.server.on("request", (request, response) => app.routing(request, response));

    afterAll(async () => {
        for (const { server } of [apiListener, standInListener])
            server.close().closeAllConnections();
        await Promise.all([app.close(), standIns.close()]);
        await closeContext();
        await dropDatabase(databaseUrl);
    });

    let identityCount = 0;
    function generateIdentity() {
        const serial = String(++identityCount).padStart(4, "0");
        return { phone: `811100${serial}`, pan: `TSTPU${serial}K` };
    }

    return {
        ...urls,
        ...createJobRunner(context),
        app,
        context,
        clock,
        standIns,
        openStore,
        logLines,
        /** The stand-ins answer 503 to any path that starts with a member of this set. */
        failingPartnerPaths,
        generateIdentity,
        callAsGuest: createApiClient(urls.apiUrl),
        signIn: (phone = generateIdentity().phone) => signInByOtp(urls, phone),
        /** Signs in and completes onboarding. The bureau pulls wait for `runQueuedJobs`. */
        createUser: async (overrides: Partial<ProfileInput & { phone: string }> = {}) => {
            const defaults = {
                name: "Kavya Rao",
                dob: "1990-03-05",
                pincode: "560001",
                bureauConsent: true,
            };
            const { phone, ...profile } = { ...defaults, ...generateIdentity(), ...overrides };
            const user = await signInByOtp(urls, phone);
            await user.call(saveProfileEndpoint, { body: profile });
            return { ...user, profile };
        },
        runAdminCommand: (...commandArguments: string[]) =>
            runAdminCommand(context, commandArguments),
        dumpDatabase: () => dumpDatabase(context),
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
