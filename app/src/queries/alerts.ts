import {
    getAlertSummaryEndpoint,
    listAlertsEndpoint,
    markAlertReadEndpoint,
    markAllAlertsReadEndpoint,
} from "@seedhi/core/api/alerts";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { useApiMutation, useApiQuery } from "./api";

export const ALERT_ENDPOINTS = [listAlertsEndpoint, getAlertSummaryEndpoint];

/** Polled while the app is in the foreground, since the server sends no push messages. */
export function useAlertSummary() {
    return useApiQuery(getAlertSummaryEndpoint, {
        isCachedOffline: true,
        refetchInterval: MINUTE_MS,
    });
}

export function useAlerts() {
    return useApiQuery(listAlertsEndpoint, { isCachedOffline: true, staleTime: 0 });
}

export function useMarkAlertRead() {
    return useApiMutation(markAlertReadEndpoint, { invalidates: ALERT_ENDPOINTS });
}

export function useMarkAllAlertsRead() {
    return useApiMutation(markAllAlertsReadEndpoint, { invalidates: ALERT_ENDPOINTS });
}
