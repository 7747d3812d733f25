import type { Environment } from "../environment";

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Sends SIGTERM to every process, and returns the seconds until the last one has exited. */
export async function checkShutdown({ processes, report }: Environment): Promise<number> {
    const startedAt = performance.now();
    await Promise.all(
        processes.map(async ({ name, stop }) => {
            const exitCode = await stop("SIGTERM", SHUTDOWN_TIMEOUT_MS);
            if (exitCode === 0) return;
            report.addViolation(
                `${name} has exit code ${exitCode} after SIGTERM, expected 0 within ${SHUTDOWN_TIMEOUT_MS} ms`,
            );
        }),
    );
    return (performance.now() - startedAt) / 1000;
}
