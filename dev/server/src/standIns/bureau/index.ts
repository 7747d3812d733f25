import type { StandIn } from "../standIn";
import { getCibilSettings, registerCibilRoutes } from "./cibil";
import { registerControlRoutes } from "./control";
import { getExperianSettings, registerExperianRoutes } from "./experian";

const PULLS_PER_MINUTE = "30000";

/** CIBIL's direct-to-consumer API and Experian's ECV, over one set of files. */
export const bureauStandIn: StandIn = {
    getSettings: (standInUrl) => ({
        ...getCibilSettings(standInUrl),
        ...getExperianSettings(standInUrl),
        CIBIL_PULLS_PER_MINUTE: PULLS_PER_MINUTE,
        EXPERIAN_PULLS_PER_MINUTE: PULLS_PER_MINUTE,
    }),
    registerRoutes(server, environment) {
        registerCibilRoutes(server, environment);
        registerExperianRoutes(server, environment);
        registerControlRoutes(server, environment);
    },
};
