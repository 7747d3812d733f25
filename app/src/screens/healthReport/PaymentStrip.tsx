import type { CreditAccount } from "@seedhi/core/api/creditReport";
import { buildPaymentGrid } from "@seedhi/core/rules/healthReport/paymentGrid";
import { isLateMonth } from "@seedhi/core/rules/score/paymentHistory";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { GRAPHIC_COLORS, useThemeColor } from "../../theme/colors";
import { PAYMENT_TONES } from "./paymentTones";

interface PaymentStripProps {
    account: CreditAccount;
}

/** One bar for each of the 36 months. A late month is taller as well as coloured. */
export default function PaymentStrip({ account }: PaymentStripProps) {
    const { t } = useTranslation("healthReport");
    const unreportedColor = useThemeColor("line");
    const cells = buildPaymentGrid(account);
    const latestCell = cells.at(-1);
    const summary = latestCell
        ? t("payments.summary", {
              onTimeCount: cells.filter(({ grade }) => grade === "on_time").length,
              count: cells.filter(({ grade }) => grade !== "unreported").length,
              month: latestCell.month,
          })
        : t("payments.none");

    return (
        <View className="gap-1.5">
            <View aria-hidden className="flex-row items-end gap-0.5">
                {cells.map((cell, index) => (
                    <View
                        key={index}
                        className={`flex-1 rounded-sm ${isLateMonth(cell) ? "h-5" : "h-3"}`}
                        style={{
                            backgroundColor:
                                cell.grade === "unreported"
                                    ? unreportedColor
                                    : GRAPHIC_COLORS[PAYMENT_TONES[cell.grade]],
                        }}
                    />
                ))}
            </View>
            <View className="flex-row items-center">
                <AppText variant="meta" tone="muted" className="flex-1">
                    {summary}
                </AppText>
                <Icon icon={ChevronRight} tone="muted" size={16} />
            </View>
        </View>
    );
}
