import type { Order } from "@seedhi/core/api/invest";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import type { Fact } from "../../components/FactList";
import { useDateFormat } from "../../utils/useDateFormat";

/** The value, next payout and maturity of a holding. Empty until the order is allotted. */
export function useHoldingFacts(holding: Order["holding"]): Fact[] {
    const { t } = useTranslation("invest");
    const { formatDate } = useDateFormat();
    if (!holding) return [];

    const { value, nextPayout, maturityDate } = holding;
    const maturity = { label: t("facts.maturity"), value: formatDate(maturityDate) };
    if (!nextPayout)
        return [{ label: t("facts.maturityValue"), value: formatRupees(value) }, maturity];
    return [
        { label: t("facts.value"), value: formatRupees(value) },
        { label: t("facts.nextPayout"), value: t("payoutOn", nextPayout) },
        maturity,
    ];
}
