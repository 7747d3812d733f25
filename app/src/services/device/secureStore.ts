import {
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from "expo-secure-store";

export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}

// A rotated token must be writable if the screen locks during the request, and never backed up.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStore: KeyValueStore = {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
