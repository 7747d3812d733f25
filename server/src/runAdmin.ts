import { CommanderError } from "commander";
import { DrizzleQueryError } from "drizzle-orm";
import { buildAdminProgram } from "./adminProgram";
import type { Config } from "./config";
import { openContext } from "./openContext";
import { createLogger, summarizeError } from "./platform/logger";

/** Runs the command in `process.argv` and returns its exit code. */
export async function runAdmin(loadConfig: () => Config | Promise<Config>): Promise<number> {
    const program = buildAdminProgram({
        printLine: console.log,
        async runWithContext(work) {
            const { context, closeContext } = await openContext(
                { ...(await loadConfig()), PROCESS_ROLE: "api" },
                { log: createLogger("warn", process.stderr) },
            );
            return work(context).finally(closeContext);
        },
    });

    try {
        await program.parseAsync();
        return 0;
    } catch (error) {
        if (error instanceof CommanderError) return error.exitCode;
        const isReadable =
            error instanceof Error && !(error instanceof DrizzleQueryError) && error.message !== "";
        console.error(isReadable ? error.message : summarizeError(error));
        return 1;
    }
}
