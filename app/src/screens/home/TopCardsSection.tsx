import { useTranslation } from "react-i18next";
import Section from "../../components/Section";
import { useRankedCards } from "../../queries/cards";
import { useAppNavigation } from "../../utils/useAppNavigation";
import CardRow from "../cards/CardRow";

const MAX_CARD_COUNT = 2;

/** Replaces the offers section for a guest. */
export default function TopCardsSection() {
    const { t } = useTranslation(["home", "common"]);
    const navigation = useAppNavigation();
    const cards = useRankedCards().data?.filter(({ audience }) => audience === null) ?? [];
    if (cards.length === 0) return null;

    return (
        <Section
            title={t("guest.topCards")}
            link={{
                label: t("common:actions.seeAll"),
                onPress: () => navigation.navigate("CardsTab", { screen: "Cards", pop: true }),
            }}
        >
            {cards.slice(0, MAX_CARD_COUNT).map((card) => (
                <CardRow key={card.id} card={card} />
            ))}
        </Section>
    );
}
