import type { HealthReport } from "@seedhi/core/api/healthReport";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import { GRAPHIC_COLORS } from "../../theme/colors";
import { PAYMENT_TONES } from "./paymentTones";

const REPORTED_GRADES = ["on_time", "late", "default"] as const;

export default function AccountsLegend({ accounts }: HealthReport) {
    const { t } = useTranslation(["healthReport", "disputes"]);
    if (accounts.length === 0) return <Notice message={t("disputes:entries.accounts.empty")} />;

    return (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1 px-1">
            {REPORTED_GRADES.map((grade) => (
                <View key={grade} className="flex-row items-center gap-1.5">
                    <View
                        className="size-2 rounded-full"
                        style={{ backgroundColor: GRAPHIC_COLORS[PAYMENT_TONES[grade]] }}
                    />
                    <AppText variant="meta" tone="muted">
                        {t(`grades.${grade}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
