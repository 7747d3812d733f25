import type { ReportChange } from "../../api/changes";
import type { CreditAccount } from "../../api/creditReport";
import type { Paise } from "../money";
import { summarizeAccount } from "../score/factorEvidence";
import { isLateMonth } from "../score/paymentHistory";
import { hasStatus, isInGoodStanding } from "./accountStanding";
import { matchAccounts } from "./matchAccounts";
import { createChange } from "./reportChange";

/** A card balance that moves by less than this share of its limit explains no score change. */
const MIN_BALANCE_CHANGE_PCT = 1;

function describeAmounts(fromAmount: Paise, toAmount: Paise): ReportChange["values"] {
    return { fromAmount, toAmount, difference: Math.abs(toAmount - fromAmount) };
}

function isDelinquent({ overdueAmount, paymentHistory: [latestMonth] }: CreditAccount): boolean {
    return overdueAmount > 0 || (latestMonth !== undefined && isLateMonth(latestMonth));
}

/** Returns the newest late month of `account` that `other` shows as on time or as less late. */
function findWorseMonth(account: CreditAccount, other: CreditAccount) {
    const otherLateMonths = other.paymentHistory.filter(isLateMonth);
    return account.paymentHistory.filter(isLateMonth).find(({ month, daysPastDue }) => {
        const counterpart = otherLateMonths.find((entry) => entry.month === month);
        return !counterpart || (daysPastDue ?? 0) > (counterpart.daysPastDue ?? Infinity);
    });
}

function compareStatuses(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    const added = current.adverseStatuses.filter((status) => !hasStatus(previous, status));
    const cleared = previous.adverseStatuses.filter((status) => !hasStatus(current, status));
    // A status that another replaces, such as restructured by written off, is no improvement.
    if (added.length > 0) return added.map((status) => createChange("status_added", { status }));
    return cleared.map((status) => createChange("status_cleared", { status }));
}

function compareLateMonths(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    const added = findWorseMonth(current, previous);
    if (added) {
        const { month, daysPastDue } = added;
        return [createChange("payment_late", { month, daysPastDue: daysPastDue ?? undefined })];
    }
    const lateMonths = current.paymentHistory.filter(isLateMonth).map(({ month }) => month);
    const removed = previous.paymentHistory.find(
        (entry) => isLateMonth(entry) && !lateMonths.includes(entry.month),
    );
    return removed ? [createChange("late_mark_removed", { month: removed.month })] : [];
}

function compareOverdue(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    if (isDelinquent(previous) && !isDelinquent(current))
        return [createChange("payment_caught_up")];
    if (previous.overdueAmount === current.overdueAmount) return [];
    const code = current.overdueAmount > previous.overdueAmount ? "overdue_rose" : "overdue_fell";
    return [createChange(code, describeAmounts(previous.overdueAmount, current.overdueAmount))];
}

function compareBalances(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    const difference = current.balance - previous.balance;
    if (difference === 0) return [];
    const values = describeAmounts(previous.balance, current.balance);
    if (current.group !== "credit_card") {
        return [createChange(difference > 0 ? "loan_balance_rose" : "loan_balance_fell", values)];
    }
    const change = createChange(difference > 0 ? "card_balance_rose" : "card_balance_fell", values);
    const isMinor =
        100 * Math.abs(difference) < MIN_BALANCE_CHANGE_PCT * (current.creditLimit ?? 0);
    return [isMinor ? { ...change, effect: "neutral" } : change];
}

function compareLimits(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    const [fromLimit, toLimit] = [previous.creditLimit, current.creditLimit];
    if (fromLimit === toLimit || !current.isOpen) return [];
    const values = describeAmounts(fromLimit ?? 0, toLimit ?? 0);
    if (fromLimit === null) return [createChange("limit_reported", values)];
    if (toLimit === null) return [createChange("limit_unreported", values)];
    return [createChange(toLimit > fromLimit ? "limit_rose" : "limit_fell", values)];
}

function compareOpenState(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    if (previous.isOpen === current.isOpen) return [];
    if (current.isOpen) return [createChange("account_reopened")];
    const change = createChange("account_closed");
    if (current.group === "credit_card") return [{ ...change, effect: "hurts" }];
    const isRepaid = current.balance === 0 && isInGoodStanding(current);
    return [isRepaid ? { ...change, effect: "helps" } : change];
}

function compareMatchedAccount(previous: CreditAccount, current: CreditAccount): ReportChange[] {
    const statusChanges = compareStatuses(previous, current);
    const hasNewStatus = statusChanges.some(({ code }) => code === "status_added");
    // A debt that falls because it was settled, written off or sold was not repaid.
    const debtChanges = [
        ...compareOverdue(previous, current),
        ...compareBalances(previous, current),
    ].filter(({ effect }) => !(hasNewStatus && effect === "helps"));
    return [
        ...statusChanges,
        ...debtChanges,
        ...compareLateMonths(previous, current),
        ...compareLimits(previous, current),
        ...compareOpenState(previous, current),
    ];
}

/** An account can be late or written off by the time that it is first reported. */
function describeAddedAccount(account: CreditAccount): ReportChange[] {
    const baseline = { ...account, adverseStatuses: [], overdueAmount: 0, paymentHistory: [] };
    return [createChange("account_opened"), ...compareMatchedAccount(baseline, account)];
}

function describeRemovedAccount(account: CreditAccount): ReportChange[] {
    const change = createChange("account_removed");
    const wasAdverse = !isInGoodStanding(account) || account.paymentHistory.some(isLateMonth);
    return [wasAdverse ? { ...change, effect: "helps" } : change];
}

function attachAccount(account: CreditAccount, changes: ReportChange[]): ReportChange[] {
    return changes.map((change) => ({ account: summarizeAccount(account), ...change }));
}

export function compareAccounts(
    previous: CreditAccount[],
    current: CreditAccount[],
): ReportChange[] {
    const { pairs, leftOnly, rightOnly } = matchAccounts(previous, current);
    return [
        ...pairs.flatMap(([before, after]) =>
            attachAccount(after, compareMatchedAccount(before, after)),
        ),
        ...rightOnly.flatMap((account) => attachAccount(account, describeAddedAccount(account))),
        ...leftOnly.flatMap((account) => attachAccount(account, describeRemovedAccount(account))),
    ];
}
