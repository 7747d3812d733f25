import type { Bureau } from "@seedhi/core/api/creditReport";
import { ApiError } from "@seedhi/core/api/errors";
import type { HealthReport } from "@seedhi/core/api/healthReport";
import { buildHealthReport } from "@seedhi/core/rules/healthReport/buildHealthReport";
import type { Context } from "../../context";
import { findLatestSnapshot, listLatestSnapshots, type Snapshot } from "../score/snapshots";
import { getSubscription } from "./service";

/** The paid content of `snapshot`, or null when its user has no subscription with access. */
export async function findHealthReport(
    context: Context,
    { userId, bureau, report }: Snapshot,
): Promise<HealthReport | null> {
    if (!(await getSubscription(context, userId)).hasAccess) return null;
    const latestSnapshots = await listLatestSnapshots(context, userId);
    const otherSnapshot = latestSnapshots.find((snapshot) => snapshot.bureau !== bureau);
    return buildHealthReport(report, otherSnapshot?.report);
}

export async function getLatestHealthReport(
    context: Context,
    userId: string,
    bureau?: Bureau,
): Promise<HealthReport> {
    const snapshot = await findLatestSnapshot(context, userId, bureau);
    if (!snapshot) throw new ApiError("credit_report_required");
    const healthReport = await findHealthReport(context, snapshot);
    if (!healthReport) throw new ApiError("subscription_required");
    return healthReport;
}
