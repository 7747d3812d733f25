import type { CreditAccount } from "../../api/creditReport";
import type { CreditPosition, PointRange, PositionCard } from "../../api/insights";
import type { PlanSchedule, PlanStep } from "../../api/plan";
import { PAISE_PER_RUPEE, sumAmounts, type Paise } from "../money";
import { hasStatus, LOSS_STATUSES } from "./accountStanding";
import { buildCreditPosition } from "./creditPosition";
import { matchAccounts } from "./matchAccounts";
import {
    applyPayments,
    calculateAmountToThreshold,
    calculateWholePct,
    canLowerUtilisationBy,
    listPayableCards,
    splitPayment,
    sumBalances,
} from "./payDown";
import type { ReportView } from "./reportView";
import { getPointRange, projectScore } from "./scoreEffects";
import { listEffectReasons } from "./simulate";

export function sumSteps(steps: PlanStep[]): Paise {
    return sumAmounts(steps.map(({ amount }) => amount));
}

function applySteps(cards: PositionCard[], steps: PlanStep[]): PositionCard[] {
    const amountsByKey = new Map<string, Paise>();
    for (const { account, amount } of steps) {
        amountsByKey.set(account.key, (amountsByKey.get(account.key) ?? 0) + amount);
    }
    return applyPayments(cards, amountsByKey);
}

function listOverdueSteps({ overdueDebts }: CreditPosition): PlanStep[] {
    return overdueDebts
        .filter(({ exclusion }) => exclusion === null)
        .map(({ account, overdueAmount, balance, needsConfirmation }) => ({
            kind: "overdue",
            account,
            amount: Math.min(overdueAmount, balance),
            needsConfirmation,
        }));
}

/** When other people's cards keep the total over the threshold, the goal covers the user's own. */
function listPayDownSteps(cards: PositionCard[]): PlanStep[] {
    const overallAmount = calculateAmountToThreshold(cards);
    const goalAmount = canLowerUtilisationBy(cards, overallAmount)
        ? overallAmount
        : calculateAmountToThreshold(listPayableCards(cards));
    return splitPayment(cards, goalAmount).map(({ card, amount }) => ({
        kind: "pay_down",
        account: card,
        amount,
        needsConfirmation: card.needsConfirmation,
    }));
}

/** Overdue amounts, then what still has to be paid for utilisation to fall under the threshold. */
export function listPlanSteps(position: CreditPosition): PlanStep[] {
    const overdueSteps = listOverdueSteps(position);
    return [...overdueSteps, ...listPayDownSteps(applySteps(position.cards, overdueSteps))];
}

function estimateSteps({ score, cards }: CreditPosition, steps: PlanStep[]): PointRange | null {
    const resultingCards = applySteps(cards, steps);
    if (score === null || sumBalances(resultingCards) === sumBalances(cards)) return null;
    return getPointRange(projectScore(score, listEffectReasons("pay_down", cards, resultingCards)));
}

/** The smallest whole-rupee budget that pays `totalAmount` within `monthCount` months. */
export function calculateMonthlyBudget(totalAmount: Paise, monthCount: number): Paise {
    return Math.ceil(totalAmount / (monthCount * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
}

/** Spends `monthlyBudget` on the steps in order. It assumes no new spending and no interest. */
export function schedulePlan(position: CreditPosition, monthlyBudget: Paise): PlanSchedule {
    const steps: PlanSchedule["steps"] = [];
    let totalAmount = 0;
    for (const step of listPlanSteps(position)) {
        const amountThisMonth = Math.min(step.amount, Math.max(0, monthlyBudget - totalAmount));
        totalAmount += step.amount;
        steps.push({
            amountThisMonth,
            finalMonth: Math.ceil(totalAmount / monthlyBudget),
            ...step,
        });
    }
    return {
        steps,
        totalAmount,
        amountThisMonth: Math.min(totalAmount, monthlyBudget),
        monthCount: Math.ceil(totalAmount / monthlyBudget),
        estimate: estimateSteps(position, steps),
    };
}

/** A debt that was settled, written off or sold can fall to zero without having been paid. */
function hasNewLossStatus(before: CreditAccount, after: CreditAccount): boolean {
    return LOSS_STATUSES.some((status) => hasStatus(after, status) && !hasStatus(before, status));
}

/** Returns the steps of a plan made on `initial` that `latest` shows as done. */
export function listCompletedSteps(initial: ReportView, latest: ReportView): PlanStep[] {
    const initialPosition = buildCreditPosition(initial);
    const steps = listPlanSteps(initialPosition);
    const targetBalances = new Map(
        applySteps(initialPosition.cards, steps).map(({ key, balance }) => [key, balance]),
    );
    const latestAccounts = new Map(
        matchAccounts(initial.accounts, latest.accounts)
            .pairs.filter(([before, after]) => !hasNewLossStatus(before, after))
            .map(([{ key }, after]) => [key, after]),
    );
    const latestCards = buildCreditPosition(latest).cards;
    const isUnderThreshold =
        calculateWholePct(latestCards) !== null && calculateAmountToThreshold(latestCards) === 0;

    return steps.filter(({ kind, account: { key } }) => {
        const account = latestAccounts.get(key);
        if (!account) return false;
        if (kind === "overdue") return account.overdueAmount === 0;
        return isUnderThreshold || account.balance <= (targetBalances.get(key) ?? 0);
    });
}
