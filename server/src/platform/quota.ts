import { ApiError, type ErrorCode } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { and, desc, eq, gt, lt } from "drizzle-orm";
import type { Context } from "../context";
import { acquireTransactionLock, runInTransaction } from "./database";
import { quotaUses } from "./tables";

export interface QuotaLimit {
    maxUses: number;
    /** At most one day: older uses are deleted. */
    windowMs: number;
    errorCode: ErrorCode;
}

/**
 * Records one use of `key` against sliding-window limits that hold across processes. When a limit
 * is reached it throws that limit's code, with the values `retryAt` and `retryAfterSeconds`.
 */
export async function consumeQuota(
    context: Context,
    key: string,
    limits: QuotaLimit[],
): Promise<void> {
    const keyDigest = context.cipher.createDigest(key);
    await runInTransaction(context, async ({ db, clock }) => {
        await acquireTransactionLock(db, keyDigest);
        const now = clock.now();

        for (const { maxUses, windowMs, errorCode } of limits) {
            const [blockingUse] = await db
                .select()
                .from(quotaUses)
                .where(
                    and(
                        eq(quotaUses.keyDigest, keyDigest),
                        gt(quotaUses.usedAt, addMilliseconds(now, -windowMs)),
                    ),
                )
                .orderBy(desc(quotaUses.usedAt))
                .offset(maxUses - 1)
                .limit(1);
            if (!blockingUse) continue;

            const retryAt = addMilliseconds(blockingUse.usedAt, windowMs);
            const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS);
            throw new ApiError(errorCode, {
                values: { retryAt: retryAt.toISOString(), retryAfterSeconds },
            });
        }
        await db.insert(quotaUses).values({ keyDigest, usedAt: now });
    });
}

export async function deleteExpiredQuotaUses({ db, clock }: Context): Promise<void> {
    await db.delete(quotaUses).where(lt(quotaUses.usedAt, addMilliseconds(clock.now(), -DAY_MS)));
}
