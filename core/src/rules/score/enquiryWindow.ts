import type { CreditEnquiry, CreditReport } from "../../api/creditReport";
import { addCalendarDays, addCalendarMonths, type CalendarDate } from "../calendar";

const ENQUIRY_WINDOW_MONTHS = 6;

/** The window runs from the same day six calendar months before `asOf`, both ends included. */
export function isInEnquiryWindow(enquiredOn: CalendarDate, asOf: CalendarDate): boolean {
    return enquiredOn >= addCalendarMonths(asOf, -ENQUIRY_WINDOW_MONTHS) && enquiredOn <= asOf;
}

/** Returns the last date on which the enquiry counts. It leaves the window on the next day. */
export function getLastCountedDate(enquiredOn: CalendarDate): CalendarDate {
    // Month arithmetic clamps: an enquiry of 28 February still counts on 31 August.
    let date = addCalendarMonths(enquiredOn, ENQUIRY_WINDOW_MONTHS);
    while (isInEnquiryWindow(enquiredOn, addCalendarDays(date, 1))) date = addCalendarDays(date, 1);
    return date;
}

/** The listed enquiries in the window that ends on the report's date. */
export function listRecentEnquiries({ enquiries, reportDate }: CreditReport): CreditEnquiry[] {
    return enquiries.filter(({ enquiredOn }) => isInEnquiryWindow(enquiredOn, reportDate));
}
