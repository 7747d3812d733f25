import type { ScreenMap } from "../types";

export type AssistanceRoutes = Record<never, undefined>;

export const assistanceScreens: ScreenMap<AssistanceRoutes> = {};
