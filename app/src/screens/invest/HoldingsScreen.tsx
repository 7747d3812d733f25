import { FlashList } from "@shopify/flash-list";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useHoldings } from "../../queries/invest";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import HoldingsSummary from "./HoldingsSummary";
import OrderCard from "./OrderCard";

export default function HoldingsScreen({ navigation }: ScreenProps<"Holdings">) {
    const { t } = useTranslation("invest");
    const holdingsQuery = useHoldings();
    const { holdings = [], otherOrders = [] } = holdingsQuery.data ?? {};
    const openInvest = () => navigation.navigate("Invest", undefined, { pop: true });

    return (
        <DetailPage
            title={t("holdings.title")}
            isScrollable={false}
            headerAction={<Button label={t("title")} variant="text" onPress={openInvest} />}
        >
            <FlashList
                data={[...holdings, ...otherOrders]}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <View>
                        {item === otherOrders[0] && (
                            <View className="mt-3">
                                <Section title={t("holdings.otherOrders")} />
                            </View>
                        )}
                        <OrderCard order={item} />
                    </View>
                )}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={<HoldingsSummary holdings={holdings} />}
                ListEmptyComponent={
                    <QueryView query={holdingsQuery}>
                        {() => (
                            <EmptyState
                                icon={TrendingUp}
                                title={t("holdings.emptyTitle")}
                                message={t("holdings.emptyMessage")}
                            >
                                <Button label={t("holdings.browse")} onPress={openInvest} />
                            </EmptyState>
                        )}
                    </QueryView>
                }
            />
        </DetailPage>
    );
}
