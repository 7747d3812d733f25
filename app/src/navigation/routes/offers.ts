import EligibilityScreen from "../../screens/offers/EligibilityScreen";
import OffersScreen from "../../screens/offers/OffersScreen";
import type { ScreenMap } from "../types";

export type OffersRoutes = { Offers: undefined; Eligibility: undefined };

export const offersScreens: ScreenMap<OffersRoutes> = {
    Offers: () => OffersScreen,
    Eligibility: () => EligibilityScreen,
};
