import { setTimeout as sleep } from "node:timers/promises";
import type PgBoss from "pg-boss";
import type { Context } from "../context";
import type { JobHandler } from "./jobs";
import { summarizeError } from "./logger";

const POLL_INTERVAL_MS = 500;
const CRON_POLL_INTERVAL_MS = 5000;

async function runJob(context: Context, handler: JobHandler, job: PgBoss.Job): Promise<void> {
    try {
        await handler.handle(context, job.data);
        await context.boss.complete(job.name, job.id);
    } catch (err) {
        context.log.warn({ err, queue: job.name, jobId: job.id }, "Job failed");
        // If the failure cannot be recorded either, the job expires and is then retried.
        await context.boss.fail(job.name, job.id, summarizeError(err)).catch(() => undefined);
    }
}

// `boss.work` is not used: it sleeps between batches and fails a whole batch on one exception.
async function pollQueue(
    context: Context,
    handler: JobHandler,
    signal: AbortSignal,
): Promise<void> {
    const runningJobs = new Set<Promise<unknown>>();
    const intervalMs = handler.cron ? CRON_POLL_INTERVAL_MS : POLL_INTERVAL_MS;

    while (!signal.aborted) {
        const batchSize = handler.concurrency - runningJobs.size;
        if (batchSize === 0) {
            await Promise.race(runningJobs);
            continue;
        }

        const jobs = await context.boss.fetch<object>(handler.queue.name, { batchSize });
        for (const job of jobs) {
            const run = runJob(context, handler, job).finally(() => runningJobs.delete(run));
            runningJobs.add(run);
        }
        if (jobs.length < batchSize)
            await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
    await Promise.all(runningJobs);
}

/** Starts polling every queue. The returned function stops polling and awaits running jobs. */
export function startWorker(context: Context): () => Promise<void> {
    const pollers = context.features
        .flatMap((feature) => feature.jobHandlers ?? [])
        .map((handler) => {
            const controller = new AbortController();
            return { controller, completion: pollQueue(context, handler, controller.signal) };
        });

    return async () => {
        for (const { controller } of pollers) controller.abort();
        await Promise.all(pollers.map(({ completion }) => completion));
    };
}
