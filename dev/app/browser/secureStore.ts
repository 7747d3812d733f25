import type { KeyValueStore } from "@seedhi/app/src/services/device/secureStore";

const KEY_PREFIX = "secure:";

/** Browsers have no keychain, so the preview keeps these values in `localStorage`. */
export const browserSecureStore: KeyValueStore = {
    getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
};
