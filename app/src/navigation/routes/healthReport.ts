import type { ScreenMap } from "../types";

export type HealthReportRoutes = Record<never, undefined>;

export const healthReportScreens: ScreenMap<HealthReportRoutes> = {};
