import type { BillPayment } from "@seedhi/core/api/bills";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import ListRow from "../../components/ListRow";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { CATEGORY_ICONS } from "./categoryIcons";
import { PAYMENT_TONES } from "./paymentTones";

interface PaymentRowProps {
    payment: BillPayment;
}

export default function PaymentRow({
    payment: { id, biller, accountRef, amount, status },
}: PaymentRowProps) {
    const { t } = useTranslation("bills");
    const navigation = useAppNavigation();
    return (
        <ListRow
            isBare
            icon={CATEGORY_ICONS[biller.category]}
            title={biller.name}
            subtitle={accountRef}
            trailing={
                <View className="items-end">
                    <AppText variant="row" weight="bold">
                        {formatRupees(amount)}
                    </AppText>
                    <AppText variant="meta" weight="semibold" tone={PAYMENT_TONES[status]}>
                        {t(`statuses.${status}`)}
                    </AppText>
                </View>
            }
            onPress={() => navigation.navigate("Receipt", { paymentId: id })}
        />
    );
}
