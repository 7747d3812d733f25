import type { CreditReport } from "../../api/creditReport";
import type { Applicant, MissingInput } from "../../api/eligibility";
import type { IncomeProfile } from "../../api/offers";
import {
    addCalendarDays,
    addCalendarMonths,
    calculateAge,
    countDaysBetween,
    type CalendarDate,
} from "../calendar";
import { getLastCountedDate, isInEnquiryWindow } from "../score/enquiryWindow";
import { isLateMonth } from "../score/paymentHistory";
import {
    calculateExistingEmis,
    countMissingEmis,
    listOwnLoans,
    type EmiDeclaration,
} from "./existingEmis";

const MAX_REPORT_AGE_DAYS = 45;
const LATE_PAYMENT_WINDOW_MONTHS = 12;

export type IncomeDeclaration = IncomeProfile & EmiDeclaration;

interface ApplicantSources {
    profile?: { dob: CalendarDate; pincode: string } | null;
    report?: CreditReport;
    declaration?: IncomeDeclaration;
}

export const GUEST_APPLICANT: Applicant = {
    age: null,
    pincode: null,
    employmentType: null,
    monthlyIncome: null,
    businessYears: null,
    existingEmis: null,
    credit: null,
};

/** A late payment counts through the twelve calendar months that follow its own. */
function getLatePaymentEndDate(month: string): CalendarDate {
    return addCalendarDays(addCalendarMonths(`${month}-01`, LATE_PAYMENT_WINDOW_MONTHS + 1), -1);
}

/** The windows end today, not on the report's date, so an entry ages out between two reports. */
function summarizeCredit(report: CreditReport, today: CalendarDate): Applicant["credit"] {
    const enquiryEndDates = report.enquiries
        .filter(({ enquiredOn }) => isInEnquiryWindow(enquiredOn, today))
        .map(({ enquiredOn }) => getLastCountedDate(enquiredOn))
        .sort();
    const firstCountedMonth = addCalendarMonths(today, -LATE_PAYMENT_WINDOW_MONTHS).slice(0, 7);
    const latePaymentEndDates = report.accounts
        .flatMap(({ paymentHistory }) => paymentHistory)
        .filter((payment) => payment.month >= firstCountedMonth && isLateMonth(payment))
        .map(({ month }) => getLatePaymentEndDate(month))
        .sort();
    return {
        score: report.score,
        enquiryCount: report.unlistedEnquiryCount ?? enquiryEndDates.length,
        enquiryEndDates,
        latePaymentEndDates,
    };
}

function findExistingEmis({ accounts }: CreditReport, declaration: EmiDeclaration | undefined) {
    const loans = listOwnLoans(accounts);
    if (!declaration || countMissingEmis(loans, declaration) > 0) return null;
    return calculateExistingEmis(loans, declaration);
}

export function buildApplicant(
    { profile, report, declaration }: ApplicantSources,
    today: CalendarDate,
): Applicant {
    const isReportRecent =
        report && countDaysBetween(report.reportDate, today) <= MAX_REPORT_AGE_DAYS;
    return {
        age: profile ? calculateAge(profile.dob, today) : null,
        pincode: profile?.pincode ?? null,
        employmentType: declaration?.employmentType ?? null,
        monthlyIncome: declaration?.monthlyIncome ?? null,
        businessYears: declaration?.businessYears ?? null,
        existingEmis: isReportRecent ? findExistingEmis(report, declaration) : null,
        credit: isReportRecent ? summarizeCredit(report, today) : null,
    };
}

export function findMissingInput(applicant: Applicant): MissingInput | null {
    if (applicant.monthlyIncome === null) return "income";
    if (applicant.credit === null) return "report";
    if (applicant.existingEmis === null) return "emis";
    const needsBusinessAge =
        applicant.employmentType === "self_employed" && applicant.businessYears === null;
    return needsBusinessAge ? "business_age" : null;
}
