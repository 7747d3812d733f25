import type { CreditAccount, CreditReport } from "../../api/creditReport";
import type { Claim } from "../../api/disputes";
import type {
    BureauComparison,
    ComparedAccount,
    HealthReport,
    ReportTotals,
} from "../../api/healthReport";
import { getAccountStatus } from "../disputes/accountStatus";
import { getClaimEntry } from "../disputes/claims";
import { findPossibleErrors } from "../disputes/possibleErrors";
import { matchAccounts } from "../insights/matchAccounts";
import { sumAmounts } from "../money";
import { summarizeAccount } from "../score/factorEvidence";
import { calculateFactors } from "../score/factors";
import { listDisputeTips } from "./disputeTips";

function calculateTotals(report: CreditReport): ReportTotals {
    const { bureau, reportDate, score, accounts } = report;
    return {
        bureau,
        reportDate,
        score,
        accountCount: accounts.length,
        openAccountCount: accounts.filter(({ isOpen }) => isOpen).length,
        balance: sumAmounts(accounts.map(({ balance }) => balance)),
        overdueAmount: sumAmounts(accounts.map(({ overdueAmount }) => overdueAmount)),
        enquiries6m: calculateFactors(report).enquiries6m,
    };
}

function sortAccounts(accounts: CreditAccount[]): CreditAccount[] {
    return [...accounts].sort(
        (a, b) =>
            Number(b.isOpen) - Number(a.isOpen) ||
            b.overdueAmount - a.overdueAmount ||
            b.balance - a.balance,
    );
}

function getListing(account: CreditAccount): ComparedAccount["listing"] {
    return { status: getAccountStatus(account), balance: account.balance };
}

export function hasStatusDifference({ listing, otherListing }: ComparedAccount): boolean {
    return listing?.status !== otherListing?.status;
}

function compareBureaus(report: CreditReport, otherReport: CreditReport): BureauComparison {
    const { pairs, leftOnly, rightOnly } = matchAccounts(
        sortAccounts(report.accounts),
        otherReport.accounts,
    );
    const accounts: ComparedAccount[] = [
        ...pairs.map(([account, otherAccount]) => ({
            ...summarizeAccount(account),
            listing: getListing(account),
            otherListing: getListing(otherAccount),
        })),
        ...leftOnly.map((account) => ({
            ...summarizeAccount(account),
            listing: getListing(account),
            otherListing: null,
        })),
        ...rightOnly.map((otherAccount) => ({
            ...summarizeAccount(otherAccount),
            listing: null,
            otherListing: getListing(otherAccount),
        })),
    ];
    accounts.sort((a, b) => Number(hasStatusDifference(b)) - Number(hasStatusDifference(a)));
    return { otherTotals: calculateTotals(otherReport), accounts };
}

export function buildHealthReport(report: CreditReport, otherReport?: CreditReport): HealthReport {
    const claimsByKey = new Map<string, Claim[]>();
    for (const claim of findPossibleErrors(report, otherReport)) {
        const { key } = getClaimEntry(claim);
        claimsByKey.set(key, [...(claimsByKey.get(key) ?? []), claim]);
    }
    return {
        totals: calculateTotals(report),
        accounts: sortAccounts(report.accounts).map((account) => ({
            ...account,
            status: getAccountStatus(account),
            tips: listDisputeTips(account, claimsByKey.get(account.key) ?? [], report.reportDate),
        })),
        enquiries: [...report.enquiries].sort((a, b) => b.enquiredOn.localeCompare(a.enquiredOn)),
        comparison: otherReport ? compareBureaus(report, otherReport) : null,
    };
}
