import { addCalendarMonths, type CalendarDate } from "../calendar";

/** Bureaus score a file once it has about this many months of payments. */
export const MONTHS_TO_FIRST_SCORE = 6;

const MILESTONES = [
    { name: "first_account", monthOffset: 0 },
    { name: "first_bill", monthOffset: 1 },
    { name: "on_report", monthOffset: 2 },
    { name: "first_score", monthOffset: MONTHS_TO_FIRST_SCORE },
    { name: "regular_card", monthOffset: 12 },
] as const;

/** The path of a user with no score. It starts today unless they already have an account. */
export function buildStarterPath(firstOpenedOn: CalendarDate | undefined, today: CalendarDate) {
    return MILESTONES.map(({ name, monthOffset }) => {
        const date = addCalendarMonths(firstOpenedOn ?? today, monthOffset);
        // The user has no score yet, so that milestone and later ones are unreached on any date.
        const isReached =
            firstOpenedOn !== undefined && date <= today && monthOffset < MONTHS_TO_FIRST_SCORE;
        return { name, date, isReached };
    });
}
