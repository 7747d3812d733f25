import type { Insight, SnapshotInsights } from "@seedhi/core/api/insights";
import { buildSnapshotInsights } from "@seedhi/core/rules/insights/deriveInsights";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { definePreparedQuery } from "../../platform/preparedQuery";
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

const getInsertQuery = definePreparedQuery("insert_insight_record", (db) =>
    db
        .insert(insightRecords)
        .values({
            snapshotId: sql.placeholder("snapshotId"),
            userId: sql.placeholder("userId"),
            digest: sql.placeholder("digest"),
            encryptedInsights: sql.placeholder("encryptedInsights"),
            createdAt: sql.placeholder("createdAt"),
        })
        .onConflictDoNothing(),
);

export async function recordInsights(
    { db, cipher, clock }: Context,
    { id: snapshotId, userId }: Snapshot,
    insights: Insight[],
): Promise<void> {
    const json = JSON.stringify(insights);
    await getInsertQuery(db).execute({
        snapshotId,
        userId,
        digest: cipher.createDigest(json),
        encryptedInsights: cipher.encrypt(json, `insights:${userId}`),
        createdAt: clock.now(),
    });
}

export function decodeInsightRecord({ cipher }: Context, row: typeof insightRecords.$inferSelect) {
    const json = cipher.decrypt(row.encryptedInsights, `insights:${row.userId}`).toString();
    return {
        snapshotId: row.snapshotId,
        createdAt: row.createdAt,
        insights: JSON.parse(json) as Insight[],
    };
}
