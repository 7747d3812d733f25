import type { StandIn } from "../standIn";

export const investStandIn: StandIn = {};
