import type { RewardEntry } from "@seedhi/core/api/rewards";
import { formatSignedCount } from "@seedhi/core/rules/money";
import Gift from "lucide-react-native/icons/gift";
import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useAppNavigation } from "../../utils/useAppNavigation";

const ENTRY_ICONS = { earn: Gift, redeem: ReceiptIndianRupee, reversal: Undo2 };

interface RewardRowProps {
    entry: RewardEntry;
}

export default function RewardRow({
    entry: { kind, points, billerName, paymentId },
}: RewardRowProps) {
    const { t } = useTranslation("rewards");
    const navigation = useAppNavigation();
    const isCredit = points > 0;
    return (
        <ListRow
            isBare
            icon={ENTRY_ICONS[kind]}
            iconTone={isCredit ? "positive" : "warning"}
            title={billerName}
            subtitle={t(kind === "reversal" && isCredit ? "kinds.returned" : `kinds.${kind}`)}
            value={formatSignedCount(points)}
            valueTone={isCredit ? "positive" : "ink"}
            onPress={() => navigation.navigate("Receipt", { paymentId })}
        />
    );
}
