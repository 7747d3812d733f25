import type { UnmatchedCard } from "@seedhi/core/api/offers";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import type { RankedCard } from "../../queries/cards";
import { useAppNavigation } from "../../utils/useAppNavigation";
import CardRowContent from "../cards/CardRowContent";
import { describeGap } from "./describeRule";
import ReasonList from "./ReasonList";

export interface UnmatchedCardRowProps extends UnmatchedCard {
    card: RankedCard;
}

export default function UnmatchedCardRow({
    card,
    blockingRules,
    isNearMiss,
}: UnmatchedCardRowProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const failedRules = blockingRules.filter(({ status }) => status === "not_met");
    return (
        <Card
            className="gap-3"
            onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
        >
            <CardRowContent card={card} />
            <ReasonList
                reasons={failedRules.map((result) => describeGap(t, result))}
                isNearMiss={isNearMiss}
            />
        </Card>
    );
}
