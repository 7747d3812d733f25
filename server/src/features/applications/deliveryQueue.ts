import { addMilliseconds, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { and, eq, isNotNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { defineQueue, enqueueJob } from "../../platform/jobs";
import { applications } from "./tables";

// Long, so that a backlog is not queued a second time while it waits.
const QUEUED_LEASE_MS = 15 * MINUTE_MS;
// Longer than the gap between two retries of one job.
const ATTEMPT_LEASE_MS = MINUTE_MS;
// Keeps one lender's backlog from delaying new submissions to the others.
const REQUEUED_PRIORITY = -1;

/** The payload has no `userId`, because a withdrawal must still be sent after the account's purge. */
export const lenderDeliveryQueue = defineQueue<{ applicationId: string }>("lender-delivery", {
    retryLimit: 4,
    expireInSeconds: 30,
});

/** Records that a job is responsible for the application's pending message for `leaseMs`. */
export async function renewDeliveryLease(
    { db, clock }: Context,
    applicationId: string,
    leaseMs = ATTEMPT_LEASE_MS,
): Promise<void> {
    await db
        .update(applications)
        .set({ leaseExpiresAt: addMilliseconds(clock.now(), leaseMs) })
        .where(eq(applications.id, applicationId));
}

export async function queueDelivery(
    transaction: Context,
    applicationId: string,
    priority = 0,
): Promise<void> {
    await renewDeliveryLease(transaction, applicationId, QUEUED_LEASE_MS);
    await enqueueJob(transaction, lenderDeliveryQueue, { applicationId }, { priority });
}

/** Takes over from jobs that have run out of retries. */
export async function requeuePendingMessages(context: Context): Promise<void> {
    const rows = await context.db
        .select({ id: applications.id })
        .from(applications)
        .where(
            and(
                isNotNull(applications.pendingMessage),
                lte(applications.leaseExpiresAt, context.clock.now()),
            ),
        );
    for (const { id } of rows) {
        await runInTransaction(context, (transaction) =>
            queueDelivery(transaction, id, REQUEUED_PRIORITY),
        );
    }
}
