import MoneyScreen from "../../screens/money/MoneyScreen";
import type { ScreenMap } from "../types";

export type BillsRoutes = { Money: undefined };

export const billsScreens: ScreenMap<BillsRoutes> = { Money: MoneyScreen };
