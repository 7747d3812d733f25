import type { PositionCard } from "@seedhi/core/api/insights";
import {
    calculateAmountToTarget,
    calculateAmountToThreshold,
    calculateWholePct,
    canLowerUtilisationBy,
} from "@seedhi/core/rules/insights/payDown";
import type { Paise } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";

const TARGET_PERCENTS = [20, 10];

interface TargetChipsProps {
    cards: PositionCard[];
    accountKey: string | undefined;
    selectedAmount: Paise;
    onSelect: (amount: Paise) => void;
}

/** Offers each overall utilisation that paying the selected cards can reach. */
export default function TargetChips({
    cards,
    accountKey,
    selectedAmount,
    onSelect,
}: TargetChipsProps) {
    const { t } = useTranslation("simulator");
    const targets = [
        { label: t("payDown.underThreshold"), amount: calculateAmountToThreshold(cards) },
        ...TARGET_PERCENTS.map((percent) => ({
            label: `${percent}%`,
            amount: calculateAmountToTarget(cards, percent),
        })),
    ].filter(({ amount }) => amount > 0 && canLowerUtilisationBy(cards, amount, accountKey));
    if (targets.length === 0 || calculateWholePct(cards) === null) return null;

    return (
        <View role="radiogroup" aria-label={t("payDown.target")}>
            <AppText variant="label">{t("payDown.target")}</AppText>
            <ChipRow>
                {targets.map(({ label, amount }) => (
                    <Chip
                        key={label}
                        label={label}
                        isSelected={amount === selectedAmount}
                        onPress={() => onSelect(amount)}
                    />
                ))}
            </ChipRow>
        </View>
    );
}
