import { DAY_MS } from "@seedhi/core/rules/calendar";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import appConfig from "../../app.json";
import type { SessionStore } from "./sessionStore";

const MAX_CACHE_AGE_MS = 90 * DAY_MS;

function persistUserQueries(queryClient: QueryClient, sessionStore: SessionStore) {
    const [stopPersisting, restoration] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({
            storage: sessionStore.openUserStorage(),
            key: "queries",
            throttleTime: 250,
        }),
        // Another version of the app may have cached other shapes, so its cache is dropped.
        buster: appConfig.expo.version,
        maxAge: MAX_CACHE_AGE_MS,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
            // The default keeps successful queries only, which loses the data after a failed refetch.
            shouldDehydrateQuery: ({ meta, state }) =>
                meta?.isCachedOffline === true && state.data !== undefined,
            shouldDehydrateMutation: () => false,
        },
    });
    // The library deletes a cache that it cannot read, and the queries then fetch as usual.
    return { stopPersisting, restoration: restoration.catch(() => undefined) };
}

/**
 * Ties the query cache to the session: it is restored before this resolves, saved as it changes,
 * and emptied when the session ends. Returns a function that stops all of this.
 */
export async function startOfflineCache(
    queryClient: QueryClient,
    sessionStore: SessionStore,
): Promise<() => void> {
    let cacheKey = sessionStore.getSession()?.cacheKey;
    let persistence = cacheKey === undefined ? null : persistUserQueries(queryClient, sessionStore);
    await persistence?.restoration;
    // Restored data is drawn at once and always refetched, however recently it was saved.
    void queryClient.invalidateQueries();

    const unsubscribe = sessionStore.subscribe(() => {
        const nextCacheKey = sessionStore.getSession()?.cacheKey;
        if (nextCacheKey === cacheKey) return;

        if (persistence) {
            persistence.stopPersisting();
            queryClient.clear();
        }
        cacheKey = nextCacheKey;
        persistence = cacheKey === undefined ? null : persistUserQueries(queryClient, sessionStore);
    });

    return () => {
        unsubscribe();
        persistence?.stopPersisting();
    };
}
