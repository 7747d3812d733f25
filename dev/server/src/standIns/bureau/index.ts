import type { StandIn } from "../standIn";

export const bureauStandIn: StandIn = {};
