import type { CreditAccount } from "../../api/creditReport";
import { sumAmounts, type Paise } from "../money";

/** The EMI of each open loan by account key. Null where the lender reported none. */
export type LoanEmis = Record<string, Paise | null>;

/** The total that the user declared, and the loans that the report showed at the time. */
export interface EmiDeclaration {
    existingEmis: Paise;
    loanEmis: LoanEmis;
}

function isRepaidByUser({ isOpen, group, ownership }: CreditAccount): boolean {
    const isCard = group === "credit_card" || group === "card_like";
    return isOpen && !isCard && ownership !== "guarantor";
}

export function getLoanEmis(accounts: readonly CreditAccount[]): LoanEmis {
    return Object.fromEntries(accounts.filter(isRepaidByUser).map(({ key, emi }) => [key, emi]));
}

/** Totals the EMIs in `loanEmis`, leaving out the loans in `excludedLoans`. */
export function sumLoanEmis(loanEmis: LoanEmis, excludedLoans: LoanEmis = {}): Paise {
    return sumAmounts(
        Object.entries(loanEmis).map(([key, emi]) => (key in excludedLoans ? 0 : (emi ?? 0))),
    );
}

/** Counts the loans with no reported EMI that the declaration does not cover. */
export function countMissingEmis(
    loanEmis: LoanEmis,
    declaration: EmiDeclaration | undefined,
): number {
    const declaredLoans = declaration?.loanEmis ?? {};
    return Object.entries(loanEmis).filter(([key, emi]) => emi === null && !(key in declaredLoans))
        .length;
}

/**
 * Adjusts the declared total for loans opened or closed since. Lenders read the report, so the
 * result is never below the reported total.
 */
export function calculateExistingEmis(loanEmis: LoanEmis, declaration: EmiDeclaration): Paise {
    const openedEmis = sumLoanEmis(loanEmis, declaration.loanEmis);
    const closedEmis = sumLoanEmis(declaration.loanEmis, loanEmis);
    return Math.max(sumLoanEmis(loanEmis), declaration.existingEmis + openedEmis - closedEmis);
}
