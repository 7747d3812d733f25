import * as z from "zod";
import { parseAmount } from "../rules/input/amount";
import { parseDate } from "../rules/input/date";
import {
    parseMobile,
    parseOtp,
    parsePan,
    parsePersonName,
    parsePincode,
} from "../rules/input/identity";
import type { ParseResult } from "../rules/input/parseResult";
import { isStorableText } from "../rules/input/text";
import { formatDecimalRupees, parseDecimalRupees } from "../rules/money";

const MAX_TYPED_LENGTH = 500;

/**
 * Wraps an input parser as a codec. Endpoint schemas use codecs rather than `transform` because
 * the client encodes requests and the server encodes responses.
 */
export function defineTypedField<Value>(
    parse: (text: string) => ParseResult<Value>,
    valueSchema: z.ZodType<Value, Value>,
    format: (value: Value) => string = String,
) {
    return z.codec(z.string("required").max(MAX_TYPED_LENGTH, "too_long"), valueSchema, {
        decode: (text, payload) => {
            const result = parse(text);
            if (result.ok) return result.value;
            payload.issues.push({ code: "custom", message: result.cause, input: text });
            return z.NEVER;
        },
        encode: format,
    });
}

/** Free text that is stored as written. */
export function defineTextField(maxLength: number) {
    return z
        .string("required")
        .trim()
        .min(1, "required")
        .max(maxLength, "too_long")
        .refine(isStorableText, "text_characters");
}

export const mobileField = defineTypedField(parseMobile, z.string());
export const otpField = defineTypedField(parseOtp, z.string());
export const panField = defineTypedField(parsePan, z.string());
export const pincodeField = defineTypedField(parsePincode, z.string());
export const personNameField = defineTypedField(parsePersonName, z.string());
export const dateField = defineTypedField(parseDate, z.string());

/** An amount in a request or a form: typed rupees on the wire, `Paise` in code. */
export const amountField = defineTypedField(parseAmount, z.int(), formatDecimalRupees);
export const positiveAmountField = amountField.refine((amount) => amount > 0, "amount_zero");

/** An amount in a response: a decimal string of rupees on the wire, `Paise` in code. */
export const moneySchema = z.codec(z.string().regex(/^-?\d+(\.\d{1,2})?$/), z.int(), {
    decode: parseDecimalRupees,
    encode: formatDecimalRupees,
});

// ISO 8601 has a year 0, which PostgreSQL rejects.
export const calendarDateSchema = z.iso.date().refine((date) => !date.startsWith("0000"));
export const instantSchema = z.iso.datetime();
export const idParamsSchema = z.object({ id: z.uuid() });
export const emptyResponseSchema = z.object({});
