import { isChargeOpen, type Charge } from "@seedhi/core/api/payments";
import type { Subscription } from "@seedhi/core/api/subscription";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import { usePurchaseSubscription } from "../../queries/healthReport";
import { useCheckout } from "../../queries/payments";

interface PurchaseDockProps {
    subscription: Subscription;
}

function getChargeNotice({ status, failureReason }: Charge) {
    switch (status) {
        case "initiated":
        case "pending":
            return { key: "pending", tone: "warning" } as const;
        case "failed":
            return { key: failureReason ?? "declined", tone: "negative" } as const;
        case "refund_pending":
        case "refunded":
            return { key: status, tone: "brand" } as const;
        case "paid":
            return null;
    }
}

/** The result of the latest payment, and the button that buys, renews or resumes paying. */
export default function PurchaseDock({
    subscription: { status, price, charge },
}: PurchaseDockProps) {
    const { t } = useTranslation(["healthReport", "payments"]);
    const purchase = usePurchaseSubscription();
    const checkout = useCheckout();
    if (price === null) return <Notice tone="warning" message={t("purchase.unavailable")} />;

    const notice = charge && getChargeNotice(charge);
    const label =
        charge && isChargeOpen(charge)
            ? t("payments:openCheckout")
            : t(status === "none" ? "purchase.buy" : "purchase.renew", { price });

    function startPurchase(): void {
        checkout.reset();
        purchase.mutate(undefined, {
            onSuccess: (result) => {
                if (result.charge && isChargeOpen(result.charge)) checkout.mutate(result.charge);
            },
        });
    }

    return (
        <>
            {notice && (
                <View aria-live="polite">
                    <Notice
                        tone={notice.tone}
                        message={t(`purchase.${notice.key}`, { date: charge.createdAt })}
                    />
                </View>
            )}
            <ErrorNotice error={purchase.error ?? checkout.error} />
            <Button
                label={label}
                requiresNetwork
                isLoading={purchase.isPending || checkout.isPending}
                onPress={startPurchase}
            />
        </>
    );
}
