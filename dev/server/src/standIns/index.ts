import formBody from "@fastify/formbody";
import Fastify, { type FastifyInstance } from "fastify";
import { authenticatorStandIn } from "./authenticator";
import { billsStandIn } from "./bills";
import { bureauStandIn } from "./bureau";
import { investStandIn } from "./invest";
import { lenderStandIn } from "./lender";
import { paymentsStandIn } from "./payments";
import { smsStandIn } from "./sms";
import { registerHomePage } from "./homePage";
import type { StandInEnvironment } from "./standIn";

const standIns = [
    smsStandIn,
    bureauStandIn,
    lenderStandIn,
    paymentsStandIn,
    billsStandIn,
    investStandIn,
    authenticatorStandIn,
];

export function getStandInSettings(standInUrl: string): Record<string, string> {
    return Object.fromEntries(
        standIns.flatMap((standIn) => Object.entries(standIn.getSettings?.(standInUrl) ?? {})),
    );
}

/** The instance is not yet `ready`, so a caller can add hooks that inject faults. */
export function buildStandIns(environment: StandInEnvironment): FastifyInstance {
    const server = Fastify({ forceCloseConnections: true });
    server.register(formBody);
    registerHomePage(server, environment, standIns);
    for (const standIn of standIns) {
        server.register(async (scope) => standIn.registerRoutes?.(scope, environment));
    }
    return server;
}
