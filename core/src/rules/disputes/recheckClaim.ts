import type { CreditReport } from "../../api/creditReport";
import type { Claim } from "../../api/disputes";
import { matchAccounts, matchEnquiries } from "../insights/matchAccounts";
import { summarizeAccount } from "../score/factorEvidence";
import { getAccountStatus, STATUS_RANKS } from "./accountStatus";
import { findClosedBalanceClaims, findDuplicateClaims } from "./possibleErrors";

function findCounterpart<Row extends { key: string }>(pairs: [Row, Row][], key: string) {
    return pairs.find(([previousRow]) => previousRow.key === key)?.[1];
}

/**
 * Returns `claim` as it applies to the bureau's `current` report, where the entry's key may
 * differ from its key in `previous`. Returns undefined when `current` no longer has the error.
 */
export function recheckClaim(
    claim: Claim,
    previous: CreditReport,
    current: CreditReport,
): Claim | undefined {
    if (claim.reason === "enquiry_not_mine") {
        // A reply that only counts its enquiries does not show that this one was removed.
        if (current.unlistedEnquiryCount) return claim;
        if (current.enquiries.some(({ key }) => key === claim.enquiry.key)) return claim;
        const { pairs } = matchEnquiries(previous.enquiries, current.enquiries);
        const enquiry = findCounterpart(pairs, claim.enquiry.key);
        return enquiry && { ...claim, enquiry };
    }
    if (claim.reason === "duplicate") {
        const { numberSuffix, openedOn } = claim.account;
        return findDuplicateClaims(current.accounts).find(
            ({ account }) => account.numberSuffix === numberSuffix && account.openedOn === openedOn,
        );
    }

    const { pairs } = matchAccounts(previous.accounts, current.accounts);
    const account = findCounterpart(pairs, claim.account.key);
    if (!account) return undefined;
    if (claim.reason === "closed_with_balance") return findClosedBalanceClaims(account)[0];
    if (claim.reason === "account_not_mine")
        return { ...claim, account: summarizeAccount(account) };

    const status = getAccountStatus(account);
    const isStillWorse = STATUS_RANKS[status] > STATUS_RANKS[claim.otherStatus];
    return isStillWorse ? { ...claim, account: summarizeAccount(account), status } : undefined;
}
