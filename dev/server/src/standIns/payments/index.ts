import type { StandIn } from "../standIn";

export const paymentsStandIn: StandIn = {};
