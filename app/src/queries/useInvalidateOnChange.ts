import type { Endpoint } from "@seedhi/core/api/endpoint";
import { useEffect, useRef } from "react";
import { getQueryKey } from "./api";
import { useRuntime } from "./runtime";

/** Invalidates `endpoints` when `signature` changes. Undefined means that it is still loading. */
export function useInvalidateOnChange(signature: string | undefined, endpoints: Endpoint[]): void {
    const { queryClient } = useRuntime();
    const previousSignature = useRef(signature);

    useEffect(() => {
        if (previousSignature.current !== undefined && previousSignature.current !== signature) {
            for (const endpoint of endpoints)
                void queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) });
        }
        previousSignature.current = signature;
    }, [endpoints, queryClient, signature]);
}
