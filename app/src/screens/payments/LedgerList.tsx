import { getIndianDate } from "@seedhi/core/rules/calendar";
import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import QueryView from "../../components/QueryView";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import { useDateFormat } from "../../utils/useDateFormat";

interface LedgerListProps<Item> {
    query: UseInfiniteQueryResult<Item[]>;
    getInstant: (item: Item) => string;
    renderRow: (item: Item) => ReactElement;
    emptyState: ReactElement;
    header?: ReactElement;
}

/** A paged list under day headings. It loads the next page as its end comes into view. */
export default function LedgerList<Item extends { id: string }>({
    query,
    getInstant,
    renderRow,
    emptyState,
    header,
}: LedgerListProps<Item>) {
    const { t } = useTranslation("payments");
    const { formatDate } = useDateFormat();
    const items = query.data ?? [];
    const dates = items.map((item) => getIndianDate(getInstant(item)));
    const rows = items.map((item, index) => ({
        item,
        heading: dates[index] === dates[index - 1] ? null : formatDate(getInstant(item)),
    }));

    function loadNextPage(): void {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    }

    return (
        <FlashList
            data={rows}
            keyExtractor={({ item }) => item.id}
            contentContainerStyle={PAGE_CONTENT_STYLE}
            // The default would keep a new entry out of view above the first visible row.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
            renderItem={({ item: { item, heading } }) => (
                <View>
                    {heading !== null && (
                        <AppText variant="label" tone="muted" className="mb-1 mt-4">
                            {heading}
                        </AppText>
                    )}
                    {renderRow(item)}
                </View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <View className="mt-4">
                    <QueryView query={query}>{() => emptyState}</QueryView>
                </View>
            }
            ListFooterComponent={
                query.hasNextPage ? (
                    <View>
                        <ErrorNotice error={query.isFetchNextPageError ? query.error : null} />
                        <Button
                            label={t("showOlder")}
                            variant="text"
                            isLoading={query.isFetchingNextPage}
                            onPress={loadNextPage}
                        />
                    </View>
                ) : null
            }
        />
    );
}
