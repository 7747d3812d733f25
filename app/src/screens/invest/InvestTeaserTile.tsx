import { calculateHoldingTotals } from "@seedhi/core/rules/invest/holdingTotals";
import { formatRupees } from "@seedhi/core/rules/money";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import StatTile from "../../components/StatTile";
import { useHoldings, useInstruments } from "../../queries/invest";
import { useIsUnavailable } from "../../queries/payments";
import { useAppNavigation } from "../../utils/useAppNavigation";

export default function InvestTeaserTile() {
    const { t } = useTranslation(["invest", "payments"]);
    const navigation = useAppNavigation();
    const isUnavailable = useIsUnavailable("invest");
    const bestRate = useInstruments().data?.instruments[0]?.ytmPct;
    const { holdings = [], otherOrders = [] } = useHoldings().data ?? {};
    const { value } = calculateHoldingTotals(holdings);
    const hasUnpaidOrder = otherOrders.some(({ status }) => status === "awaiting_payment");

    if (hasUnpaidOrder || value > 0) {
        return (
            <StatTile
                icon={TrendingUp}
                label={t("holdings.title")}
                value={hasUnpaidOrder ? t("statuses.awaiting_payment") : formatRupees(value)}
                onPress={() => navigation.navigate("Holdings")}
            />
        );
    }

    const teaser = bestRate === undefined ? t("teaser") : t("upTo", { rate: bestRate });
    return (
        <StatTile
            icon={TrendingUp}
            label={t("title")}
            value={isUnavailable ? t("payments:unavailable") : teaser}
            onPress={() => navigation.navigate("Invest")}
        />
    );
}
