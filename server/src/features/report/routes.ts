import { ApiError, errorStatuses } from "@seedhi/core/api/errors";
import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import { interfaceResources } from "@seedhi/core/locales/interface";
import { createTranslator } from "@seedhi/core/locales/translator";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { loadReportContent, type ReportContent } from "./content";
import { createReportLink, DOWNLOAD_PATH, redeemReportLink } from "./links";
import { createRenderPool } from "./renderPool";

const downloadQuerySchema = z.object({ token: z.string().regex(/^[\w-]{1,600}$/) });

function buildFailurePage(): string {
    const paragraphs = Object.keys(interfaceResources).map((language) => {
        const translator = createTranslator(interfaceResources, language);
        return `<p lang="${language}">${translator.t("downloadFailed", { ns: "report" })}</p>`;
    });
    return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Seedhi</title>
<body style="font: 1.1rem/1.6 system-ui; margin: 3rem 1.5rem">${paragraphs.join("")}</body>`;
}

const failurePage = buildFailurePage();

/** A browser displays this response to the user, so it is a page instead of problem details. */
function sendFailurePage(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const status =
        error instanceof ApiError ? errorStatuses[error.code] : (error.statusCode ?? 500);
    if (status >= 500) request.log.error({ err: error }, "Report download failed");
    reply.status(status).type("text/html; charset=utf-8").send(failurePage);
}

function formatFileName({ bureau, reportDate, language }: ReportContent): string {
    return `seedhi-${bureau}-report-${reportDate}-${language}.pdf`;
}

export function registerReportRoutes(router: Router, context: Context): void {
    const { renderPdf, closePool } = createRenderPool();
    router.server.addHook("onClose", closePool);

    router.addRoute(createReportLinkEndpoint, ({ userId, params, body }) =>
        createReportLink(context, { userId, snapshotId: params.id, language: body.language }),
    );
    router.server.route<{ Querystring: z.output<typeof downloadQuerySchema> }>({
        method: "GET",
        url: DOWNLOAD_PATH,
        schema: { summary: "Download the PDF of a report link", querystring: downloadQuerySchema },
        errorHandler: sendFailurePage,
        handler: async ({ query }, reply) => {
            const request = await redeemReportLink(context, query.token);
            const content = await loadReportContent(context, request);
            const pdf = await renderPdf(content);
            return reply
                .type("application/pdf")
                .header("content-disposition", `attachment; filename="${formatFileName(content)}"`)
                .send(pdf);
        },
    });
}
