import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import type { ScreenProps } from "../../navigation/types";
import { usePaymentHistory } from "../../queries/bills";
import LedgerList from "../payments/LedgerList";
import PaymentRow from "./PaymentRow";

export default function PaymentHistoryScreen({ navigation }: ScreenProps<"PaymentHistory">) {
    const { t } = useTranslation("bills");
    const historyQuery = usePaymentHistory();
    return (
        <DetailPage title={t("history.title")} isScrollable={false}>
            <LedgerList
                query={historyQuery}
                getInstant={({ charge }) => charge.createdAt}
                renderRow={(payment) => <PaymentRow payment={payment} />}
                emptyState={
                    <EmptyState
                        icon={ReceiptIndianRupee}
                        title={t("history.emptyTitle")}
                        message={t("history.emptyMessage")}
                    >
                        <Button label={t("payABill")} onPress={() => navigation.popTo("BillPay")} />
                    </EmptyState>
                }
            />
        </DetailPage>
    );
}
