import { getChangesEndpoint } from "@seedhi/core/api/changes";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import {
    deletePlanEndpoint,
    getPlanEndpoint,
    savePlanEndpoint,
    type Plan,
} from "@seedhi/core/api/plan";
import { createSimulationEndpoint, listSimulationsEndpoint } from "@seedhi/core/api/simulations";
import { getQueryKey, useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

export function useChanges(snapshotId: string) {
    return useApiQuery(getChangesEndpoint, { params: { id: snapshotId }, staleTime: Infinity });
}

/** Cached offline, so that the simulator works without a connection. Idle without a report. */
export function useInsights(snapshotId: string | null | undefined) {
    return useApiQuery(getInsightsEndpoint, {
        params: { id: snapshotId ?? "" },
        enabled: Boolean(snapshotId),
        isCachedOffline: true,
    });
}

export function useSimulations() {
    return useApiQuery(listSimulationsEndpoint);
}

export function useCreateSimulation() {
    return useApiMutation(createSimulationEndpoint, { invalidates: [listSimulationsEndpoint] });
}

export function usePlan() {
    return useApiQuery(getPlanEndpoint, { isCachedOffline: true });
}

function useSetCachedPlan() {
    const { queryClient } = useRuntime();
    return (plan: Plan | null) =>
        queryClient.setQueriesData({ queryKey: getQueryKey(getPlanEndpoint) }, { plan });
}

export function useSavePlan() {
    const setCachedPlan = useSetCachedPlan();
    return useApiMutation(savePlanEndpoint, { onSuccess: ({ plan }) => setCachedPlan(plan) });
}

export function useDeletePlan() {
    const setCachedPlan = useSetCachedPlan();
    return useApiMutation(deletePlanEndpoint, { onSuccess: () => setCachedPlan(null) });
}
