import { Command } from "commander";
import type { CommandTools } from "./feature";
import { features } from "./features";

/** Builds the operator CLI. Usage errors throw `CommanderError` instead of exiting. */
export function buildAdminProgram(tools: CommandTools): Command {
    const program = new Command("admin").description("Seedhi operator commands").exitOverride();
    for (const feature of features) feature.registerCommands?.(program, tools);
    return program;
}
