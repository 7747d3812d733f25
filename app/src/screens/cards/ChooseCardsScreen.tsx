import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import DetailPage from "../../components/DetailPage";
import SearchField from "../../components/SearchField";
import type { ScreenProps } from "../../navigation/types";
import { useRankedCards } from "../../queries/cards";
import { toggleItem } from "./catalogue/cardFilters";
import CardList from "./catalogue/CardList";
import { useCardSearch } from "./catalogue/useCardSearch";
import SelectableCardRow from "./compare/SelectableCardRow";

const MIN_CARD_COUNT = 2;
const MAX_CARD_COUNT = 3;

export default function ChooseCardsScreen({ navigation, route }: ScreenProps<"ChooseCards">) {
    const { t } = useTranslation("cards");
    const [searchText, setSearchText] = useState("");
    const [cardIds, setCardIds] = useState(route.params.cardIds);
    const query = useRankedCards();
    const cards = useCardSearch(query.data, searchText);
    const selectedCards = query.data?.filter(({ id }) => cardIds.includes(id)) ?? [];
    const toggleCard = (cardId: string) => setCardIds(toggleItem(cardIds, cardId));

    const dock = (
        <>
            {selectedCards.length > 0 && (
                <ChipRow isScrollable>
                    {selectedCards.map(({ id, name }) => (
                        <Chip
                            key={id}
                            role="checkbox"
                            label={name}
                            isSelected
                            onPress={() => toggleCard(id)}
                        />
                    ))}
                </ChipRow>
            )}
            <Button
                label={t("compare.submit")}
                isDisabled={cardIds.length < MIN_CARD_COUNT}
                onPress={() => navigation.navigate("CompareCards", { cardIds })}
            />
        </>
    );
    return (
        <DetailPage title={t("compare.chooseTitle")} isScrollable={false} dock={dock}>
            <CardList
                query={query}
                cards={cards}
                onClear={() => setSearchText("")}
                header={
                    <View className="gap-3 pb-3">
                        <SearchField
                            label={t("list.search")}
                            value={searchText}
                            onChangeText={setSearchText}
                        />
                        <AppText tone="muted">{t("compare.chooseHint")}</AppText>
                    </View>
                }
                renderCard={(card) => (
                    <SelectableCardRow
                        card={card}
                        isSelected={cardIds.includes(card.id)}
                        isDisabled={cardIds.length >= MAX_CARD_COUNT && !cardIds.includes(card.id)}
                        onPress={() => toggleCard(card.id)}
                    />
                )}
            />
        </DetailPage>
    );
}
