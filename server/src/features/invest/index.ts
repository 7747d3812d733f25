import type { Feature } from "../../feature";

export const investFeature: Feature = {};
