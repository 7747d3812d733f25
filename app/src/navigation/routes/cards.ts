import CardsScreen from "../../screens/cards/CardsScreen";
import type { ScreenMap } from "../types";

export type CardsRoutes = { Cards: undefined };

export const cardsScreens: ScreenMap<CardsRoutes> = { Cards: CardsScreen };
