import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { differenceInYears } from "date-fns/differenceInYears";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A `YYYY-MM-DD` date with no time zone. String comparison orders these chronologically. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving, so a fixed offset is exact.
const IST_OFFSET_MS = 5.5 * HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
    return new Date(instant.getTime() + milliseconds);
}

/** Returns the date of `instant` in Indian Standard Time. */
export function getIndianDate(instant: Date | string): CalendarDate {
    return addMilliseconds(new Date(instant), IST_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the `HH:mm` time of `instant` in Indian Standard Time. */
export function getIndianTime(instant: Date | string): string {
    return addMilliseconds(new Date(instant), IST_OFFSET_MS).toISOString().slice(11, 16);
}

export function getStartOfIndianDay(date: CalendarDate): Date {
    return new Date(`${date}T00:00:00+05:30`);
}

/** Returns the date of `localDate` in the runtime's time zone, as date pickers report it. */
export function getLocalDate(localDate: Date): CalendarDate {
    return formatISO(localDate, { representation: "date" });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
    return getLocalDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
    return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function countCompletedMonths(start: CalendarDate, end: CalendarDate): number {
    const monthCount = differenceInCalendarMonths(parseISO(end), parseISO(start));
    return addCalendarMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}

export function calculateAge(dateOfBirth: CalendarDate, today: CalendarDate): number {
    return differenceInYears(parseISO(today), parseISO(dateOfBirth));
}
