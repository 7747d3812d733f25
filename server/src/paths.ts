import { join } from "node:path";

/** The `server` workspace directory. Sources in `src` and bundles in `dist` have the same depth. */
export const serverDirectory = join(import.meta.dirname, "..");
