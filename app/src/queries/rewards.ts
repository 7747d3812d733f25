import { getRewardBalanceEndpoint, listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import { useApiQuery } from "./api";
import { usePagedQuery } from "./pagedQuery";
import { useRuntime } from "./runtime";

/** Undefined for a guest and until the balance has loaded. */
export function useRewardBalance(): number | undefined {
    return useApiQuery(getRewardBalanceEndpoint, { isCachedOffline: true }).data?.balance;
}

export function useRewardLedger() {
    const { api } = useRuntime();
    return usePagedQuery(listRewardEntriesEndpoint, (query) =>
        api.callEndpoint(listRewardEntriesEndpoint, { query }),
    );
}
