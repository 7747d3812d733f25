import type { Feature } from "../../feature";
import { registerCardRoutes } from "./routes";

export const cardsFeature: Feature = { registerRoutes: registerCardRoutes };
