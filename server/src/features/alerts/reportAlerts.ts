import type { AlertContent } from "@seedhi/core/api/alerts";
import type { ReportChange } from "@seedhi/core/api/changes";
import type { Bureau } from "@seedhi/core/api/creditReport";
import type { Context } from "../../context";
import { getSnapshotChanges } from "../insights/changes";
import { getSnapshot } from "../score/snapshots";
import { createAlert } from "./service";

function listChangeAlerts(
    bureau: Bureau,
    { code, account, enquiry }: ReportChange,
): AlertContent[] {
    if (account) {
        const { lenderName, type, numberSuffix } = account;
        const values = { bureau, lenderName, type, numberSuffix };
        if (code === "account_opened") return [{ kind: "new_account", values }];
        if (code === "payment_late") return [{ kind: "late_payment", values }];
    }
    if (enquiry && code === "enquiry_added") {
        const { lenderName, enquiredOn } = enquiry;
        return [{ kind: "new_enquiry", values: { bureau, lenderName, enquiredOn } }];
    }
    return [];
}

/** A bureau's first report raises only `new_score`, since it has no changes. */
export async function createReportAlerts(
    transaction: Context,
    { userId, snapshotId }: { userId: string; snapshotId: string },
): Promise<void> {
    const snapshot = await getSnapshot(transaction, userId, snapshotId);
    const { bureau, score } = snapshot;
    const { previous, changes } = await getSnapshotChanges(transaction, snapshot);

    const contents = changes.flatMap((change) => listChangeAlerts(bureau, change));
    if (score !== null) {
        const change = previous?.score ? score - previous.score : null;
        contents.unshift({ kind: "new_score", values: { bureau, score, change } });
    }
    // The inbox lists the last one created first.
    for (const [index, content] of contents.reverse().entries()) {
        const dedupeKey = `${snapshotId}:${index}`;
        await createAlert(transaction, { ...content, userId, subjectId: snapshotId, dedupeKey });
    }
}
