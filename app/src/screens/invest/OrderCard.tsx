import type { Order } from "@seedhi/core/api/invest";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FactList from "../../components/FactList";
import { useAppNavigation } from "../../utils/useAppNavigation";
import InstrumentHeading from "./InstrumentHeading";
import OrderBadge from "./OrderBadge";
import { useHoldingFacts } from "./useHoldingFacts";

interface OrderCardProps {
    order: Order;
}

export default function OrderCard({
    order: { id, instrument, principal, status, holding },
}: OrderCardProps) {
    const { t } = useTranslation("invest");
    const navigation = useAppNavigation();
    const holdingFacts = useHoldingFacts(holding);
    return (
        <Card className="mt-3 gap-4" onPress={() => navigation.navigate("Order", { orderId: id })}>
            <InstrumentHeading instrument={instrument} badge={<OrderBadge status={status} />} />
            <FactList
                facts={[
                    { label: t("facts.principal"), value: formatRupees(principal) },
                    ...holdingFacts,
                ]}
            />
        </Card>
    );
}
