import type { Order } from "@seedhi/core/api/invest";
import { useTranslation } from "react-i18next";
import Badge from "../../components/Badge";
import type { Tone } from "../../theme/colors";

const STATUS_TONES: Record<Order["status"], Tone> = {
    awaiting_payment: "warning",
    pending: "warning",
    active: "positive",
    matured: "brand",
    failed: "negative",
    refunded: "brand",
};

interface OrderBadgeProps {
    status: Order["status"];
}

export default function OrderBadge({ status }: OrderBadgeProps) {
    const { t } = useTranslation("invest");
    return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
