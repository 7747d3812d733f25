import { useIsFocused } from "@react-navigation/native";
import {
    discardDraftEndpoint,
    getDocumentEndpoint,
    listApplicationsEndpoint,
    previewApplicationEndpoint,
    removeDocumentEndpoint,
    saveDraftEndpoint,
    submitApplicationEndpoint,
    uploadDocumentEndpoint,
    withdrawApplicationEndpoint,
    type Application,
    type ProductChoice,
} from "@seedhi/core/api/applications";
import { listConsentsEndpoint } from "@seedhi/core/api/consents";
import { encodeUploadRequest } from "@seedhi/core/api/documentUpload";
import type { ResponseOf } from "@seedhi/core/api/endpoint";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { getQueryKey, useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

const POLL_INTERVAL_MS = 4000;
// Equal to the server's request timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

export function useApplications() {
    return useApiQuery(listApplicationsEndpoint, { isCachedOffline: true });
}

/** Polls while the calling screen is focused, because a lender can change a status at any time. */
export function useLiveApplications() {
    const isFocused = useIsFocused();
    return useApiQuery(listApplicationsEndpoint, {
        isCachedOffline: true,
        staleTime: 0,
        refetchInterval: isFocused && POLL_INTERVAL_MS,
    });
}

/** Returns a function that shows a mutation's result without waiting for the list's refetch. */
function useCacheApplication(): (application: Application) => void {
    const { queryClient } = useRuntime();
    return (application) =>
        queryClient.setQueriesData<ResponseOf<typeof listApplicationsEndpoint>>(
            { queryKey: getQueryKey(listApplicationsEndpoint) },
            (list) =>
                list && {
                    applications: [
                        application,
                        ...list.applications.filter(({ id }) => id !== application.id),
                    ],
                },
        );
}

/** Refetches whenever the screen regains focus, because the user may have edited their details. */
export function useApplicationPreview(choice: ProductChoice) {
    return useApiQuery(previewApplicationEndpoint, {
        body: choice,
        staleTime: 0,
        enabled: useIsFocused(),
    });
}

export function useSaveDraft() {
    return useApiMutation(saveDraftEndpoint, {
        invalidates: [listApplicationsEndpoint],
        onSuccess: useCacheApplication(),
    });
}

export function useDiscardDraft(onSuccess: () => void) {
    return useApiMutation(discardDraftEndpoint, {
        invalidates: [listApplicationsEndpoint],
        onSuccess,
    });
}

export function useSubmitApplication() {
    return useApiMutation(submitApplicationEndpoint, {
        invalidates: [listApplicationsEndpoint, previewApplicationEndpoint, listConsentsEndpoint],
        onSuccess: useCacheApplication(),
    });
}

export function useWithdrawApplication() {
    return useApiMutation(withdrawApplicationEndpoint, {
        invalidates: [listApplicationsEndpoint, listConsentsEndpoint],
        onSuccess: useCacheApplication(),
    });
}

export function useDocumentContent(applicationId: string, type: DocumentType) {
    return useApiQuery(getDocumentEndpoint, { params: { id: applicationId, type } });
}

/** Opens the system's file picker, and uploads the chosen file to the product's draft. */
export function useUploadDocument(choice: ProductChoice, type: DocumentType) {
    const { api, services, queryClient } = useRuntime();
    const cacheApplication = useCacheApplication();

    async function pickAndUpload(): Promise<void> {
        const file = await services.documents.pickDocument();
        if (!file) return;
        // The draft does not exist yet if the screen's own save failed.
        const { id } = await api.callEndpoint(saveDraftEndpoint, { body: choice });
        const request = {
            ...encodeUploadRequest({ id, type }, file),
            timeoutMs: UPLOAD_TIMEOUT_MS,
        };
        cacheApplication(await api.sendEncoded(uploadDocumentEndpoint, request));
    }

    return useMutation({
        mutationFn: pickAndUpload,
        onSettled: () => {
            queryClient.removeQueries({ queryKey: getQueryKey(getDocumentEndpoint) });
            void queryClient.invalidateQueries({ queryKey: getQueryKey(listApplicationsEndpoint) });
        },
        mutationKey: getQueryKey(uploadDocumentEndpoint),
    });
}

export function useIsUploading(): boolean {
    return useIsMutating({ mutationKey: getQueryKey(uploadDocumentEndpoint) }) > 0;
}

export function useRemoveDocument() {
    return useApiMutation(removeDocumentEndpoint, {
        invalidates: [listApplicationsEndpoint],
        onSuccess: useCacheApplication(),
    });
}
