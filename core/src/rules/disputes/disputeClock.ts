import type { DisputeClock } from "../../api/disputes";
import { addCalendarDays, countDaysBetween, type CalendarDate } from "../calendar";
import { convertRupeesToPaise } from "../money";

/** The days that the lender and the bureau have together, counted from the day after filing. */
export const RESOLUTION_DAYS = 30;

const DAILY_COMPENSATION = convertRupeesToPaise(100);
const MAX_FILING_AGE_DAYS = 365;

export function calculateDisputeClock(filedOn: CalendarDate, today: CalendarDate): DisputeClock {
    const dueOn = addCalendarDays(filedOn, RESOLUTION_DAYS);
    const remainingDays = countDaysBetween(today, dueOn);
    const compensation = Math.max(0, -remainingDays) * DAILY_COMPENSATION;
    return { filedOn, dueOn, remainingDays, compensation };
}

/** Returns the validation cause when `filedOn` cannot be a filing date, otherwise null. */
export function findFilingDateIssue(filedOn: CalendarDate, today: CalendarDate): string | null {
    if (filedOn > today) return "filing_date_future";
    return countDaysBetween(filedOn, today) > MAX_FILING_AGE_DAYS ? "filing_date_too_old" : null;
}
