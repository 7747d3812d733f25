import type { Bureau } from "@seedhi/core/api/creditReport";
import {
    addCalendarDays,
    addCalendarMonths,
    countDaysBetween,
    type CalendarDate,
} from "@seedhi/core/rules/calendar";
import { sumAmounts } from "@seedhi/core/rules/money";
import { MAX_SCORE, MIN_SCORE } from "@seedhi/core/rules/score/scoreBand";
import { getSeriesValue, type AccountTemplate, type FileTemplate } from "./fileTemplate";

// Equal to the refresh interval, so that each refresh sees exactly one more month.
const DAYS_PER_MONTH = 30;
const REPORTING_LAG_DAYS = 8;
const MAX_HISTORY_MONTHS = 36;
const CARD_MINIMUM_DUE_SHARE = 0.05;
const ENQUIRY_WINDOW_DAYS = 180;

/** Invented weights. They only make the score move in the direction of its causes. */
const POINTS = { perUtilisationPct: -0.7, perEnquiry: -7, perLateDay: -0.6, perMonth: 0.5 };
const MAX_PENALIZED_LATE_DAYS = 90;

/** Amounts are in rupees. */
export interface RenderedAccount extends AccountTemplate {
    openedOn: CalendarDate;
    closedOn: CalendarDate | undefined;
    reportedOn: CalendarDate;
    highCredit: number;
    balance: number;
    overdueAmount: number;
    emi: number | undefined;
    /** Newest first. `month` is `YYYY-MM`. */
    history: { month: string; daysPastDue: number }[];
}

export interface RenderedFile {
    reportDate: CalendarDate;
    score: number | null;
    accounts: RenderedAccount[];
    enquiries: (FileTemplate["enquiries"][number] & { date: CalendarDate; isRecent: boolean })[];
}

function calculateLoanPosition(loan: NonNullable<AccountTemplate["loan"]>, paidMonths: number) {
    const rate = loan.ratePct / 1200;
    const emi = (loan.principal * rate) / (1 - (1 + rate) ** -loan.tenureMonths);
    const remainingMonths = Math.max(0, loan.tenureMonths - paidMonths);
    const balance = (emi * (1 - (1 + rate) ** -remainingMonths)) / rate;
    return { emi: Math.round(emi), balance: Math.round(balance) };
}

function renderAccount(
    account: AccountTemplate,
    currentMonth: number,
    getMonthDate: (month: number) => CalendarDate,
): RenderedAccount {
    const { openedMonth, loan, balances, daysPastDue = { past: [0] } } = account;
    const closedMonth =
        account.closedMonth ?? (loan && !balances ? openedMonth + loan.tenureMonths : Infinity);
    const month = Math.min(currentMonth, closedMonth);
    const position = loan && calculateLoanPosition(loan, month - openedMonth);
    const balance = balances ? getSeriesValue(balances, month) : (position?.balance ?? 0);
    const instalment = position?.emi ?? Math.round(balance * CARD_MINIMUM_DUE_SHARE);
    const missedCount = Math.ceil(getSeriesValue(daysPastDue, month) / DAYS_PER_MONTH);
    const historyLength = Math.min(MAX_HISTORY_MONTHS, month - openedMonth + 1);

    return {
        ...account,
        openedOn: getMonthDate(openedMonth),
        closedOn: month === closedMonth ? getMonthDate(closedMonth) : undefined,
        reportedOn: getMonthDate(month),
        highCredit: loan?.principal ?? Math.max(balance, ...(balances?.past ?? [])),
        balance,
        overdueAmount: account.loss ? balance : Math.min(balance, missedCount * instalment),
        emi: position?.emi,
        history: Array.from({ length: historyLength }, (_, age) => ({
            month: getMonthDate(month - age).slice(0, 7),
            daysPastDue: getSeriesValue(daysPastDue, month - age),
        })),
    };
}

function renderRows(
    template: FileTemplate,
    bureau: Bureau,
    boundOn: CalendarDate,
    dayOffset: number,
) {
    const month = Math.floor(dayOffset / DAYS_PER_MONTH);
    const firstReportedOn = addCalendarDays(boundOn, -REPORTING_LAG_DAYS);
    return {
        month,
        accounts: template.accounts
            .filter(
                ({ openedMonth, reportedTo = bureau }) =>
                    openedMonth <= month && reportedTo === bureau,
            )
            .map((account) =>
                renderAccount(account, month, (offset) =>
                    addCalendarMonths(firstReportedOn, offset),
                ),
            ),
        enquiries: template.enquiries
            .filter((enquiry) => enquiry.dayOffset <= dayOffset)
            .map((enquiry) => ({
                ...enquiry,
                date: addCalendarDays(boundOn, enquiry.dayOffset),
                isRecent: dayOffset - enquiry.dayOffset <= ENQUIRY_WINDOW_DAYS,
            })),
    };
}

function calculatePoints({ month, accounts, enquiries }: ReturnType<typeof renderRows>): number {
    const cards = accounts.filter(({ limit, closedOn }) => limit && !closedOn);
    const totalLimit = sumAmounts(cards.map(({ limit = 0 }) => limit));
    const utilisationPct = (100 * sumAmounts(cards.map(({ balance }) => balance))) / totalLimit;
    const lateDays = accounts.map(({ history }) => {
        const worstDays = Math.max(...history.slice(0, 12).map(({ daysPastDue }) => daysPastDue));
        return Math.min(worstDays, MAX_PENALIZED_LATE_DAYS);
    });
    return (
        POINTS.perUtilisationPct * utilisationPct +
        POINTS.perEnquiry * enquiries.filter(({ isRecent }) => isRecent).length +
        POINTS.perLateDay * sumAmounts(lateDays) +
        POINTS.perMonth * month
    );
}

/** Returns the file as `bureau` holds it on `reportDate`. `boundOn` is the first day of month 0. */
export function renderFile(
    template: FileTemplate,
    bureau: Bureau,
    { boundOn, reportDate }: { boundOn: CalendarDate; reportDate: CalendarDate },
): RenderedFile {
    const rows = renderRows(template, bureau, boundOn, countDaysBetween(boundOn, reportDate));
    if (!template.scores) return { ...rows, reportDate, score: null };

    const change =
        calculatePoints(rows) - calculatePoints(renderRows(template, bureau, boundOn, 0));
    const score = Math.round(template.scores[bureau] + change);
    return { ...rows, reportDate, score: Math.min(MAX_SCORE, Math.max(MIN_SCORE, score)) };
}
