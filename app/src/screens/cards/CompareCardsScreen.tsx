import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useCards } from "../../queries/cards";
import { useSpendProfile } from "../../queries/spendProfile";
import ComparisonTable from "./compare/ComparisonTable";

export default function CompareCardsScreen({ route }: ScreenProps<"CompareCards">) {
    const { t } = useTranslation("cards");
    const query = useCards(route.params.cardIds);
    const { profile } = useSpendProfile();
    if (!query.data || !profile) return <PendingPage title={t("compare.title")} query={query} />;
    return (
        <DetailPage title={t("compare.title")} isScrollable={false}>
            <ComparisonTable cards={query.data} profile={profile} />
        </DetailPage>
    );
}
