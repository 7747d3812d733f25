import type { CreditAccount } from "@seedhi/core/api/creditReport";
import { buildPaymentGrid } from "@seedhi/core/rules/healthReport/paymentGrid";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Notice from "../../components/Notice";
import { useDateFormat } from "../../utils/useDateFormat";
import PaymentGridCell from "./PaymentGridCell";

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, "0"));

interface PaymentGridProps {
    account: CreditAccount;
}

/** Years are the columns, because twelve columns leave no room for a day count on a phone. */
export default function PaymentGrid({ account }: PaymentGridProps) {
    const { t } = useTranslation("healthReport");
    const { formatMonthName } = useDateFormat();
    const cells = buildPaymentGrid(account);
    const years = [...new Set(cells.map(({ month }) => month.slice(0, 4)))];
    if (cells.length === 0) return <Notice message={t("payments.none")} />;

    return (
        <Card className="gap-1">
            <View aria-hidden className="flex-row gap-1">
                <View className="flex-1" />
                {years.map((year) => (
                    <AppText key={year} variant="label" className="flex-1 text-center">
                        {year}
                    </AppText>
                ))}
            </View>
            {MONTH_NUMBERS.map((monthNumber) => (
                <View key={monthNumber} className="flex-row items-center gap-1">
                    <AppText aria-hidden variant="meta" tone="muted" className="flex-1">
                        {formatMonthName(`${years[0]}-${monthNumber}`)}
                    </AppText>
                    {years.map((year) => {
                        const cell = cells.find(({ month }) => month === `${year}-${monthNumber}`);
                        return (
                            <View key={year} className="flex-1">
                                {cell && <PaymentGridCell cell={cell} />}
                            </View>
                        );
                    })}
                </View>
            ))}
            <AppText variant="meta" tone="muted" className="mt-2">
                {t("payments.legend")}
            </AppText>
        </Card>
    );
}
