import { randomUUID } from "node:crypto";
import type { PartnerCharge } from "@seedhi/server/partners/payments/index";
import { Webhook } from "standardwebhooks";
import * as z from "zod";
import type { StandInEnvironment } from "../standIn";

const EVENT_TIMEOUT_MS = 10_000;

export const WEBHOOK_SECRET = `whsec_${Buffer.from("stand-in-payments-webhook-secret").toString("base64")}`;

export const chargeRequestSchema = z.object({
    reference: z.string(),
    amount: z.string().regex(/^[1-9]\d*\.\d\d$/),
    description: z.string(),
    expiresAt: z.iso.datetime(),
    returnUrl: z.url(),
});

export interface StoredCharge extends z.output<typeof chargeRequestSchema> {
    id: string;
    status: PartnerCharge["status"];
    checkoutUrl: string;
}

export function openChargeStore({ openStore }: Pick<StandInEnvironment, "openStore">) {
    return openStore<StoredCharge>("charges");
}

/** Expires the charge if its page was not used in time. An unknown id throws a 404. */
export function getCharge(environment: StandInEnvironment, chargeId: string): StoredCharge {
    const charge = openChargeStore(environment).get(chargeId);
    if (!charge) throw Object.assign(new Error(`Unknown charge ${chargeId}`), { statusCode: 404 });
    if (charge.status === "created" && new Date(charge.expiresAt) <= environment.clock.now())
        charge.status = "expired";
    return charge;
}

/** Sends one signed event, with no retry. Returns the HTTP status, or null without a response. */
export async function sendChargeEvent(
    { apiUrl }: StandInEnvironment,
    { id, status, amount }: StoredCharge,
): Promise<number | null> {
    const eventId = randomUUID();
    // The verifier compares the timestamp with the system time, not with a test clock.
    const sentAt = new Date();
    const body = JSON.stringify({ type: "charge.updated", data: { id, status, amount } });
    const response = await fetch(`${apiUrl}/webhooks/payments`, {
        method: "POST",
        headers: {
            "content-type": "application/json",
            "webhook-id": eventId,
            "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
            "webhook-signature": new Webhook(WEBHOOK_SECRET).sign(eventId, sentAt, body),
        },
        body,
        signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
    }).catch(() => null);
    await response?.body?.cancel();
    return response?.status ?? null;
}
