import type { ScreenMap } from "../types";

export type DisputesRoutes = Record<never, undefined>;

export const disputesScreens: ScreenMap<DisputesRoutes> = {};
