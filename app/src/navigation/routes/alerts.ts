import type { ScreenMap } from "../types";

export type AlertsRoutes = Record<never, undefined>;

export const alertsScreens: ScreenMap<AlertsRoutes> = {};
