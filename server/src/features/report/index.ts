import type { Feature } from "../../feature";
import { registerReportRoutes } from "./routes";

export const reportFeature: Feature = { registerRoutes: registerReportRoutes };
