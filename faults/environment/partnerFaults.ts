import { setTimeout as sleep } from "node:timers/promises";
import { BUREAU_TIMEOUT_MS } from "@seedhi/server/partners/bureau/bureauClient";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Random } from "../random";
import type { Report } from "../report";

const FAULT_PROBABILITY = 0.03;
// A bureau has the longest timeout of any partner.
const HANG_DURATION_MS = BUREAU_TIMEOUT_MS + 2000;
// The routes that the server calls. The stand-ins' control routes never fail.
const PARTNER_PATH_PATTERN = /^\/(cgi-bin|lenders|bureau\/(cibil|experian)|\w+\/api)\//;

/** Makes partner calls hang or fail at random, until `faultSignal` aborts. */
export function injectPartnerFaults(
    standIns: FastifyInstance,
    { random, report, faultSignal }: { random: Random; report: Report; faultSignal: AbortSignal },
): void {
    function drawFault({ url }: FastifyRequest, description: string): boolean {
        if (faultSignal.aborted || !PARTNER_PATH_PATTERN.test(url)) return false;
        const hasFault = random.drawBoolean(FAULT_PROBABILITY);
        if (hasFault) report.addToFigure(`Faults: partner calls that ${description}`);
        return hasFault;
    }

    standIns.addHook("preHandler", async (request, reply) => {
        if (drawFault(request, "failed before acting")) return reply.status(503).send();
        if (drawFault(request, "hung, then acted")) await sleep(HANG_DURATION_MS);
    });
    standIns.addHook("onSend", (request, reply, payload, done) => {
        if (reply.statusCode < 300 && drawFault(request, "failed after acting")) {
            reply.status(502);
            done(null, "Bad Gateway");
        } else {
            done(null, payload);
        }
    });
}
