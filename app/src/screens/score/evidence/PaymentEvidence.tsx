import type { PaymentMonth } from "@seedhi/core/api/creditReport";
import type { FactorEvidence } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import FactList from "../../../components/FactList";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Section from "../../../components/Section";
import { useDateFormat } from "../../../utils/useDateFormat";
import { useAccountLabels } from "../../shared/useAccountLabels";

export default function PaymentEvidence({ lateAccounts, factors }: FactorEvidence) {
    const { t } = useTranslation(["score", "credit"]);
    const { formatMonth } = useDateFormat();
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    const { monthsReported, monthsLate } = factors.paymentHistory;

    function describeDelay({ daysPastDue, assetClass }: PaymentMonth): string {
        if (daysPastDue === null && assetClass !== null)
            return t(`credit:assetClasses.${assetClass}`);
        return t("credit:daysLate", { count: daysPastDue ?? 0 });
    }

    if (monthsReported === 0) return <Notice message={t("evidence.noPayments")} />;
    if (monthsLate === 0)
        return (
            <Notice tone="positive" message={t("evidence.allOnTime", { count: monthsReported })} />
        );
    return (
        <Section title={t("evidence.lateTitle")}>
            <AppText tone="muted">
                {t("evidence.lateSummary", { monthsLate, monthsReported })}
            </AppText>
            {lateAccounts.map((account) => (
                <Card key={account.key} className="gap-1 pt-2">
                    <ListRow
                        isBare
                        title={getLenderLabel(account)}
                        subtitle={getAccountLabel(account)}
                    />
                    <FactList
                        facts={account.lateMonths.map((entry) => ({
                            label: formatMonth(entry.month),
                            value: describeDelay(entry),
                            tone: "negative",
                        }))}
                    />
                </Card>
            ))}
        </Section>
    );
}
