import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** AES-256-GCM. Keys and ciphertexts are base64. */
export const deviceCipher = {
    async generateKey(): Promise<string> {
        return (await AESEncryptionKey.generate()).encoded("base64");
    },
    async encrypt(plaintext: string, key: string): Promise<string> {
        const sealed = await aesEncryptAsync(
            new TextEncoder().encode(plaintext),
            await AESEncryptionKey.import(key, "base64"),
        );
        return sealed.combined("base64");
    },
    async decrypt(ciphertext: string, key: string): Promise<string> {
        // On Android, `fromCombined` accepts bytes only, although its type allows base64.
        const combined = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
        const bytes = await aesDecryptAsync(
            AESSealedData.fromCombined(combined),
            await AESEncryptionKey.import(key, "base64"),
        );
        return new TextDecoder().decode(bytes);
    },
};
