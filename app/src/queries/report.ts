import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import { useApiMutation } from "./api";
import { useRuntime } from "./runtime";

/** Requests a new link on each call, because a link expires after 60 seconds. */
export function useDownloadReport() {
    const { openWebPage } = useRuntime().services;
    return useApiMutation(createReportLinkEndpoint, { onSuccess: ({ url }) => openWebPage(url) });
}
