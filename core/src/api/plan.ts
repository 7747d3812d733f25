import * as z from "zod";
import { PAISE_PER_RUPEE } from "../rules/money";
import { defineEndpoint } from "./endpoint";
import { amountField, emptyResponseSchema, instantSchema, moneySchema } from "./fields";
import { pointRangeSchema } from "./insights";
import { accountSummarySchema } from "./score";

const MIN_MONTHLY_BUDGET = PAISE_PER_RUPEE;

const planStepSchema = z.object({
    kind: z.enum(["overdue", "pay_down"]),
    account: accountSummarySchema,
    amount: moneySchema,
    needsConfirmation: z.boolean(),
});
export type PlanStep = z.output<typeof planStepSchema>;

const scheduledStepSchema = planStepSchema.extend({
    amountThisMonth: moneySchema,
    /** The month in which the step is paid in full. The current month is 1. */
    finalMonth: z.int(),
});
export type ScheduledStep = z.output<typeof scheduledStepSchema>;

const planScheduleSchema = z.object({
    /** In payment order. */
    steps: z.array(scheduledStepSchema),
    totalAmount: moneySchema,
    amountThisMonth: moneySchema,
    monthCount: z.int(),
    /** The simulator's range for all the card payments. Null without a score or such a payment. */
    estimate: pointRangeSchema.nullable(),
});
export type PlanSchedule = z.output<typeof planScheduleSchema>;

const planSchema = planScheduleSchema.extend({
    /** The latest report of the plan's bureau, from which the remaining steps derive. */
    snapshotId: z.string(),
    monthlyBudget: moneySchema,
    startedAt: instantSchema,
    /** The total of the steps on the day that the plan started. */
    initialAmount: moneySchema,
    /** The initial steps that the latest report shows as done. */
    completedSteps: z.array(planStepSchema),
});
export type Plan = z.output<typeof planSchema>;

const planResponseSchema = z.object({ plan: planSchema.nullable() });

export const planBudgetSchema = z.object({
    monthlyBudget: amountField.refine((amount) => amount >= MIN_MONTHLY_BUDGET, "budget_too_small"),
});

export const getPlanEndpoint = defineEndpoint({
    method: "GET",
    path: "/plan",
    summary: "Read the payment plan as of the latest report",
    access: "user",
    response: planResponseSchema,
});

export const savePlanEndpoint = defineEndpoint({
    method: "PUT",
    path: "/plan",
    summary: "Start a payment plan from a report, or change only the budget of an existing plan",
    access: "user",
    body: planBudgetSchema.extend({ snapshotId: z.uuid() }),
    response: planResponseSchema,
});

export const deletePlanEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/plan",
    summary: "End the payment plan",
    access: "user",
    response: emptyResponseSchema,
});
