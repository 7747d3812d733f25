import { listCardsWithinReach, listOffersAtRisk } from "@seedhi/core/rules/eligibility/nearMisses";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import { useRankedCards } from "../../queries/cards";
import { useOffers } from "../../queries/offers";
import { useAppNavigation } from "../../utils/useAppNavigation";
import CardArt from "../cards/CardArt";
import { formatWorth } from "../cards/formatWorth";
import { joinRankedCards } from "./rankOffers";

const COLLAPSED_CARD_COUNT = 2;

interface CardsWithinReachProps {
    projectedLow: number;
    projectedHigh: number;
}

/** What a projected score range does to the user's offers. A new range makes no request. */
export default function CardsWithinReach({ projectedLow, projectedHigh }: CardsWithinReachProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const overview = useOffers({ staleTime: Infinity }).data;
    const rankedCards = useRankedCards().data;
    const [isExpanded, setIsExpanded] = useState(false);
    if (!overview || !rankedCards) return null;

    if (overview.missingInput === "income") {
        return (
            <View className="rounded-2xl bg-positive-tint px-4 py-1">
                <ListRow
                    isBare
                    title={t("reach.promptTitle")}
                    subtitle={t("reach.promptSubtitle")}
                    onPress={() => navigation.navigate("Eligibility")}
                />
            </View>
        );
    }

    const atRiskCount = listOffersAtRisk(overview, projectedLow).length;
    if (atRiskCount > 0)
        return <Notice tone="warning" message={t("reach.atRisk", { count: atRiskCount })} />;

    const reachableCards = joinRankedCards(
        listCardsWithinReach(overview, projectedHigh),
        rankedCards,
    );
    if (reachableCards.length === 0) return null;

    const visibleCards = isExpanded
        ? reachableCards
        : reachableCards.slice(0, COLLAPSED_CARD_COUNT);
    return (
        <View className="rounded-2xl bg-positive-tint px-4 pb-2 pt-3">
            <AppText variant="label" tone="positive">
                {t("reach.title", { count: reachableCards.length })}
            </AppText>
            {visibleCards.map(({ card, minScore }) => (
                <Pressable
                    key={card.id}
                    role="button"
                    onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
                    className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
                >
                    <CardArt card={card} width={44} />
                    <View className="flex-1">
                        <AppText weight="semibold">{card.name}</AppText>
                        <AppText variant="meta" tone="muted">
                            {t("reach.card", { minScore, worth: formatWorth(card.netYearly) })}
                        </AppText>
                    </View>
                    <Icon icon={ChevronRight} tone="muted" />
                </Pressable>
            ))}
            {visibleCards.length < reachableCards.length && (
                <Button
                    variant="text"
                    label={t("reach.showAll")}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </View>
    );
}
