import { addCalendarMonths, type CalendarDate } from "../calendar";

/** Bureaus score a file once it has about this many months of payments. */
export const MONTHS_TO_FIRST_SCORE = 6;

const MONTHS_TO_FIRST_BILL = 1;
const MONTHS_TO_FIRST_REPORT = 2;
const MONTHS_TO_REGULAR_CARD = 12;

interface Milestone {
    name:
        | "secured_card"
        | "account_opened"
        | "monthly_bills"
        | "first_report"
        | "first_score"
        | "regular_card";
    date: CalendarDate;
    status: "done" | "current" | "upcoming";
}

/** The path of a user with no score. It starts today unless they already have a first account. */
export function buildStarterPath(
    firstOpenedOn: CalendarDate | null,
    today: CalendarDate,
): Milestone[] {
    const createUpcoming = (name: Milestone["name"], monthCount: number): Milestone => ({
        name,
        date: addCalendarMonths(firstOpenedOn ?? today, monthCount),
        status: "upcoming",
    });
    const firstMilestones: Milestone[] = firstOpenedOn
        ? [
              { name: "account_opened", date: firstOpenedOn, status: "done" },
              { name: "monthly_bills", date: today, status: "current" },
          ]
        : [
              { name: "secured_card", date: today, status: "current" },
              createUpcoming("monthly_bills", MONTHS_TO_FIRST_BILL),
              createUpcoming("first_report", MONTHS_TO_FIRST_REPORT),
          ];
    return [
        ...firstMilestones,
        createUpcoming("first_score", MONTHS_TO_FIRST_SCORE),
        createUpcoming("regular_card", MONTHS_TO_REGULAR_CARD),
    ];
}
