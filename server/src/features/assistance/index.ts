import type { Feature } from "../../feature";

export const assistanceFeature: Feature = {};
