import { ApiError } from "@seedhi/core/api/errors";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { acquireTransactionLock, runInTransaction } from "./database";
import { idempotencyKeys } from "./tables";

interface IdempotentRequest {
    userId: string;
    idempotencyKey: string;
    /** Distinguishes endpoints whose bodies can be equal. */
    operation: string;
    body: unknown;
}

/**
 * Runs `createResource` at most once for a user's key and returns the id that it produced. The key
 * commits with the resource, so a rejected request does not consume it.
 */
export function createResourceOnce(
    context: Context,
    { userId, idempotencyKey: key, operation, body }: IdempotentRequest,
    createResource: (transaction: Context) => Promise<string>,
): Promise<string> {
    const requestDigest = context.cipher.createDigest(JSON.stringify([operation, body]));

    return runInTransaction(context, async (transaction) => {
        const { db, clock } = transaction;
        await acquireTransactionLock(db, `idempotency:${userId}:${key}`);
        const [earlier] = await db
            .select()
            .from(idempotencyKeys)
            .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
        if (earlier) {
            if (earlier.requestDigest !== requestDigest)
                throw new ApiError("idempotency_key_reused");
            return earlier.resourceId;
        }

        const resourceId = await createResource(transaction);
        await db
            .insert(idempotencyKeys)
            .values({ userId, key, requestDigest, resourceId, createdAt: clock.now() });
        return resourceId;
    });
}
