import type { StandIn } from "../standIn";

export const billsStandIn: StandIn = {};
