import type { Context } from "@seedhi/server/context";

/** Runs jobs on demand, in place of the polling worker, so that tests control their order. */
export function createJobRunner(context: Context) {
    const { boss, db } = context;
    const handlers = context.features.flatMap((feature) => feature.jobHandlers ?? []);

    async function runDueJobs(errors: unknown[]): Promise<number> {
        let jobCount = 0;
        for (const handler of handlers) {
            for (const job of await boss.fetch<object>(handler.queue.name, { batchSize: 1000 })) {
                jobCount += 1;
                try {
                    await handler.handle(context, job.data);
                    await boss.complete(job.name, job.id);
                } catch (error) {
                    errors.push(error);
                    await boss.fail(job.name, job.id);
                }
                // Real time must not make a retry or a delayed job due within this run.
                await db.execute(
                    `update pgboss.job set start_after = 'infinity' where state < 'active' and start_after > created_on`,
                );
            }
        }
        return jobCount;
    }

    return {
        /**
         * Runs every queued job, delayed ones included, then the undelayed jobs that those enqueue.
         * A job that throws stays queued for the next call. Returns the thrown errors if
         * `allowFailures` is set, and otherwise rethrows the first.
         */
        runQueuedJobs: async ({ allowFailures = false } = {}): Promise<unknown[]> => {
            await db.execute(
                `update pgboss.job set start_after = created_on where state < 'active'`,
            );
            const errors: unknown[] = [];
            while ((await runDueJobs(errors)) > 0);
            if (errors.length > 0 && !allowFailures) throw errors[0];
            return errors;
        },

        /** Runs one tick of the cron job registered as `name`. */
        runScheduledJob: async (name: string): Promise<void> => {
            const handler = handlers.find(({ queue, cron }) => cron && queue.name === name);
            if (!handler) throw new Error(`No scheduled job is named ${name}`);
            await handler.handle(context, {});
        },
    };
}
