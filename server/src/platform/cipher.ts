import { createCipheriv, createDecipheriv, createHmac, randomBytes } from "node:crypto";

export const ENCRYPTION_KEY_BYTES = 32;

const ALGORITHM = "aes-256-gcm";
// Stored layout: key id (1 byte), IV (12), authentication tag (16), ciphertext.
const IV_OFFSET = 1;
const TAG_OFFSET = 13;
const CIPHERTEXT_OFFSET = 29;

export interface Cipher {
    /** `scope` is authenticated, such as `pan:<userId>`, so a value cannot move between rows. */
    encrypt(plaintext: string | Buffer, scope: string): Buffer;
    decrypt(stored: Buffer, scope: string): Buffer;
    /** Keyed digest, for values too guessable for a plain hash: OTPs and phone numbers. */
    createDigest(value: string): string;
}

/** The first of `keys` encrypts. Every key decrypts, which allows rotation. */
export function createCipher(keys: { id: number; key: Buffer }[], hashSecret: string): Cipher {
    const [activeKey] = keys;
    if (!activeKey) throw new Error("keys must contain at least one encryption key");

    return {
        encrypt(plaintext, scope) {
            const iv = randomBytes(TAG_OFFSET - IV_OFFSET);
            const cipher = createCipheriv(ALGORITHM, activeKey.key, iv).setAAD(Buffer.from(scope));
            const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
            return Buffer.concat([Buffer.of(activeKey.id), iv, cipher.getAuthTag(), ciphertext]);
        },
        decrypt(stored, scope) {
            const keyId = stored.readUInt8(0);
            const key = keys.find(({ id }) => id === keyId)?.key;
            if (!key) throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId}`);

            const decipher = createDecipheriv(
                ALGORITHM,
                key,
                stored.subarray(IV_OFFSET, TAG_OFFSET),
            )
                .setAAD(Buffer.from(scope))
                .setAuthTag(stored.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
            return Buffer.concat([
                decipher.update(stored.subarray(CIPHERTEXT_OFFSET)),
                decipher.final(),
            ]);
        },
        createDigest: (value) => createHmac("sha256", hashSecret).update(value).digest("base64url"),
    };
}
