import { amountField, defineTextField } from "@seedhi/core/api/fields";
import { catalogueIdSchema } from "@seedhi/core/api/lenders";
import { collapseWhitespace } from "@seedhi/core/rules/input/text";
import * as z from "zod";

const MAX_LIST_LENGTH = 200;

// A spend profile has no transactions, so a limit for each one is read as the stricter monthly one.
const MONTHS_IN_CYCLE = { "per-txn": 1, statement: 1, monthly: 1, quarterly: 3, annual: 12 };

/** Rupees as a number or as typed text, decoded to paise. */
export const rupeesField = z
    .union([z.number(), z.string()], "expected an amount in rupees")
    .transform(String)
    .pipe(amountField);

/** Decodes to a number of months. */
export const cycleField = z
    .enum(["per-txn", "statement", "monthly", "quarterly", "annual"])
    .transform((cycle) => MONTHS_IN_CYCLE[cycle]);

export const quantityField = z.number().min(0).max(1e9);
export const percentField = z.number().min(0).max(100);
export const limitField = z.union(
    [quantityField, z.literal("unlimited")],
    'expected a number or "unlimited"',
);
export const nameField = defineTextField(200).transform(collapseWhitespace);
export const idField = z
    .string()
    .refine(
        (id) => catalogueIdSchema.safeParse(id).success,
        "expected up to 100 lower-case letters, digits and hyphens",
    );
export const proseField = defineTextField(5000);
export const dateField = z.iso.date("expected a date as YYYY-MM-DD");
export const webUrlField = z.url({ protocol: /^https?$/, normalize: true }).max(2000);

export function defineListField<Item extends z.ZodType>(item: Item) {
    return z.array(item).max(MAX_LIST_LENGTH);
}

/** A list that may be absent, or be a key with no value. */
export function defineOptionalListField<Item extends z.ZodType>(item: Item) {
    return defineListField(item)
        .nullish()
        .transform((items) => items ?? []);
}
