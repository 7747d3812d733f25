import { useSyncExternalStore } from "react";

function subscribeToHash(onChange: () => void): () => void {
    window.addEventListener("hashchange", onChange);
    return () => window.removeEventListener("hashchange", onChange);
}

/** Returns the segments of the URL fragment: `#/assistance/42` gives `["assistance", "42"]`. */
export function useHashPath(): string[] {
    return useSyncExternalStore(subscribeToHash, () => window.location.hash)
        .split("/")
        .slice(1);
}
