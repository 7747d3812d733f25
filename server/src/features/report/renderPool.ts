import { availableParallelism } from "node:os";
import { extname, join } from "node:path";
import { ApiError } from "@seedhi/core/api/errors";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { Piscina } from "piscina";
import type { ReportContent } from "./content";

const CORES_PER_THREAD = 4;
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
const NICE_INCREMENT = 10;

const DEFAULT_LIMITS = {
    maxThreads: Math.ceil(availableParallelism() / CORES_PER_THREAD),
    maxQueueSize: 32,
};

// The worker is beside this module in both layouts: `.ts` in `src`, and `.js` in `dist`.
const moduleExtension = extname(import.meta.filename);

/** Renders PDFs on low-priority worker threads, because the Typst compiler is synchronous. */
export function createRenderPool({ maxThreads, maxQueueSize } = DEFAULT_LIMITS) {
    const pool = new Piscina<ReportContent, Uint8Array>({
        filename: join(import.meta.dirname, `report.worker${moduleExtension}`),
        execArgv: moduleExtension === ".ts" ? ["--import", "tsx"] : [],
        minThreads: 0,
        maxThreads,
        idleTimeout: IDLE_TIMEOUT_MS,
        niceIncrement: NICE_INCREMENT,
        // The default blocks the worker's event loop, whose finalizers free Typst's PDF buffers.
        atomics: "disabled",
    });

    return {
        renderPdf: async (content: ReportContent): Promise<Buffer> => {
            if (pool.queueSize >= maxQueueSize) {
                throw new ApiError("service_unavailable", {
                    detail: `The render queue is at its limit of ${maxQueueSize}`,
                });
            }
            return Buffer.from(await pool.run(content));
        },
        closePool: () => pool.destroy(),
    };
}
