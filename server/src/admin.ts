import { existsSync } from "node:fs";
import { readConfig } from "./config";
import { runAdmin } from "./runAdmin";

// Variables that are already set take precedence over this file.
const SETTINGS_PATH = ".cache/admin.env";
if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);

// A reader such as `head` may close the pipe. The command must still complete.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") throw error;
});

process.exitCode = await runAdmin(() => readConfig(process.env));
