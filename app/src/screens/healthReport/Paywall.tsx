import type { Subscription } from "@seedhi/core/api/subscription";
import { formatRupees } from "@seedhi/core/rules/money";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Columns2 from "lucide-react-native/icons/columns-2";
import FileText from "lucide-react-native/icons/file-text";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ScanSearch from "lucide-react-native/icons/scan-search";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import GradientCard from "../../components/GradientCard";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import RestoreButton from "./RestoreButton";

const BENEFITS = [
    { name: "accounts", icon: CalendarCheck },
    { name: "enquiries", icon: ScanSearch },
    { name: "bureaus", icon: Columns2 },
    { name: "tips", icon: Lightbulb },
    { name: "pdf", icon: FileText },
] as const;

interface PaywallProps {
    subscription: Subscription;
}

export default function Paywall({ subscription: { status, periodEnd, price } }: PaywallProps) {
    const { t } = useTranslation("healthReport");
    return (
        <>
            {status === "expired" && (
                <Notice tone="warning" message={t("plan.expired.message", { date: periodEnd })} />
            )}
            <GradientCard variant="navy" className="gap-2">
                <AppText variant="heading" tone="inverse">
                    {t("paywall.headline")}
                </AppText>
                {price !== null && (
                    <View className="flex-row flex-wrap items-baseline gap-x-2">
                        <AppText variant="amount" tone="inverse">
                            {formatRupees(price)}
                        </AppText>
                        <AppText tone="inverse">{t("paywall.period")}</AppText>
                    </View>
                )}
                <Badge label={t("paywall.noAutoDebit")} tone="positive" />
            </GradientCard>
            <Card className="py-2">
                {BENEFITS.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        isBare
                        icon={icon}
                        title={t(`paywall.benefits.${name}.title`)}
                        subtitle={t(`paywall.benefits.${name}.description`)}
                    />
                ))}
            </Card>
            <Notice title={t("paywall.freeTitle")} message={t("paywall.freeMessage")} />
            <RestoreButton />
        </>
    );
}
