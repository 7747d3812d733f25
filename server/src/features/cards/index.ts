import type { Feature } from "../../feature";
import { registerImportCardsCommand } from "./importer/importCards";
import { registerCardRoutes } from "./routes";

export const cardsFeature: Feature = {
    registerRoutes: registerCardRoutes,
    registerCommands: registerImportCardsCommand,
};
