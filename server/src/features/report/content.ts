import type { SnapshotChanges } from "@seedhi/core/api/changes";
import type { Bureau } from "@seedhi/core/api/creditReport";
import { ApiError } from "@seedhi/core/api/errors";
import type { HealthReport } from "@seedhi/core/api/healthReport";
import type { Insight } from "@seedhi/core/api/insights";
import type { Profile } from "@seedhi/core/api/profile";
import type { ReportLanguage } from "@seedhi/core/api/report";
import type { ScoreFactors, ScorePoint } from "@seedhi/core/api/score";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { maskPan } from "@seedhi/core/rules/input/identity";
import type { Context } from "../../context";
import { getSnapshotChanges } from "../insights/changes";
import { getSnapshotInsights } from "../insights/insights";
import { getUser, requireProfile } from "../profile/users";
import { getScoreOverview } from "../score/overview";
import { getSnapshot, type Snapshot } from "../score/snapshots";
import { findHealthReport } from "../subscription/healthReport";
import type { ReportRequest } from "./links";

/** The untranslated input of one PDF. It is copied to a worker thread. */
export interface ReportContent {
    language: ReportLanguage;
    holder: Pick<Profile, "name" | "nameOnPan" | "dob" | "maskedPan">;
    bureau: Bureau;
    reportDate: CalendarDate;
    downloadDate: CalendarDate;
    score: number | null;
    factors: ScoreFactors;
    history: ScorePoint[];
    changes: SnapshotChanges;
    insights: Insight[];
    /** Null for a user without a subscription. */
    healthReport: HealthReport | null;
}

/** The scores of the snapshot's bureau up to and including the snapshot, oldest first. */
async function listHistory(context: Context, snapshot: Snapshot): Promise<ScorePoint[]> {
    const overview = await getScoreOverview(context, snapshot.userId);
    return [overview, ...overview.otherBureaus]
        .filter(({ bureau }) => bureau === snapshot.bureau)
        .flatMap(({ history }) => history)
        .filter(({ fetchedAt }) => new Date(fetchedAt) <= snapshot.fetchedAt);
}

/** The lock and the subscription are read now, since either may have changed after the link. */
export async function loadReportContent(
    context: Context,
    { userId, snapshotId, language }: ReportRequest,
): Promise<ReportContent> {
    const user = await getUser(context, userId);
    if (user.deletionRequestedAt) throw new ApiError("locked");

    const { name, nameOnPan, dob, pan } = requireProfile(user);
    const snapshot = await getSnapshot(context, userId, snapshotId);
    return {
        language,
        holder: { name, nameOnPan, dob, maskedPan: maskPan(pan) },
        bureau: snapshot.bureau,
        reportDate: snapshot.report.reportDate,
        downloadDate: getIndianDate(context.clock.now()),
        score: snapshot.score,
        factors: snapshot.factors,
        history: await listHistory(context, snapshot),
        changes: await getSnapshotChanges(context, snapshot),
        insights: (await getSnapshotInsights(context, snapshot)).insights,
        healthReport: await findHealthReport(context, snapshot),
    };
}
