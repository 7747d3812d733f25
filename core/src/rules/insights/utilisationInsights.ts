import type { CreditAccount } from "../../api/creditReport";
import type { Insight, PointRange, PositionCard } from "../../api/insights";
import { summarizeAccount } from "../score/factorEvidence";
import { listOpenCards } from "../score/utilisation";
import { describeCard } from "./creditPosition";
import { createInsight } from "./insight";
import {
    calculateAmountToTarget,
    calculateAmountToThreshold,
    calculateWholePct,
    canLowerUtilisationBy,
    splitPayment,
    sumLimitedCards,
} from "./payDown";
import type { ReportView } from "./reportView";
import { getPointRange, projectScore, type EffectReason } from "./scoreEffects";

const HIGH_UTILISATION_PCT = 50;

function estimateEffect({ score }: ReportView, reason: EffectReason): PointRange | undefined {
    return score === null ? undefined : getPointRange(projectScore(score, [reason]));
}

function findOverallInsight(view: ReportView, cards: PositionCard[]): Insight | undefined {
    const percent = calculateWholePct(cards);
    if (percent === null) return undefined;
    const amount = calculateAmountToThreshold(cards);
    const values = { percent, ...sumLimitedCards(cards) };
    if (amount === 0) return createInsight("utilisation_low", { values });
    if (!canLowerUtilisationBy(cards, amount))
        return createInsight("utilisation_not_payable", { values });

    const payments = splitPayment(cards, amount);
    const paidKeys = new Set(payments.map(({ card }) => card.key));
    const [staleSince] = view.accounts
        .filter(({ key }) => paidKeys.has(key))
        .flatMap((account) => view.getStaleDate(account) ?? [])
        .sort();
    return createInsight("utilisation_high", {
        severity: percent >= HIGH_UTILISATION_PCT ? "high" : "med",
        values: { amount, ...values },
        payments,
        estimate: estimateEffect(view, "pay_down_crosses_threshold"),
        staleSince,
    });
}

function findCardInsight(view: ReportView, account: CreditAccount): Insight | undefined {
    const card = describeCard(view, account);
    const { balance, creditLimit: limit } = card;
    const percent = calculateWholePct([card]);
    if (!card.isPayable) return undefined;
    if (limit === null || percent === null) {
        return createInsight("limit_unreported", {
            account: summarizeAccount(account),
            values: { balance },
        });
    }
    if (percent < HIGH_UTILISATION_PCT) return undefined;

    const isOverLimit = balance > limit;
    const amount = isOverLimit
        ? calculateAmountToTarget([card], 100)
        : calculateAmountToThreshold([card]);
    return createInsight(isOverLimit ? "over_limit" : "card_high", {
        account: summarizeAccount(account),
        values: { amount, percent, balance, limit },
        payments: [{ card, amount }],
        staleSince: view.getStaleDate(account),
    });
}

export function listUtilisationInsights(view: ReportView): Insight[] {
    const accounts = listOpenCards(view.accounts);
    const overallInsight = findOverallInsight(
        view,
        accounts.map((account) => describeCard(view, account)),
    );
    const paidKeys = new Set<string | undefined>(
        overallInsight?.payments?.map(({ card }) => card.key),
    );
    // The overall insight already gives the percentage and an amount for each card that it pays.
    const cardInsights = accounts
        .flatMap((account) => findCardInsight(view, account) ?? [])
        .filter(({ code, account }) => !(code === "card_high" && paidKeys.has(account?.key)));
    return overallInsight ? [overallInsight, ...cardInsights] : cardInsights;
}
