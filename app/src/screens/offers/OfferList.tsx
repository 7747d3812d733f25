import type { OffersOverview } from "@seedhi/core/api/offers";
import { FlashList } from "@shopify/flash-list";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import EmptyState from "../../components/EmptyState";
import type { RankedCard } from "../../queries/cards";
import { useSpendProfile } from "../../queries/spendProfile";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import { useAppNavigation } from "../../utils/useAppNavigation";
import MissingInputRow from "./MissingInputRow";
import OfferRow from "./OfferRow";
import { joinRankedCards, rankOffers, type RankedOffer } from "./rankOffers";
import UnmatchedCardRow, { type UnmatchedCardRowProps } from "./UnmatchedCardRow";

const GROUP_NAMES = ["offers", "nearMisses", "others"] as const;
type GroupName = (typeof GROUP_NAMES)[number];

interface OfferListProps {
    overview: OffersOverview;
    rankedCards: RankedCard[];
}

export default function OfferList({ overview, rankedCards }: OfferListProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const { isDefault } = useSpendProfile();
    const [groupName, setGroupName] = useState<GroupName>("offers");

    const unmatchedCards = joinRankedCards(overview.unmatchedCards, rankedCards);
    const groups: Record<GroupName, (RankedOffer | UnmatchedCardRowProps)[]> = {
        offers: rankOffers(overview.offers, rankedCards),
        nearMisses: unmatchedCards.filter(({ isNearMiss }) => isNearMiss),
        others: unmatchedCards.filter(({ isNearMiss }) => !isNearMiss),
    };

    const header = (
        <View className="gap-2">
            {overview.missingInput && <MissingInputRow missingInput={overview.missingInput} />}
            <ChipRow isScrollable>
                {GROUP_NAMES.map((name) => (
                    <Chip
                        key={name}
                        label={`${t(`groups.${name}.label`)} · ${groups[name].length}`}
                        isSelected={name === groupName}
                        onPress={() => setGroupName(name)}
                    />
                ))}
            </ChipRow>
            <AppText variant="meta" tone="muted">
                {t(isDefault ? "groups.typicalOrder" : "groups.ownOrder")}{" "}
                {t(`groups.${groupName}.description`)}
            </AppText>
        </View>
    );
    const emptyState = (
        <View className="pt-3">
            <EmptyState
                icon={CreditCard}
                title={t("groups.emptyTitle")}
                message={t("groups.emptyMessage")}
            >
                <Button
                    variant="secondary"
                    label={t("groups.browseCards")}
                    onPress={() => navigation.navigate("CardsTab", { screen: "Cards", pop: true })}
                />
            </EmptyState>
        </View>
    );

    return (
        <FlashList
            data={groups[groupName]}
            keyExtractor={({ productId }) => productId}
            contentContainerStyle={PAGE_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
                <View className="pt-3">
                    {"blockingRules" in item ? (
                        <UnmatchedCardRow {...item} />
                    ) : (
                        <OfferRow offer={item} />
                    )}
                </View>
            )}
        />
    );
}
