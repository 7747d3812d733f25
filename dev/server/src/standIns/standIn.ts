import type { Clock } from "@seedhi/server/platform/clock";
import type { FastifyInstance } from "fastify";

export interface StandInEnvironment {
    clock: Clock;
    /** Where webhooks are sent. */
    apiUrl: string;
    /** The address of the stand-ins as a user's browser reaches it. */
    standInUrl: string;
    /** Returns the named map of JSON values. In development it survives a restart. */
    openStore: <Value>(name: string) => Map<string, Value>;
    printLine: (line: string) => void;
}

/** A local substitute for one partner. It speaks the wire format of the production adapter. */
export interface StandIn {
    /** A page for developers, linked from the stand-ins' home page. */
    page?: { title: string; path: string };
    /** The server settings that point the production adapter at this stand-in. */
    getSettings?: (standInUrl: string) => Record<string, string>;
    /** `server` is an encapsulated scope: its hooks and body parsers affect no other stand-in. */
    registerRoutes?: (
        server: FastifyInstance,
        environment: StandInEnvironment,
    ) => void | Promise<void>;
}
