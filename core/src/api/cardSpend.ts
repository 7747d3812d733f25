import * as z from "zod";
import { convertRupeesToPaise, sumAmounts } from "../rules/money";
import { amountField, defineTextField } from "./fields";

const MAX_TOTAL_MONTHLY_SPEND = convertRupeesToPaise(1_00_00_000);
const MAX_MERCHANT_COUNT = 300;

export const spendCategorySchema = z.enum([
    "online",
    "groceries",
    "dining",
    "fuel",
    "travel",
    "utilities",
    "entertainment",
    "international",
    "rent",
    "insurance",
    "education",
    "government",
    "wallet-loads",
    "emi",
    "other",
]);
export type SpendCategory = z.output<typeof spendCategorySchema>;
export const SPEND_CATEGORIES = spendCategorySchema.options;

/** A credit card on UPI can pay only merchants in India. */
export const UPI_CATEGORIES: SpendCategory[] = spendCategorySchema.exclude([
    "international",
    "rent",
    "wallet-loads",
    "emi",
]).options;

const amountsByCategorySchema = z.partialRecord(spendCategorySchema, amountField);

/** Every amount is monthly. `merchantSpend` and `upiSpend` are parts of `monthlySpend`. */
export const spendProfileSchema = z
    .object({
        monthlySpend: amountsByCategorySchema,
        merchantSpend: z
            .array(
                z.object({
                    category: spendCategorySchema,
                    merchant: defineTextField(80),
                    amount: amountField,
                }),
            )
            .max(MAX_MERCHANT_COUNT)
            .default([]),
        upiSpend: amountsByCategorySchema.default({}),
    })
    .superRefine(({ monthlySpend, merchantSpend, upiSpend }, context) => {
        if (sumAmounts(Object.values(monthlySpend)) > MAX_TOTAL_MONTHLY_SPEND)
            context.addIssue({
                code: "custom",
                message: "spend_too_large",
                path: ["monthlySpend"],
            });

        for (const category of SPEND_CATEGORIES) {
            const merchantAmounts = merchantSpend
                .filter((part) => part.category === category)
                .map(({ amount }) => amount);
            const partsTotal = sumAmounts(merchantAmounts) + (upiSpend[category] ?? 0);
            if (partsTotal > (monthlySpend[category] ?? 0))
                context.addIssue({
                    code: "custom",
                    message: "spend_parts_exceed_total",
                    path: ["monthlySpend", category],
                });
        }
    });
export type SpendProfile = z.output<typeof spendProfileSchema>;
