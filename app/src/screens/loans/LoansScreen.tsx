import { loanCategorySchema, type LoanCategory } from "@seedhi/core/api/lenders";
import { FlashList } from "@shopify/flash-list";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import EmptyState from "../../components/EmptyState";
import PageFrame from "../../components/PageFrame";
import QueryView from "../../components/QueryView";
import Section from "../../components/Section";
import TabHeader from "../../components/TabHeader";
import type { ScreenProps } from "../../navigation/types";
import { useLoanProducts } from "../../queries/loans";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import ApplicationsEntry from "../applications/ApplicationsEntry";
import HeaderActions from "../shared/HeaderActions";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import CategoryHero from "./CategoryHero";
import LoanProductRow from "./LoanProductRow";

export default function LoansScreen({ navigation }: ScreenProps<"Loans">) {
    const { t } = useTranslation("loans");
    const runWhenSignedIn = useRunWhenSignedIn();
    const productsQuery = useLoanProducts();
    const [category, setCategory] = useState<LoanCategory>("personal");
    const products =
        productsQuery.data?.products.filter((product) => product.category === category) ?? [];

    const header = (
        <View className="gap-4 pb-3">
            <TabHeader
                eyebrow={t("hub.eyebrow")}
                title={t("hub.title")}
                actions={<HeaderActions />}
            >
                <ChipRow isScrollable>
                    {loanCategorySchema.options.map((option) => (
                        <Chip
                            key={option}
                            label={t(`categories.${option}.tab`)}
                            isSelected={option === category}
                            onPress={() => setCategory(option)}
                        />
                    ))}
                </ChipRow>
            </TabHeader>
            {products.length > 0 && (
                <>
                    <CategoryHero
                        category={category}
                        products={products}
                        onCheck={() =>
                            runWhenSignedIn(() => navigation.navigate("LoanRequest", { category }))
                        }
                    />
                    <ApplicationsEntry />
                    <Section title={t("hub.listTitle")} />
                </>
            )}
        </View>
    );

    return (
        <PageFrame isTinted isScrollable={false}>
            <FlashList
                data={products}
                keyExtractor={({ id }) => id}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <QueryView query={productsQuery}>
                        {() => (
                            <EmptyState
                                icon={HandCoins}
                                title={t("hub.emptyTitle")}
                                message={t("hub.emptyMessage")}
                            />
                        )}
                    </QueryView>
                }
                renderItem={({ item }) => (
                    <View className="pb-3">
                        <LoanProductRow
                            product={item}
                            onPress={() => navigation.navigate("LoanOffer", { productId: item.id })}
                        />
                    </View>
                )}
            />
        </PageFrame>
    );
}
