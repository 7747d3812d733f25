import { buildConsole } from "@seedhi/console/buildConsole";
import { readConfig } from "@seedhi/server/config";
import { openContext } from "@seedhi/server/openContext";
import { systemClock } from "@seedhi/server/platform/clock";
import { startServer } from "@seedhi/server/startServer";
import { claimDatabaseForSeeding, seedDatabase } from "./seed";
import { getDevSettings } from "./settings";
import { buildStandIns } from "./standIns";
import type { StandInEnvironment } from "./standIns/standIn";

export const LOOPBACK_HOST = "127.0.0.1";

interface BackendOptions extends Pick<StandInEnvironment, "openStore" | "printLine"> {
    databaseUrl: string;
    apiPort: number;
    standInPort: number;
    /** This computer's LAN address. When set, the servers listen on every interface. */
    lanHost?: string;
    /** Overrides the development settings. */
    settings: Record<string, string | undefined>;
}

/** Starts the stand-ins, migrates and seeds the database, then starts the API and its worker. */
export async function startBackend({
    databaseUrl,
    apiPort,
    standInPort,
    lanHost,
    settings,
    ...environment
}: BackendOptions) {
    const listenHost = lanHost ? "0.0.0.0" : LOOPBACK_HOST;
    const loopbackUrls = {
        apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
        standInUrl: `http://${LOOPBACK_HOST}:${standInPort}`,
    };
    const apiUrl = `http://${lanHost ?? LOOPBACK_HOST}:${apiPort}`;
    const standInUrl = `http://${lanHost ?? LOOPBACK_HOST}:${standInPort}`;

    const standIns = buildStandIns({
        ...environment,
        clock: systemClock,
        apiUrl: loopbackUrls.apiUrl,
        standInUrl,
    });
    await standIns.listen({ host: listenHost, port: standInPort });

    await buildConsole();
    const isSeeded = await claimDatabaseForSeeding(databaseUrl);
    const config = readConfig({
        ...getDevSettings({ databaseUrl, ...loopbackUrls }),
        ...settings,
        DATABASE_URL: databaseUrl,
    });
    const { context, closeContext } = await openContext({
        ...config,
        HOST: listenHost,
        PORT: apiPort,
        PUBLIC_URL: apiUrl,
    });
    if (isSeeded) await seedDatabase(context, loopbackUrls.standInUrl);
    const stopServer = await startServer(context);

    async function stopBackend(): Promise<void> {
        await stopServer();
        await standIns.close();
        await closeContext();
    }
    return { context, apiUrl, standInUrl, loopbackUrls, isSeeded, stopBackend };
}
