import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { instantSchema, positiveAmountField } from "./fields";
import { pointRangeSchema } from "./insights";

const simulatedActionSchema = z.discriminatedUnion("action", [
    z.object({
        action: z.literal("pay_down"),
        amount: positiveAmountField,
        /** Omit it to split the amount across the user's cards, the fullest first. */
        accountKey: z
            .string()
            .regex(/^[\w-]{1,40}$/)
            .optional(),
    }),
    z.object({ action: z.literal("open_card") }),
    z.object({ action: z.literal("take_loan"), amount: positiveAmountField }),
    z.object({ action: z.literal("miss_payment") }),
    z.object({ action: z.literal("close_oldest_card") }),
]);
export type SimulatedAction = z.output<typeof simulatedActionSchema>;
export type ActionName = SimulatedAction["action"];

const simulatedActionsSchema = z
    .array(simulatedActionSchema)
    .min(1, "required")
    .max(simulatedActionSchema.options.length, "action_repeated")
    .refine(
        (actions) => new Set(actions.map(({ action }) => action)).size === actions.length,
        "action_repeated",
    );

const simulationEffectSchema = pointRangeSchema.extend({
    reason: z.enum([
        "pay_down_crosses_threshold",
        "pay_down",
        "card_enquiry",
        "loan_enquiry",
        "missed_payment",
        "closure",
        "closure_crosses_threshold",
    ]),
});
export type SimulationEffect = z.output<typeof simulationEffectSchema>;

const projectionSchema = z.object({
    baseScore: z.int(),
    projectedLow: z.int(),
    projectedHigh: z.int(),
    effects: z.array(simulationEffectSchema),
});
export type Projection = z.output<typeof projectionSchema>;

const simulationSchema = projectionSchema.extend({
    id: z.string(),
    snapshotId: z.string(),
    actions: z.array(simulatedActionSchema),
    createdAt: instantSchema,
});
export type Simulation = z.output<typeof simulationSchema>;

export const createSimulationEndpoint = defineEndpoint({
    method: "POST",
    path: "/simulations",
    summary: "Estimate the score range after one or more actions, and store the run",
    access: "user",
    body: z.object({
        /** Defaults to the leading bureau's latest report. */
        snapshotId: z.uuid().optional(),
        actions: simulatedActionsSchema,
    }),
    response: simulationSchema,
});

export const listSimulationsEndpoint = defineEndpoint({
    method: "GET",
    path: "/simulations",
    summary: "List the five latest stored runs, newest first",
    access: "user",
    response: z.object({ simulations: z.array(simulationSchema) }),
});
