import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import QueryView from "../../components/QueryView";
import Section from "../../components/Section";
import { useRankedCards } from "../../queries/cards";
import CardRow from "./CardRow";

const PREVIEW_COUNT = 3;

export default function SecuredCardsSection() {
    const { t } = useTranslation(["cards", "common"]);
    const [visibleCount, setVisibleCount] = useState(PREVIEW_COUNT);
    const query = useRankedCards();
    const securedCards = query.data
        ?.filter(({ types }) => types.includes("secured"))
        .sort((left, right) => left.annualFeeWithGst - right.annualFeeWithGst);
    if (securedCards?.length === 0) return null;

    const link =
        securedCards && securedCards.length > visibleCount
            ? {
                  label: t("common:actions.seeAll"),
                  onPress: () => setVisibleCount(securedCards.length),
              }
            : undefined;
    return (
        <Section title={t("secured.title")} link={link}>
            <AppText tone="muted">{t("secured.message")}</AppText>
            <QueryView query={{ ...query, data: securedCards }}>
                {(cards) =>
                    cards
                        .slice(0, visibleCount)
                        .map((card) => <CardRow key={card.id} card={card} />)
                }
            </QueryView>
        </Section>
    );
}
