import type { Card } from "@seedhi/core/api/cards";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import CardArt from "../CardArt";

const NETWORK_NAMES: Record<Card["network"], string> = {
    visa: "Visa",
    mastercard: "Mastercard",
    rupay: "RuPay",
    amex: "Amex",
    diners: "Diners Club",
};

interface CardIdentityProps {
    card: Card;
}

export default function CardIdentity({ card }: CardIdentityProps) {
    const { t } = useTranslation("cards");
    const traits = [NETWORK_NAMES[card.network], ...card.types.map((type) => t(`types.${type}`))];
    return (
        <View className="flex-row items-center gap-4">
            <CardArt card={card} width={120} />
            <View className="flex-1">
                <AppText variant="section" role="heading" aria-level={2}>
                    {card.name}
                </AppText>
                <AppText variant="meta" tone="muted">
                    {traits.join(" · ")}
                </AppText>
            </View>
        </View>
    );
}
