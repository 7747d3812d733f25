import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import type { RankedCard } from "../../queries/cards";
import { getChangeTone } from "../../theme/colors";
import CardArt from "../cards/CardArt";
import { formatWorth } from "../cards/formatWorth";

const MIN_WIDTH_FOR_THREE_COLUMNS = 320;

interface OfferPreviewProps {
    cards: RankedCard[];
}

/** One row of the first two or three `cards`, each with its yearly value. */
export default function OfferPreview({ cards }: OfferPreviewProps) {
    const { t } = useTranslation("cards");
    const { width, fontScale } = useWindowDimensions();
    const columnCount = width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;

    return (
        <View className="flex-row gap-3">
            {cards.slice(0, columnCount).map((card) => (
                <View key={card.id} className="flex-1">
                    <CardArt card={card} width={72} />
                    <AppText variant="meta" weight="semibold" className="mt-1.5 grow">
                        {card.name}
                    </AppText>
                    <AppText weight="bold" tone={getChangeTone(card.netYearly)}>
                        {formatWorth(card.netYearly)}
                    </AppText>
                    <AppText variant="meta" tone="muted">
                        {t("row.yearly")}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
