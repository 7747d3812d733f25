import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import { useRankedCards } from "../../queries/cards";
import { useOffers } from "../../queries/offers";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useSubmittedApplications } from "../applications/useSubmittedApplications";
import MissingInputRow from "./MissingInputRow";
import OfferRow from "./OfferRow";
import { rankOffers, type RankedOffer } from "./rankOffers";

const MAX_OFFER_COUNT = 2;

export default function HomeOffersSection() {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const overview = useOffers().data;
    const rankedCards = useRankedCards().data;
    const applications = useSubmittedApplications();
    if (!overview || !rankedCards) return null;

    const { missingInput } = overview;

    function isFeatured({ productId, firmOffer, card }: RankedOffer): boolean {
        if (applications.has(productId)) return false;
        // While an input is missing only secured cards pre-qualify, and they are rarely the best.
        return firmOffer !== null || (!missingInput && !card?.audience);
    }

    const offers = rankOffers(overview.offers, rankedCards)
        .filter(isFeatured)
        .slice(0, MAX_OFFER_COUNT);
    const openOffers = () => navigation.navigate("Offers");

    return (
        <Section
            title={t("title")}
            link={
                offers.length > 0 ? { label: t("home.allOffers"), onPress: openOffers } : undefined
            }
        >
            {offers.map((offer) => (
                <OfferRow key={offer.productId} offer={offer} />
            ))}
            {missingInput && <MissingInputRow missingInput={missingInput} />}
            {!missingInput && offers.length === 0 && (
                <ListRow
                    icon={Hourglass}
                    iconTone="warning"
                    title={t("home.emptyTitle")}
                    subtitle={t("home.emptySubtitle")}
                    onPress={openOffers}
                />
            )}
        </Section>
    );
}
