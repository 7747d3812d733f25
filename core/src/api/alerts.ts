import * as z from "zod";
import { bureauSchema, creditAccountSchema, creditEnquirySchema } from "./creditReport";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    emptyResponseSchema,
    idParamsSchema,
    instantSchema,
    moneySchema,
} from "./fields";

export const alertsErrorStatuses = {} as const;

function defineAlertContent<Kind extends string, Values extends z.ZodRawShape>(
    kind: Kind,
    values: Values,
) {
    return z.object({ kind: z.literal(kind), values: z.object(values) });
}

const accountValues = {
    bureau: bureauSchema,
    ...creditAccountSchema.pick({ lenderName: true, type: true, numberSuffix: true }).shape,
};

/** An alert is stored as a kind and values, so that it reads in any language. */
const alertContentSchema = z.discriminatedUnion("kind", [
    defineAlertContent("new_score", {
        bureau: bureauSchema,
        score: z.int(),
        change: z.int().nullable(),
    }),
    defineAlertContent("new_account", accountValues),
    defineAlertContent("new_enquiry", {
        bureau: bureauSchema,
        ...creditEnquirySchema.pick({ lenderName: true, enquiredOn: true }).shape,
    }),
    defineAlertContent("late_payment", accountValues),
    defineAlertContent("consent_expiring", { expiresAt: instantSchema }),
    defineAlertContent("dispute_overdue", {
        bureau: bureauSchema,
        lenderName: z.string().nullable(),
    }),
    defineAlertContent("subscription_ending", { periodEnd: calendarDateSchema }),
    defineAlertContent("subscription_past_due", { accessEnd: calendarDateSchema }),
    defineAlertContent("application_update", {
        productName: z.string(),
        status: z.enum(["under_review", "approved", "rejected", "disbursed"]),
    }),
    defineAlertContent("expert_reply", { productName: z.string() }),
    defineAlertContent("firm_offer", { productName: z.string() }),
    defineAlertContent("refund", { amount: moneySchema }),
]);
export type AlertContent = z.output<typeof alertContentSchema>;

const alertSchema = z.object({
    id: z.string(),
    content: alertContentSchema,
    /** The id of the snapshot, dispute or application that the alert opens. */
    subjectId: z.string().nullable(),
    isRead: z.boolean(),
    dueAt: instantSchema,
});
export type Alert = z.output<typeof alertSchema>;

/** The kinds that are created ahead of their time. */
export const scheduledKindSchema = z.enum([
    "consent_expiring",
    "dispute_overdue",
    "subscription_ending",
    "subscription_past_due",
]);
export type ScheduledKind = z.output<typeof scheduledKindSchema>;

const alertSummarySchema = z.object({
    unreadCount: z.int(),
    /** Alerts that are not yet due, soonest first. The app schedules local notifications for them. */
    upcoming: z.array(z.object({ kind: scheduledKindSchema, dueAt: instantSchema })),
});
export type AlertSummary = z.output<typeof alertSummarySchema>;

export const listAlertsEndpoint = defineEndpoint({
    method: "GET",
    path: "/alerts",
    summary: "List the user's alerts, newest first",
    access: "user",
    response: z.object({ alerts: z.array(alertSchema) }),
});

export const getAlertSummaryEndpoint = defineEndpoint({
    method: "GET",
    path: "/alerts/summary",
    summary: "Count the unread alerts and list the times of upcoming ones",
    access: "user",
    response: alertSummarySchema,
});

export const markAlertReadEndpoint = defineEndpoint({
    method: "POST",
    path: "/alerts/:id/read",
    summary: "Mark one alert as read",
    access: "user",
    params: idParamsSchema,
    response: emptyResponseSchema,
});

export const markAllAlertsReadEndpoint = defineEndpoint({
    method: "POST",
    path: "/alerts/read",
    summary: "Mark every alert as read",
    access: "user",
    response: emptyResponseSchema,
});
