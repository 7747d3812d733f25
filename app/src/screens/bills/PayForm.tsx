import type { Biller, BillPayment, BillQuote, RechargePlan } from "@seedhi/core/api/bills";
import { ApiError, hasErrorCode } from "@seedhi/core/api/errors";
import { findBillAmountError } from "@seedhi/core/rules/bills";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import {
    calculateEarnedPoints,
    calculatePointsValue,
    calculateRedeemablePoints,
} from "@seedhi/core/rules/rewards";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Checkbox from "../../components/Checkbox";
import ErrorNotice from "../../components/ErrorNotice";
import FactList from "../../components/FactList";
import Notice from "../../components/Notice";
import TextField from "../../components/TextField";
import { usePayBill } from "../../queries/bills";
import { useRewardBalance } from "../../queries/rewards";
import { useDateFormat } from "../../utils/useDateFormat";
import { useErrorMessage } from "../../utils/useErrorMessage";
import { useAmountInput } from "../payments/useAmountInput";

interface PayFormProps {
    biller: Biller;
    quote: BillQuote;
    plan: RechargePlan | undefined;
    onPaymentStarted: (payment: BillPayment) => void;
    onQuoteExpired: () => void;
    onOpenReceipt: (paymentId: string) => void;
}

/** Returns the id of the payment that the server says this one would repeat. */
function findEarlierPaymentId(error: Error | null): string | undefined {
    const paymentId = error instanceof ApiError ? error.details.values?.paymentId : undefined;
    return paymentId?.toString();
}

/** The content of the confirmation sheet. */
export default function PayForm({
    biller,
    quote,
    plan,
    onPaymentStarted,
    onQuoteExpired,
    onOpenReceipt,
}: PayFormProps) {
    const { t } = useTranslation(["bills", "common", "rewards"]);
    const { formatDate } = useDateFormat();
    const balance = useRewardBalance() ?? 0;
    const [usesPoints, setUsesPoints] = useState(false);
    const payBill = usePayBill(onPaymentStarted);
    const errorMessage = useErrorMessage(payBill.error);
    const repeatsPaymentId = findEarlierPaymentId(payBill.error);

    const { bill, minAmount, maxAmount } = quote;
    const { amount, fieldProps, submitAmount } = useAmountInput(
        plan?.amount ?? bill?.amount ?? (minAmount === maxAmount ? minAmount : undefined),
        (typedAmount) => findBillAmountError(quote, typedAmount),
    );
    const isAmountFixed = plan !== undefined || minAmount === maxAmount;
    const redeemablePoints = calculateRedeemablePoints(balance, amount ?? 0);
    const points = usesPoints ? redeemablePoints : 0;
    const chargedAmount = amount === null ? null : amount - calculatePointsValue(points);

    function sendPayment(validAmount: Paise): void {
        payBill.mutate({
            body: {
                quoteId: quote.id,
                planId: plan?.id,
                amount: validAmount,
                points,
                repeatsPaymentId,
            },
        });
    }

    const payKey = repeatsPaymentId ? "pay.actionAgain" : "pay.actionAmount";
    return (
        <>
            {isAmountFixed && amount !== null ? (
                <View>
                    <AppText variant="amount">{formatRupees(amount)}</AppText>
                    {plan && <AppText tone="muted">{plan.description}</AppText>}
                </View>
            ) : (
                <TextField
                    {...fieldProps}
                    label={t("pay.amount")}
                    hint={t("pay.range", { minAmount, maxAmount })}
                />
            )}
            <View className="rounded-2xl bg-inset p-4">
                <FactList
                    facts={[
                        bill?.customerName
                            ? { label: t("facts.customer"), value: bill.customerName }
                            : false,
                        {
                            label: biller.fields[0]?.label ?? t("facts.account"),
                            value: quote.accountRef,
                        },
                        bill !== null &&
                            !isAmountFixed && {
                                label: t("facts.amountDue"),
                                value: formatRupees(bill.amount),
                            },
                        bill?.dueDate
                            ? { label: t("facts.dueDate"), value: formatDate(bill.dueDate) }
                            : false,
                        plan?.validityDays
                            ? {
                                  label: t("facts.validity"),
                                  value: t("plans.days", { count: plan.validityDays }),
                              }
                            : false,
                        { label: t("facts.fee"), value: formatRupees(0) },
                        chargedAmount !== null && {
                            label: t("facts.expectedReward"),
                            value: t("rewards:points", {
                                count: calculateEarnedPoints(chargedAmount),
                            }),
                            tone: "positive",
                        },
                    ]}
                />
            </View>
            {redeemablePoints > 0 && (
                <Checkbox
                    label={t("pay.usePoints", {
                        count: redeemablePoints,
                        amount: calculatePointsValue(redeemablePoints),
                    })}
                    isChecked={usesPoints}
                    onChange={setUsesPoints}
                />
            )}
            {repeatsPaymentId ? (
                <View accessible role="alert" aria-live="assertive">
                    <Notice tone="warning" title={t("pay.repeatTitle")} message={errorMessage} />
                </View>
            ) : (
                <ErrorNotice error={payBill.error} />
            )}
            {hasErrorCode(payBill.error, "bill_quote_expired") ? (
                <Button label={t("common:actions.retry")} onPress={onQuoteExpired} />
            ) : (
                <Button
                    label={
                        chargedAmount === null
                            ? t("pay.action")
                            : t(payKey, { amount: chargedAmount })
                    }
                    requiresNetwork
                    isLoading={payBill.isPending || payBill.isSuccess}
                    onPress={() => submitAmount(sendPayment)}
                />
            )}
            {repeatsPaymentId !== undefined && (
                <Button
                    label={t("pay.openEarlier")}
                    variant="text"
                    onPress={() => onOpenReceipt(repeatsPaymentId)}
                />
            )}
        </>
    );
}
