import { isChargeOpen } from "@seedhi/core/api/payments";
import { addMilliseconds, HOUR_MS } from "@seedhi/core/rules/calendar";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { PartnerCharge } from "../../partners/payments";
import { runInTransaction } from "../../platform/database";
import { publishEvent } from "../../platform/events";
import { getUserForUpdate } from "../profile/users";
import { chargeFailed, chargePaid, chargeRefunded } from "./events";
import { getChargeRow, requestRefund } from "./service";
import { charges, type ChargeRow } from "./tables";

/** A bank can confirm a debit after reporting a failure, so a failed charge is polled once more. */
export const FAILURE_RECHECK_DELAY_MS = 48 * HOUR_MS;

const SETTLEMENT_EVENTS = { paid: chargePaid, failed: chargeFailed, refunded: chargeRefunded };

async function settleCharge(
    transaction: Context,
    { id: chargeId, userId, purpose, amount }: ChargeRow,
    status: keyof typeof SETTLEMENT_EVENTS,
    failureReason?: ChargeRow["failureReason"],
): Promise<void> {
    const now = transaction.clock.now();
    const nextPollAt = status === "failed" ? addMilliseconds(now, FAILURE_RECHECK_DELAY_MS) : null;
    await transaction.db
        .update(charges)
        .set({ status, failureReason, nextPollAt, updatedAt: now })
        .where(eq(charges.id, chargeId));
    await publishEvent(transaction, SETTLEMENT_EVENTS[status], {
        chargeId,
        userId,
        purpose,
        amount,
    });
}

/** The state machine of a charge. A repeated or outdated `partnerStatus` changes nothing. */
export function applyPartnerStatus(
    context: Context,
    { id, userId }: ChargeRow,
    partnerStatus: PartnerCharge["status"],
): Promise<void> {
    if (partnerStatus === "created" || partnerStatus === "processing") return Promise.resolve();

    return runInTransaction(context, async (transaction) => {
        // Not `getActiveUserForUpdate`: the payments of a locked account still settle.
        await getUserForUpdate(transaction, userId);
        const charge = await getChargeRow(transaction, id);

        switch (partnerStatus) {
            case "paid":
                if (isChargeOpen(charge)) await settleCharge(transaction, charge, "paid");
                // The user was told that this payment failed, and may have paid again.
                else if (charge.status === "failed") await requestRefund(transaction, id);
                break;
            case "declined":
            case "expired":
                if (isChargeOpen(charge))
                    await settleCharge(transaction, charge, "failed", partnerStatus);
                break;
            case "refunded":
                if (charge.status !== "refunded")
                    await settleCharge(transaction, charge, "refunded");
                break;
        }
    });
}
