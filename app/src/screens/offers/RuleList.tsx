import type { RuleResult } from "@seedhi/core/api/eligibility";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { describeActual, describeGap, describeRequirement } from "./describeRule";

const STATUS_STYLES = {
    met: { icon: CircleCheck, tone: "positive" },
    not_met: { icon: CircleX, tone: "negative" },
    unknown: { icon: CircleDashed, tone: "muted" },
} as const;

interface RuleListProps {
    rules: RuleResult[];
}

export default function RuleList({ rules }: RuleListProps) {
    const { t } = useTranslation("offers");
    return (
        <View>
            {rules.map((result) => {
                const { icon, tone } = STATUS_STYLES[result.status];
                return (
                    <View key={result.rule} accessible className="gap-1 border-t border-line py-3">
                        <View className="flex-row items-center gap-3">
                            <Icon icon={icon} tone={tone} />
                            <View className="flex-1">
                                <AppText weight="semibold">{t(`rules.${result.rule}`)}</AppText>
                                <AppText variant="meta" tone="muted">
                                    {describeRequirement(t, result)}
                                </AppText>
                            </View>
                            <View className="max-w-[45%] items-end">
                                <AppText weight="bold">{describeActual(t, result)}</AppText>
                                <AppText variant="meta" tone={tone}>
                                    {t(`ruleStatuses.${result.status}`)}
                                </AppText>
                            </View>
                        </View>
                        {result.status === "not_met" && (
                            <AppText variant="meta" tone="negative" className="pl-8">
                                {describeGap(t, result)}
                            </AppText>
                        )}
                    </View>
                );
            })}
        </View>
    );
}
