import { bureauSchema, type Bureau } from "@seedhi/core/api/creditReport";
import { and, eq, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import {
    createQueueConnection,
    enqueueJob,
    handleJobs,
    scheduleJob,
    type JobHandler,
} from "../../platform/jobs";
import { getLeaseExpiry, getPullQueue } from "./queues";
import { waitForPullSlot } from "./rateLimit";
import { runPull } from "./runPull";
import { getPullsPerMinute } from "./settings";
import { bureauStates, type PullTrigger } from "./tables";

// A pull spends most of its time waiting for the bureau, without a database connection.
const PULL_CONCURRENCY = 32;
// Enough to outlast a missed tick. A short queue keeps each fetch fast and each lease valid.
const QUEUED_MINUTES = 3;

async function queueDuePulls(context: Context, bureau: Bureau): Promise<void> {
    const queue = getPullQueue(bureau, "schedule");
    const capacity = getPullsPerMinute(context.config, bureau) * QUEUED_MINUTES;
    const freeCapacity = capacity - (await context.boss.getQueueSize(queue.name));
    if (freeCapacity <= 0) return;

    await runInTransaction(context, async ({ db, boss, clock }) => {
        const { userId, requestId, scheduledAt } = bureauStates;
        const matchesBureau = eq(bureauStates.bureau, bureau);
        const dueUserIds = db
            .select({ userId })
            .from(bureauStates)
            .where(and(matchesBureau, lte(scheduledAt, clock.now())))
            .orderBy(scheduledAt)
            .limit(freeCapacity)
            .for("update", { skipLocked: true });
        const jobs = await db
            .update(bureauStates)
            .set({ requestId: sql`gen_random_uuid()`, scheduledAt: getLeaseExpiry(clock.now()) })
            .where(and(matchesBureau, sql`${userId} = any(array${dueUserIds})`))
            .returning({ userId, bureau: bureauStates.bureau, requestId });
        if (jobs.length === 0) return;

        await boss.insert(
            jobs.map((data) => ({ ...queue.options, name: queue.name, data })),
            { db: createQueueConnection(db) },
        );
    });
}

export async function queueScheduledPulls(context: Context): Promise<void> {
    for (const bureau of context.partners.bureaus.keys()) await queueDuePulls(context, bureau);
}

function createPullHandler(bureau: Bureau, trigger: PullTrigger): JobHandler {
    const queue = getPullQueue(bureau, trigger);
    return handleJobs(
        queue,
        async (context, job) => {
            if (await waitForPullSlot(context, bureau, trigger))
                await runPull(context, job, trigger);
            else await enqueueJob(context, queue, job);
        },
        PULL_CONCURRENCY,
    );
}

export const scoreJobHandlers: JobHandler[] = [
    ...bureauSchema.options.map((bureau) => createPullHandler(bureau, "user")),
    ...bureauSchema.options.map((bureau) => createPullHandler(bureau, "schedule")),
    scheduleJob("score-refresh", "* * * * *", queueScheduledPulls),
];
