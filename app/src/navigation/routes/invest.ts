import type { Instrument } from "@seedhi/core/api/invest";
import HoldingsScreen from "../../screens/invest/HoldingsScreen";
import InstrumentScreen from "../../screens/invest/InstrumentScreen";
import InvestScreen from "../../screens/invest/InvestScreen";
import OrderScreen from "../../screens/invest/OrderScreen";
import type { ScreenMap } from "../types";

export type InvestRoutes = {
    Invest: { kind: Instrument["kind"] } | undefined;
    Instrument: { instrumentId: string };
    Order: { orderId: string };
    Holdings: undefined;
};

export const investScreens: ScreenMap<InvestRoutes> = {
    Invest: () => InvestScreen,
    Instrument: () => InstrumentScreen,
    Order: () => OrderScreen,
    Holdings: () => HoldingsScreen,
};
