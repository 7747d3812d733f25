import type { Charge } from "@seedhi/core/api/payments";
import { useTranslation } from "react-i18next";

/** Says where the user's money is. Null for a paid charge, whose purchase has its own status. */
export function useChargeMessage({ status, failureReason, amount }: Charge): string | null {
    const { t } = useTranslation("payments");
    switch (status) {
        case "initiated":
        case "pending":
            return t("messages.open");
        case "paid":
            return null;
        case "failed":
            return t(failureReason === "expired" ? "messages.expired" : "messages.declined");
        case "refund_pending":
            return t(failureReason ? "messages.refundingLatePayment" : "messages.refunding", {
                amount,
            });
        case "refunded":
            return t("messages.refunded", { amount });
    }
}
