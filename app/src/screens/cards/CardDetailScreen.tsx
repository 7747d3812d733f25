import { buildKeyFacts } from "@seedhi/core/rules/cards/summary";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import QueryView from "../../components/QueryView";
import type { ScreenProps } from "../../navigation/types";
import { useCard } from "../../queries/cards";
import CardKeyFactList from "./CardKeyFactList";

export default function CardDetailScreen({ route }: ScreenProps<"CardDetail">) {
    const { t } = useTranslation("cards");
    const query = useCard(route.params.cardId);
    return (
        <DetailPage title={query.data?.name ?? t("detail.title")}>
            <QueryView query={query}>
                {(card) => <CardKeyFactList facts={buildKeyFacts(card)} />}
            </QueryView>
        </DetailPage>
    );
}
