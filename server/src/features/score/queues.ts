import { randomUUID } from "node:crypto";
import type { Bureau } from "@seedhi/core/api/creditReport";
import { addMilliseconds, MINUTE_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { defineQueue, enqueueJob, type Queue } from "../../platform/jobs";
import { saveState, type StateKey } from "./states";
import type { PullTrigger } from "./tables";

// Longer than the wait for a rate-limit slot plus four bureau calls that each time out.
const JOB_TIMEOUT_SECONDS = 90;
const LEASE_MS = 15 * MINUTE_MS;

export interface PullJob extends StateKey {
    requestId: string;
}

/** Separate queues keep a user's pull ahead of the batch, and a slow bureau from blocking another. */
export function getPullQueue(bureau: Bureau, trigger: PullTrigger): Queue<PullJob> {
    return defineQueue(`score-${bureau}-${trigger}-pull`, { expireInSeconds: JOB_TIMEOUT_SECONDS });
}

/** The scheduler replaces a job that is due at `dueAt` and has no outcome by the returned time. */
export function getLeaseExpiry(dueAt: Date): Date {
    return addMilliseconds(dueAt, LEASE_MS);
}

/** Marks the bureau as pending and queues its pull, superseding any earlier request. */
export async function queueUserPull(
    transaction: Context,
    { userId, bureau }: StateKey,
): Promise<void> {
    const job = { userId, bureau, requestId: randomUUID() };
    await saveState(transaction, job, {
        isPending: true,
        requestId: job.requestId,
        scheduledAt: getLeaseExpiry(transaction.clock.now()),
    });
    await enqueueJob(transaction, getPullQueue(bureau, "user"), job);
}
