import { existsSync } from "node:fs";
import { readConfig } from "./config";
import { runAdmin } from "./runAdmin";

// Variables that are already set take precedence over this file.
const SETTINGS_PATH = ".cache/admin.env";
if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);

process.exitCode = await runAdmin(() => readConfig(process.env));
