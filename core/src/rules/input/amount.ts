import { MAX_AMOUNT, type Paise } from "../money";
import { acceptInput, rejectInput, type ParseResult } from "./parseResult";
import { normalizeInput } from "./text";

const AMOUNT_PATTERN = /^([\d, ]*)(?:\.(\d*))? ?([a-z]*)$/;
const VALID_GROUPING = /^(\d*|\d{1,3}([, ]\d{3})+|\d{1,2}([, ]\d{2})+[, ]\d{3})$/;

/** Power of ten that converts one unit to paise. */
const UNIT_EXPONENTS: [RegExp, number][] = [
    [/^(|rs|rupees?)$/, 2],
    [/^(k|thousand)$/, 5],
    [/^(l|lacs?|lakhs?)$/, 7],
    [/^(cr|crores?)$/, 9],
];

/** Parses rupees as people type them: `5,00,000`, `Rs. 500000/-`, `5 lakh`. Zero is valid. */
export function parseAmount(text: string): ParseResult<Paise> {
    const bare = normalizeInput(text)
        .toLowerCase()
        .replace(/^(₹|rs\.?|inr) ?| ?\/-$/g, "");
    if (bare === "") return rejectInput("required");
    if (bare.startsWith("-")) return rejectInput("amount_negative");

    const [, integerText = "", fraction = "", unit = ""] = AMOUNT_PATTERN.exec(bare) ?? [];
    const exponent = UNIT_EXPONENTS.find(([pattern]) => pattern.test(unit))?.[1];
    const integerDigits = integerText.replace(/\D/g, "");
    if (exponent === undefined || integerDigits + fraction === "")
        return rejectInput("amount_format");
    if (!VALID_GROUPING.test(integerText.trim())) return rejectInput("amount_grouping");
    if (fraction.length > exponent) return rejectInput("amount_decimals");

    const amount = Number(integerDigits + fraction.padEnd(exponent, "0"));
    return amount > MAX_AMOUNT ? rejectInput("amount_too_large") : acceptInput(amount);
}
