import * as z from "zod";
import { bureauSchema, creditAccountSchema, creditEnquirySchema } from "./creditReport";
import { accountStatusSchema } from "./disputes";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, moneySchema } from "./fields";
import { accountSummarySchema } from "./score";

/** `code` is a key of the `disputeTips` namespace. The other fields fill its placeholders. */
const disputeTipSchema = z.object({
    code: z.enum([
        "closed_with_balance",
        "duplicate",
        "status_mismatch",
        "legal_action",
        "written_off",
        "settled",
        "overdue",
        "late_payment",
        "missing_limit",
        "stale",
        "shared_liability",
    ]),
    amount: moneySchema.optional(),
    month: z.string().optional(),
});
export type DisputeTip = z.output<typeof disputeTipSchema>;

const reportTotalsSchema = z.object({
    bureau: bureauSchema,
    reportDate: calendarDateSchema,
    score: z.int().nullable(),
    accountCount: z.int(),
    openAccountCount: z.int(),
    balance: moneySchema,
    overdueAmount: moneySchema,
    enquiries6m: z.int(),
});
export type ReportTotals = z.output<typeof reportTotalsSchema>;

/** Null when the bureau does not list the account. */
const listingSchema = z.object({ status: accountStatusSchema, balance: moneySchema }).nullable();

const bureauComparisonSchema = z.object({
    otherTotals: reportTotalsSchema,
    /** The accounts of both reports. Those whose status differs come first. */
    accounts: z.array(
        accountSummarySchema.extend({ listing: listingSchema, otherListing: listingSchema }),
    ),
});
export type BureauComparison = z.output<typeof bureauComparisonSchema>;
export type ComparedAccount = BureauComparison["accounts"][number];

const detailedAccountSchema = creditAccountSchema.extend({
    status: accountStatusSchema,
    tips: z.array(disputeTipSchema),
});
export type DetailedAccount = z.output<typeof detailedAccountSchema>;

const healthReportSchema = z.object({
    totals: reportTotalsSchema,
    /** Open accounts first, then by overdue amount and balance. */
    accounts: z.array(detailedAccountSchema),
    /** Newest first. */
    enquiries: z.array(creditEnquirySchema),
    /** Null when no other bureau has a report. */
    comparison: bureauComparisonSchema.nullable(),
});
export type HealthReport = z.output<typeof healthReportSchema>;

export const getHealthReportEndpoint = defineEndpoint({
    method: "GET",
    path: "/health-report",
    summary: "Read the paid report of a bureau, by default the leading one. Subscribers only",
    access: "user",
    query: z.object({ bureau: bureauSchema.optional() }),
    response: healthReportSchema,
});
