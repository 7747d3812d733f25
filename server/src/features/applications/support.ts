// What the staff console may read and change. Its caller logs each access.
import type { ApplicationFlag } from "@seedhi/core/api/applications";
import type { QueueEntry, SupportApplication } from "@seedhi/core/api/assistance";
import { ApiError } from "@seedhi/core/api/errors";
import { and, desc, eq, inArray, isNotNull, ne, or } from "drizzle-orm";
import type { Context } from "../../context";
import { findApplication, selectApplications, type StoredApplication } from "./store";
import { applications } from "./tables";
import { describeApplication } from "./tracking";

function buildQueueEntry(
    { id, productName, lenderName }: StoredApplication,
    queuedAt: Date,
): QueueEntry {
    return { id, productName, lenderName, queuedAt: queuedAt.toISOString() };
}

export async function getApplicantId(context: Context, applicationId: string): Promise<string> {
    const application = await findApplication(context, applicationId);
    if (!application) throw new ApiError("not_found");
    return application.userId;
}

/** Keeps the order of `items`. */
export async function buildQueueEntries(
    context: Context,
    items: { applicationId: string; queuedAt: Date }[],
): Promise<QueueEntry[]> {
    const applicationIds = items.map(({ applicationId }) => applicationId);
    const rows = await selectApplications(context, inArray(applications.id, applicationIds));
    return items.flatMap(({ applicationId, queuedAt }) => {
        const row = rows.find(({ id }) => id === applicationId);
        return row ? buildQueueEntry(row, queuedAt) : [];
    });
}

export async function listFlaggedApplications(
    context: Context,
    maxCount: number,
): Promise<QueueEntry[]> {
    const rows = await selectApplications(context, isNotNull(applications.flag))
        .orderBy(applications.flaggedAt)
        .limit(maxCount);
    return rows.map((row) => buildQueueEntry(row, row.flaggedAt ?? row.updatedAt));
}

/** Returns `applicationId` first, then the user's other open submissions and flagged ones. */
export async function listSupportApplications(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<SupportApplication[]> {
    const isSelected = eq(applications.id, applicationId);
    const isOpenSubmission = and(eq(applications.isOpen, true), ne(applications.status, "draft"));
    const rows = await selectApplications(
        context,
        eq(applications.userId, userId),
        or(isSelected, isOpenSubmission, isNotNull(applications.flag)),
    ).orderBy(desc(isSelected), desc(applications.updatedAt));
    return rows.map((row) => ({ ...describeApplication(row), flag: row.flag }));
}

/** Does nothing if another flag has replaced `flag` since the staff member saw it. */
export async function clearFlag(
    { db }: Context,
    applicationId: string,
    flag: ApplicationFlag,
): Promise<void> {
    await db
        .update(applications)
        .set({ flag: null })
        .where(and(eq(applications.id, applicationId), eq(applications.flag, flag)));
}
