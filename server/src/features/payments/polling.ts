import { sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import {
    defineQueue,
    enqueueJob,
    handleJobs,
    scheduleJob,
    type JobHandler,
    type Queue,
} from "../../platform/jobs";

// A poll spends most of its time waiting for the partner, without a database connection.
const POLL_CONCURRENCY = 32;
const MAX_QUEUED_POLLS = 5000;

type PollJob = { id: string; userId: string };

type PolledTable = PgTable & Record<"id" | "userId" | "createdAt" | "nextPollAt", PgColumn>;

/** Retries cover about a minute. After that, the sweep of `handlePolling` takes over. */
export function definePollQueue(name: string): Queue<PollJob> {
    return defineQueue(name, { retryLimit: 4, expireInSeconds: 30 });
}

/** The interval is a quarter of the row's age, between 30 seconds and an hour. */
async function queueDuePolls(
    context: Context,
    queue: Queue<PollJob>,
    table: PolledTable,
): Promise<void> {
    const freeCapacity = Math.max(
        0,
        MAX_QUEUED_POLLS - (await context.boss.getQueueSize(queue.name)),
    );
    const now = sql`${context.clock.now()}::timestamptz`;

    await runInTransaction(context, async (transaction) => {
        const { rows } = await transaction.db.execute<PollJob>(sql`
            update ${table}
            set next_poll_at = ${now} + least(greatest((${now} - created_at) / 4, '30 seconds'), '1 hour')
            where id = any(array(
                select id from ${table} where next_poll_at <= ${now}
                order by next_poll_at limit ${freeCapacity} for no key update skip locked))
            returning id, user_id as "userId"`);
        for (const job of rows) await enqueueJob(transaction, queue, job);
    });
}

/**
 * Runs `pollPartner` for each job of `queue`, and keeps queueing a job for every row of `table`
 * until its `nextPollAt` is null. A lost job or a long partner outage thus delays a row only.
 */
export function handlePolling(
    queue: Queue<PollJob>,
    table: PolledTable,
    pollPartner: (context: Context, id: string) => Promise<void>,
): JobHandler[] {
    return [
        handleJobs(queue, (context, { id }) => pollPartner(context, id), POLL_CONCURRENCY),
        scheduleJob(`${queue.name}-sweep`, "* * * * *", (context) =>
            queueDuePolls(context, queue, table),
        ),
    ];
}
