import type { Context } from "@seedhi/server/context";

/** Runs once for a database, in a transaction. The stand-ins are listening; the API is not. */
export type SeedStep = (context: Context, standInUrl: string) => Promise<void>;
