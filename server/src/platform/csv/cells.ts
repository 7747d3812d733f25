import { catalogueIdSchema } from "@seedhi/core/api/lenders";
import { parseAmount } from "@seedhi/core/rules/input/amount";
import { parseDate } from "@seedhi/core/rules/input/date";
import { parsePercent, parseWholeNumber } from "@seedhi/core/rules/input/number";
import { acceptInput, rejectInput, type ParseResult } from "@seedhi/core/rules/input/parseResult";
import { collapseWhitespace, isStorableText, normalizeInput } from "@seedhi/core/rules/input/text";
import * as z from "zod";

// Each cause continues a sentence that starts with the cell's text: `"abc" must be …`.
const AMOUNT_CAUSES: Record<string, string> = {
    amount_negative: "must not be negative",
    amount_grouping: "has ambiguous digit grouping; write it like 1,240.50",
    amount_decimals: "has more than two decimals; write it like 1,240.50",
    amount_too_large: "is above the limit of ₹100 crore",
};

/** Reduces a header or a keyword to its letters and digits, so `Min. Score` equals `minScore`. */
export function normalizeKeyword(text: string): string {
    return normalizeInput(text)
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, "");
}

function defineCell<Value>(parse: (text: string) => ParseResult<Value>) {
    return z.string("is required").transform((text, payload) => {
        const result = parse(text);
        if (result.ok) return result.value;
        payload.issues.push({ code: "custom", message: result.cause, input: text });
        return z.NEVER;
    });
}

export function defineTextCell(maxLength: number) {
    return defineCell((rawText) => {
        const text = collapseWhitespace(rawText).normalize("NFC");
        if (text.includes("\uFFFD") || !isStorableText(text)) {
            return rejectInput("has an unreadable character; save the file as CSV UTF-8");
        }
        const isLengthValid = text.length >= 1 && text.length <= maxLength;
        return isLengthValid
            ? acceptInput(text)
            : rejectInput(`must have 1 to ${maxLength} characters`);
    });
}

export const idCell = defineCell((text) => {
    const id = normalizeInput(text).toLowerCase();
    return catalogueIdSchema.safeParse(id).success
        ? acceptInput(id)
        : rejectInput("must be an id of up to 100 letters, digits, hyphens and underscores");
});

/** Rupees in the file, `Paise` in code. */
export const amountCell = defineCell((text) => {
    const result = parseAmount(text);
    if (result.ok) return result;
    return rejectInput(
        AMOUNT_CAUSES[result.cause] ?? "must be an amount in rupees, such as 5,00,000",
    );
});

/**
 * A percentage from 0 to 100. A spreadsheet can save 10.5% as 0.105, so a positive number with no
 * percent sign is refused up to `maxAmbiguousValue`.
 */
export function definePercentCell(maxAmbiguousValue: number) {
    return defineCell((text) => {
        const result = parsePercent(text);
        if (!result.ok)
            return rejectInput(
                "must be a percentage up to 100 with at most two decimals, such as 10.5%",
            );

        const { value } = result;
        const isAmbiguous = !text.includes("%") && value > 0 && value <= maxAmbiguousValue;
        return isAmbiguous
            ? rejectInput(
                  `could mean ${value}% or ${Math.round(value * 100)}%; write it with a % sign`,
              )
            : result;
    });
}

export const percentCell = definePercentCell(1);

export function defineIntegerCell(min: number, max: number) {
    return defineCell((text) => {
        const result = parseWholeNumber(text);
        const isInRange = result.ok && result.value >= min && result.value <= max;
        return isInRange ? result : rejectInput(`must be a whole number from ${min} to ${max}`);
    });
}

export const booleanCell = defineCell((text) => {
    if (/^(yes|y|true|1)$/i.test(text)) return acceptInput(true);
    return /^(no|n|false|0)$/i.test(text) ? acceptInput(false) : rejectInput("must be yes or no");
});

/** A spreadsheet writes day and month in the order of its locale, so `01/02/2027` is refused. */
export const dateCell = defineCell((text) => {
    const [, first = 0, second = 0] =
        /^(\d\d?)\W+(\d\d?)\W/.exec(normalizeInput(text))?.map(Number) ?? [];
    if (first !== second && first <= 12 && second <= 12) {
        return rejectInput("could be day-first or month-first; write it as YYYY-MM-DD");
    }
    const result = parseDate(text);
    return result.ok ? result : rejectInput("must be a date, such as 2027-03-25 or 25 Mar 2027");
});

/** Ignores case and punctuation: `Balance Transfer` reads as `balance_transfer`. */
export function defineEnumCell<const Value extends string>(values: readonly Value[]) {
    const valuesByKeyword = new Map(values.map((value) => [normalizeKeyword(value), value]));
    return defineCell((text) => {
        const value = valuesByKeyword.get(normalizeKeyword(text));
        return value ? acceptInput(value) : rejectInput(`must be one of ${values.join(", ")}`);
    });
}

/** Items are separated by commas, semicolons, vertical bars or line breaks. Repeats are dropped. */
export function defineListCell<Item>(itemCell: z.ZodType<Item, string>) {
    return defineCell((text) => {
        const items = new Set<Item>();
        for (const itemText of text
            .split(/[,;|\r\n]/)
            .map(collapseWhitespace)
            .filter(Boolean)) {
            const result = itemCell.safeParse(itemText);
            if (!result.success)
                return rejectInput(
                    `has the item "${itemText}", which ${result.error.issues[0]?.message}`,
                );
            items.add(result.data);
        }
        return items.size > 0 ? acceptInput([...items]) : rejectInput("has no items");
    });
}
