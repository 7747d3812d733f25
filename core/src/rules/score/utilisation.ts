import type { CreditAccount } from "../../api/creditReport";
import { divideHalfUp, sumAmounts, type Paise } from "../money";

/** Utilisation at or above this percentage lowers a score. */
export const UTILISATION_THRESHOLD_PCT = 30;

export type CardWithLimit = CreditAccount & { creditLimit: Paise };

export function listOpenCards(accounts: readonly CreditAccount[]): CreditAccount[] {
    return accounts.filter(({ group, isOpen }) => isOpen && group === "credit_card");
}

/** The cards that count towards utilisation. */
export function listOpenCardsWithLimit(accounts: readonly CreditAccount[]): CardWithLimit[] {
    return listOpenCards(accounts).filter(
        (card): card is CardWithLimit => card.creditLimit !== null,
    );
}

/** Rounded half up to two decimals and not capped at 100. Null when there is no limit. */
export function calculateUtilisationPct(balance: Paise, creditLimit: Paise | null): number | null {
    if (!creditLimit) return null;
    const basisPoints = divideHalfUp(balance * 10_000, creditLimit);
    // A balance one rupee under the threshold must not round up to it.
    const isUnderThreshold = balance * 100 < creditLimit * UTILISATION_THRESHOLD_PCT;
    return (
        (isUnderThreshold
            ? Math.min(basisPoints, UTILISATION_THRESHOLD_PCT * 100 - 1)
            : basisPoints) / 100
    );
}

/** Totals over the open cards that report a limit. Other accounts are ignored. */
export function calculateUtilisation(accounts: readonly CreditAccount[]): {
    totalBalance: Paise;
    totalLimit: Paise;
    utilisationPct: number | null;
} {
    const cards = listOpenCardsWithLimit(accounts);
    const totalBalance = sumAmounts(cards.map(({ balance }) => balance));
    const totalLimit = sumAmounts(cards.map(({ creditLimit }) => creditLimit));
    return {
        totalBalance,
        totalLimit,
        utilisationPct: calculateUtilisationPct(totalBalance, totalLimit),
    };
}
