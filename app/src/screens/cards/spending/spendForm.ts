import {
    SPEND_CATEGORIES,
    spendCategorySchema,
    spendProfileSchema,
    type SpendCategory,
    type SpendProfile,
} from "@seedhi/core/api/cardSpend";
import { amountField } from "@seedhi/core/api/fields";
import { formatDecimalRupees, sumAmounts, type Paise } from "@seedhi/core/rules/money";
import type { Control } from "react-hook-form";
import * as z from "zod";
import { formatTypedAmount } from "../../../utils/formatTypedAmount";

const blankAsZeroField = z
    .string()
    .transform((text) => text.trim() || "0")
    .pipe(amountField);
const wireAmountField = blankAsZeroField.transform(formatDecimalRupees);

/** The form keeps merchants and UPI in one list. A part with no merchant is paid by UPI. */
export const spendFormSchema = z
    .object({
        monthlySpend: z.partialRecord(spendCategorySchema, wireAmountField),
        parts: z.array(
            z.object({
                category: spendCategorySchema,
                merchant: z.string().nullable(),
                amount: wireAmountField,
            }),
        ),
    })
    .transform(({ monthlySpend, parts }): z.input<typeof spendProfileSchema> => ({
        monthlySpend,
        merchantSpend: parts.flatMap(({ merchant, ...part }) =>
            merchant === null ? [] : { ...part, merchant },
        ),
        upiSpend: Object.fromEntries(
            parts
                .filter(({ merchant }) => merchant === null)
                .map(({ category, amount }) => [category, amount]),
        ),
    }))
    .pipe(spendProfileSchema);

export type SpendFormValues = z.input<typeof spendFormSchema>;
export type SpendPart = SpendFormValues["parts"][number];
export type SpendFormControl = Control<SpendFormValues, unknown, SpendProfile>;

function formatFieldAmount(amount: Paise = 0): string {
    return amount > 0 ? formatTypedAmount(amount) : "";
}

export function buildFormValues({
    monthlySpend,
    merchantSpend,
    upiSpend,
}: SpendProfile): SpendFormValues {
    const upiParts = SPEND_CATEGORIES.map((category) => ({
        category,
        merchant: null,
        amount: upiSpend[category] ?? 0,
    }));
    return {
        monthlySpend: Object.fromEntries(
            SPEND_CATEGORIES.map((category) => [
                category,
                formatFieldAmount(monthlySpend[category]),
            ]),
        ),
        parts: [...merchantSpend, ...upiParts]
            .filter(({ amount }) => amount > 0)
            .map((part) => ({ ...part, amount: formatFieldAmount(part.amount) })),
    };
}

/** Text that is not yet a valid amount counts as zero. */
export function sumTypedAmounts(texts: (string | undefined)[]): Paise {
    return sumAmounts(texts.map((text) => blankAsZeroField.safeParse(text).data ?? 0));
}

/** Returns a part that takes whatever the category's other parts leave. */
export function createSpendPart(
    { monthlySpend, parts }: SpendFormValues,
    category: SpendCategory,
    merchant: string | null,
): SpendPart {
    const partAmounts = parts
        .filter((part) => part.category === category)
        .map(({ amount }) => amount);
    const remainder = sumTypedAmounts([monthlySpend[category]]) - sumTypedAmounts(partAmounts);
    return { category, merchant, amount: formatFieldAmount(remainder) };
}
