import { setTimeout as sleep } from "node:timers/promises";
import type PgBoss from "pg-boss";
import type { Context } from "../context";
import type { JobHandler } from "./jobs";
import { summarizeError } from "./logger";

const POLL_INTERVAL_MS = 500;
const CRON_POLL_INTERVAL_MS = 5000;
// Together they stay below the shortest job expiry, which is 30 seconds.
const MAX_OUTCOME_ATTEMPTS = 20;
const OUTCOME_RETRY_DELAY_MS = 1000;

/** Retries through a database restart. A job with no saved outcome waits until it expires. */
async function saveOutcome(
    writeOutcome: () => Promise<unknown>,
    signal: AbortSignal,
): Promise<void> {
    for (let attempt = 1; ; attempt++) {
        try {
            await writeOutcome();
            return;
        } catch (error) {
            if (attempt === MAX_OUTCOME_ATTEMPTS || signal.aborted) throw error;
        }
        await sleep(OUTCOME_RETRY_DELAY_MS);
    }
}

async function runJob(
    context: Context,
    handler: JobHandler,
    job: PgBoss.Job,
    signal: AbortSignal,
): Promise<void> {
    const { boss, log } = context;
    const logFields = { queue: job.name, jobId: job.id };

    let writeOutcome = () => boss.complete(job.name, job.id);
    try {
        await handler.handle(context, job.data);
    } catch (err) {
        log.warn({ err, ...logFields }, "Job failed");
        writeOutcome = () => boss.fail(job.name, job.id, summarizeError(err));
    }
    await saveOutcome(writeOutcome, signal).catch((err: unknown) =>
        log.warn({ err, ...logFields }, "Job outcome was not saved"),
    );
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
            const run = runJob(context, handler, job, signal).finally(() =>
                runningJobs.delete(run),
            );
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
