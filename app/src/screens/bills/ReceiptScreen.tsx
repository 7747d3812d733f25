import { isChargeOpen } from "@seedhi/core/api/payments";
import { formatRupees } from "@seedhi/core/rules/money";
import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { usePayment } from "../../queries/bills";
import { useDateFormat } from "../../utils/useDateFormat";
import CheckoutButton from "../payments/CheckoutButton";
import ReceiptPanel from "../payments/ReceiptPanel";
import { PAYMENT_TONES } from "./paymentTones";

export default function ReceiptScreen({ route, navigation }: ScreenProps<"Receipt">) {
    const { t } = useTranslation(["bills", "common", "rewards"]);
    const { formatDateTime } = useDateFormat();
    const paymentQuery = usePayment(route.params.paymentId);
    const payment = paymentQuery.data;
    if (!payment) return <PendingPage title={t("receipt.title")} query={paymentQuery} />;

    const { biller, status, charge, fieldValues, redeemedPoints, earnedPoints, billerRef } =
        payment;
    const isPending = status === "initiated" || status === "pending";
    const payAgain = () => navigation.popTo("Bill", { billerId: biller.id, fieldValues });

    const dock = isChargeOpen(charge) ? (
        <CheckoutButton charge={charge} />
    ) : (
        <View className="flex-row gap-3">
            {!isPending && (
                <Button
                    label={t("receipt.payAgain")}
                    variant="secondary"
                    className="flex-1"
                    onPress={payAgain}
                />
            )}
            <Button
                label={t("common:actions.done")}
                className="flex-1"
                onPress={() => navigation.popToTop()}
            />
        </View>
    );

    return (
        <DetailPage title={t("receipt.title")} dock={dock} onRefresh={paymentQuery.refetch}>
            <ReceiptPanel
                statusBadge={<Badge label={t(`statuses.${status}`)} tone={PAYMENT_TONES[status]} />}
                amount={payment.amount}
                title={biller.name}
                charge={charge}
                paidMessage={t(isPending ? "receipt.posting" : "receipt.posted")}
                facts={[
                    { label: t("facts.account"), value: payment.accountRef },
                    { label: t("facts.date"), value: formatDateTime(charge.createdAt) },
                    redeemedPoints > 0 && {
                        label: t("facts.paidByPoints"),
                        value: formatRupees(payment.amount - charge.amount),
                    },
                    redeemedPoints > 0 && {
                        label: t("facts.paidByMoney"),
                        value: formatRupees(charge.amount),
                    },
                    { label: t("facts.fee"), value: formatRupees(payment.platformFee) },
                    earnedPoints === 0 && {
                        label: t("facts.reward"),
                        value: t(isPending ? "receipt.rewardPending" : "receipt.noReward"),
                    },
                    billerRef !== null && { label: t("facts.billerRef"), value: billerRef },
                ]}
            />
            {earnedPoints > 0 && (
                <ListRow
                    icon={Gift}
                    iconTone="positive"
                    title={t("receipt.earned", { count: earnedPoints })}
                    subtitle={t("receipt.earnedNote")}
                    onPress={() => navigation.navigate("Rewards", undefined, { pop: true })}
                />
            )}
            {redeemedPoints > 0 && !isPending && status !== "success" && (
                <Notice
                    icon={Gift}
                    message={t("receipt.pointsReturned", { count: redeemedPoints })}
                />
            )}
        </DetailPage>
    );
}
