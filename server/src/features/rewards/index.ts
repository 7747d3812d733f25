import type { Feature } from "../../feature";

export const rewardsFeature: Feature = {};
