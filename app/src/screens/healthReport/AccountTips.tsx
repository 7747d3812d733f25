import type { DisputeTip } from "@seedhi/core/api/healthReport";
import { describeDisputeTip } from "@seedhi/core/locales/describeDisputeTip";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";

interface AccountTipsProps {
    tips: DisputeTip[];
}

export default function AccountTips({ tips }: AccountTipsProps) {
    const { i18n } = useTranslation();
    return (
        <View className="gap-3">
            {tips.map((tip) => (
                <View key={tip.code} className="flex-row gap-3">
                    <Icon icon={Lightbulb} tone="warning" />
                    <AppText className="flex-1">{describeDisputeTip(i18n, tip)}</AppText>
                </View>
            ))}
        </View>
    );
}
