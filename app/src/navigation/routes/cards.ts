import CardDetailScreen from "../../screens/cards/CardDetailScreen";
import CardsScreen from "../../screens/cards/CardsScreen";
import ChooseCardsScreen from "../../screens/cards/ChooseCardsScreen";
import CompareCardsScreen from "../../screens/cards/CompareCardsScreen";
import SpendingScreen from "../../screens/cards/SpendingScreen";
import type { ScreenMap } from "../types";

export type CardsRoutes = {
    Cards: undefined;
    CardDetail: { cardId: string };
    Spending: undefined;
    ChooseCards: { cardIds: string[] };
    CompareCards: { cardIds: string[] };
};

export const cardsScreens: ScreenMap<CardsRoutes> = {
    Cards: () => CardsScreen,
    CardDetail: () => CardDetailScreen,
    Spending: () => SpendingScreen,
    ChooseCards: () => ChooseCardsScreen,
    CompareCards: () => CompareCardsScreen,
};
