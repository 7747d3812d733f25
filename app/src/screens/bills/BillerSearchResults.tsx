import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import { useBillerSearch } from "../../queries/bills";
import BillerRow from "./BillerRow";

interface BillerSearchResultsProps {
    searchText: string;
}

export default function BillerSearchResults({ searchText }: BillerSearchResultsProps) {
    const { t } = useTranslation("bills");
    const searchQuery = useBillerSearch(searchText);
    return (
        <QueryView query={searchQuery}>
            {({ billers }) =>
                billers.length === 0 ? (
                    <EmptyState
                        icon={SearchX}
                        title={t("search.noMatchTitle")}
                        message={t("search.noMatchMessage")}
                    />
                ) : (
                    <View>
                        {billers.map((biller) => (
                            <BillerRow key={biller.id} biller={biller} />
                        ))}
                    </View>
                )
            }
        </QueryView>
    );
}
