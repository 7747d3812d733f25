import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { and, eq, inArray, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { applicationDocuments, applications, lenderWebhooks } from "./tables";

const RETENTION_MS = 30 * DAY_MS;

/** Deletes abandoned drafts, the documents of ended applications, and old webhook ids. */
export async function deleteExpiredApplicationData({ db, clock }: Context): Promise<void> {
    const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
    const isIdle = lte(applications.updatedAt, cutoff);
    const endedIds = db
        .select({ id: applications.id })
        .from(applications)
        .where(and(isIdle, eq(applications.isOpen, false)));

    await db.delete(applications).where(and(isIdle, eq(applications.status, "draft")));
    await db
        .delete(applicationDocuments)
        .where(inArray(applicationDocuments.applicationId, endedIds));
    await db.delete(lenderWebhooks).where(lte(lenderWebhooks.receivedAt, cutoff));
}
