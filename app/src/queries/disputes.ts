import {
    createDisputeEndpoint,
    dismissFindingEndpoint,
    listDisputesEndpoint,
    recordFilingEndpoint,
    setDisputeOutcomeEndpoint,
    type Dispute,
} from "@seedhi/core/api/disputes";
import type { ResponseOf } from "@seedhi/core/api/endpoint";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import { getPlanEndpoint } from "@seedhi/core/api/plan";
import { ALERT_ENDPOINTS } from "./alerts";
import { getQueryKey, useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

export function useDisputes() {
    return useApiQuery(listDisputesEndpoint, { isCachedOffline: true });
}

/** Caches the returned dispute at once, so that its screen can open before the list refetches. */
function useDisputeMutationOptions() {
    const { queryClient } = useRuntime();
    return {
        // Insights and the plan leave out an account that the user says is not theirs.
        invalidates: [
            listDisputesEndpoint,
            getInsightsEndpoint,
            getPlanEndpoint,
            ...ALERT_ENDPOINTS,
        ],
        onSuccess: (dispute: Dispute) =>
            queryClient.setQueriesData<ResponseOf<typeof listDisputesEndpoint>>(
                { queryKey: getQueryKey(listDisputesEndpoint) },
                (overview) =>
                    overview && {
                        ...overview,
                        disputes: [
                            dispute,
                            ...overview.disputes.filter(({ id }) => id !== dispute.id),
                        ],
                    },
            ),
    };
}

export function useCreateDispute() {
    return useApiMutation(createDisputeEndpoint, useDisputeMutationOptions());
}

export function useDismissFinding() {
    return useApiMutation(dismissFindingEndpoint, useDisputeMutationOptions());
}

export function useRecordFiling() {
    return useApiMutation(recordFilingEndpoint, useDisputeMutationOptions());
}

export function useSetDisputeOutcome() {
    return useApiMutation(setDisputeOutcomeEndpoint, useDisputeMutationOptions());
}
