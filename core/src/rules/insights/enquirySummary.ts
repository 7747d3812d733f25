import type { EnquirySummary } from "../../api/changes";
import type { CreditEnquiry } from "../../api/creditReport";
import { addCalendarDays } from "../calendar";
import { getLastCountedDate } from "../score/enquiryWindow";

export function summarizeEnquiry({ lenderName, enquiredOn }: CreditEnquiry): EnquirySummary {
    return { lenderName, enquiredOn, leavesOn: addCalendarDays(getLastCountedDate(enquiredOn), 1) };
}
