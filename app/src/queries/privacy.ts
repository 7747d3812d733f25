import { listConsentsEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import {
    exportDataEndpoint,
    listDisclosuresEndpoint,
    previewDeletionEndpoint,
    requestDeletionEndpoint,
} from "@seedhi/core/api/privacy";
import { useMutation } from "@tanstack/react-query";
import { lightFormat } from "date-fns/lightFormat";
import { useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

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
    return useApiMutation(exportDataEndpoint);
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

export function useRequestDeletion() {
    const { sessionStore } = useRuntime();
    return useApiMutation(requestDeletionEndpoint, {
        onSuccess: () => sessionStore.endSession("locked"),
    });
}
