import { buildApp } from "./app";
import type { Context } from "./context";
import { buildMetricsServer } from "./platform/metrics";
import { startWorker } from "./platform/worker";

/** Starts what `PROCESS_ROLE` selects. The returned function drains requests and running jobs. */
export async function startServer(context: Context): Promise<() => Promise<void>> {
    const { config } = context;
    const stopFunctions: (() => Promise<void>)[] = [];

    if (config.PROCESS_ROLE !== "worker") {
        const api = await buildApp(context);
        await api.listen({ host: config.HOST, port: config.PORT });
        stopFunctions.push(() => api.close());
    }
    if (config.METRICS_PORT !== undefined) {
        const metrics = buildMetricsServer(context.db);
        await metrics.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
        stopFunctions.push(() => metrics.close());
    }
    if (config.PROCESS_ROLE !== "api") stopFunctions.push(startWorker(context));

    return async () => {
        await Promise.all(stopFunctions.map((stop) => stop()));
    };
}

export function waitForShutdownSignal(): Promise<void> {
    return new Promise((resolve) => {
        // `on`, not `once`: npm forwards a signal that the process group has already received.
        process.on("SIGINT", () => resolve()).on("SIGTERM", () => resolve());
    });
}
