import { unescape } from "node:querystring";
import {
    discardDraftEndpoint,
    FILE_NAME_HEADER,
    getDocumentEndpoint,
    listApplicationsEndpoint,
    MAX_DOCUMENT_BYTES,
    previewApplicationEndpoint,
    removeDocumentEndpoint,
    saveDraftEndpoint,
    submitApplicationEndpoint,
    UPLOAD_CONTENT_TYPE,
    uploadDocumentEndpoint,
    withdrawApplicationEndpoint,
} from "@seedhi/core/api/applications";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import { defineTextField } from "@seedhi/core/api/fields";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { readDocument, removeDocument, saveDocument } from "./documents";
import { discardDraft, saveDraft } from "./drafts";
import { previewApplication } from "./preview";
import { submitApplication } from "./submission";
import { getApplication, listApplications } from "./tracking";
import { withdrawApplication } from "./withdrawal";

const fileNameField = defineTextField(255);

function readUpload({ body, headers }: FastifyRequest) {
    if (!Buffer.isBuffer(body)) throw new ApiError("unsupported_media_type");
    const fileName = fileNameField.safeParse(unescape(String(headers[FILE_NAME_HEADER] ?? "")));
    if (!fileName.success) throw createFieldError(FILE_NAME_HEADER, "file_name");
    return { fileName: fileName.data, content: body };
}

export function registerDocumentRoutes(router: Router, context: Context): void {
    router.server.addContentTypeParser(
        UPLOAD_CONTENT_TYPE,
        { parseAs: "buffer" },
        (_request, body, done) => done(null, body),
    );

    router.addRoute(
        uploadDocumentEndpoint,
        async ({ userId, params: { id, type }, request }) => {
            await saveDocument(context, { userId, applicationId: id, type }, readUpload(request));
            return getApplication(context, userId, id);
        },
        { bodyLimit: MAX_DOCUMENT_BYTES },
    );
    router.addRoute(getDocumentEndpoint, async ({ userId, params: { id, type } }) => {
        const { content, ...document } = await readDocument(context, {
            userId,
            applicationId: id,
            type,
        });
        return { ...document, base64Content: content.toString("base64") };
    });
    router.addRoute(removeDocumentEndpoint, async ({ userId, params: { id, type } }) => {
        await removeDocument(context, { userId, applicationId: id, type });
        return getApplication(context, userId, id);
    });
}

export function registerApplicationRoutes(router: Router, context: Context): void {
    router.addRoute(listApplicationsEndpoint, async ({ userId }) => ({
        applications: await listApplications(context, userId),
    }));
    router.addRoute(previewApplicationEndpoint, ({ userId, body }) =>
        previewApplication(context, userId, body),
    );
    router.addRoute(saveDraftEndpoint, async ({ userId, body }) =>
        getApplication(context, userId, await saveDraft(context, userId, body)),
    );
    router.addRoute(discardDraftEndpoint, async ({ userId, params }) => {
        await discardDraft(context, userId, params.id);
        return {};
    });
    router.addRoute(submitApplicationEndpoint, async ({ userId, idempotencyKey, body }) =>
        getApplication(
            context,
            userId,
            await submitApplication(context, userId, { idempotencyKey, body }),
        ),
    );
    router.addRoute(withdrawApplicationEndpoint, async ({ userId, params }) => {
        await withdrawApplication(context, userId, params.id);
        return getApplication(context, userId, params.id);
    });
}
