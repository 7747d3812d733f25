import { useTranslation } from "react-i18next";
import Section from "../../../components/Section";
import { useRankedCards } from "../../../queries/cards";
import { useOffers } from "../../../queries/offers";
import OfferRow from "../../offers/OfferRow";
import { rankOffers } from "../../offers/rankOffers";

/** The most valuable card, open to anyone, for which the user qualifies without a low chance. */
export default function LikelierCardSection() {
    const { t } = useTranslation("applications");
    const offers = useOffers().data?.offers ?? [];
    const rankedCards = useRankedCards().data ?? [];
    const offer = rankOffers(offers, rankedCards).find(
        ({ card, chance }) => card && !card.audience && chance !== "low",
    );
    if (!offer) return null;
    return (
        <Section title={t("apply.alternativeTitle")}>
            <OfferRow offer={offer} />
        </Section>
    );
}
