import type { Endpoint, RequestArguments, RequestOf, ResponseOf } from "@seedhi/core/api/endpoint";
import { hasErrorCode } from "@seedhi/core/api/errors";
import { getStaffMemberEndpoint } from "@seedhi/core/api/staff";
import { decodeResponse, encodeRequest } from "@seedhi/core/api/wire";
import { QueryCache, QueryClient, useMutation, useQuery } from "@tanstack/react-query";

const REQUEST_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 10_000;

async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: unknown,
): Promise<ResponseOf<E>> {
    const { url, ...init } = encodeRequest(endpoint, request);
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return decodeResponse(endpoint, response.status, await response.json());
}

export const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
        queries: { retry: false, networkMode: "always" },
        mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
        // The session query then fails too, which shows the sign-in page.
        onError(error, { queryKey: [path] }) {
            if (hasErrorCode(error, "unauthenticated") && path !== getStaffMemberEndpoint.path) {
                void queryClient.invalidateQueries({ queryKey: [getStaffMemberEndpoint.path] });
            }
        },
    }),
});

/** Nothing is cached after a page closes, so each opening of a user reaches the access log. */
export function useApiQuery<E extends Endpoint>(endpoint: E, ...[request]: RequestArguments<E>) {
    return useQuery({
        queryKey: [endpoint.path, request],
        queryFn: () => callEndpoint(endpoint, request),
        refetchInterval: ({ state }) => state.data !== undefined && POLL_INTERVAL_MS,
        gcTime: 0,
    });
}

/** Refetches every query afterwards, even on failure: a request that timed out may have worked. */
export function useApiMutation<E extends Endpoint>(endpoint: E) {
    return useMutation({
        mutationFn: (request: unknown extends RequestOf<E> ? void : RequestOf<E>) =>
            callEndpoint(endpoint, request),
        onSettled: () => queryClient.invalidateQueries(),
    });
}
