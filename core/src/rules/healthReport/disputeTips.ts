import type { CreditAccount } from "../../api/creditReport";
import type { AccountStatus, Claim } from "../../api/disputes";
import type { DisputeTip } from "../../api/healthReport";
import { countCompletedMonths, type CalendarDate } from "../calendar";
import { getAccountStatus } from "../disputes/accountStatus";
import { isLateMonth } from "../score/paymentHistory";

const STALE_AFTER_MONTHS = 3;

const STATUS_TIPS: Partial<Record<AccountStatus, DisputeTip["code"]>> = {
    settled: "settled",
    sold: "written_off",
    written_off: "written_off",
    suit_filed: "legal_action",
    wilful_default: "legal_action",
};

function listClaimTips(claim: Claim): DisputeTip[] {
    switch (claim.reason) {
        case "closed_with_balance":
            return [{ code: claim.reason, amount: claim.amount }];
        case "duplicate":
        case "status_mismatch":
            return [{ code: claim.reason }];
        default:
            return [];
    }
}

/** What to check on `account` and which proof to gather. `claims` are its possible errors. */
export function listDisputeTips(
    account: CreditAccount,
    claims: Claim[],
    reportDate: CalendarDate,
): DisputeTip[] {
    const { overdueAmount, reportedOn, ownership } = account;
    const status = getAccountStatus(account);
    const tips = claims.flatMap(listClaimTips);

    // An adverse status outweighs the arrears that led to it, so its tip replaces theirs.
    const statusTip = STATUS_TIPS[status];
    const latestLateMonth = account.paymentHistory.find(isLateMonth);
    if (statusTip) tips.push({ code: statusTip });
    else if (account.isOpen && overdueAmount > 0)
        tips.push({ code: "overdue", amount: overdueAmount });
    else if (latestLateMonth) tips.push({ code: "late_payment", month: latestLateMonth.month });

    if (status !== "open") return tips;
    if (account.group === "credit_card" && account.creditLimit === null)
        tips.push({ code: "missing_limit" });
    if (reportedOn && countCompletedMonths(reportedOn, reportDate) >= STALE_AFTER_MONTHS)
        tips.push({ code: "stale", month: reportedOn.slice(0, 7) });
    if (ownership === "guarantor" || ownership === "joint") tips.push({ code: "shared_liability" });
    return tips;
}
