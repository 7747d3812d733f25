import type { CreditReport } from "@seedhi/core/api/creditReport";
import type { ScorePoint } from "@seedhi/core/api/score";
import { calculateFactors } from "@seedhi/core/rules/score/factors";
import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { publishEvent } from "../../platform/events";
import { reportStored } from "./events";
import { encryptReport } from "./snapshots";
import { saveOutcome, type StateKey } from "./states";
import { scoreSnapshots } from "./tables";

const MAX_HISTORY_POINTS = 24;

async function listScorePoints({ db }: Context, key: StateKey): Promise<ScorePoint[]> {
    const { id, userId, bureau, score, fetchedAt } = scoreSnapshots;
    const rows = await db
        .select({ snapshotId: id, score: sql<number>`${score}`, fetchedAt })
        .from(scoreSnapshots)
        .where(and(eq(userId, key.userId), eq(bureau, key.bureau), isNotNull(score)))
        .orderBy(desc(fetchedAt))
        .limit(MAX_HISTORY_POINTS);
    return rows.reverse().map((row) => ({ ...row, fetchedAt: row.fetchedAt.toISOString() }));
}

/** Stores a report that has passed the identity check, and returns the snapshot's id. */
export function storeReport(
    context: Context,
    userId: string,
    report: CreditReport,
): Promise<string> {
    const { bureau, score } = report;
    const key = { userId, bureau };
    const fetchedAt = context.clock.now();
    const factors = calculateFactors(report);
    const encryptedReport = encryptReport(context, userId, report);

    return runInTransaction(context, async (transaction) => {
        const { snapshotId } = getOnlyRow(
            await transaction.db
                .insert(scoreSnapshots)
                .values({ ...key, score, factors, encryptedReport, fetchedAt })
                .returning({ snapshotId: scoreSnapshots.id }),
        );
        const history = await listScorePoints(transaction, key);
        const previousPoint = history.at(-2);
        const change = score !== null && previousPoint ? score - previousPoint.score : null;

        await saveOutcome(transaction, key, score === null ? "too_new" : "scored", {
            summary: {
                snapshotId,
                score,
                fetchedAt: fetchedAt.toISOString(),
                change,
                factors,
                history,
            },
        });
        await publishEvent(transaction, reportStored, { ...key, snapshotId });
        return snapshotId;
    });
}
