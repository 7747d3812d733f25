import type { Claim, Dispute, DisputeTarget, Finding } from "../../api/disputes";

export function getClaimEntry(claim: Claim) {
    return claim.reason === "enquiry_not_mine" ? claim.enquiry : claim.account;
}

export function getDisputeTarget({ bureau, claim }: Finding): DisputeTarget {
    return { bureau, reason: claim.reason, entryKey: getClaimEntry(claim).key };
}

/** Ignores a corrected dispute, so that an error which returns can be disputed afresh. */
export function findDispute(disputes: Dispute[], target: DisputeTarget): Dispute | undefined {
    return disputes.find(
        ({ bureau, claim, status }) =>
            status !== "corrected" &&
            bureau === target.bureau &&
            claim.reason === target.reason &&
            getClaimEntry(claim).key === target.entryKey,
    );
}

export function isDisputeOpen({ status }: Dispute): boolean {
    return status === "draft" || status === "filed" || status === "overdue";
}

/** A bureau's reply stops the clock, but the user still says that the account is not theirs. */
export function isAccountDisowned({ claim, status }: Dispute): boolean {
    return claim.reason === "account_not_mine" && status !== "dismissed" && status !== "corrected";
}
