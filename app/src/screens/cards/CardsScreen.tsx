import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import AppText from "../../components/AppText";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import IconButton from "../../components/IconButton";
import PageFrame from "../../components/PageFrame";
import Section from "../../components/Section";
import TabHeader from "../../components/TabHeader";
import type { ScreenProps } from "../../navigation/types";
import { useRankedCards } from "../../queries/cards";
import { useCardStandings } from "../../queries/offers";
import ApplicationsEntry from "../applications/ApplicationsEntry";
import OffersEntry from "../offers/OffersEntry";
import HeaderActions from "../shared/HeaderActions";
import { countFilters, DEFAULT_FILTERS, filterCards } from "./catalogue/cardFilters";
import CardList from "./catalogue/CardList";
import CatalogueRow from "./catalogue/CatalogueRow";
import CatalogueSearchField from "./catalogue/CatalogueSearchField";
import FilterSheet from "./catalogue/FilterSheet";
import SpendingBanner from "./catalogue/SpendingBanner";
import TypeChips from "./catalogue/TypeChips";
import { useCardSearch } from "./catalogue/useCardSearch";

export default function CardsScreen({ navigation }: ScreenProps<"Cards">) {
    const { t } = useTranslation("cards");
    const [searchText, setSearchText] = useState("");
    const [clearCount, setClearCount] = useState(0);
    const [filters, setFilters] = useState(DEFAULT_FILTERS);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const query = useRankedCards();
    const standings = useCardStandings();

    function isPreQualified(cardId: string): boolean {
        const status = standings.get(cardId)?.status;
        return status === "pre_qualified" || status === "pre_approved";
    }

    function openSheet(): void {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    function clearSearchAndFilters(): void {
        setSearchText("");
        setClearCount(clearCount + 1);
        setFilters(DEFAULT_FILTERS);
    }

    const { isPreQualifiedOnly, order } = filters;
    const cards = filterCards(useCardSearch(query.data, searchText), filters, isPreQualified);
    const showsAllCards = searchText === "" && countFilters(filters) === 0 && !isPreQualifiedOnly;
    const header = (
        <View className="gap-4 pb-3">
            <TabHeader
                eyebrow={t("list.eyebrow")}
                title={t("list.title")}
                actions={<HeaderActions />}
            >
                <View className="gap-2">
                    <View className="flex-row items-center gap-2">
                        <View className="flex-1">
                            <CatalogueSearchField key={clearCount} onSearch={setSearchText} />
                        </View>
                        <IconButton
                            icon={SlidersHorizontal}
                            label={t("filters.title")}
                            isRaised
                            badgeCount={countFilters(filters)}
                            onPress={openSheet}
                        />
                    </View>
                    <ChipRow isScrollable>
                        {(isPreQualifiedOnly || [...standings.keys()].some(isPreQualified)) && (
                            <Chip
                                role="checkbox"
                                label={t("filters.preQualified")}
                                isSelected={isPreQualifiedOnly}
                                onPress={() =>
                                    setFilters({
                                        ...filters,
                                        isPreQualifiedOnly: !isPreQualifiedOnly,
                                    })
                                }
                            />
                        )}
                        <TypeChips filters={filters} onChange={setFilters} />
                    </ChipRow>
                </View>
            </TabHeader>
            {showsAllCards && (
                <>
                    <OffersEntry />
                    <ApplicationsEntry />
                </>
            )}
            {searchText === "" && <SpendingBanner />}
            {cards.length > 0 && (
                <View>
                    <Section
                        title={t("list.count", { count: cards.length })}
                        link={{
                            label: t("compare.action"),
                            onPress: () => navigation.navigate("ChooseCards", { cardIds: [] }),
                        }}
                    />
                    <AppText variant="meta" tone="muted">
                        {t(`orders.${order}.rule`)}
                    </AppText>
                </View>
            )}
        </View>
    );

    return (
        <PageFrame isTinted isScrollable={false}>
            <CardList
                query={query}
                cards={cards}
                header={header}
                onClear={clearSearchAndFilters}
                renderCard={(card) => (
                    <CatalogueRow
                        card={card}
                        showsFirstYear={order === "firstYear"}
                        standing={standings.get(card.id)}
                    />
                )}
            />
            <FilterSheet
                cards={query.data ?? []}
                matchCount={cards.length}
                filters={filters}
                onChange={setFilters}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </PageFrame>
    );
}
