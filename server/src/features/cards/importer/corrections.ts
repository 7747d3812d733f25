import { join } from "node:path";
import { audienceSchema } from "@seedhi/core/api/cards";
import { SPEND_CATEGORIES, spendCategorySchema } from "@seedhi/core/api/cardSpend";
import * as z from "zod";
import { serverDirectory } from "../../../paths";
import {
    defineListField,
    defineOptionalListField,
    nameField,
    percentField,
    proseField,
    quantityField,
    rupeesField,
} from "./sourceFields";
import { sourceRuleSchema } from "./sourceSchema";

export const DEFAULT_CORRECTIONS_PATH = join(serverDirectory, "data", "card-corrections.yaml");

const categoriesField = defineListField(spendCategorySchema);

function defineMapField<Value extends z.ZodType>(value: Value) {
    return z
        .record(z.string(), value)
        .nullish()
        .transform((record) => new Map(Object.entries<z.output<Value>>(record ?? {})));
}

/** The data set's own rule fields, plus what they cannot express. See docs/card-import.md. */
const correctedRuleSchema = sourceRuleSchema.extend({
    covers: z
        .union([categoriesField, z.literal("all").transform(() => SPEND_CATEGORIES)])
        .optional(),
    at_merchants: defineListField(nameField).optional(),
    paid_by: z.enum(["card", "upi", "both"]).optional(),
    counted: z.literal(false).optional(),
    rate_pct: percentField.optional(),
    above_spend_inr: rupeesField.optional(),
    cap_group: nameField.optional(),
    past_cap: z.literal("base").optional(),
});
export type CorrectedRule = z.output<typeof correctedRuleSchema>;

const milestoneCorrectionSchema = z.strictObject({
    counted: z.literal(false).optional(),
    spend_inr: rupeesField.optional(),
    months: z.int().min(1).max(12).optional(),
    covers: categoriesField.optional(),
    units: quantityField.optional(),
    value_inr: rupeesField.optional(),
    recurrence: z.enum(["once", "renewal"]).optional(),
});
export type MilestoneCorrection = z.output<typeof milestoneCorrectionSchema>;

const cardCorrectionSchema = z.strictObject({
    audience: audienceSchema.optional(),
    secured: z.literal(true).optional(),
    min_deposit_inr: rupeesField.optional(),
    joining_fee_inr: rupeesField.optional(),
    annual_fee_inr: rupeesField.optional(),
    waiver_spend_inr: rupeesField.optional(),
    redemption_brand: nameField.optional(),
    excludes: defineOptionalListField(spendCategorySchema),
    base: correctedRuleSchema.partial().optional(),
    rules: defineMapField(correctedRuleSchema.partial()),
    added_rules: defineOptionalListField(correctedRuleSchema),
    milestones: defineMapField(milestoneCorrectionSchema),
    welcome: milestoneCorrectionSchema.optional(),
    note: proseField.optional(),
});
export type CardCorrection = z.output<typeof cardCorrectionSchema>;

export const EMPTY_CORRECTION = cardCorrectionSchema.parse({});

export const correctionsSchema = z.strictObject({
    assumed_exclusions: categoriesField,
    merchants: defineMapField(
        z.strictObject({ name: nameField, category: spendCategorySchema.optional() }),
    ),
    cards: defineMapField(cardCorrectionSchema),
});
export type Corrections = z.output<typeof correctionsSchema>;

/** What the conversion of one card needs besides its file. */
export interface Conversion {
    corrections: Corrections;
    correction: CardCorrection;
    addWarning: (message: string) => void;
}
