import { readConfig } from "./config";
import { runAdmin } from "./runAdmin";

process.exitCode = await runAdmin(() => readConfig(process.env));
