import type { Factor } from "@seedhi/core/api/creditReport";
import type { ScoreFactors } from "@seedhi/core/api/score";
import { UTILISATION_THRESHOLD_PCT } from "@seedhi/core/rules/score/utilisation";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";
import Meter from "../../components/Meter";
import { FACTOR_ICONS } from "../shared/factorIcons";
import { useFactorSummary } from "./useFactorSummary";

interface FactorTileProps {
    factor: Factor;
    factors: ScoreFactors;
    onPress: () => void;
}

export default function FactorTile({ factor, factors, onPress }: FactorTileProps) {
    const { name, value, caption, rating, tone } = useFactorSummary(factor, factors);
    const {
        utilisationPct,
        paymentHistory: { onTimePct },
    } = factors;

    return (
        <Card onPress={onPress} className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile icon={FACTOR_ICONS[factor]} />
                <View className="flex-1">
                    <AppText weight="semibold">{name}</AppText>
                    <AppText variant="meta" tone="muted">
                        {caption}
                    </AppText>
                </View>
                <View className="-mr-1 max-w-[36%]">
                    <AppText variant="row" weight="bold" className="text-right">
                        {value}
                    </AppText>
                    <AppText variant="meta" weight="semibold" tone={tone} className="text-right">
                        {rating}
                    </AppText>
                </View>
                <Icon icon={ChevronRight} tone="muted" size={16} />
            </View>
            {factor === "payment_history" && onTimePct !== null && (
                <Meter percent={onTimePct} tone={tone} />
            )}
            {factor === "utilisation" && utilisationPct !== null && (
                <Meter
                    percent={utilisationPct}
                    tone={tone}
                    markerPercent={UTILISATION_THRESHOLD_PCT}
                />
            )}
        </Card>
    );
}
