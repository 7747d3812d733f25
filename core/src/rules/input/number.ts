import { acceptInput, rejectInput, type ParseResult } from "./parseResult";
import { normalizeInput } from "./text";

/** Also accepts `60.0`, which spreadsheets write for a whole number. */
export function parseWholeNumber(text: string): ParseResult<number> {
    const normalized = normalizeInput(text);
    if (normalized === "") return rejectInput("required");
    return /^\d{1,9}(\.00?)?$/.test(normalized)
        ? acceptInput(Number(normalized))
        : rejectInput("whole_number");
}

/** Parses 0 to 100 with at most two decimals: `10.5`, `10.5%`, `10,5 % p.a.`. */
export function parsePercent(text: string): ParseResult<number> {
    const normalized = normalizeInput(text);
    if (normalized === "") return rejectInput("required");

    const digits = /^(\d+|\d*[.,]\d+) ?%?(?: ?p\.?a\.?)?$/i.exec(normalized)?.[1];
    const percent = Number(digits?.replace(",", "."));
    const isValid = percent <= 100 && Number(percent.toFixed(2)) === percent;
    return isValid ? acceptInput(percent) : rejectInput("percent_format");
}
