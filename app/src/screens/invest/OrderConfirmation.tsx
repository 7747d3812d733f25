import type { Instrument, Order } from "@seedhi/core/api/invest";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FactList from "../../components/FactList";
import { useCreateOrder } from "../../queries/invest";
import InstrumentHeading from "./InstrumentHeading";
import RiskNotice from "./RiskNotice";
import { useInstrumentLabels } from "./useInstrumentLabels";
import { useProjection } from "./useProjection";

interface OrderConfirmationProps {
    instrument: Instrument;
    amount: Paise;
    onOrderCreated: (order: Order) => void;
}

export default function OrderConfirmation({
    instrument,
    amount,
    onOrderCreated,
}: OrderConfirmationProps) {
    const { t } = useTranslation(["invest", "bills"]);
    const { rate, tenure } = useInstrumentLabels(instrument);
    const { totalInterest } = useProjection(instrument, amount);
    const createOrder = useCreateOrder(onOrderCreated);
    const body = { instrumentId: instrument.id, revision: instrument.revision, amount };

    return (
        <>
            <InstrumentHeading instrument={instrument} />
            <View className="rounded-2xl bg-inset p-4">
                <FactList
                    facts={[
                        { label: t("facts.principal"), value: formatRupees(amount) },
                        rate,
                        tenure,
                        { label: t("returns.total"), value: formatRupees(amount + totalInterest) },
                        { label: t("bills:facts.fee"), value: formatRupees(0) },
                    ]}
                />
            </View>
            <RiskNotice kind={instrument.kind} />
            <AppText variant="meta" tone="muted">
                {t("order.disclosure")}
            </AppText>
            <ErrorNotice error={createOrder.error} />
            <Button
                label={t("bills:pay.actionAmount", { amount })}
                requiresNetwork
                isLoading={createOrder.isPending || createOrder.isSuccess}
                onPress={() => createOrder.mutate({ body })}
            />
        </>
    );
}
