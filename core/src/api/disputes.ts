import * as z from "zod";
import { adverseStatusSchema, bureauSchema, creditEnquirySchema } from "./creditReport";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, dateField, idParamsSchema, moneySchema } from "./fields";
import { accountSummarySchema } from "./score";

export const disputesErrorStatuses = { entry_not_in_report: 409, dispute_corrected: 409 } as const;

/** An account's most severe adverse status, or else whether it is open. */
export const accountStatusSchema = z.enum(["open", "closed", ...adverseStatusSchema.options]);
export type AccountStatus = z.output<typeof accountStatusSchema>;

const disputeReasonSchema = z.enum([
    "closed_with_balance",
    "duplicate",
    "status_mismatch",
    "account_not_mine",
    "enquiry_not_mine",
]);

/** What may be wrong with one entry. Disputes are free, so an account is only summarized. */
const claimSchema = z.discriminatedUnion("reason", [
    z.object({
        reason: z.literal("closed_with_balance"),
        account: accountSummarySchema,
        amount: moneySchema,
    }),
    z.object({ reason: z.literal("duplicate"), account: accountSummarySchema }),
    z.object({
        reason: z.literal("status_mismatch"),
        account: accountSummarySchema,
        status: accountStatusSchema,
        otherBureau: bureauSchema,
        otherStatus: accountStatusSchema,
    }),
    z.object({ reason: z.literal("account_not_mine"), account: accountSummarySchema }),
    z.object({
        reason: z.literal("enquiry_not_mine"),
        enquiry: creditEnquirySchema.pick({ key: true, lenderName: true, enquiredOn: true }),
    }),
]);
export type Claim = z.output<typeof claimSchema>;

const findingSchema = z.object({ bureau: bureauSchema, claim: claimSchema });
export type Finding = z.output<typeof findingSchema>;

const disputeClockSchema = z.object({
    filedOn: calendarDateSchema,
    dueOn: calendarDateSchema,
    /** Negative after `dueOn`. */
    remainingDays: z.int(),
    /** What the user is owed so far if the dispute is unresolved. */
    compensation: moneySchema,
});
export type DisputeClock = z.output<typeof disputeClockSchema>;

/**
 * - `answered`: the user says that the bureau replied.
 * - `dismissed`: the user says that the entry is correct.
 * - `corrected`: a later report no longer shows the error.
 */
const disputeOutcomeSchema = z.enum(["answered", "dismissed", "corrected"]);
export type DisputeOutcome = z.output<typeof disputeOutcomeSchema>;

const disputeSchema = findingSchema.extend({
    id: z.string(),
    status: z.enum(["draft", "filed", "overdue", ...disputeOutcomeSchema.options]),
    /** Set while the status is `filed` or `overdue`. */
    clock: disputeClockSchema.nullable(),
});
export type Dispute = z.output<typeof disputeSchema>;

export const listDisputesEndpoint = defineEndpoint({
    method: "GET",
    path: "/disputes",
    summary: "List the user's disputes, and the possible errors that have none yet",
    access: "user",
    response: z.object({ findings: z.array(findingSchema), disputes: z.array(disputeSchema) }),
});

const disputeTargetSchema = z.object({
    bureau: bureauSchema,
    reason: disputeReasonSchema,
    /** The key of an account or enquiry in the bureau's latest report. */
    entryKey: z.string().regex(/^[\w-]{1,64}$/),
});
export type DisputeTarget = z.output<typeof disputeTargetSchema>;

export const createDisputeEndpoint = defineEndpoint({
    method: "POST",
    path: "/disputes",
    summary: "Start tracking a dispute, or reopen the existing one. Nothing is sent to a bureau",
    access: "user",
    body: disputeTargetSchema,
    response: disputeSchema,
});

export const dismissFindingEndpoint = defineEndpoint({
    method: "POST",
    path: "/disputes/dismissals",
    summary: "Record that a flagged entry is correct",
    access: "user",
    body: disputeTargetSchema,
    response: disputeSchema,
});

export const recordFilingEndpoint = defineEndpoint({
    method: "PUT",
    path: "/disputes/:id/filing",
    summary: "Record the day on which the user filed, which starts the 30-day clock",
    access: "user",
    params: idParamsSchema,
    body: z.object({ filedOn: dateField }),
    response: disputeSchema,
});

export const setDisputeOutcomeEndpoint = defineEndpoint({
    method: "PUT",
    path: "/disputes/:id/outcome",
    summary: "Close a dispute, or reopen it with a null outcome",
    access: "user",
    params: idParamsSchema,
    body: z.object({ outcome: disputeOutcomeSchema.exclude(["corrected"]).nullable() }),
    response: disputeSchema,
});
