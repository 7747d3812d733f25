import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, moneySchema } from "./fields";
import { chargeSchema } from "./payments";

export const subscriptionErrorStatuses = {
    subscription_required: 403,
    subscription_already_active: 409,
    credit_report_required: 409,
} as const;

const subscriptionPlanSchema = z.enum(["health_report"]);
export type SubscriptionPlan = z.output<typeof subscriptionPlanSchema>;

const subscriptionSchema = z.object({
    /** `none` means that the user has never paid. */
    status: z.enum(["none", "active", "past_due", "cancelled", "expired"]),
    /** The last day that is paid for. */
    periodEnd: calendarDateSchema.nullable(),
    /** The reference of the payment for the current period. */
    externalId: z.string().nullable(),
    hasAccess: z.boolean(),
    canPurchase: z.boolean(),
    /** For 30 days, with GST. Null when the plan is not on sale. */
    price: moneySchema.nullable(),
    /** The charge of the latest purchase, whatever its result. */
    charge: chargeSchema.nullable(),
});
export type Subscription = z.output<typeof subscriptionSchema>;
export type SubscriptionStatus = Subscription["status"];

export const getSubscriptionEndpoint = defineEndpoint({
    method: "GET",
    path: "/subscription",
    summary: "Read the Health Report subscription and its price",
    access: "user",
    response: subscriptionSchema,
});

export const purchaseSubscriptionEndpoint = defineEndpoint({
    method: "POST",
    path: "/subscription/purchase",
    summary: "Start a purchase or renewal. The period begins once its charge is paid",
    access: "user",
    idempotent: true,
    body: z.object({ plan: subscriptionPlanSchema }),
    response: subscriptionSchema,
});

export const cancelSubscriptionEndpoint = defineEndpoint({
    method: "POST",
    path: "/subscription/cancel",
    summary: "Cancel. Access lasts to the end of the paid period",
    access: "user",
    response: subscriptionSchema,
});

export const restoreSubscriptionEndpoint = defineEndpoint({
    method: "POST",
    path: "/subscription/restore",
    summary: "Read the subscription, after asking the payment partner about an open purchase",
    access: "user",
    response: subscriptionSchema,
});
