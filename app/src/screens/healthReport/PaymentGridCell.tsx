import type { PaymentCell } from "@seedhi/core/rules/healthReport/paymentGrid";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { TINT_CLASSES } from "../../theme/colors";
import { useDateFormat } from "../../utils/useDateFormat";
import { PAYMENT_TONES } from "./paymentTones";

const GRADE_ICONS = {
    on_time: Check,
    late: TriangleAlert,
    default: TriangleAlert,
    unreported: Minus,
};

interface PaymentGridCellProps {
    cell: PaymentCell;
}

export default function PaymentGridCell({ cell }: PaymentGridCellProps) {
    const { t } = useTranslation(["healthReport", "credit"]);
    const { formatMonth } = useDateFormat();
    const { month, grade, daysPastDue, assetClass } = cell;
    const tone = PAYMENT_TONES[grade];

    function describePayment(): string {
        if (grade === "on_time") return t("grades.on_time");
        if (daysPastDue !== null) return t("credit:daysLate", { count: daysPastDue });
        return assetClass === null
            ? t("credit:notReported")
            : t(`credit:assetClasses.${assetClass}`);
    }

    return (
        <View
            accessible
            role="img"
            aria-label={`${formatMonth(month)}: ${describePayment()}`}
            className={`min-h-7 items-center justify-center rounded-lg ${TINT_CLASSES[tone]}`}
        >
            {daysPastDue ? (
                <AppText variant="meta" weight="bold" tone={tone}>
                    {daysPastDue}
                </AppText>
            ) : (
                <Icon icon={GRADE_ICONS[grade]} tone={tone} size={14} />
            )}
        </View>
    );
}
