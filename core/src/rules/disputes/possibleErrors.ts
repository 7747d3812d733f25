import type { CreditAccount, CreditReport } from "../../api/creditReport";
import type { Claim } from "../../api/disputes";
import { countDaysBetween } from "../calendar";
import { matchAccounts } from "../insights/matchAccounts";
import { summarizeAccount } from "../score/factorEvidence";
import { getAccountStatus, STATUS_RANKS } from "./accountStatus";

/** A lender's update can take this long to reach both bureaus. */
const REPORTING_LAG_DAYS = 30;

export function findClosedBalanceClaims(account: CreditAccount): Claim[] {
    const amount = Math.max(account.balance, account.overdueAmount);
    // A written-off, sold or litigated debt is still owed after the account closes.
    const isDischarged = account.adverseStatuses.every((status) => status === "settled");
    if (account.isOpen || amount === 0 || !isDischarged) return [];
    return [{ reason: "closed_with_balance", account: summarizeAccount(account), amount }];
}

/** Returns null when too little is reported to tell a copy from a second account. */
function getDuplicateSignature(account: CreditAccount): string | null {
    const { lenderName, numberSuffix, group, openedOn, creditLimit, highCredit } = account;
    if (numberSuffix === null || openedOn === null) return null;
    return JSON.stringify([lenderName, numberSuffix, group, openedOn, creditLimit ?? highCredit]);
}

/** One claim for each set of copies, on the copy with the lowest key. */
export function findDuplicateClaims(
    accounts: CreditAccount[],
): Extract<Claim, { reason: "duplicate" }>[] {
    const firstCopies = new Map<string, CreditAccount>();
    const duplicatedAccounts = new Set<CreditAccount>();
    for (const account of [...accounts].sort((a, b) => (a.key < b.key ? -1 : 1))) {
        const signature = getDuplicateSignature(account);
        if (signature === null) continue;
        const firstCopy = firstCopies.get(signature);
        if (firstCopy) duplicatedAccounts.add(firstCopy);
        else firstCopies.set(signature, account);
    }
    return [...duplicatedAccounts].map((account) => ({
        reason: "duplicate",
        account: summarizeAccount(account),
    }));
}

/** The claim is against the bureau that shows the worse status, so `report` gets only those. */
function findStatusClaims(report: CreditReport, otherReport: CreditReport): Claim[] {
    const gapDays = Math.abs(countDaysBetween(report.reportDate, otherReport.reportDate));
    if (gapDays >= REPORTING_LAG_DAYS) return [];

    const { pairs } = matchAccounts(report.accounts, otherReport.accounts);
    return pairs.flatMap(([account, otherAccount]): Claim[] => {
        const status = getAccountStatus(account);
        const otherStatus = getAccountStatus(otherAccount);
        const isRecentClosure =
            status === "open" &&
            otherAccount.closedOn !== null &&
            countDaysBetween(otherAccount.closedOn, report.reportDate) < REPORTING_LAG_DAYS;
        // The bureaus code the stages of one default differently.
        const hasOtherStatus = account.adverseStatuses.some((adverse) => adverse === otherStatus);
        const isWorse = STATUS_RANKS[status] > STATUS_RANKS[otherStatus];
        if (!isWorse || isRecentClosure || hasOtherStatus) return [];
        return [
            {
                reason: "status_mismatch",
                account: summarizeAccount(account),
                status,
                otherBureau: otherReport.bureau,
                otherStatus,
            },
        ];
    });
}

/** What looks wrong in `report`, on its own and beside the other bureau's report. */
export function findPossibleErrors(report: CreditReport, otherReport?: CreditReport): Claim[] {
    return [
        ...report.accounts.flatMap(findClosedBalanceClaims),
        ...findDuplicateClaims(report.accounts),
        ...(otherReport ? findStatusClaims(report, otherReport) : []),
    ];
}
