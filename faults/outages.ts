import type { Environment } from "./environment";
import { createRandom } from "./random";

const MAX_UPTIME_MS = 5000;
const MAX_DOWNTIME_MS = 2000;

function listOutages({ processes, cluster, settings }: Environment) {
    return [
        ...processes.map(({ name, start, stop }) => ({
            description: `SIGKILL of ${name}`,
            stop: () => stop("SIGKILL"),
            start: () => start(settings),
        })),
        ...(["fast", "immediate"] as const).map((mode) => ({
            description: `PostgreSQL restart, ${mode}`,
            stop: () => cluster.stop(mode),
            start: cluster.start,
        })),
    ];
}

/**
 * Causes every outage in random order, repeatedly, until the faults are switched off. Outages do
 * not overlap, because a server that starts without PostgreSQL exits by design.
 */
export async function causeOutages(environment: Environment): Promise<void> {
    const { seed, report, faultController } = environment;
    const random = createRandom(`${seed}:outages`);

    for (;;) {
        for (const { description, stop, start } of random.shuffleItems(listOutages(environment))) {
            await random.sleepUpTo(MAX_UPTIME_MS);
            if (faultController.signal.aborted) return;

            report.printProgress(description);
            report.addToFigure(`Faults: ${description}`);
            await stop();
            await random.sleepUpTo(MAX_DOWNTIME_MS);
            await start();
        }
    }
}
