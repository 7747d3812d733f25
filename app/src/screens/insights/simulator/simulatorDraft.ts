import { createFieldError, type ApiError } from "@seedhi/core/api/errors";
import { positiveAmountField } from "@seedhi/core/api/fields";
import type { PositionCard } from "@seedhi/core/api/insights";
import type { ActionName, SimulatedAction } from "@seedhi/core/api/simulations";
import { listPayableCards, sumBalances } from "@seedhi/core/rules/insights/payDown";
import { findRefusal } from "@seedhi/core/rules/insights/simulate";
import { formatTypedAmount } from "../../../utils/formatTypedAmount";

/** What the user has selected and typed so far. */
export interface SimulatorDraft {
    selectedNames: ActionName[];
    paymentText: string;
    /** Undefined splits the payment across the cards. */
    accountKey: string | undefined;
    loanText: string;
}

/** Neither field is set while the action's amount is blank. */
interface DraftEntry {
    action?: SimulatedAction;
    error?: ApiError;
}

export function createDraft(
    cards: PositionCard[],
    initialAction?: SimulatedAction,
): SimulatorDraft {
    const payDown = initialAction?.action === "pay_down" ? initialAction : undefined;
    const defaultNames: ActionName[] = sumBalances(listPayableCards(cards)) > 0 ? ["pay_down"] : [];
    return {
        selectedNames: initialAction ? [initialAction.action] : defaultNames,
        paymentText: payDown ? formatTypedAmount(payDown.amount) : "",
        accountKey: payDown?.accountKey,
        loanText: "",
    };
}

function parseEntry(draft: SimulatorDraft, name: ActionName): DraftEntry {
    if (name !== "pay_down" && name !== "take_loan") return { action: { action: name } };
    const text = name === "pay_down" ? draft.paymentText : draft.loanText;
    if (text.trim() === "") return {};

    const { data: amount, error } = positiveAmountField.safeParse(text);
    if (error) return { error: createFieldError("amount", error.issues[0]?.message ?? "invalid") };
    return {
        action:
            name === "pay_down"
                ? { action: name, amount, accountKey: draft.accountKey }
                : { action: name, amount },
    };
}

/** Returns the draft's complete actions, and the reason why each other one is refused. */
export function parseDraft(draft: SimulatorDraft, cards: PositionCard[]) {
    const actions: SimulatedAction[] = [];
    const errors = new Map<ActionName, ApiError>();
    for (const name of draft.selectedNames) {
        const entry = parseEntry(draft, name);
        const error = entry.action ? findRefusal(cards, entry.action) : entry.error;
        if (error) errors.set(name, error);
        else if (entry.action) actions.push(entry.action);
    }
    return { actions, errors };
}
