import type { ScreenMap } from "../types";

export type PaymentsRoutes = Record<never, undefined>;

export const paymentsScreens: ScreenMap<PaymentsRoutes> = {};
