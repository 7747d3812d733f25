import MoneyScreen from "../../screens/money/MoneyScreen";
import RewardsScreen from "../../screens/rewards/RewardsScreen";
import type { ScreenMap } from "../types";

export type PaymentsRoutes = { Money: undefined; Rewards: undefined };

export const paymentsScreens: ScreenMap<PaymentsRoutes> = {
    Money: () => MoneyScreen,
    Rewards: () => RewardsScreen,
};
