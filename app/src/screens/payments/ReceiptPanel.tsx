import type { Charge } from "@seedhi/core/api/payments";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import FactList, { type Fact } from "../../components/FactList";
import { useChargeMessage } from "./useChargeMessage";

interface ReceiptPanelProps {
    statusBadge: ReactNode;
    amount: Paise;
    title: string;
    charge: Charge;
    /** Shown once the charge is paid. Until then, the panel explains the charge. */
    paidMessage: string;
    facts: (Fact | false)[];
}

export default function ReceiptPanel({
    statusBadge,
    amount,
    title,
    charge,
    paidMessage,
    facts,
}: ReceiptPanelProps) {
    const { t } = useTranslation("payments");
    const message = useChargeMessage(charge) ?? paidMessage;

    return (
        <Card isPanel className="gap-5">
            <View className="items-center gap-2" aria-live="polite">
                {statusBadge}
                <AppText variant="hero" numberOfLines={1} adjustsFontSizeToFit>
                    {formatRupees(amount)}
                </AppText>
                <AppText variant="row" className="text-center">
                    {title}
                </AppText>
                <AppText tone="muted" className="text-center">
                    {message}
                </AppText>
            </View>
            <View className="rounded-2xl bg-inset p-4">
                <FactList facts={facts} />
            </View>
            <View className="items-center">
                <AppText variant="meta" tone="muted">
                    {t("reference")}
                </AppText>
                <AppText selectable weight="semibold">
                    {charge.reference}
                </AppText>
            </View>
        </Card>
    );
}
