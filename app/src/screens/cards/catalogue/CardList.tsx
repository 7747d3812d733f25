import { FlashList } from "@shopify/flash-list";
import CreditCard from "lucide-react-native/icons/credit-card";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import QueryView from "../../../components/QueryView";
import type { RankedCard, useRankedCards } from "../../../queries/cards";
import { PAGE_CONTENT_STYLE } from "../../../theme/layout";

interface CardListProps {
    query: ReturnType<typeof useRankedCards>;
    /** The cards of `query` that match the search and the filters. */
    cards: RankedCard[];
    header: ReactElement;
    renderCard: (card: RankedCard) => ReactElement;
    onClear: () => void;
}

export default function CardList({ query, cards, header, renderCard, onClear }: CardListProps) {
    const { t } = useTranslation("cards");
    const emptyContent = (
        <QueryView query={query}>
            {(catalogue) =>
                catalogue.length === 0 ? (
                    <EmptyState
                        icon={CreditCard}
                        title={t("list.emptyTitle")}
                        message={t("list.emptyMessage")}
                    />
                ) : (
                    <EmptyState
                        icon={SearchX}
                        title={t("list.noMatchTitle")}
                        message={t("list.noMatchMessage")}
                    >
                        <Button label={t("list.showAll")} variant="secondary" onPress={onClear} />
                    </EmptyState>
                )
            }
        </QueryView>
    );

    return (
        <FlashList
            data={cards}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View className="pb-3">{renderCard(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyContent}
            contentContainerStyle={PAGE_CONTENT_STYLE}
            keyboardShouldPersistTaps="handled"
            // By default the list scrolls to follow a visible row when the order changes.
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}
