import { execFileSync } from "node:child_process";
import { createDatabaseIfMissing } from "@seedhi/dev-server/postgres";
import { seedBillers } from "@seedhi/dev-server/seed/billers";
import { seedCards } from "@seedhi/dev-server/seed/cards";
import { seedInstruments } from "@seedhi/dev-server/seed/instruments";
import { seedLenders } from "@seedhi/dev-server/seed/lenders";
import { seedLoans } from "@seedhi/dev-server/seed/loans";
import { seedPolicies } from "@seedhi/dev-server/seed/policies";
import { getDevSettings } from "@seedhi/dev-server/settings";
import { buildStandIns } from "@seedhi/dev-server/standIns/index";
import type { StandInEnvironment } from "@seedhi/dev-server/standIns/standIn";
import { createMemoryStores } from "@seedhi/dev-server/standIns/stores";
import { readConfig } from "@seedhi/server/config";
import { openContext } from "@seedhi/server/openContext";
import { systemClock } from "@seedhi/server/platform/clock";
import { findFreePort, repositoryDirectory } from "../../bench/support/processes";
import { createRandom } from "../random";
import type { Report } from "../report";
import { startBalancer } from "./balancer";
import { createCluster } from "./cluster";
import { injectPartnerFaults } from "./partnerFaults";
import { createServerProcess } from "./serverProcess";

// No test logins: every user row must come from an operation of the run.
const SEED_STEPS = [seedLenders, seedCards, seedLoans, seedPolicies, seedBillers, seedInstruments];

async function seedCatalogues(settings: Record<string, string>, standInUrl: string): Promise<void> {
    const config = readConfig({ ...settings, PROCESS_ROLE: "api" });
    const { context, closeContext } = await openContext(config);
    for (const runStep of SEED_STEPS) await runStep(context, standInUrl);
    await closeContext();
}

/** Starts the system under test. Each part registers its own cleanup for this process's exit. */
export async function startEnvironment(seed: string, report: Report) {
    execFileSync(process.execPath, ["--import", "tsx", "server/build.ts"], {
        cwd: repositoryDirectory,
        stdio: "pipe",
    });
    const cluster = await createCluster();
    await cluster.start();
    const databaseUrl = cluster.getDatabaseUrl("seedhi");
    await createDatabaseIfMissing(databaseUrl);

    const apiProcesses = [
        await createServerProcess("api-1", "api", report),
        await createServerProcess("api-2", "api", report),
    ];
    const processes = [
        ...apiProcesses,
        await createServerProcess("worker-1", "worker", report),
        await createServerProcess("worker-2", "worker", report),
    ];

    const faultController = new AbortController();
    const faultSignal = faultController.signal;
    const apiUrl = await startBalancer(
        apiProcesses.map(({ port }) => port),
        { random: createRandom(`${seed}:balancer`), report, faultSignal },
    );

    const standInPort = await findFreePort();
    const standInUrl = `http://127.0.0.1:${standInPort}`;
    const partners: StandInEnvironment = {
        apiUrl,
        standInUrl,
        clock: systemClock,
        openStore: createMemoryStores(),
        printLine: () => undefined,
    };
    const standIns = buildStandIns(partners);
    injectPartnerFaults(standIns, {
        random: createRandom(`${seed}:partners`),
        report,
        faultSignal,
    });
    await standIns.listen({ host: "127.0.0.1", port: standInPort });

    const settings = {
        ...getDevSettings({ databaseUrl, apiUrl, standInUrl }),
        // Every client has the balancer's address.
        REQUESTS_PER_MINUTE_PER_IP: "1000000",
        OTP_REQUESTS_PER_HOUR_PER_IP: "1000000",
    };
    await seedCatalogues(settings, standInUrl);
    await Promise.all(processes.map(({ start }) => start(settings)));

    return { seed, report, cluster, databaseUrl, processes, settings, partners, faultController };
}

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;
