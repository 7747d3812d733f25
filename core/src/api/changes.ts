import * as z from "zod";
import { adverseStatusSchema, bureauSchema, factorSchema } from "./creditReport";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, idParamsSchema, instantSchema, moneySchema } from "./fields";
import { accountSummarySchema } from "./score";

/** In order of significance. Each code has its sentences in the `changes` namespace. */
export const CHANGE_CODES = [
    "status_added",
    "payment_late",
    "overdue_rose",
    "status_cleared",
    "payment_caught_up",
    "overdue_fell",
    "late_mark_removed",
    "utilisation_rose",
    "utilisation_fell",
    "card_balance_rose",
    "card_balance_fell",
    "limit_fell",
    "limit_rose",
    "account_opened",
    "account_reopened",
    "account_closed",
    "account_removed",
    "enquiry_added",
    "enquiry_count_changed",
    "enquiry_aged_out",
    "enquiry_removed",
    "loan_balance_rose",
    "loan_balance_fell",
    "limit_reported",
    "limit_unreported",
] as const;

export const enquirySummarySchema = z.object({
    lenderName: z.string().nullable(),
    enquiredOn: calendarDateSchema,
    /** The first day outside the six-month window. */
    leavesOn: calendarDateSchema,
});
export type EnquirySummary = z.output<typeof enquirySummarySchema>;

/** A change has a direction and no points: bureaus do not publish their weights. */
const reportChangeSchema = z.object({
    code: z.enum(CHANGE_CODES),
    factor: factorSchema,
    effect: z.enum(["hurts", "helps", "neutral"]),
    account: accountSummarySchema.optional(),
    enquiry: enquirySummarySchema.optional(),
    /** The placeholders of the code's sentences. */
    values: z
        .object({
            fromAmount: moneySchema,
            toAmount: moneySchema,
            difference: moneySchema,
            from: z.int(),
            to: z.int(),
            month: z.string(),
            daysPastDue: z.int(),
            status: adverseStatusSchema,
        })
        .partial(),
});
export type ReportChange = z.output<typeof reportChangeSchema>;

const comparedReportSchema = z.object({ score: z.int().nullable(), fetchedAt: instantSchema });

const snapshotChangesSchema = z.object({
    bureau: bureauSchema,
    current: comparedReportSchema,
    /** Null for a bureau's first report. */
    previous: comparedReportSchema.nullable(),
    /** True when the score moved and no change points in the same direction. */
    isUnexplained: z.boolean(),
    changes: z.array(reportChangeSchema),
});
export type SnapshotChanges = z.output<typeof snapshotChangesSchema>;

export const getChangesEndpoint = defineEndpoint({
    method: "GET",
    path: "/score/snapshots/:id/changes",
    summary: "Compare a report with the same bureau's previous one",
    access: "user",
    params: idParamsSchema,
    response: snapshotChangesSchema,
});
