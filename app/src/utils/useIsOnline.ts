import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToConnectivity = (onChange: () => void) => onlineManager.subscribe(onChange);
const isOnline = () => onlineManager.isOnline();

/** False while the phone has no connection or the API does not answer. */
export function useIsOnline(): boolean {
    return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
