import type { Context } from "../context";
import { acquireTransactionLock, runInTransaction } from "./database";
import { keyChecks } from "./tables";

/**
 * Refuses a `HASH_SECRET` or an encryption key that differs from the one this database first saw.
 * Otherwise a misconfigured process would write data that the others cannot read.
 */
export async function verifyKeys({ db, config, cipher }: Context): Promise<void> {
    const configured = config.ENCRYPTION_KEYS.map(({ id, key }) => ({
        keyId: id,
        digest: cipher.createDigest(`key-check:${key.toString("base64")}`),
    }));

    await runInTransaction({ db }, async (transaction) => {
        await acquireTransactionLock(transaction.db, "key-check");
        for (const stored of await transaction.db.select().from(keyChecks)) {
            if (
                !configured.some(
                    ({ keyId, digest }) => keyId === stored.keyId && digest === stored.digest,
                )
            ) {
                throw new Error(
                    `HASH_SECRET or key ${stored.keyId} of ENCRYPTION_KEYS is missing or does not match this database`,
                );
            }
        }
        await transaction.db.insert(keyChecks).values(configured).onConflictDoNothing();
    });
}
