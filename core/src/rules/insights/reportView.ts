import type { CreditAccount, CreditReport } from "../../api/creditReport";
import { addCalendarMonths, type CalendarDate } from "../calendar";
import { findDuplicateClaims } from "../disputes/possibleErrors";
import { hasStatus, LOSS_STATUSES } from "./accountStanding";

/** Lenders report at least monthly, so figures older than this are no longer being updated. */
const STALE_AFTER_MONTHS = 3;

/** A report together with what the user has said about it. */
export interface ReportView extends CreditReport {
    disownedKeys: ReadonlySet<string>;
    /** Accounts that appear to be listed twice. */
    duplicateKeys: ReadonlySet<string>;
    /** Returns the account's last update if that is too old to rely on. */
    getStaleDate: (account: CreditAccount) => CalendarDate | undefined;
}

function isActive(account: CreditAccount): boolean {
    return account.isOpen && !hasStatus(account, ...LOSS_STATUSES);
}

function getDaysPastDue({ paymentHistory }: CreditAccount): number {
    return paymentHistory[0]?.daysPastDue ?? 0;
}

/**
 * An active account gains a late mark each month, and a secured loan puts an asset at risk. After
 * those, the account that is furthest behind comes first.
 */
function compareUrgency(a: CreditAccount, b: CreditAccount): number {
    return (
        Number(isActive(b)) - Number(isActive(a)) ||
        Number(b.group === "secured_loan") - Number(a.group === "secured_loan") ||
        getDaysPastDue(b) - getDaysPastDue(a) ||
        a.overdueAmount - b.overdueAmount
    );
}

/** The view lists overdue accounts first, in the order in which to pay them. */
export function createReportView(report: CreditReport, disownedKeys: string[] = []): ReportView {
    const staleBefore = addCalendarMonths(report.reportDate, -STALE_AFTER_MONTHS);
    return {
        ...report,
        accounts: [
            ...report.accounts
                .filter(({ overdueAmount }) => overdueAmount > 0)
                .sort(compareUrgency),
            ...report.accounts.filter(({ overdueAmount }) => overdueAmount === 0),
        ],
        disownedKeys: new Set(disownedKeys),
        duplicateKeys: new Set(
            findDuplicateClaims(report.accounts).map(({ account }) => account.key),
        ),
        getStaleDate: ({ reportedOn }) =>
            reportedOn !== null && reportedOn < staleBefore ? reportedOn : undefined,
    };
}
