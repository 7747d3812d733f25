import { formatRupees } from "@seedhi/core/rules/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ConfirmSheet from "../../components/ConfirmSheet";
import DetailPage from "../../components/DetailPage";
import FactList from "../../components/FactList";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import { useCancelSubscription, useSubscription } from "../../queries/healthReport";
import { useDateFormat } from "../../utils/useDateFormat";
import { describePlan } from "./describePlan";
import PurchaseDock from "./PurchaseDock";
import RestoreButton from "./RestoreButton";

export default function SubscriptionScreen() {
    const { t, i18n } = useTranslation("healthReport");
    const { formatDate } = useDateFormat();
    const query = useSubscription();
    const cancellation = useCancelSubscription();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (!query.data) return <PendingPage title={t("plan.title")} query={query} />;

    const subscription = query.data;
    const { status, periodEnd, externalId, price, canPurchase } = subscription;
    const { label, message, tone } = describePlan(i18n, subscription);
    const closeSheet = () => setIsSheetOpen(false);

    return (
        <DetailPage
            title={t("plan.title")}
            dock={canPurchase && <PurchaseDock subscription={subscription} />}
        >
            <Card isPanel className="gap-5">
                <View className="items-center gap-2">
                    <Badge label={label} tone={tone} />
                    <AppText variant="section" className="text-center">
                        {message}
                    </AppText>
                </View>
                <FactList
                    facts={[
                        periodEnd !== null && {
                            label: t("plan.paidUntil"),
                            value: formatDate(periodEnd),
                        },
                        price !== null && { label: t("plan.price"), value: formatRupees(price) },
                        externalId !== null && { label: t("plan.reference"), value: externalId },
                    ]}
                />
            </Card>
            <Notice message={t("plan.noAutoDebit")} />
            <View>
                <RestoreButton />
                {(status === "active" || status === "past_due") && (
                    <Button
                        label={t("cancel.action")}
                        variant="dangerText"
                        onPress={() => setIsSheetOpen(true)}
                    />
                )}
            </View>
            <ConfirmSheet
                title={t("cancel.title")}
                message={t(status === "past_due" ? "cancel.pastDueMessage" : "cancel.message", {
                    date: periodEnd ?? "",
                })}
                confirmLabel={t("cancel.confirm")}
                cancelLabel={t("cancel.keep")}
                isOpen={isSheetOpen}
                onClose={closeSheet}
                mutation={cancellation}
                onConfirm={() => cancellation.mutate(undefined, { onSuccess: closeSheet })}
            />
        </DetailPage>
    );
}
