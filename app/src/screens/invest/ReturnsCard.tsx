import type { Instrument } from "@seedhi/core/api/invest";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FactList from "../../components/FactList";
import Sheet from "../../components/Sheet";
import { useDateFormat } from "../../utils/useDateFormat";
import { useProjection } from "./useProjection";

interface ReturnsCardProps {
    instrument: Instrument;
    principal: Paise;
}

export default function ReturnsCard({ instrument, principal }: ReturnsCardProps) {
    const { t } = useTranslation("invest");
    const { formatDate } = useDateFormat();
    const [isScheduleOpen, setIsScheduleOpen] = useState(false);
    const { payouts, maturityPayout, totalInterest } = useProjection(instrument, principal);
    const firstPayout = payouts.length > 1 ? payouts[0] : undefined;

    return (
        <Card isPanel className="gap-4">
            <View accessible>
                <AppText tone="muted">{t("returns.total")}</AppText>
                <AppText variant="title" tone="positive">
                    {formatRupees(principal + totalInterest)}
                </AppText>
            </View>
            <FactList
                facts={[
                    { label: t("returns.interest"), value: formatRupees(totalInterest) },
                    firstPayout !== undefined && {
                        label: t("returns.eachPayout"),
                        value: formatRupees(firstPayout.amount),
                    },
                    { label: t("facts.maturityValue"), value: formatRupees(maturityPayout.amount) },
                    { label: t("facts.maturity"), value: formatDate(maturityPayout.date) },
                ]}
            />
            <AppText variant="meta" tone="muted">
                {t("returns.note")}
            </AppText>
            {firstPayout && (
                <Button
                    label={t("returns.showSchedule", { payoutCount: payouts.length })}
                    variant="secondary"
                    onPress={() => setIsScheduleOpen(true)}
                />
            )}
            <Sheet
                title={t("returns.scheduleTitle")}
                isOpen={isScheduleOpen}
                onClose={() => setIsScheduleOpen(false)}
            >
                <FactList
                    facts={payouts.map(({ date, amount }) => ({
                        label: formatDate(date),
                        value: formatRupees(amount),
                    }))}
                />
                <AppText variant="meta" tone="muted">
                    {t("returns.scheduleNote")}
                </AppText>
            </Sheet>
        </Card>
    );
}
