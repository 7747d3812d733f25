import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import SearchField from "../../components/SearchField";
import type { ScreenProps } from "../../navigation/types";
import { useBillers } from "../../queries/bills";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import BillerRow from "./BillerRow";
import { createBillerSearch } from "./billerSearch";
import BillPage from "./BillPage";
import { CATEGORY_ICONS } from "./categoryIcons";

export default function BillersScreen({ route }: ScreenProps<"Billers">) {
    const { t } = useTranslation("bills");
    const { category } = route.params;
    const billersQuery = useBillers(category);
    const [searchText, setSearchText] = useState("");
    const deferredText = useDeferredValue(searchText);

    const billers = billersQuery.data?.billers;
    const searchBillers = useMemo(() => createBillerSearch(billers ?? []), [billers]);
    const matches = useMemo(() => searchBillers(deferredText), [searchBillers, deferredText]);

    const emptyState =
        billers?.length === 0 ? (
            <EmptyState
                icon={CATEGORY_ICONS[category]}
                title={t("search.noBillersTitle")}
                message={t("search.noBillersMessage")}
            />
        ) : (
            <EmptyState
                icon={SearchX}
                title={t("search.noMatchTitle")}
                message={t("search.noMatchMessage")}
            />
        );

    return (
        <BillPage title={t(`categories.${category}`)} isScrollable={false}>
            <View className="px-5 py-2">
                <SearchField
                    label={t("search.label")}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            </View>
            <FlashList
                // A new list starts at the top.
                key={deferredText}
                data={matches}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <BillerRow biller={item} />}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={PAGE_CONTENT_STYLE}
                ListEmptyComponent={<QueryView query={billersQuery}>{() => emptyState}</QueryView>}
            />
        </BillPage>
    );
}
