import type { Feature } from "../../feature";

export const loansFeature: Feature = {};
