import { ApiError } from "@seedhi/core/api/errors";
import { catalogueIdSchema, documentTypeSchema } from "@seedhi/core/api/lenders";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Context } from "../../context";
import { lenderEventSchema } from "../../partners/lender/protocol";
import { hasValidSignature } from "../../partners/lender/signature";
import { findPartnerConnection } from "../lenders/partners";
import { applyLenderEvent } from "./lenderEvents";
import { buildLenderDocumentUrl, readDocumentAsLender } from "./sharings";

const lenderParamsSchema = z.object({ lenderId: catalogueIdSchema });

async function authenticateLender(
    context: Context,
    request: FastifyRequest,
    signedPayload: string | Buffer,
): Promise<void> {
    const params = lenderParamsSchema.safeParse(request.params).data;
    const connection = params && (await findPartnerConnection(context, params.lenderId));
    if (!connection || !hasValidSignature(connection.secrets, request.headers, signedPayload)) {
        throw new ApiError("unauthenticated", {
            detail: "lenderId, webhook-signature or webhook-timestamp is invalid",
        });
    }
}

/** `scope` must be encapsulated, because its only body parser requires a lender's signature. */
export function registerLenderRoutes(scope: FastifyInstance, context: Context): void {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
        "application/json",
        { parseAs: "buffer" },
        async (request: FastifyRequest, body: Buffer) => {
            await authenticateLender(context, request, body);
            try {
                return JSON.parse(body.toString()) as unknown;
            } catch {
                throw new ApiError("malformed_request", { detail: "The body is not valid JSON" });
            }
        },
    );
    const routes = scope.withTypeProvider<ZodTypeProvider>();

    routes.post(
        "/lenders/:lenderId/webhooks",
        {
            schema: {
                summary: "Receive a partner lender's signed event",
                params: lenderParamsSchema,
                headers: z.looseObject({ "webhook-id": z.string().max(200) }),
                body: lenderEventSchema,
            },
        },
        async ({ params, headers, body }) => {
            await applyLenderEvent(context, { ...params, webhookId: headers["webhook-id"] }, body);
            return {};
        },
    );

    routes.get(
        "/lenders/:lenderId/applications/:applicationId/documents/:type",
        {
            schema: {
                summary: "Download a document as the application's lender, who signs the URL",
                params: lenderParamsSchema.extend({
                    applicationId: z.uuid(),
                    type: documentTypeSchema,
                }),
            },
        },
        async (request, reply) => {
            await authenticateLender(
                context,
                request,
                buildLenderDocumentUrl(context, request.params),
            );
            const { mediaType, content } = await readDocumentAsLender(context, request.params);
            return reply.type(mediaType).header("content-disposition", "attachment").send(content);
        },
    );
}
