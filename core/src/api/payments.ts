import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { idParamsSchema, instantSchema, moneySchema } from "./fields";

export const paymentsErrorStatuses = {
    payments_unavailable: 409,
    checkout_unavailable: 409,
} as const;

/** The payment page redirects here. The redirect only closes the page and carries no result. */
export const PAYMENT_RETURN_URL = "seedhi://payment-return";

/** One attempt to collect money from a user through the payment partner. */
export const chargeSchema = z.object({
    id: z.uuid(),
    /** Shown on receipts and known to the payment partner. */
    reference: z.string(),
    amount: moneySchema,
    status: z.enum(["initiated", "pending", "paid", "failed", "refund_pending", "refunded"]),
    failureReason: z.enum(["declined", "expired"]).nullable(),
    /** Null unless the charge is open and the partner has answered. */
    checkoutUrl: z.string().nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
});
export type Charge = z.output<typeof chargeSchema>;
export type ChargeStatus = Charge["status"];

/** An open charge has no result yet, so the user may still pay it. */
export function isChargeOpen({ status }: { status: ChargeStatus }): boolean {
    return status === "initiated" || status === "pending";
}

export const pageQuerySchema = z.object({
    /** The `nextCursor` of the previous page. */
    cursor: z.uuid().optional(),
});

export function definePageSchema<Item extends z.ZodType>(itemSchema: Item) {
    return z.object({ items: z.array(itemSchema), nextCursor: z.uuid().nullable() });
}

export const getAvailabilityEndpoint = defineEndpoint({
    method: "GET",
    path: "/money/availability",
    summary: "Tell which money features have their partners configured",
    access: "public",
    response: z.object({ payments: z.boolean(), bills: z.boolean(), invest: z.boolean() }),
});

export const refreshChargeEndpoint = defineEndpoint({
    method: "POST",
    path: "/charges/:id/refresh",
    summary: "Get a charge, after asking the payment partner about it if it is open",
    access: "user",
    params: idParamsSchema,
    response: chargeSchema,
});
