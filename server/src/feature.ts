import type { OpenItem } from "@seedhi/core/rules/retention";
import type { Command } from "commander";
import type { Context } from "./context";
import type { EventHandler } from "./platform/events";
import type { JobHandler } from "./platform/jobs";
import type { Router } from "./platform/router";
import type { UserDataRule } from "./platform/userData";

export interface CommandTools {
    /** Reads the settings and connects only when called, so `--help` needs neither. */
    runWithContext: <Result>(work: (context: Context) => Promise<Result>) => Promise<Result>;
    printLine: (line: string) => void;
}

/** Everything that a feature directory contributes to the server. */
export interface Feature {
    registerRoutes?: (router: Router, context: Context) => void | Promise<void>;
    /** A command reports failure by throwing. */
    registerCommands?: (program: Command, tools: CommandTools) => void;
    jobHandlers?: JobHandler[];
    eventHandlers?: EventHandler[];
    /** Referenced tables come before the tables that reference them. */
    userData?: UserDataRule[];
    listOpenItems?: (context: Context, userId: string) => Promise<OpenItem[]>;
}
