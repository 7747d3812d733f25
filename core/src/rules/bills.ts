import type { Biller, BillerField } from "../api/bills";
import { ApiError } from "../api/errors";
import { parseMobile } from "./input/identity";
import { acceptInput, rejectInput, type ParseResult } from "./input/parseResult";
import { normalizeInput } from "./input/text";
import type { Paise } from "./money";

const MAX_FIELD_LENGTH = 64;

type AmountRange = Pick<Biller, "minAmount" | "maxAmount">;

function normalizeFieldValue(type: BillerField["type"], text: string): ParseResult<string> {
    const normalized = normalizeInput(text);
    switch (type) {
        case "mobile":
            return parseMobile(text);
        case "digits":
            return /^[\d -]*$/.test(normalized)
                ? acceptInput(normalized.replace(/[ -]/g, ""))
                : rejectInput("biller_field_digits");
        case "code":
            return acceptInput(normalized.replace(/[ -]/g, "").toUpperCase());
        case "text":
            return acceptInput(normalized);
    }
}

/** The value stays a string, so a consumer number keeps its leading zeros. */
export function parseBillerField(
    { type, pattern }: BillerField,
    text: string,
): ParseResult<string> {
    const result = normalizeFieldValue(type, text);
    if (!result.ok) return result;
    if (result.value === "") return rejectInput("required");
    if (result.value.length > MAX_FIELD_LENGTH) return rejectInput("too_long");
    const isMatch = pattern === null || new RegExp(`^(?:${pattern})$`).test(result.value);
    return isMatch ? result : rejectInput("biller_field_format");
}

/** Returns what may be paid against a fetched bill. The bill's own amount is always in range. */
export function getPayableRange(
    { amountRule, minAmount, maxAmount }: AmountRange & Pick<Biller, "amountRule">,
    billAmount: Paise,
): AmountRange {
    const allowsLess = amountRule === "at_most" || amountRule === "any";
    const allowsMore = amountRule === "at_least" || amountRule === "any";
    return {
        minAmount: allowsLess ? Math.min(minAmount, billAmount) : billAmount,
        maxAmount: allowsMore ? Math.max(maxAmount, billAmount) : billAmount,
    };
}

/** Returns the error with which a payment of `amount` is rejected, or null if it is in range. */
export function findBillAmountError(
    { minAmount, maxAmount }: AmountRange,
    amount: Paise,
): ApiError | null {
    if (amount >= minAmount && amount <= maxAmount) return null;
    return new ApiError("bill_amount_out_of_range", { values: { minAmount, maxAmount } });
}

/** Returns lowercase words of letters and digits only. */
export function splitSearchWords(text: string): string[] {
    return (
        normalizeInput(text)
            .toLowerCase()
            .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
    );
}
