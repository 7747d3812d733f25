import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

const SALT_BYTES = 16;
const KEY_BYTES = 32;
// 16 MiB and five passes for each hash.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };

function deriveKey(password: string, salt: Buffer): Promise<Buffer> {
    return new Promise((resolve, reject) =>
        scrypt(password, salt, KEY_BYTES, SCRYPT_OPTIONS, (error, key) =>
            error ? reject(error) : resolve(key),
        ),
    );
}

/** Returns the salt followed by the derived key, in base64. */
export async function hashPassword(password: string): Promise<string> {
    const salt = randomBytes(SALT_BYTES);
    return Buffer.concat([salt, await deriveKey(password, salt)]).toString("base64");
}

/** Takes equally long without `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
    const stored = passwordHash
        ? Buffer.from(passwordHash, "base64")
        : randomBytes(SALT_BYTES + KEY_BYTES);
    const key = await deriveKey(password, stored.subarray(0, SALT_BYTES));
    return timingSafeEqual(key, stored.subarray(SALT_BYTES));
}
