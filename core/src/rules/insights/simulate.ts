import { ApiError } from "../../api/errors";
import type { CreditPosition, PositionCard } from "../../api/insights";
import type { ActionName, Projection, SimulatedAction } from "../../api/simulations";
import { UTILISATION_THRESHOLD_PCT } from "../score/utilisation";
import { findOldest } from "./findOldest";
import {
    applyPayments,
    calculateWholePct,
    listPayableCards,
    splitPayment,
    sumBalances,
} from "./payDown";
import { projectScore, type EffectReason } from "./scoreEffects";

export function findCardToClose(cards: PositionCard[]): PositionCard | undefined {
    const ownCards = listPayableCards(cards);
    return findOldest(ownCards) ?? ownCards[0];
}

/** Returns the reason why `action` cannot apply to `cards`, or null when it can. */
export function findRefusal(cards: PositionCard[], action: SimulatedAction): ApiError | null {
    if (action.action === "close_oldest_card") {
        return findCardToClose(cards) ? null : new ApiError("simulation_no_card");
    }
    if (action.action !== "pay_down") return null;

    const payableCards = listPayableCards(cards, action.accountKey);
    const balance = sumBalances(payableCards);
    if (payableCards.length === 0) return new ApiError("simulation_no_card");
    if (balance === 0) return new ApiError("simulation_no_balance");
    if (action.amount > balance)
        return new ApiError("simulation_above_balance", { values: { balance } });
    return null;
}

function applyAction(cards: PositionCard[], action: SimulatedAction): PositionCard[] {
    if (action.action === "pay_down") {
        const payments = splitPayment(cards, action.amount, action.accountKey);
        return applyPayments(
            cards,
            new Map(payments.map(({ card, amount }) => [card.key, amount])),
        );
    }
    if (action.action !== "close_oldest_card") return cards;

    // Closing a card removes its limit. Its balance is still owed, so it still counts.
    const closedCard = findCardToClose(cards);
    return cards.map((card) =>
        card === closedCard && card.creditLimit !== null ? { ...card, creditLimit: 0 } : card,
    );
}

/** Returns the cards after all of `actions`. A pay-down precedes a closure in any combination. */
export function applyActions(cards: PositionCard[], actions: SimulatedAction[]): PositionCard[] {
    const payDowns = actions.filter(({ action }) => action === "pay_down");
    const otherActions = actions.filter(({ action }) => action !== "pay_down");
    return [...payDowns, ...otherActions].reduce(applyAction, cards);
}

function isThresholdBetween(lowerPct: number | null, higherPct: number | null): boolean {
    if (lowerPct === null || higherPct === null) return false;
    return lowerPct < UTILISATION_THRESHOLD_PCT && higherPct >= UTILISATION_THRESHOLD_PCT;
}

/** The threshold is judged once, between utilisation today and after all the actions together. */
export function listEffectReasons(
    actionName: ActionName,
    cards: PositionCard[],
    resultingCards: PositionCard[],
): EffectReason[] {
    const [fromPct, toPct] = [calculateWholePct(cards), calculateWholePct(resultingCards)];
    switch (actionName) {
        case "pay_down":
            return [isThresholdBetween(toPct, fromPct) ? "pay_down_crosses_threshold" : "pay_down"];
        case "open_card":
            return ["card_enquiry"];
        case "take_loan":
            return ["loan_enquiry"];
        case "miss_payment":
            return ["missed_payment"];
        case "close_oldest_card":
            return isThresholdBetween(fromPct, toPct)
                ? ["closure", "closure_crosses_threshold"]
                : ["closure"];
    }
}

/** The one rule behind the screen and `POST /simulations`. Throws an `ApiError` to refuse. */
export function simulateActions(
    { score, cards }: CreditPosition,
    actions: SimulatedAction[],
): Projection {
    if (score === null) throw new ApiError("simulation_no_score");
    for (const action of actions) {
        const refusal = findRefusal(cards, action);
        if (refusal) throw refusal;
    }
    const resultingCards = applyActions(cards, actions);
    return projectScore(
        score,
        actions.flatMap(({ action }) => listEffectReasons(action, cards, resultingCards)),
    );
}
