import { randomUUID } from "node:crypto";
import { addCalendarMonths, getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import type { StandInEnvironment } from "../standIn";
import { formatExperianReport } from "./experianReport";
import { renderRecord, searchRecord, type FileName } from "./records";

const MATCH_PATH = "/bureau/experian/ECV-P2/content/enhancedMatch.action";
const REFRESH_PATH = "/bureau/experian/ECV-P2/content/onDemandRefresh.action";
const CLIENT_NAME = "SEEDHI_EM";
const VOUCHER_CODE = "stand-in-experian-voucher";
const MATCH_LIFETIME_MONTHS = 6;

// Only CIBIL holds the files that need verification, so that its step is what the app shows.
const ABSENT_FILES: FileName[] = [
    "noFile",
    "verification",
    "alternateMobile",
    "questions",
    "demographics",
];

const matchFormSchema = z.object({
    clientName: z.literal(CLIENT_NAME),
    voucherCode: z.literal(VOUCHER_CODE),
    firstName: z.string().min(1),
    surName: z.string().min(1),
    mobileNo: z.string().regex(/^\d{10}$/),
    pan: z.string(),
    noValidationByPass: z.literal("0"),
    allowConsent: z.literal("1"),
});
const refreshFormSchema = z.object({ clientName: z.literal(CLIENT_NAME), hitId: z.string() });

interface Match {
    details: { pan: string; phone: string; name: string };
    expiresOn: CalendarDate;
}

export function getExperianSettings(standInUrl: string): Record<string, string> {
    return {
        EXPERIAN_MATCH_URL: standInUrl + MATCH_PATH,
        EXPERIAN_REFRESH_URL: standInUrl + REFRESH_PATH,
        EXPERIAN_CLIENT_NAME: CLIENT_NAME,
        EXPERIAN_VOUCHER_CODE: VOUCHER_CODE,
    };
}

function buildErrorReply(errorString: string): object {
    return { errorString, showHtmlReportForCreditReport: null };
}

function escapeHtml(text: string): string {
    return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

export function registerExperianRoutes(
    server: FastifyInstance,
    environment: StandInEnvironment,
): void {
    const matches = environment.openStore<Match>("experianMatches");
    const getToday = () => getIndianDate(environment.clock.now());

    function sendReport(
        reply: FastifyReply,
        details: Match["details"],
        stageIds: object,
    ): FastifyReply {
        const record = searchRecord(environment, "experian", details);
        if (record.file === "bureauDown") return reply.status(503).send("Service Unavailable");
        if (ABSENT_FILES.includes(record.file))
            return reply.send(buildErrorReply("consumer record not found"));
        if (record.phone !== details.phone) {
            return reply.send(
                buildErrorReply("Mobile Validation Failed. Please try to invoke CRQ"),
            );
        }
        const xml = formatExperianReport(renderRecord(environment, "experian", record), record);
        return reply.send({
            errorString: null,
            ...stageIds,
            showHtmlReportForCreditReport: escapeHtml(xml),
        });
    }

    server.post(MATCH_PATH, (request, reply) => {
        const form = matchFormSchema.safeParse(request.body).data;
        if (!form) return reply.send(buildErrorReply("Voucher Code is invalid"));

        const details = {
            pan: form.pan,
            phone: form.mobileNo,
            name: `${form.firstName} ${form.surName}`,
        };
        const hitId = randomUUID();
        matches.set(hitId, {
            details,
            expiresOn: addCalendarMonths(getToday(), MATCH_LIFETIME_MONTHS),
        });
        return sendReport(reply, details, { stageOneId_: hitId });
    });

    server.post(REFRESH_PATH, (request, reply) => {
        const { hitId } = refreshFormSchema.parse(request.body);
        const match = matches.get(hitId);
        if (!match || match.expiresOn <= getToday())
            return reply.send(buildErrorReply("Consumer consent has expired"));
        return sendReport(reply, match.details, { stgOneHitId: hitId });
    });
}
