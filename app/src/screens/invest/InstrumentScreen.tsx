import type { Order } from "@seedhi/core/api/invest";
import CircleOff from "lucide-react-native/icons/circle-off";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useInstruments } from "../../queries/invest";
import { useCheckout } from "../../queries/payments";
import OrderForm from "./OrderForm";

export default function InstrumentScreen({ route, navigation }: ScreenProps<"Instrument">) {
    const { t } = useTranslation("invest");
    const instrumentsQuery = useInstruments();
    const checkout = useCheckout();
    if (!instrumentsQuery.data) return <PendingPage title={t("title")} query={instrumentsQuery} />;

    function openOrderAndCheckout(order: Order): void {
        navigation.replace("Order", { orderId: order.id });
        checkout.mutate(order.charge);
    }

    const instrument = instrumentsQuery.data.instruments.find(
        ({ id }) => id === route.params.instrumentId,
    );
    if (instrument)
        return <OrderForm instrument={instrument} onOrderCreated={openOrderAndCheckout} />;
    return (
        <DetailPage title={t("title")}>
            <EmptyState
                icon={CircleOff}
                title={t("withdrawnTitle")}
                message={t("withdrawnMessage")}
            />
        </DetailPage>
    );
}
