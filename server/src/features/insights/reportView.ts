import { matchAccounts } from "@seedhi/core/rules/insights/matchAccounts";
import { createReportView, type ReportView } from "@seedhi/core/rules/insights/reportView";
import type { Context } from "../../context";
import { listDisownedAccountKeys } from "../disputes/disownedAccounts";
import { listLatestSnapshots, type Snapshot } from "../score/snapshots";

/** The disowned keys are those of the latest reports. An older report may use other keys. */
export async function loadReportView(
    context: Context,
    { userId, report }: Snapshot,
): Promise<ReportView> {
    const markedKeys = await listDisownedAccountKeys(context, userId);
    if (markedKeys.length === 0) return createReportView(report);

    const matchedKeys = (await listLatestSnapshots(context, userId))
        .flatMap((latest) => matchAccounts(latest.report.accounts, report.accounts).pairs)
        .filter(([latestAccount]) => markedKeys.includes(latestAccount.key))
        .map(([, account]) => account.key);
    return createReportView(report, [...markedKeys, ...matchedKeys]);
}
