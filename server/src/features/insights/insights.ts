import type { Insight, SnapshotInsights } from "@seedhi/core/api/insights";
import { buildSnapshotInsights } from "@seedhi/core/rules/insights/deriveInsights";
import type { Context } from "../../context";
import type { Snapshot } from "../score/snapshots";
import { loadReportView } from "./reportView";
import { insightRecords } from "./tables";

/** Derived on each call, so that disowning an account or correcting a rule applies at once. */
export async function getSnapshotInsights(
    context: Context,
    snapshot: Snapshot,
): Promise<SnapshotInsights> {
    return buildSnapshotInsights(await loadReportView(context, snapshot));
}

export async function recordInsights(
    { db, cipher, clock }: Context,
    { id: snapshotId, userId }: Snapshot,
    insights: Insight[],
): Promise<void> {
    const json = JSON.stringify(insights);
    await db
        .insert(insightRecords)
        .values({
            snapshotId,
            userId,
            digest: cipher.createDigest(json),
            encryptedInsights: cipher.encrypt(json, `insights:${userId}`),
            createdAt: clock.now(),
        })
        .onConflictDoNothing();
}

export function decodeInsightRecord({ cipher }: Context, row: typeof insightRecords.$inferSelect) {
    const json = cipher.decrypt(row.encryptedInsights, `insights:${row.userId}`).toString();
    return {
        snapshotId: row.snapshotId,
        createdAt: row.createdAt,
        insights: JSON.parse(json) as Insight[],
    };
}
