import type { Endpoint } from "@seedhi/core/api/endpoint";
import { useInfiniteQuery } from "@tanstack/react-query";
import { getQueryKey } from "./api";
import { useIsSignedIn } from "./session";

interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** A signed-in user's cursor-paged list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
    endpoint: Endpoint,
    fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>,
    getPollInterval: (newestItems: Item[]) => number | false = () => false,
) {
    return useInfiniteQuery({
        queryKey: getQueryKey(endpoint),
        queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap(({ items }) => items),
        refetchInterval: ({ state }) => getPollInterval(state.data?.pages[0]?.items ?? []),
        enabled: useIsSignedIn(),
    });
}
