import { randomBytes } from "node:crypto";
import { ApiError } from "@seedhi/core/api/errors";
import { isChargeOpen, type Charge } from "@seedhi/core/api/payments";
import { addMilliseconds, SECOND_MS } from "@seedhi/core/rules/calendar";
import type { OpenItem } from "@seedhi/core/rules/retention";
import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow } from "../../platform/database";
import { enqueueJob } from "../../platform/jobs";
import { definePollQueue } from "./polling";
import { charges, type ChargeRow } from "./tables";

const FIRST_POLL_DELAY_SECONDS = 15;

export const chargePollQueue = definePollQueue("payments-poll");

/** Inserts a charge without calling the partner. Call `refreshCharge` after the commit. */
export async function createCharge(
    transaction: Context,
    values: Pick<ChargeRow, "userId" | "purpose" | "amount" | "description">,
): Promise<string> {
    if (!transaction.partners.payments) throw new ApiError("payments_unavailable");

    const now = transaction.clock.now();
    const rows = await transaction.db
        .insert(charges)
        .values({
            ...values,
            reference: `SD${randomBytes(7).toString("hex").toUpperCase()}`,
            status: "initiated",
            createdAt: now,
            updatedAt: now,
            nextPollAt: addMilliseconds(now, FIRST_POLL_DELAY_SECONDS * SECOND_MS),
        })
        .returning({ id: charges.id, userId: charges.userId });
    const job = getOnlyRow(rows);
    await enqueueJob(transaction, chargePollQueue, job, { delaySeconds: FIRST_POLL_DELAY_SECONDS });
    return job.id;
}

/** Records that collected money is owed back, and queues the refund. Needs the user's row lock. */
export async function requestRefund(transaction: Context, chargeId: string): Promise<void> {
    const now = transaction.clock.now();
    const [job] = await transaction.db
        .update(charges)
        .set({ status: "refund_pending", updatedAt: now, nextPollAt: now })
        .where(and(eq(charges.id, chargeId), inArray(charges.status, ["paid", "failed"])))
        .returning({ id: charges.id, userId: charges.userId });
    if (job) await enqueueJob(transaction, chargePollQueue, job);
}

export async function getChargeRow({ db }: Context, chargeId: string): Promise<ChargeRow> {
    const [row] = await db.select().from(charges).where(eq(charges.id, chargeId));
    if (!row) throw new ApiError("not_found");
    return row;
}

export function describeCharge(row: ChargeRow): Charge {
    return {
        id: row.id,
        reference: row.reference,
        amount: row.amount,
        status: row.status,
        failureReason: row.failureReason,
        checkoutUrl: isChargeOpen(row) ? row.checkoutUrl : null,
        createdAt: row.createdAt.toISOString(),
        updatedAt: row.updatedAt.toISOString(),
    };
}

export function describeOpenCharge({
    status,
    description,
    reference,
    amount,
}: ChargeRow): OpenItem {
    return {
        kind: status === "refund_pending" ? "refund" : "payment",
        title: description,
        reference,
        amount,
    };
}

export async function listOpenCharges({ db }: Context, userId: string): Promise<OpenItem[]> {
    const rows = await db
        .select()
        .from(charges)
        .where(
            and(
                eq(charges.userId, userId),
                inArray(charges.status, ["initiated", "pending", "refund_pending"]),
            ),
        )
        .orderBy(charges.createdAt);
    return rows.map(describeOpenCharge);
}
