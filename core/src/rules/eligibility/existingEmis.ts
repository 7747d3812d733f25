import type { CreditAccount } from "../../api/creditReport";
import type { CalendarDate } from "../calendar";
import { sumAmounts, type Paise } from "../money";

/** The total that the user declared, and what the report showed at the time. */
export interface EmiDeclaration {
    existingEmis: Paise;
    declaredOn: CalendarDate;
    reportedEmis: Paise;
    reportedLoanKeys: string[];
}

/** The open loans that the user repays, which leaves out those that they only guarantee. */
export function listOwnLoans(accounts: readonly CreditAccount[]): CreditAccount[] {
    return accounts.filter(({ isOpen, group, ownership }) => {
        const isCard = group === "credit_card" || group === "card_like";
        return isOpen && !isCard && ownership !== "guarantor";
    });
}

export function sumEmis(loans: CreditAccount[]): Paise {
    return sumAmounts(loans.map(({ emi }) => emi ?? 0));
}

export function buildEmiDeclaration(
    existingEmis: Paise,
    loans: CreditAccount[],
    declaredOn: CalendarDate,
): EmiDeclaration {
    return {
        existingEmis,
        declaredOn,
        reportedEmis: sumEmis(loans),
        reportedLoanKeys: loans.map(({ key }) => key),
    };
}

/** Counts the loans with no reported EMI that the user has not been asked about. */
export function countMissingEmis(
    loans: CreditAccount[],
    declaration: EmiDeclaration | undefined,
): number {
    return loans.filter(
        ({ key, emi }) => emi === null && !declaration?.reportedLoanKeys.includes(key),
    ).length;
}

/** An older loan that reaches the report late is already part of the declared total. */
function wasOpenedSince(
    { key, openedOn }: CreditAccount,
    { declaredOn, reportedLoanKeys }: EmiDeclaration,
): boolean {
    return !reportedLoanKeys.includes(key) && (openedOn === null || openedOn >= declaredOn);
}

/**
 * Adjusts the declared total for loans opened or closed since. Lenders read the report, so the
 * result is never below the reported total.
 */
export function calculateExistingEmis(loans: CreditAccount[], declaration: EmiDeclaration): Paise {
    const reportedEmis = sumEmis(loans);
    const openedEmis = sumEmis(loans.filter((loan) => wasOpenedSince(loan, declaration)));
    const closedEmis = Math.max(0, declaration.reportedEmis + openedEmis - reportedEmis);
    return Math.max(reportedEmis, declaration.existingEmis + openedEmis - closedEmis);
}
