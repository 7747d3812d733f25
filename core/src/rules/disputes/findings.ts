import type { CreditReport } from "../../api/creditReport";
import type { Claim, Dispute, DisputeTarget, Finding } from "../../api/disputes";
import { matchAccounts } from "../insights/matchAccounts";
import { summarizeAccount } from "../score/factorEvidence";
import { findDispute, getClaimEntry, getDisputeTarget, isAccountDisowned } from "./claims";
import { findPossibleErrors } from "./possibleErrors";

/** The accounts of `report` that the user has disowned in `otherReport`. */
function findDisownedClaims(
    report: CreditReport,
    otherReport: CreditReport,
    disputes: Dispute[],
): Claim[] {
    const disownedKeys = disputes
        .filter((dispute) => dispute.bureau === otherReport.bureau && isAccountDisowned(dispute))
        .map(({ claim }) => getClaimEntry(claim).key);
    if (disownedKeys.length === 0) return [];

    return matchAccounts(report.accounts, otherReport.accounts)
        .pairs.filter(([, otherAccount]) => disownedKeys.includes(otherAccount.key))
        .map(([account]) => ({ reason: "account_not_mine", account: summarizeAccount(account) }));
}

/** The possible errors in each bureau's latest report that have no dispute yet, by reason. */
export function listFindings(reports: CreditReport[], disputes: Dispute[]): Finding[] {
    return reports
        .flatMap((report) => {
            const otherReport = reports.find((candidate) => candidate !== report);
            return [
                ...(otherReport ? findDisownedClaims(report, otherReport, disputes) : []),
                ...findPossibleErrors(report, otherReport),
            ].map((claim) => ({ bureau: report.bureau, claim }));
        })
        .filter((finding) => !findDispute(disputes, getDisputeTarget(finding)))
        .sort((a, b) => a.claim.reason.localeCompare(b.claim.reason));
}

/** Returns the claim that `target` names, provided that the latest `reports` support it. */
export function resolveClaim(
    reports: CreditReport[],
    { bureau, reason, entryKey }: DisputeTarget,
): Claim | undefined {
    const report = reports.find((candidate) => candidate.bureau === bureau);
    if (!report) return undefined;

    if (reason === "account_not_mine") {
        const account = report.accounts.find(({ key }) => key === entryKey);
        return account && { reason, account: summarizeAccount(account) };
    }
    if (reason === "enquiry_not_mine") {
        const enquiry = report.enquiries.find(({ key }) => key === entryKey);
        return enquiry && { reason, enquiry };
    }
    const otherReport = reports.find((candidate) => candidate !== report);
    return findPossibleErrors(report, otherReport).find(
        (claim) => claim.reason === reason && getClaimEntry(claim).key === entryKey,
    );
}
