import type { BillPayment } from "@seedhi/core/api/bills";
import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView";
import type { ScreenProps } from "../../navigation/types";
import { useBiller } from "../../queries/bills";
import { useCheckout } from "../../queries/payments";
import BillForm from "./BillForm";
import BillPage from "./BillPage";

export default function BillScreen({ route, navigation }: ScreenProps<"Bill">) {
    const { t } = useTranslation("bills");
    const { billerId, fieldValues = [] } = route.params;
    const billerQuery = useBiller(billerId);
    const checkout = useCheckout();

    function openReceiptAndCheckout(payment: BillPayment): void {
        navigation.replace("Receipt", { paymentId: payment.id });
        checkout.mutate(payment.charge);
    }

    if (!billerQuery.data) {
        return (
            <BillPage title={t("title")}>
                <QueryView query={billerQuery}>{() => null}</QueryView>
            </BillPage>
        );
    }
    return (
        <BillForm
            key={JSON.stringify(route.params)}
            biller={billerQuery.data}
            initialValues={fieldValues}
            onPaymentStarted={openReceiptAndCheckout}
        />
    );
}
