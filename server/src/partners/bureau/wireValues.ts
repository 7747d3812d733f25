import { convertRupeesToPaise } from "@seedhi/core/rules/money";
import * as z from "zod";
import { PartnerError } from "../../platform/partnerHttp";

// Dates in 1900 or earlier, such as 00010201, stand for "not reported".
const MIN_REAL_DATE = "1901-01-01";

function isBlank(value: unknown): boolean {
    if (value === undefined || value === null) return true;
    if (typeof value === "string") return /^(NA)?$/.test(value.trim());
    return typeof value === "object" && Object.keys(value).length === 0;
}

function normalizeScalar(value: unknown): unknown {
    if (isBlank(value)) return null;
    if (typeof value === "number" || typeof value === "boolean") return String(value);
    return typeof value === "string" ? value.trim() : value;
}

function normalizeList(value: unknown): unknown[] {
    return [value].flat().filter((item) => !isBlank(item));
}

/** A scalar that may arrive as a string or a number. Every spelling of "empty" becomes null. */
function defineValue<Schema extends z.ZodType>(schema: Schema) {
    return z.preprocess(normalizeScalar, schema.nullable());
}

/** A repeating element, which may arrive as an array, as one object or not at all. */
export function defineList<Shape extends z.ZodRawShape>(shape: Shape) {
    return z.preprocess(normalizeList, z.array(z.object(shape)));
}

/** A single element. An absent one reads as empty, and an array as its first item. */
export function defineBlock<Shape extends z.ZodRawShape>(shape: Shape) {
    return z.preprocess((value) => normalizeList(value)[0] ?? {}, z.object(shape));
}

export const textValue = defineValue(z.string());
export const requiredTextValue = textValue.pipe(z.string());

/** Keeps an absent score element (undefined) distinct from an empty one (null). */
export const scoreValue = z.undefined().or(textValue).optional();

/** A numeric code as two digits: `5`, `05` and `005` all give `05`. */
export const codeValue = defineValue(
    z.string().transform((code) => code.replace(/^0+/, "").padStart(2, "0")),
);

/** Null when negative: -1 means unreported, and a balance in credit is no debt. */
export const numberValue = defineValue(
    z
        .string()
        .regex(/^-?\d{1,12}(\.\d+)?$/)
        .transform((text) => (text.startsWith("-") ? null : Number(text))),
);

export const countValue = numberValue.pipe(z.int().nullable());

export const rupeesValue = numberValue.transform((rupees) =>
    rupees === null ? null : convertRupeesToPaise(rupees),
);

/** Reads `20260801` and `2026-08-01+05:30`. The offset is dropped, as UTC would lose a day. */
export const dateValue = defineValue(
    z
        .string()
        .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3").slice(0, 10))
        .pipe(z.string().regex(/^\d{4}-\d\d-\d\d$/))
        .transform((date) => (date < MIN_REAL_DATE ? null : date))
        .pipe(z.iso.date().nullable()),
);
export const requiredDateValue = dateValue.pipe(z.string());

export function listPresentValues(values: (string | null)[]): string[] {
    return [...new Set(values.filter((value) => value !== null))];
}

export function parseJsonReply(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        // The cause is omitted because a SyntaxError quotes the reply.
        throw new PartnerError("Bureau reply is empty, truncated or not JSON");
    }
}

/** Throws a `PartnerError` that names the first invalid path and none of the reply's values. */
export function validateReply<Schema extends z.ZodType>(
    schema: Schema,
    reply: unknown,
): z.output<Schema> {
    const result = schema.safeParse(reply);
    if (result.success) return result.data;
    const path = result.error.issues[0]?.path.join(".");
    throw new PartnerError(`Bureau reply has a missing or invalid value at ${path || "its root"}`);
}
