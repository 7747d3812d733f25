import type { Feature } from "../../feature";

export const lendersFeature: Feature = {};
