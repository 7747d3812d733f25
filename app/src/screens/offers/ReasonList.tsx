import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { TINT_CLASSES } from "../../theme/colors";

interface ReasonListProps {
    reasons: string[];
    isNearMiss?: boolean;
}

/** Why a card or a loan does not match. */
export default function ReasonList({ reasons, isNearMiss = false }: ReasonListProps) {
    const tone = isNearMiss ? "warning" : "muted";
    return (
        <View className={`gap-1.5 rounded-xl px-3 py-2.5 ${TINT_CLASSES[tone]}`}>
            {reasons.map((reason) => (
                <View key={reason} className="flex-row items-center gap-2">
                    <Icon icon={isNearMiss ? Hourglass : CircleX} tone={tone} size={16} />
                    <AppText variant="label" weight="regular" className="flex-1">
                        {reason}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
