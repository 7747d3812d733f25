import CardDetailScreen from "../../screens/cards/CardDetailScreen";
import CardsScreen from "../../screens/cards/CardsScreen";
import type { ScreenMap } from "../types";

export type CardsRoutes = { Cards: undefined; CardDetail: { cardId: string } };

export const cardsScreens: ScreenMap<CardsRoutes> = {
    Cards: CardsScreen,
    CardDetail: CardDetailScreen,
};
