import type { PositionCard } from "@seedhi/core/api/insights";
import type { SimulatedAction } from "@seedhi/core/api/simulations";
import { describeAccount } from "@seedhi/core/locales/describeAccount";
import {
    calculateAmountToThreshold,
    calculateWholePct,
    canLowerUtilisationBy,
    splitPayment,
} from "@seedhi/core/rules/insights/payDown";
import { applyActions } from "@seedhi/core/rules/insights/simulate";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { formatTypedAmount } from "../../../utils/formatTypedAmount";
import InsightRows from "../InsightRows";
import AmountInput from "./AmountInput";
import CardChips from "./CardChips";
import { formatUtilisationMove } from "./formatProjection";
import type { SimulatorDraft } from "./simulatorDraft";
import TargetChips from "./TargetChips";

interface PayDownInputsProps {
    cards: PositionCard[];
    draft: SimulatorDraft;
    actions: SimulatedAction[];
    error: Error | undefined;
    onChange: (changes: Partial<SimulatorDraft>) => void;
}

export default function PayDownInputs({
    cards,
    draft,
    actions,
    error,
    onChange,
}: PayDownInputsProps) {
    const { t, i18n } = useTranslation("simulator");
    const { paymentText, accountKey } = draft;
    const amount = actions.find((entry) => entry.action === "pay_down")?.amount ?? 0;
    // Targets allow for a card that the same simulation closes.
    const unpaidCards = applyActions(
        cards,
        actions.filter(({ action }) => action !== "pay_down"),
    );
    const thresholdAmount = calculateAmountToThreshold(unpaidCards);
    const isShortOfThreshold =
        amount < thresholdAmount &&
        calculateWholePct(unpaidCards) !== null &&
        canLowerUtilisationBy(unpaidCards, thresholdAmount);

    const paymentRows = splitPayment(cards, amount, accountKey).map((payment) => {
        const { card } = payment;
        const paidCard = { ...card, balance: card.balance - payment.amount };
        const move = formatUtilisationMove(
            calculateWholePct([card]),
            calculateWholePct([paidCard]),
        );
        return {
            label: describeAccount(i18n, card),
            caption:
                card.creditLimit === null ? t("payDown.noLimit") : t("payDown.cardMove", { move }),
            value: formatRupees(payment.amount),
        };
    });

    return (
        <>
            <AmountInput
                label={t("payDown.amount")}
                value={paymentText}
                onChangeText={(text) => onChange({ paymentText: text })}
                hint={
                    isShortOfThreshold
                        ? t("payDown.thresholdHint", { amount: thresholdAmount })
                        : undefined
                }
                error={error}
            />
            <TargetChips
                cards={unpaidCards}
                accountKey={accountKey}
                selectedAmount={amount}
                onSelect={(targetAmount) =>
                    onChange({ paymentText: formatTypedAmount(targetAmount) })
                }
            />
            <CardChips
                cards={cards}
                accountKey={accountKey}
                onSelect={(key) => onChange({ accountKey: key })}
            />
            <InsightRows rows={paymentRows} />
        </>
    );
}
