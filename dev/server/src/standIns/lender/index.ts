import type { StandIn } from "../standIn";

export const lenderStandIn: StandIn = {};
