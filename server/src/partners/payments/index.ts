import { ApiError } from "@seedhi/core/api/errors";
import { moneySchema } from "@seedhi/core/api/fields";
import { PAYMENT_RETURN_URL } from "@seedhi/core/api/payments";
import { formatDecimalRupees, type Paise } from "@seedhi/core/rules/money";
import { Webhook, WebhookVerificationError } from "standardwebhooks";
import * as z from "zod";
import { requiredSetting, secureUrlSetting } from "../../platform/settings";
import { createJsonClient } from "../jsonClient";

const partnerChargeSchema = z.object({
    id: z.uuid(),
    status: z.enum(["created", "processing", "paid", "declined", "expired", "refunded"]),
    amount: moneySchema,
    checkoutUrl: z.url({ protocol: /^https?$/ }).optional(),
});
export type PartnerCharge = z.output<typeof partnerChargeSchema>;

const eventSchema = z.object({ type: z.literal("charge.updated"), data: partnerChargeSchema });

interface ChargeRequest {
    id: string;
    reference: string;
    amount: Paise;
    description: string;
    expiresAt: Date;
}

/** Every call is idempotent on the charge id and resolves to the charge's current state. */
export interface PaymentGateway {
    createCharge(request: ChargeRequest): Promise<PartnerCharge>;
    getCharge(chargeId: string): Promise<PartnerCharge>;
    /** Refunds in full. The status stays `paid` until the refund completes. */
    refundCharge(chargeId: string): Promise<PartnerCharge>;
    /** Verifies a webhook request. Throws `ApiError` for a bad signature or body. */
    readEvent(body: Buffer, headers: Record<string, string>): PartnerCharge;
}

export const paymentsSchema = z.object({
    PAYMENTS_URL: secureUrlSetting,
    PAYMENTS_API_KEY: requiredSetting,
    PAYMENTS_WEBHOOK_SECRET: requiredSetting.regex(
        /^whsec_[A-Za-z0-9+/]{32,}={0,2}$/,
        "must be whsec_ followed by at least 24 random bytes in base64",
    ),
});
export const paymentsSettings = paymentsSchema.partial().shape;

/** Adapter for the protocol in docs/payment-protocols.md. Null when it is not configured. */
export function createPaymentGateway(config: Record<string, unknown>): PaymentGateway | null {
    const settings = paymentsSchema.safeParse(config).data;
    if (!settings) return null;
    const sendRequest = createJsonClient(
        "payments",
        settings.PAYMENTS_URL,
        settings.PAYMENTS_API_KEY,
    );
    const webhook = new Webhook(settings.PAYMENTS_WEBHOOK_SECRET);

    return {
        createCharge: ({ id, reference, amount, description, expiresAt }) =>
            sendRequest("PUT", `/charges/${id}`, partnerChargeSchema, {
                reference,
                amount: formatDecimalRupees(amount),
                description,
                expiresAt,
                returnUrl: PAYMENT_RETURN_URL,
            }),
        getCharge: (chargeId) => sendRequest("GET", `/charges/${chargeId}`, partnerChargeSchema),
        refundCharge: (chargeId) =>
            sendRequest("PUT", `/charges/${chargeId}/refund`, partnerChargeSchema, {}),
        readEvent(body, headers) {
            try {
                return eventSchema.parse(webhook.verify(body, headers)).data;
            } catch (error) {
                throw new ApiError(
                    error instanceof WebhookVerificationError
                        ? "unauthenticated"
                        : "malformed_request",
                );
            }
        },
    };
}
