import type { PositionCard } from "@seedhi/core/api/insights";
import { describeLender } from "@seedhi/core/locales/describeAccount";
import { listPayableCards } from "@seedhi/core/rules/insights/payDown";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";

interface CardChipsProps {
    cards: PositionCard[];
    accountKey: string | undefined;
    onSelect: (accountKey: string | undefined) => void;
}

export default function CardChips({ cards, accountKey, onSelect }: CardChipsProps) {
    const { t, i18n } = useTranslation("simulator");
    const cardsWithBalance = listPayableCards(cards).filter(({ balance }) => balance > 0);
    if (cardsWithBalance.length < 2) return null;

    return (
        <View role="radiogroup" aria-label={t("payDown.card")}>
            <AppText variant="label">{t("payDown.card")}</AppText>
            <ChipRow>
                <Chip
                    label={t("payDown.bestSplit")}
                    isSelected={accountKey === undefined}
                    onPress={() => onSelect(undefined)}
                />
                {cardsWithBalance.map(({ key, lenderName, numberSuffix }) => (
                    <Chip
                        key={key}
                        label={`${describeLender(i18n, lenderName)} ${numberSuffix ?? ""}`.trim()}
                        isSelected={key === accountKey}
                        onPress={() => onSelect(key)}
                    />
                ))}
            </ChipRow>
        </View>
    );
}
