import type { LoanProduct } from "@seedhi/core/api/loans";
import Building from "lucide-react-native/icons/building";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Landmark from "lucide-react-native/icons/landmark";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";

interface LenderHeadingProps {
    lender: LoanProduct["lender"];
    subtitle: string;
}

export default function LenderHeading({ lender, subtitle }: LenderHeadingProps) {
    return (
        <View className="flex-row items-center gap-3">
            <IconTile icon={lender.kind === "bank" ? Landmark : Building} />
            <View className="flex-1">
                <AppText variant="row">{lender.name}</AppText>
                <AppText variant="meta" tone="muted">
                    {subtitle}
                </AppText>
            </View>
            <Icon icon={ChevronRight} tone="muted" />
        </View>
    );
}
