import type { ReportTotals } from "@seedhi/core/api/healthReport";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";

interface TotalsPanelProps {
    totals: ReportTotals;
}

export default function TotalsPanel({ totals }: TotalsPanelProps) {
    const { t } = useTranslation(["healthReport", "credit"]);
    const { bureau, reportDate, score, balance, overdueAmount, accountCount } = totals;

    return (
        <Card isPanel className="gap-4">
            <View accessible className="items-center">
                <AppText variant="label" tone="muted">
                    {t("totals.balance")}
                </AppText>
                <AppText variant="hero">{formatRupees(balance)}</AppText>
                <AppText variant="meta" tone="muted">
                    {t("totals.source", {
                        bureau: t(`credit:bureaus.${bureau}`),
                        date: reportDate,
                    })}
                </AppText>
            </View>
            <FigureRow
                figures={[
                    { label: t("totals.score"), value: String(score ?? "–") },
                    { label: t("sections.accounts"), value: String(accountCount) },
                    {
                        label: t("totals.overdueAmount"),
                        value: formatRupees(overdueAmount),
                        tone: overdueAmount > 0 ? "negative" : "ink",
                    },
                ]}
            />
        </Card>
    );
}
