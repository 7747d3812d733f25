import * as z from "zod";
import { enquirySummarySchema } from "./changes";
import {
    adverseStatusSchema,
    bureauSchema,
    factorSchema,
    paymentMonthSchema,
} from "./creditReport";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, idParamsSchema, moneySchema } from "./fields";
import { accountSummarySchema } from "./score";

export const insightsErrorStatuses = {
    simulation_no_score: 409,
    simulation_no_card: 422,
    simulation_no_balance: 422,
    simulation_above_balance: 422,
    simulation_limit_reached: 429,
} as const;

/** What is already good. These follow every other insight. */
export const STRENGTH_CODES = [
    "always_on_time",
    "recently_on_time",
    "utilisation_low",
    "long_history",
    "few_enquiries",
    "varied_mix",
] as const;

/** In display order within a severity. Each code has its sentences in the `insights` namespace. */
export const INSIGHT_CODES = [
    "disowned_account",
    "legal_action",
    "overdue_above_balance",
    "overdue",
    "currently_late",
    "written_off",
    "guarantee_overdue",
    "debt_sold",
    "closed_with_balance",
    "over_limit",
    "utilisation_high",
    "utilisation_not_payable",
    "late_payments",
    "add_on_late",
    "adverse_mark",
    "restructured",
    "enquiries_clustered",
    "enquiries_unlisted",
    "card_high",
    "awaiting_score",
    "guarantee",
    "joint_account",
    "young_file",
    "no_open_account",
    "oldest_card",
    "thin_file",
    "limit_unreported",
    "unsecured_mix",
    ...STRENGTH_CODES,
] as const;

/** An estimated score change in points. */
export const pointRangeSchema = z.object({ low: z.int(), high: z.int() });
export type PointRange = z.output<typeof pointRangeSchema>;

const positionCardSchema = accountSummarySchema.extend({
    balance: moneySchema,
    creditLimit: moneySchema.nullable(),
    /** False when the debt is not the user's, or is no longer owed to this lender. */
    isPayable: z.boolean(),
    /** True when the report's figures may be wrong, duplicated or out of date. */
    needsConfirmation: z.boolean(),
});
export type PositionCard = z.output<typeof positionCardSchema>;

const cardPaymentSchema = z.object({ card: positionCardSchema, amount: moneySchema });
export type CardPayment = z.output<typeof cardPaymentSchema>;

const overdueDebtSchema = z.object({
    account: accountSummarySchema,
    overdueAmount: moneySchema,
    balance: moneySchema,
    needsConfirmation: z.boolean(),
    /** Why a plan must not pay this debt. Null when it is payable. */
    exclusion: z.enum(["disowned", "guarantor", "add_on", "unclear"]).nullable(),
});
export type OverdueDebt = z.output<typeof overdueDebtSchema>;

/** The part of a report that the simulator and the plan need in order to run on the device. */
const creditPositionSchema = z.object({
    score: z.int().nullable(),
    /** Open credit cards. */
    cards: z.array(positionCardSchema),
    /** The most urgent first. */
    overdueDebts: z.array(overdueDebtSchema),
});
export type CreditPosition = z.output<typeof creditPositionSchema>;

const insightSchema = z.object({
    /** Unique within a report. */
    id: z.string(),
    code: z.enum(INSIGHT_CODES),
    factor: factorSchema,
    severity: z.enum(["high", "med", "low"]),
    isStrength: z.boolean(),
    /** The placeholders of the code's sentences. */
    values: z
        .object({
            amount: moneySchema,
            balance: moneySchema,
            limit: moneySchema,
            percent: z.int(),
            count: z.int(),
            /** A calendar date or a `YYYY-MM` month. */
            date: z.string(),
            statuses: z.array(adverseStatusSchema),
        })
        .partial(),
    account: accountSummarySchema.optional(),
    /** The card payments that the next step asks for. They add up to `values.amount`. */
    payments: z.array(cardPaymentSchema).optional(),
    estimate: pointRangeSchema.optional(),
    lateMonths: z.array(paymentMonthSchema).optional(),
    enquiries: z.array(enquirySummarySchema).optional(),
    /** The lender's last update, set only when that is too old to rely on. */
    staleSince: calendarDateSchema.optional(),
});
export type Insight = z.output<typeof insightSchema>;

const snapshotInsightsSchema = z.object({
    bureau: bureauSchema,
    reportDate: calendarDateSchema,
    /** The most severe first. */
    insights: z.array(insightSchema),
    position: creditPositionSchema,
});
export type SnapshotInsights = z.output<typeof snapshotInsightsSchema>;

export const getInsightsEndpoint = defineEndpoint({
    method: "GET",
    path: "/score/snapshots/:id/insights",
    summary: "Read a report's insights, and the figures that the simulator and the plan use",
    access: "user",
    params: idParamsSchema,
    response: snapshotInsightsSchema,
});
