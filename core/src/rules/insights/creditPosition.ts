import type { CreditAccount } from "../../api/creditReport";
import type { CreditPosition, OverdueDebt, PositionCard } from "../../api/insights";
import { summarizeAccount } from "../score/factorEvidence";
import { listOpenCards } from "../score/utilisation";
import { hasStatus, LEGAL_STATUSES } from "./accountStanding";
import type { ReportView } from "./reportView";

function findExclusion(view: ReportView, account: CreditAccount): OverdueDebt["exclusion"] {
    const { key, ownership, overdueAmount, balance } = account;
    if (view.disownedKeys.has(key)) return "disowned";
    if (ownership === "guarantor" || ownership === "add_on") return ownership;
    const isOverdueWithoutBalance = overdueAmount > 0 && balance === 0;
    return isOverdueWithoutBalance || hasStatus(account, "settled", "sold") ? "unclear" : null;
}

function hasUnreliableFigures(view: ReportView, account: CreditAccount): boolean {
    return (
        !account.isOpen ||
        account.overdueAmount > account.balance ||
        view.duplicateKeys.has(account.key) ||
        view.getStaleDate(account) !== undefined ||
        hasStatus(account, "written_off", ...LEGAL_STATUSES)
    );
}

function describeOverdueDebt(view: ReportView, account: CreditAccount): OverdueDebt {
    const { overdueAmount, balance } = account;
    return {
        account: summarizeAccount(account),
        overdueAmount,
        balance,
        needsConfirmation: hasUnreliableFigures(view, account),
        exclusion: findExclusion(view, account),
    };
}

export function describeCard(view: ReportView, account: CreditAccount): PositionCard {
    return {
        balance: account.balance,
        creditLimit: account.creditLimit,
        isPayable: findExclusion(view, account) === null,
        needsConfirmation: hasUnreliableFigures(view, account),
        ...summarizeAccount(account),
    };
}

export function buildCreditPosition(view: ReportView): CreditPosition {
    return {
        score: view.score,
        cards: listOpenCards(view.accounts).map((account) => describeCard(view, account)),
        overdueDebts: view.accounts
            .filter(({ overdueAmount }) => overdueAmount > 0)
            .map((account) => describeOverdueDebt(view, account)),
    };
}
