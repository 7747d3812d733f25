import { DAY_MS } from "@seedhi/core/rules/calendar";
import { isPaymentUnsettled, usePaymentHistory } from "../../queries/bills";
import { useIsUnavailable } from "../../queries/payments";
import PaymentsCard from "./PaymentsCard";
import QuickBillsSection from "./QuickBillsSection";

export default function HomeBillsSection() {
    const { data: payments, dataUpdatedAt } = usePaymentHistory();
    if (useIsUnavailable("bills")) return null;

    // A user whose app closed during a payment reopens it here, and needs to see the result.
    const recentPayment = payments?.find(
        (payment) =>
            isPaymentUnsettled(payment) ||
            dataUpdatedAt - Date.parse(payment.charge.updatedAt) < DAY_MS,
    );
    return (
        <QuickBillsSection tileCount={4}>
            {recentPayment && <PaymentsCard payments={[recentPayment]} />}
        </QuickBillsSection>
    );
}
