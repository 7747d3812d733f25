import type { CreditAccount, PaymentMonth } from "../../api/creditReport";
import type { Insight } from "../../api/insights";
import type { ScoreFactors } from "../../api/score";
import { addCalendarMonths } from "../calendar";
import { summarizeAccount } from "../score/factorEvidence";
import { isLateMonth } from "../score/paymentHistory";
import {
    hasStatus,
    isBorrower,
    isInGoodStanding,
    LEGAL_STATUSES,
    LOSS_STATUSES,
} from "./accountStanding";
import { createInsight } from "./insight";
import type { ReportView } from "./reportView";

const RECENT_MONTH_COUNT = 12;
const SERIOUS_DAYS_PAST_DUE = 60;
const MISSED_CYCLE_DAYS = 30;
const MAX_LISTED_LATE_MONTHS = 3;

/** Returns the code that explains an amount that the user owes or did not repay, if there is one. */
function classifyDebt(account: CreditAccount): Insight["code"] | undefined {
    const { isOpen, overdueAmount, balance } = account;
    if (overdueAmount > balance) return "overdue_above_balance";
    if (hasStatus(account, ...LOSS_STATUSES)) {
        // The insight on a legal action lists these statuses too, and its step comes first.
        if (hasStatus(account, ...LEGAL_STATUSES)) return undefined;
        if (hasStatus(account, "sold")) return "debt_sold";
        return hasStatus(account, "settled") || balance === 0 ? "adverse_mark" : "written_off";
    }
    if (!isOpen) return balance > 0 ? "closed_with_balance" : undefined;
    if (overdueAmount > 0) return "overdue";
    return hasStatus(account, "restructured") ? "restructured" : undefined;
}

function classifyGuarantee(account: CreditAccount): Insight["code"] | undefined {
    if (account.overdueAmount > 0) return "guarantee_overdue";
    if (hasStatus(account, ...LOSS_STATUSES)) return "adverse_mark";
    return account.isOpen ? "guarantee" : undefined;
}

/** A lender can report an account as a month or more behind and omit the overdue amount. */
function isCurrentlyLate({ isOpen, balance, paymentHistory: [latest] }: CreditAccount): boolean {
    if (!isOpen || balance === 0 || !latest || !isLateMonth(latest)) return false;
    return latest.daysPastDue === null || latest.daysPastDue >= MISSED_CYCLE_DAYS;
}

function classifyAccount(
    view: ReportView,
    account: CreditAccount,
    isRecentlyLate: boolean,
): Insight["code"][] {
    if (view.disownedKeys.has(account.key)) return ["disowned_account"];
    if (account.ownership === "add_on") {
        return isRecentlyLate || !isInGoodStanding(account) ? ["add_on_late"] : [];
    }

    const codes: Insight["code"][] = [];
    const debtCode =
        account.ownership === "guarantor" ? classifyGuarantee(account) : classifyDebt(account);
    if (debtCode) codes.push(debtCode);
    if (hasStatus(account, ...LEGAL_STATUSES)) codes.push("legal_action");
    if (isRecentlyLate && codes.length === 0 && isBorrower(account)) {
        codes.push(isCurrentlyLate(account) ? "currently_late" : "late_payments");
    }
    if (account.ownership === "joint" && account.isOpen && account.balance > 0)
        codes.push("joint_account");
    return codes;
}

function isSeriouslyLate({ daysPastDue, assetClass }: PaymentMonth): boolean {
    return daysPastDue === null
        ? assetClass !== "special_mention"
        : daysPastDue >= SERIOUS_DAYS_PAST_DUE;
}

function createAccountInsight(
    view: ReportView,
    account: CreditAccount,
    code: Insight["code"],
    recentLateMonths: PaymentMonth[],
): Insight {
    const { overdueAmount: amount, balance, adverseStatuses: statuses } = account;
    const lateMonths = recentLateMonths.slice(0, MAX_LISTED_LATE_MONTHS);
    const staleSince = view.getStaleDate(account);
    const date = account.reportedOn ?? view.reportDate;
    const insight = createInsight(code, { account: summarizeAccount(account) });

    switch (code) {
        case "overdue":
        case "guarantee_overdue":
            return {
                ...insight,
                values: { amount, date },
                lateMonths: lateMonths.slice(0, 1),
                staleSince,
            };
        case "overdue_above_balance":
            return { ...insight, values: { amount, balance } };
        case "legal_action":
        case "written_off":
            return { ...insight, values: { statuses, balance }, staleSince };
        case "closed_with_balance":
        case "debt_sold":
            return { ...insight, values: { balance }, severity: amount > 0 ? "high" : "med" };
        case "adverse_mark":
            return {
                ...insight,
                values: { statuses },
                severity: hasStatus(account, "written_off") ? "high" : "med",
            };
        case "late_payments": {
            const severity = recentLateMonths.some(isSeriouslyLate) ? "high" : "med";
            return { ...insight, values: { count: recentLateMonths.length }, lateMonths, severity };
        }
        case "guarantee":
            return {
                ...insight,
                values: { balance },
                lateMonths,
                severity: lateMonths.length > 0 ? "med" : "low",
            };
        case "joint_account":
            return { ...insight, values: { balance } };
        default:
            return { ...insight, lateMonths };
    }
}

function listPaymentStrengths(
    { accounts }: ReportView,
    factors: ScoreFactors,
    firstRecentMonth: string,
): Insight[] {
    const { monthsReported: count } = factors.paymentHistory;
    if (count === 0 || !accounts.every(isInGoodStanding)) return [];

    const lastLateMonth = accounts
        .flatMap(({ paymentHistory }) => paymentHistory.find(isLateMonth)?.month ?? [])
        .sort()
        .pop();
    if (lastLateMonth === undefined)
        return [createInsight("always_on_time", { values: { count } })];
    if (lastLateMonth >= firstRecentMonth) return [];
    return [createInsight("recently_on_time", { values: { date: lastLateMonth } })];
}

export function listPaymentInsights(view: ReportView, factors: ScoreFactors): Insight[] {
    const firstRecentMonth = addCalendarMonths(view.reportDate, -RECENT_MONTH_COUNT).slice(0, 7);
    const accountInsights = view.accounts.flatMap((account) => {
        const recentLateMonths = account.paymentHistory.filter(
            (entry) => isLateMonth(entry) && entry.month >= firstRecentMonth,
        );
        return classifyAccount(view, account, recentLateMonths.length > 0).map((code) =>
            createAccountInsight(view, account, code, recentLateMonths),
        );
    });
    return [...accountInsights, ...listPaymentStrengths(view, factors, firstRecentMonth)];
}
