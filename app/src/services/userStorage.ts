import type { DeviceServices } from "./device";
import type { KeyValueStore } from "./device/secureStore";

const KEY_PREFIX = "user:";

/**
 * Encrypted storage for one signed-in user. A write that finishes encrypting after `isOpen` turns
 * false is dropped, so nothing reappears after the wipe at sign-out.
 */
export function createUserStorage(
    { storage, cipher }: DeviceServices,
    encryptionKey: string,
    isOpen: () => boolean,
): KeyValueStore {
    return {
        async getItem(key) {
            const ciphertext = await storage.getItem(KEY_PREFIX + key);
            return ciphertext === null ? null : cipher.decrypt(ciphertext, encryptionKey);
        },
        async setItem(key, value) {
            const ciphertext = await cipher.encrypt(value, encryptionKey);
            if (isOpen()) await storage.setItem(KEY_PREFIX + key, ciphertext);
        },
        removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
    };
}

export async function wipeUserStorage({ storage }: DeviceServices): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
}
