import Card from "../../components/Card";
import { useAppNavigation } from "../../utils/useAppNavigation";
import CardRowContent, { type CardRowContentProps } from "./CardRowContent";

/** A card with its fee and its value for the user's spend profile. It opens the card's detail. */
export default function CardRow(props: CardRowContentProps) {
    const navigation = useAppNavigation();
    return (
        <Card onPress={() => navigation.navigate("CardDetail", { cardId: props.card.id })}>
            <CardRowContent {...props} />
        </Card>
    );
}
