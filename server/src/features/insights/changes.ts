import type { SnapshotChanges } from "@seedhi/core/api/changes";
import {
    compareReports,
    isScoreChangeUnexplained,
} from "@seedhi/core/rules/insights/compareReports";
import type { Context } from "../../context";
import { findPreviousSnapshot, type Snapshot } from "../score/snapshots";

function summarizeSnapshot({ score, fetchedAt }: Snapshot): SnapshotChanges["current"] {
    return { score, fetchedAt: fetchedAt.toISOString() };
}

/** Compares `snapshot` with the same bureau's previous one. */
export async function getSnapshotChanges(
    context: Context,
    snapshot: Snapshot,
): Promise<SnapshotChanges> {
    const { bureau, score, report } = snapshot;
    const current = summarizeSnapshot(snapshot);
    const previous = await findPreviousSnapshot(context, snapshot);
    if (!previous) return { bureau, current, previous: null, isUnexplained: false, changes: [] };

    const changes = compareReports(previous.report, report);
    const scoreChange = score === null || previous.score === null ? 0 : score - previous.score;
    return {
        bureau,
        current,
        previous: summarizeSnapshot(previous),
        isUnexplained: isScoreChangeUnexplained(scoreChange, changes),
        changes,
    };
}
