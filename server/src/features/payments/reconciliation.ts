import { ApiError } from "@seedhi/core/api/errors";
import { isChargeOpen, type Charge } from "@seedhi/core/api/payments";
import { addMilliseconds, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { and, eq, lte } from "drizzle-orm";
import type { Context } from "../../context";
import type { PartnerCharge } from "../../partners/payments";
import { enqueueJob } from "../../platform/jobs";
import { PartnerError } from "../../platform/partnerHttp";
import { chargePollQueue, describeCharge, getChargeRow } from "./service";
import { applyPartnerStatus, FAILURE_RECHECK_DELAY_MS } from "./settlement";
import { charges, type ChargeRow } from "./tables";

const CHECKOUT_LIFETIME_MS = 15 * MINUTE_MS;

/** Makes the call that the charge's status requires: create, read or refund. */
async function fetchPartnerCharge(
    { db, partners }: Context,
    charge: ChargeRow,
): Promise<PartnerCharge> {
    const gateway = partners.payments;
    if (!gateway) throw new PartnerError("PAYMENTS_URL is not set");
    if (charge.status === "refund_pending") return gateway.refundCharge(charge.id);
    if (charge.checkoutUrl !== null || !isChargeOpen(charge)) return gateway.getCharge(charge.id);

    const matchesCharge = eq(charges.id, charge.id);
    await db
        .update(charges)
        .set({ status: "pending" })
        .where(and(matchesCharge, eq(charges.status, "initiated")));
    const expiresAt = addMilliseconds(charge.createdAt, CHECKOUT_LIFETIME_MS);
    const reply = await gateway.createCharge({ ...charge, expiresAt });
    if (reply.checkoutUrl)
        await db.update(charges).set({ checkoutUrl: reply.checkoutUrl }).where(matchesCharge);
    return reply;
}

async function stopPollingIfRechecked({ db, clock }: Context, chargeId: string): Promise<void> {
    const failedBefore = addMilliseconds(clock.now(), -FAILURE_RECHECK_DELAY_MS);
    await db
        .update(charges)
        .set({ nextPollAt: null })
        .where(
            and(
                eq(charges.id, chargeId),
                eq(charges.status, "failed"),
                lte(charges.updatedAt, failedBefore),
            ),
        );
}

/** Brings a charge in line with the partner. Throws `PartnerError` when the partner fails. */
export async function pollCharge(context: Context, chargeId: string): Promise<void> {
    const charge = await getChargeRow(context, chargeId);
    if (charge.status === "paid" || charge.status === "refunded") return;

    const reply = await fetchPartnerCharge(context, charge);
    if (reply.status === "paid" && reply.amount !== charge.amount) {
        context.log.error(
            { chargeId, expectedAmount: charge.amount, collectedAmount: reply.amount },
            "Payment partner collected a different amount",
        );
        // Failing the charge first turns the payment into a refund instead of a purchase.
        await applyPartnerStatus(context, charge, "declined");
    }
    await applyPartnerStatus(context, charge, reply.status);
    if (charge.status === "failed") await stopPollingIfRechecked(context, chargeId);
}

/**
 * Returns the user's charge, after polling the partner if it is open. The first call obtains
 * `checkoutUrl`, which stays null if the partner fails. Never call it inside a transaction.
 */
export async function refreshCharge(
    context: Context,
    userId: string,
    chargeId: string,
): Promise<Charge> {
    const charge = await getChargeRow(context, chargeId);
    if (charge.userId !== userId) throw new ApiError("not_found");
    if (!isChargeOpen(charge)) return describeCharge(charge);

    try {
        await pollCharge(context, chargeId);
    } catch (err) {
        if (!(err instanceof PartnerError)) throw err;
        context.log.warn({ err, chargeId }, "Charge stays pending after a partner error");
    }
    return describeCharge(await getChargeRow(context, chargeId));
}

/** Applies a verified webhook event. One with a wrong amount only triggers a poll. */
export async function receiveChargeEvent(context: Context, event: PartnerCharge): Promise<void> {
    const charge = await getChargeRow(context, event.id);
    if (event.amount === charge.amount) return applyPartnerStatus(context, charge, event.status);

    context.log.error(
        { chargeId: charge.id, expectedAmount: charge.amount, eventAmount: event.amount },
        "Ignored a payment event with a different amount",
    );
    await enqueueJob(context, chargePollQueue, { id: charge.id, userId: charge.userId });
}
