import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useOrder } from "../../queries/invest";
import CheckoutButton from "../payments/CheckoutButton";
import OrderReceipt from "./OrderReceipt";
import RiskNotice from "./RiskNotice";

export default function OrderScreen({ route, navigation }: ScreenProps<"Order">) {
    const { t } = useTranslation("invest");
    const orderQuery = useOrder(route.params.orderId);
    const order = orderQuery.data;
    if (!order) return <PendingPage title={t("order.title")} query={orderQuery} />;

    const dock =
        order.status === "awaiting_payment" ? (
            <CheckoutButton charge={order.charge} />
        ) : (
            <Button label={t("order.openHoldings")} onPress={() => navigation.popTo("Holdings")} />
        );
    return (
        <DetailPage title={t("order.title")} dock={dock} onRefresh={orderQuery.refetch}>
            <OrderReceipt order={order} />
            {order.holding && <RiskNotice kind={order.instrument.kind} />}
        </DetailPage>
    );
}
