import { listConsentsEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import {
    exportDataEndpoint,
    listDisclosuresEndpoint,
    previewDeletionEndpoint,
    requestDeletionEndpoint,
    type DeletionSummary,
} from "@seedhi/core/api/privacy";
import { encodeRequest } from "@seedhi/core/api/wire";
import { useMutation } from "@tanstack/react-query";
import { lightFormat } from "date-fns/lightFormat";
import { getQueryKey, useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

// The export includes uploaded documents.
const EXPORT_TIMEOUT_MS = 180_000;

const MIME_TYPES = { json: "application/json", txt: "text/plain" };

interface SaveFileInput {
    baseName: string;
    extension: keyof typeof MIME_TYPES;
    content: string;
}

export function useConsents() {
    return useApiQuery(listConsentsEndpoint, { staleTime: 0 });
}

export function useRevokeConsent() {
    const { queryClient } = useRuntime();
    return useApiMutation(revokeConsentEndpoint, {
        invalidates: [listConsentsEndpoint],
        // A revocation also changes the score, the offers and the applications.
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

export function useDisclosures() {
    return useApiQuery(listDisclosuresEndpoint, { staleTime: 0 });
}

/** A mutation, so that the decrypted records never enter the query cache. */
export function useExportData() {
    const { api } = useRuntime();
    const request = { ...encodeRequest(exportDataEndpoint), timeoutMs: EXPORT_TIMEOUT_MS };
    return useMutation({ mutationFn: () => api.sendEncoded(exportDataEndpoint, request) });
}

/** Resolves to the name of the saved file, or to null if the user cancels. */
export function useSaveFile() {
    const { fileExport } = useRuntime().services;
    return useMutation({
        async mutationFn({ baseName, extension, content }: SaveFileInput) {
            // iOS refuses to create a file whose name already exists.
            const name = `${baseName}-${lightFormat(new Date(), "yyyy-MM-dd-HHmmss")}.${extension}`;
            const isSaved = await fileExport.saveFile({
                name,
                mimeType: MIME_TYPES[extension],
                content,
            });
            return isSaved ? name : null;
        },
    });
}

export function useDeletionPreview() {
    return useApiQuery(previewDeletionEndpoint, { staleTime: 0 });
}

/**
 * Stores `preview` before it sends the request. The confirmation shows it if the response is lost,
 * or if another call receives `locked` and ends the session first.
 */
export function useRequestDeletion() {
    const { api, queryClient, sessionStore } = useRuntime();
    return useMutation({
        async mutationFn(preview: DeletionSummary) {
            sessionStore.setDeletionSummary(preview);
            sessionStore.setDeletionSummary(await api.callEndpoint(requestDeletionEndpoint));
            await sessionStore.endSession("locked");
        },
        // If the request took effect although it failed, this refetch receives `locked`.
        onError: () =>
            void queryClient.invalidateQueries({ queryKey: getQueryKey(previewDeletionEndpoint) }),
    });
}
