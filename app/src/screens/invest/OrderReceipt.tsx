import type { Order } from "@seedhi/core/api/invest";
import { useTranslation } from "react-i18next";
import { useDateFormat } from "../../utils/useDateFormat";
import ReceiptPanel from "../payments/ReceiptPanel";
import OrderBadge from "./OrderBadge";
import { useHoldingFacts } from "./useHoldingFacts";
import { useInstrumentLabels } from "./useInstrumentLabels";

interface OrderReceiptProps {
    order: Order;
}

export default function OrderReceipt({
    order: { instrument, principal, status, holding, charge },
}: OrderReceiptProps) {
    const { t } = useTranslation("invest");
    const { formatDate } = useDateFormat();
    const { rate, tenure, payout } = useInstrumentLabels(instrument);
    const holdingFacts = useHoldingFacts(holding);

    return (
        <ReceiptPanel
            statusBadge={<OrderBadge status={status} />}
            amount={principal}
            title={instrument.issuer}
            charge={charge}
            paidMessage={t(
                `order.messages.${status === "active" || status === "matured" ? status : "pending"}`,
            )}
            facts={[
                rate,
                payout,
                holding
                    ? { label: t("facts.start"), value: formatDate(holding.startDate) }
                    : tenure,
                ...holdingFacts,
                holding !== null && { label: t("facts.holdingRef"), value: holding.partnerRef },
            ]}
        />
    );
}
