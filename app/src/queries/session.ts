import { useSyncExternalStore } from "react";
import { useRuntime } from "./runtime";

export function useSessionState() {
    const { sessionStore } = useRuntime();
    return useSyncExternalStore(sessionStore.subscribe, sessionStore.getValue);
}

/** True once sign-in, the identity check and onboarding are all complete. */
export function useIsSignedIn(): boolean {
    return useSessionState().session?.step === "complete";
}
