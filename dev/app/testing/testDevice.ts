import { randomBytes, randomUUID, subtle } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceServices } from "@seedhi/app/src/services/device";
import { createLocalSubscriptionService } from "../localSubscriptionService";
import { createMemoryServer } from "../memoryServer";
import { createFakeDocuments } from "./documents";
import { createFakeFileExport } from "./fileExport";
import { createFakeNotifications } from "./notifications";
import { createFakePaymentPage } from "./paymentPage";

// expo-crypto has no native module under Jest. A constant IV is acceptable for test data.
const AES_PARAMETERS = { name: "AES-GCM", iv: Buffer.alloc(12) };

function importKey(key: string) {
    return subtle.importKey("raw", Buffer.from(key, "base64"), "AES-GCM", false, [
        "encrypt",
        "decrypt",
    ]);
}

const nodeCipher: DeviceServices["cipher"] = {
    generateKey: () => Promise.resolve(randomBytes(32).toString("base64")),
    encrypt: async (plaintext, key) =>
        Buffer.from(
            await subtle.encrypt(AES_PARAMETERS, await importKey(key), Buffer.from(plaintext)),
        ).toString("base64"),
    decrypt: async (ciphertext, key) =>
        Buffer.from(
            await subtle.decrypt(
                AES_PARAMETERS,
                await importKey(key),
                Buffer.from(ciphertext, "base64"),
            ),
        ).toString(),
};

/** A phone whose services are fakes, connected to a new memory server. */
export function createTestDevice() {
    const server = createMemoryServer();
    const secureValues = new Map<string, string>();

    const services = {
        fetchFromApi: server.fetchFromApi,
        deviceName: "Test phone",
        generateId: randomUUID,
        storage: AsyncStorage,
        secureStore: {
            getItem: (key) => Promise.resolve(secureValues.get(key) ?? null),
            setItem: (key, value) => Promise.resolve(void secureValues.set(key, value)),
            removeItem: (key) => Promise.resolve(void secureValues.delete(key)),
        },
        cipher: nodeCipher,
        notifications: createFakeNotifications(),
        documents: createFakeDocuments(),
        fileExport: createFakeFileExport(),
        paymentPage: createFakePaymentPage(),
        createSubscriptionService: () => createLocalSubscriptionService(),
        openWebPage: jest.fn((_url: string) => Promise.resolve()),
        subscribeToNetwork: () => () => undefined,
    } satisfies DeviceServices;

    return { server, services, secureValues };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
