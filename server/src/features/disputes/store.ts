import type { Claim, Dispute, Finding } from "@seedhi/core/api/disputes";
import { addCalendarDays, getIndianDate, getStartOfIndianDay } from "@seedhi/core/rules/calendar";
import { getClaimEntry } from "@seedhi/core/rules/disputes/claims";
import { calculateDisputeClock } from "@seedhi/core/rules/disputes/disputeClock";
import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { acquireTransactionLock, getOnlyRow } from "../../platform/database";
import { cancelAlerts, createAlert } from "../alerts/service";
import { disputes } from "./tables";

type DisputeRow = typeof disputes.$inferSelect;

export type DisputeProgress = Partial<Pick<DisputeRow, "filedOn" | "outcome">>;

function encryptClaim({ cipher }: Context, userId: string, claim: Claim): Buffer {
    return cipher.encrypt(JSON.stringify(claim), `dispute:${userId}`);
}

export function decodeDispute(context: Context, row: DisputeRow): Dispute {
    const { id, bureau, filedOn, outcome } = row;
    const json = context.cipher.decrypt(row.encryptedClaim, `dispute:${row.userId}`).toString();
    const dispute = { id, bureau, claim: JSON.parse(json) as Claim };
    if (outcome !== null) return { ...dispute, status: outcome, clock: null };
    if (filedOn === null) return { ...dispute, status: "draft", clock: null };

    const clock = calculateDisputeClock(filedOn, getIndianDate(context.clock.now()));
    return { ...dispute, status: clock.remainingDays < 0 ? "overdue" : "filed", clock };
}

export async function listDisputes(context: Context, userId: string): Promise<Dispute[]> {
    const rows = await context.db
        .select()
        .from(disputes)
        .where(eq(disputes.userId, userId))
        .orderBy(desc(disputes.createdAt), disputes.id);
    return rows.map((row) => decodeDispute(context, row));
}

/** Serializes the user's changes with each other and with the recheck after a new report. */
export async function listDisputesForUpdate(
    transaction: Context,
    userId: string,
): Promise<Dispute[]> {
    await acquireTransactionLock(transaction.db, `disputes:${userId}`);
    return listDisputes(transaction, userId);
}

export async function insertDispute(
    transaction: Context,
    userId: string,
    { bureau, claim }: Finding,
): Promise<Dispute> {
    const encryptedClaim = encryptClaim(transaction, userId, claim);
    const rows = await transaction.db
        .insert(disputes)
        .values({ userId, bureau, encryptedClaim, createdAt: transaction.clock.now() })
        .returning();
    return decodeDispute(transaction, getOnlyRow(rows));
}

export async function saveClaim(
    transaction: Context,
    userId: string,
    disputeId: string,
    claim: Claim,
): Promise<void> {
    await transaction.db
        .update(disputes)
        .set({ encryptedClaim: encryptClaim(transaction, userId, claim) })
        .where(eq(disputes.id, disputeId));
}

/** Also keeps one alert, due on the day after the deadline, for as long as the clock runs. */
export async function saveProgress(
    transaction: Context,
    disputeId: string,
    progress: DisputeProgress,
): Promise<Dispute> {
    const row = getOnlyRow(
        await transaction.db
            .update(disputes)
            .set(progress)
            .where(eq(disputes.id, disputeId))
            .returning(),
    );
    const dispute = decodeDispute(transaction, row);
    const subject = { userId: row.userId, subjectId: disputeId };

    await cancelAlerts(transaction, { ...subject, kinds: ["dispute_overdue"] });
    if (dispute.clock) {
        await createAlert(transaction, {
            ...subject,
            kind: "dispute_overdue",
            values: { bureau: dispute.bureau, lenderName: getClaimEntry(dispute.claim).lenderName },
            dedupeKey: disputeId,
            dueAt: getStartOfIndianDay(addCalendarDays(dispute.clock.dueOn, 1)),
        });
    }
    return dispute;
}
