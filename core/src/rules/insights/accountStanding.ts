import type { AdverseStatus, CreditAccount } from "../../api/creditReport";

/** The lender has stopped expecting repayment on the original terms. */
export const LOSS_STATUSES: AdverseStatus[] = ["settled", "written_off", "sold"];
export const LEGAL_STATUSES: AdverseStatus[] = ["suit_filed", "wilful_default"];

export function hasStatus(account: CreditAccount, ...statuses: AdverseStatus[]): boolean {
    return account.adverseStatuses.some((status) => statuses.includes(status));
}

export function isInGoodStanding({ overdueAmount, adverseStatuses }: CreditAccount): boolean {
    return overdueAmount === 0 && adverseStatuses.length === 0;
}

/** A guarantor or an add-on cardholder has the account on their report but is not its borrower. */
export function isBorrower({ ownership }: CreditAccount): boolean {
    return ownership !== "guarantor" && ownership !== "add_on";
}
