import type { PositionCard } from "@seedhi/core/api/insights";
import { describeAccount } from "@seedhi/core/locales/describeAccount";
import { findCardToClose } from "@seedhi/core/rules/insights/simulate";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";

interface ClosureDetailsProps {
    cards: PositionCard[];
}

export default function ClosureDetails({ cards }: ClosureDetailsProps) {
    const { t, i18n } = useTranslation("simulator");
    const card = findCardToClose(cards);
    if (!card) return null;
    return (
        <View accessible>
            <AppText variant="label" weight="regular">
                {describeAccount(i18n, card)}
            </AppText>
            {card.balance > 0 && (
                <AppText variant="meta" tone="muted">
                    {t("closureBalance", { balance: card.balance })}
                </AppText>
            )}
        </View>
    );
}
