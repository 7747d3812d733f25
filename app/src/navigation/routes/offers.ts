import type { ScreenMap } from "../types";

export type OffersRoutes = Record<never, undefined>;

export const offersScreens: ScreenMap<OffersRoutes> = {};
