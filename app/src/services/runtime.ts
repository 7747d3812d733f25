import { interfaceResources } from "@seedhi/core/locales/interface";
import { createTranslator } from "@seedhi/core/locales/translator";
import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createApiClient } from "./apiClient";
import type { DeviceServices } from "./device";
import { startOfflineCache } from "./offlineCache";
import { loadPreferences } from "./preferences";
import { loadSessionStore } from "./sessionStore";
import { createTransport } from "./transport";

function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                networkMode: "always",
                retry: false,
                refetchOnReconnect: "always",
                staleTime: 30_000,
            },
            // The default mode holds an offline mutation and sends it on reconnecting.
            mutations: { networkMode: "always" },
        },
    });
}

/** Loads what the device has stored and builds the app's long-lived objects. It needs no network. */
export async function startRuntime(services: DeviceServices) {
    const [sessionStore, preferences] = await Promise.all([
        loadSessionStore(services),
        loadPreferences(services.storage),
    ]);
    const queryClient = createQueryClient();
    const stopOfflineCache = await startOfflineCache(queryClient, sessionStore);
    const transport = createTransport(services);
    const appStateSubscription = AppState.addEventListener("change", (state) =>
        focusManager.setFocused(state === "active"),
    );

    return {
        services,
        sessionStore,
        preferences,
        queryClient,
        api: createApiClient(transport, sessionStore),
        translator: createTranslator(interfaceResources, preferences.getValue().language ?? "en"),
        stopRuntime: (): void => {
            appStateSubscription.remove();
            transport.stopTransport();
            stopOfflineCache();
            queryClient.clear();
        },
    };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
