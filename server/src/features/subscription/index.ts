import type { Feature } from "../../feature";

export const subscriptionFeature: Feature = {};
