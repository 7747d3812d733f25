import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { addNetworkStateListener } from "expo-network";
import { openBrowserAsync } from "expo-web-browser";
import { createSubscriptionService } from "../subscriptionService";
import { deviceCipher } from "./cipher";
import { deviceDocuments } from "./documents";
import { deviceFileExport } from "./fileExport";
import { deviceNotifications } from "./notifications";
import { devicePaymentPage } from "./paymentPage";
import { deviceSecureStore } from "./secureStore";

/** Everything that depends on the phone or the network. An entry point passes it to `App`. */
export function createDeviceServices(apiUrl: string) {
    return {
        /** `path` is relative to the API address. */
        fetchFromApi: (path: string, init: RequestInit) => fetch(apiUrl + path, init),
        deviceName: modelName ?? undefined,
        generateId: (): string => randomUUID(),
        storage: AsyncStorage,
        secureStore: deviceSecureStore,
        cipher: deviceCipher,
        notifications: deviceNotifications,
        documents: deviceDocuments,
        fileExport: deviceFileExport,
        paymentPage: devicePaymentPage,
        createSubscriptionService,
        openWebPage: async (url: string): Promise<void> => {
            await openBrowserAsync(url);
        },
        subscribeToNetwork: (onChange: (isConnected: boolean) => void): (() => void) => {
            // `isConnected` is undefined while the state is unknown.
            const subscription = addNetworkStateListener(({ isConnected }) =>
                onChange(isConnected !== false),
            );
            return () => subscription.remove();
        },
    };
}

export type DeviceServices = ReturnType<typeof createDeviceServices>;
