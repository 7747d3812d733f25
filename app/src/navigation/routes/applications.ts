import type { ScreenMap } from "../types";

export type ApplicationsRoutes = Record<never, undefined>;

export const applicationsScreens: ScreenMap<ApplicationsRoutes> = {};
