import type { Feature } from "../../feature";
import { registerImportCommand } from "../../platform/csv/importCommand";
import { policyImport } from "./importPolicies";
import { registerPartnerCommands } from "./partnerCommands";

export const lendersFeature: Feature = {
    registerCommands(program, tools) {
        registerPartnerCommands(program, tools);
        registerImportCommand(program, tools, policyImport);
    },
};
