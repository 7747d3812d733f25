import type { LoanMatch, UnmatchedLoan } from "@seedhi/core/api/loans";
import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useLoanMatches } from "../../queries/loans";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import MissingInputRow from "../offers/MissingInputRow";
import LoanMatchRow from "./LoanMatchRow";
import UnmatchedLoanRow from "./UnmatchedLoanRow";

export default function LoanMatchesScreen({ navigation, route }: ScreenProps<"LoanMatches">) {
    const { t } = useTranslation("loans");
    const { request, currentLoan } = route.params;
    const matchesQuery = useLoanMatches(request);
    if (!matchesQuery.data) return <PendingPage title={t("matches.title")} query={matchesQuery} />;

    const { matches, unmatched, missingInput } = matchesQuery.data;
    const size = { amount: request.amount, tenureMonths: request.tenureMonths };

    function renderLoan(loan: LoanMatch | UnmatchedLoan) {
        const openOffer = () =>
            navigation.navigate("LoanOffer", { productId: loan.product.id, size, currentLoan });
        if ("quote" in loan)
            return <LoanMatchRow match={loan} currentLoan={currentLoan} onPress={openOffer} />;
        return <UnmatchedLoanRow loan={loan} onPress={openOffer} />;
    }

    const header = (
        <View className="gap-3">
            {missingInput && <MissingInputRow missingInput={missingInput} />}
            {matches.length > 0 ? (
                <View className="gap-1">
                    <AppText variant="section">{t("matches.summary", size)}</AppText>
                    <AppText variant="meta" tone="muted">
                        {t("matches.order", { count: matches.length })}
                    </AppText>
                </View>
            ) : (
                <EmptyState
                    icon={SearchX}
                    title={t("matches.emptyTitle")}
                    message={t("matches.emptyMessage")}
                >
                    <Button
                        variant="secondary"
                        label={t("matches.change")}
                        onPress={() => navigation.goBack()}
                    />
                </EmptyState>
            )}
        </View>
    );

    return (
        <DetailPage title={t("matches.title")} isScrollable={false}>
            <FlashList
                data={[...matches, ...unmatched]}
                keyExtractor={({ product }) => product.id}
                getItemType={(loan) => ("quote" in loan ? "match" : "unmatched")}
                contentContainerStyle={PAGE_CONTENT_STYLE}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <View className="gap-3 pt-3">
                        {index === matches.length && (
                            <Section
                                title={t("matches.unmatchedTitle", { count: unmatched.length })}
                            />
                        )}
                        {renderLoan(item)}
                    </View>
                )}
            />
        </DetailPage>
    );
}
