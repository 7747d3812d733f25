import type { ScreenMap } from "../types";

export type InsightsRoutes = Record<never, undefined>;

export const insightsScreens: ScreenMap<InsightsRoutes> = {};
