import { addCalendarDays, getIndianDate } from "@seedhi/core/rules/calendar";
import { formatDecimalRupees } from "@seedhi/core/rules/money";
import type { FastifyInstance, FastifyReply } from "fastify";
import { sendPage } from "../sendPage";
import type { StandInEnvironment } from "../standIn";
import { CONTROL_PATH, offerCommandSchema, statusCommandSchema } from "./control";
import ControlPage from "./ControlPage";
import { openLenderRecords } from "./records";
import { fetchDocumentAsLender, postLenderWebhook } from "./signedRequests";

const OFFER_VALIDITY_DAYS = 30;
const CARD_LIMIT_PAISE = 1_00_000_00;

/** Passes Seedhi's response on. A form that succeeded returns to the page instead. */
async function forwardResponse(reply: FastifyReply, response: Response): Promise<FastifyReply> {
    const body = Buffer.from(await response.arrayBuffer());
    const isForm = reply.request.headers["content-type"] === "application/x-www-form-urlencoded";
    if (response.ok && isForm) return reply.redirect(CONTROL_PATH, 303);
    return reply
        .status(response.status)
        .type(String(response.headers.get("content-type")))
        .send(body);
}

export function registerControlRoutes(
    server: FastifyInstance,
    environment: StandInEnvironment,
): void {
    const { apiUrl, clock } = environment;
    const records = openLenderRecords(environment);

    server.get(CONTROL_PATH, (_request, reply) =>
        sendPage(reply, "Lenders", <ControlPage records={[...records.values()].reverse()} />),
    );
    server.get(`${CONTROL_PATH}/applications`, () => [...records.values()]);

    server.get<{ Params: { id: string; type: string } }>(
        `${CONTROL_PATH}/applications/:id/documents/:type`,
        async ({ params }, reply) => {
            const record = records.get(params.id);
            const document = record?.submission?.documents.find(({ type }) => type === params.type);
            if (!record || !document) return reply.callNotFound();
            return forwardResponse(
                reply,
                await fetchDocumentAsLender(record.lenderId, document.url),
            );
        },
    );

    server.post<{ Params: { id: string } }>(
        `${CONTROL_PATH}/applications/:id/events`,
        async ({ params, body }, reply) => {
            const record = records.get(params.id);
            if (!record?.submission) return reply.callNotFound();

            const { webhookId, ...report } = statusCommandSchema.parse(body);
            const { applicationId, lenderId, reference, submission } = record;
            const amount = formatDecimalRupees(submission.loan?.amount ?? CARD_LIMIT_PAISE);
            const event = {
                type: "application.updated",
                timestamp: clock.now(),
                data: { ...report, applicationId, reference, amount },
            };
            const response = await postLenderWebhook(apiUrl, lenderId, event, { webhookId });
            if (response.ok) record.reportedStatuses.push(report.status);
            return forwardResponse(reply, response);
        },
    );

    server.post(`${CONTROL_PATH}/offers`, async ({ body }, reply) => {
        const { lenderId, ...offer } = offerCommandSchema.parse(body);
        const expiresOn = addCalendarDays(getIndianDate(clock.now()), OFFER_VALIDITY_DAYS);
        const event = {
            type: "offer.created",
            timestamp: clock.now(),
            data: { ...offer, expiresOn },
        };
        return forwardResponse(reply, await postLenderWebhook(apiUrl, lenderId, event));
    });
}
