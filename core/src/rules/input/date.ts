import { isExists } from "date-fns/isExists";
import { calculateAge, type CalendarDate } from "../calendar";
import { acceptInput, rejectInput, type ParseResult } from "./parseResult";
import { normalizeInput } from "./text";

const MIN_USER_AGE = 18;
const MAX_USER_AGE = 120;

const MONTH_NAMES =
    "january february march april may june july august september october november december".split(
        " ",
    );

/** Returns `[day, month, year]` as typed. Numeric dates are day-first unless the year leads. */
function splitDateParts(text: string): string[] {
    if (/^\d{8}$/.test(text)) return [text.slice(0, 2), text.slice(2, 4), text.slice(4)];

    const parts = text.split(/[ ,./-]+/);
    const [first = "", second = "", ...rest] = parts;
    if (/^\d{4}$/.test(first)) return parts.reverse();
    return /^[a-z]/.test(first) ? [second, first, ...rest] : parts;
}

/** Returns 1 to 12 for a month name, the value of a number, and 0 for anything else. */
function parseMonth(text: string): number {
    if (/^\d{1,2}$/.test(text)) return Number(text);
    return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

export function parseDate(text: string): ParseResult<CalendarDate> {
    const normalized = normalizeInput(text).toLowerCase();
    if (normalized === "") return rejectInput("required");

    const parts = splitDateParts(normalized);
    const [dayText = "", monthText = "", year = ""] = parts;
    const day = dayText.replace(/(st|nd|rd|th)$/, "");
    if (parts.length !== 3 || !/^\d{1,2}$/.test(day) || !/^\d+$/.test(year)) {
        return rejectInput("date_format");
    }
    if (year.length !== 4) return rejectInput("date_year");

    const month = parseMonth(monthText);
    if (!isExists(Number(year), month - 1, Number(day))) return rejectInput("date_nonexistent");
    return acceptInput(`${year}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`);
}

/** Returns the validation cause when `dateOfBirth` cannot belong to a user, otherwise null. */
export function findDateOfBirthIssue(
    dateOfBirth: CalendarDate,
    today: CalendarDate,
): string | null {
    if (dateOfBirth > today) return "dob_future";
    const age = calculateAge(dateOfBirth, today);
    if (age < MIN_USER_AGE) return "dob_underage";
    return age > MAX_USER_AGE ? "dob_implausible" : null;
}

/** Returns the day-first text that a date field shows, such as `05/03/1990`. */
export function formatTypedDate(date: CalendarDate): string {
    return date.split("-").reverse().join("/");
}
