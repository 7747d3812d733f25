import type { CardPayment, PositionCard } from "../../api/insights";
import { PAISE_PER_RUPEE, sumAmounts, type Paise } from "../money";
import { UTILISATION_THRESHOLD_PCT } from "../score/utilisation";

type CardAmounts = Pick<PositionCard, "balance" | "creditLimit">;

export function sumBalances(cards: CardAmounts[]): Paise {
    return sumAmounts(cards.map(({ balance }) => balance));
}

/** Totals over the cards that report a limit, as in the utilisation factor. */
export function sumLimitedCards(cards: CardAmounts[]): { balance: Paise; limit: Paise } {
    return {
        balance: sumBalances(cards.filter(({ creditLimit }) => creditLimit !== null)),
        limit: sumAmounts(cards.map(({ creditLimit }) => creditLimit ?? 0)),
    };
}

/** Rounded down, so that one rupee under a threshold reads as under it. Null with no limit. */
export function calculateWholePct(cards: CardAmounts[]): number | null {
    const { balance, limit } = sumLimitedCards(cards);
    return limit === 0 ? null : Math.floor((100 * balance) / limit);
}

/** The fewest whole rupees that bring utilisation to `targetPct` or less. */
export function calculateAmountToTarget(cards: PositionCard[], targetPct: number): Paise {
    const { balance, limit } = sumLimitedCards(cards);
    const excessRupees = (100 * balance - targetPct * limit) / (100 * PAISE_PER_RUPEE);
    return excessRupees <= 0 ? 0 : Math.min(balance, Math.ceil(excessRupees) * PAISE_PER_RUPEE);
}

/** The fewest whole rupees that bring utilisation strictly under the threshold. */
export function calculateAmountToThreshold(cards: PositionCard[]): Paise {
    const { balance, limit } = sumLimitedCards(cards);
    const amount = calculateAmountToTarget(cards, UTILISATION_THRESHOLD_PCT);
    const isExactlyAtThreshold = 100 * (balance - amount) === UTILISATION_THRESHOLD_PCT * limit;
    return isExactlyAtThreshold ? Math.min(balance, amount + PAISE_PER_RUPEE) : amount;
}

export function listPayableCards(cards: PositionCard[], accountKey?: string): PositionCard[] {
    return cards.filter(({ isPayable, key }) => isPayable && (accountKey ?? key) === key);
}

/** False when cards that the user must not pay keep utilisation from falling by `amount`. */
export function canLowerUtilisationBy(
    cards: PositionCard[],
    amount: Paise,
    accountKey?: string,
): boolean {
    return amount <= sumLimitedCards(listPayableCards(cards, accountKey)).balance;
}

/** Each stage returns the total that it pays on a card. Every card finishes a stage in turn. */
const PAYMENT_STAGES: ((card: PositionCard) => Paise)[] = [
    (card) => calculateAmountToTarget([card], 100),
    (card) => calculateAmountToThreshold([card]),
    (card) => card.balance,
];

/**
 * Splits `amount` across the payable cards, the fullest first: each to within its limit, then
 * under the threshold, then to zero. Cards with no limit come last.
 */
export function splitPayment(
    cards: PositionCard[],
    amount: Paise,
    accountKey?: string,
): CardPayment[] {
    const getShare = ({ balance, creditLimit }: PositionCard) =>
        creditLimit === null ? -1 : balance / creditLimit;
    const payments = listPayableCards(cards, accountKey)
        .sort((a, b) => getShare(b) - getShare(a))
        .map((card) => ({ card, amount: 0 }));

    let remainingAmount = amount;
    for (const getStageTotal of PAYMENT_STAGES) {
        for (const payment of payments) {
            const increment = Math.min(
                remainingAmount,
                getStageTotal(payment.card) - payment.amount,
            );
            payment.amount += increment;
            remainingAmount -= increment;
        }
    }
    return payments.filter((payment) => payment.amount > 0);
}

export function applyPayments(
    cards: PositionCard[],
    amountsByKey: Map<string, Paise>,
): PositionCard[] {
    return cards.map((card) => ({
        ...card,
        balance: card.balance - (amountsByKey.get(card.key) ?? 0),
    }));
}
