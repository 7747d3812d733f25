import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import IconButton from "../../components/IconButton";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useRankedCards } from "../../queries/cards";
import { useOffers } from "../../queries/offers";
import OfferList from "./OfferList";

export default function OffersScreen({ navigation }: ScreenProps<"Offers">) {
    const { t } = useTranslation("offers");
    const offersQuery = useOffers({ staleTime: 0 });
    const cardsQuery = useRankedCards();

    if (!offersQuery.data) return <PendingPage title={t("title")} query={offersQuery} />;
    if (!cardsQuery.data) return <PendingPage title={t("title")} query={cardsQuery} />;
    return (
        <DetailPage
            title={t("title")}
            isScrollable={false}
            headerAction={
                <IconButton
                    icon={Pencil}
                    label={t("editIncome")}
                    onPress={() => navigation.navigate("Eligibility")}
                />
            }
        >
            <OfferList overview={offersQuery.data} rankedCards={cardsQuery.data} />
        </DetailPage>
    );
}
