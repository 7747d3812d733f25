import type { CreditReport } from "@seedhi/core/api/creditReport";
import type { Dispute, DisputeTarget } from "@seedhi/core/api/disputes";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { findDispute } from "@seedhi/core/rules/disputes/claims";
import { findFilingDateIssue } from "@seedhi/core/rules/disputes/disputeClock";
import { listFindings, resolveClaim } from "@seedhi/core/rules/disputes/findings";
import { recheckClaim } from "@seedhi/core/rules/disputes/recheckClaim";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { findPreviousSnapshot, getSnapshot, listLatestSnapshots } from "../score/snapshots";
import {
    insertDispute,
    listDisputes,
    listDisputesForUpdate,
    saveClaim,
    saveProgress,
    type DisputeProgress,
} from "./store";

export async function listLatestReports(context: Context, userId: string): Promise<CreditReport[]> {
    return (await listLatestSnapshots(context, userId)).map(({ report }) => report);
}

export async function getDisputeOverview(context: Context, userId: string) {
    const disputes = await listDisputes(context, userId);
    return { disputes, findings: listFindings(await listLatestReports(context, userId), disputes) };
}

/** Gives `outcome` to the dispute about `target`, which is created if there is none. */
export function upsertDispute(
    context: Context,
    userId: string,
    target: DisputeTarget,
    outcome: "dismissed" | null,
): Promise<Dispute> {
    return runInTransaction(context, async (transaction) => {
        const existing = findDispute(await listDisputesForUpdate(transaction, userId), target);
        if (existing) return saveProgress(transaction, existing.id, { outcome });

        const claim = resolveClaim(await listLatestReports(transaction, userId), target);
        if (!claim) throw new ApiError("entry_not_in_report");
        const { id } = await insertDispute(transaction, userId, { bureau: target.bureau, claim });
        return saveProgress(transaction, id, { outcome });
    });
}

export function updateDispute(
    context: Context,
    userId: string,
    disputeId: string,
    progress: DisputeProgress,
): Promise<Dispute> {
    return runInTransaction(context, async (transaction) => {
        const disputes = await listDisputesForUpdate(transaction, userId);
        const dispute = disputes.find(({ id }) => id === disputeId);
        if (!dispute) throw new ApiError("not_found");
        if (dispute.status === "corrected") throw new ApiError("dispute_corrected");
        return saveProgress(transaction, disputeId, progress);
    });
}

export function recordFiling(
    context: Context,
    userId: string,
    disputeId: string,
    filedOn: CalendarDate,
): Promise<Dispute> {
    const issue = findFilingDateIssue(filedOn, getIndianDate(context.clock.now()));
    if (issue) throw createFieldError("filedOn", issue);
    return updateDispute(context, userId, disputeId, { filedOn, outcome: null });
}

/** Applies a bureau's new report to its disputes, and closes those whose error is gone. */
export async function recheckDisputes(
    transaction: Context,
    { userId, snapshotId }: { userId: string; snapshotId: string },
): Promise<void> {
    const disputes = await listDisputesForUpdate(transaction, userId);
    if (disputes.length === 0) return;
    const snapshot = await getSnapshot(transaction, userId, snapshotId);
    const previous = await findPreviousSnapshot(transaction, snapshot);
    if (!previous) return;

    for (const { id, bureau, status, claim } of disputes) {
        if (bureau !== snapshot.bureau || status === "corrected") continue;
        const currentClaim = recheckClaim(claim, previous.report, snapshot.report);
        if (currentClaim) await saveClaim(transaction, userId, id, currentClaim);
        else await saveProgress(transaction, id, { outcome: "corrected" });
    }
}
