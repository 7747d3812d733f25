import type { ScreenMap } from "../types";

export type InvestRoutes = Record<never, undefined>;

export const investScreens: ScreenMap<InvestRoutes> = {};
