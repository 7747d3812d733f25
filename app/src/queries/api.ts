import type { Endpoint, RequestArguments, RequestOf, ResponseOf } from "@seedhi/core/api/endpoint";
import { useMutation, useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { useRef } from "react";
import { useRuntime } from "./runtime";
import { useIsSignedIn } from "./session";

interface QuerySettings<Data> extends Pick<
    UseQueryOptions<Data>,
    "refetchInterval" | "staleTime" | "placeholderData"
> {
    enabled?: boolean;
    /** Keeps the response in the encrypted offline cache. */
    isCachedOffline?: boolean;
    params?: unknown;
    query?: unknown;
    body?: unknown;
}

type QueryOptions<E extends Endpoint> = QuerySettings<ResponseOf<E>> & RequestOf<E>;

/** Without `request`, the key is a prefix that matches every query of `endpoint`. */
export function getQueryKey(endpoint: Endpoint, request?: object): QueryKey {
    return request ? [endpoint.path, request] : [endpoint.path];
}

/** A query of an endpoint that needs a token stays idle for a guest. */
export function useApiQuery<E extends Endpoint>(
    endpoint: E,
    ...[options]: unknown extends RequestOf<E> ? [QueryOptions<E>?] : [QueryOptions<E>]
) {
    const { api } = useRuntime();
    const isSignedIn = useIsSignedIn();
    const settings: QuerySettings<ResponseOf<E>> = options ?? {};
    const { enabled = true, isCachedOffline, params, query, body, ...queryOptions } = settings;
    const request = { params, query, body };

    return useQuery<ResponseOf<E>>({
        ...queryOptions,
        queryKey: getQueryKey(endpoint, request),
        queryFn: () => api.callEndpoint(endpoint, ...([request] as unknown as RequestArguments<E>)),
        enabled: enabled && (endpoint.access === "public" || isSignedIn),
        ...(isCachedOffline && { meta: { isCachedOffline }, gcTime: Infinity }),
    });
}

type MutationInput<E extends Endpoint> =
    unknown extends RequestOf<E> ? void : Omit<RequestOf<E>, "idempotencyKey">;

interface MutationOptions<E extends Endpoint> {
    /** Refetched after a failure too, because a request that timed out may have succeeded. */
    invalidates?: Endpoint[];
    onSuccess?: (response: ResponseOf<E>) => unknown;
}

/** Supplies the `Idempotency-Key`, and reuses it until the same input has succeeded. */
export function useApiMutation<E extends Endpoint>(
    endpoint: E,
    { invalidates = [], onSuccess }: MutationOptions<E> = {},
) {
    const { api, queryClient, services } = useRuntime();
    const idempotencyKeys = useRef(new Map<string, string>());

    async function sendMutation(input: MutationInput<E>): Promise<ResponseOf<E>> {
        const fingerprint = JSON.stringify(input);
        const idempotencyKey =
            endpoint.idempotent &&
            (idempotencyKeys.current.get(fingerprint) ?? services.generateId());
        if (idempotencyKey) idempotencyKeys.current.set(fingerprint, idempotencyKey);

        const response = await api.callEndpoint(
            endpoint,
            ...([{ ...input, idempotencyKey }] as unknown as RequestArguments<E>),
        );
        idempotencyKeys.current.delete(fingerprint);
        return response;
    }

    return useMutation({
        mutationFn: sendMutation,
        onSuccess,
        onSettled: () => {
            for (const stale of invalidates)
                void queryClient.invalidateQueries({ queryKey: getQueryKey(stale) });
        },
    });
}
