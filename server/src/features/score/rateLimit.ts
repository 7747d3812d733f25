import { setTimeout as sleep } from "node:timers/promises";
import type { Bureau } from "@seedhi/core/api/creditReport";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getPullsPerMinute } from "./settings";
import { bureauRateLimits, type PullTrigger } from "./tables";

/** How far ahead a slot may be reserved. The batch therefore delays a user by at most 1 s. */
const RESERVATION_HORIZON_SECONDS: Record<PullTrigger, number> = { user: 10, schedule: 1 };
const MAX_ATTEMPTS = 20;
const RETRY_DELAY_MS = 500;

/** Returns the milliseconds until the reserved slot, or undefined when none is within the horizon. */
export async function reserveSlot(
    { db, config }: Context,
    bureau: Bureau,
    trigger: PullTrigger,
): Promise<number | undefined> {
    const { nextSlotAt } = bureauRateLimits;
    const slotLength = sql`make_interval(secs => ${60 / getPullsPerMinute(config, bureau)})`;
    const horizon = sql`make_interval(secs => ${RESERVATION_HORIZON_SECONDS[trigger]})`;

    // The database's clock is the only one that every worker shares.
    const [slot] = await db
        .insert(bureauRateLimits)
        .values({ bureau, nextSlotAt: sql`now() + ${slotLength}` })
        .onConflictDoUpdate({
            target: bureauRateLimits.bureau,
            set: { nextSlotAt: sql`greatest(${nextSlotAt}, now()) + ${slotLength}` },
            setWhere: sql`${nextSlotAt} <= now() + ${horizon}`,
        })
        .returning({
            waitMs: sql`1000 * extract(epoch from ${nextSlotAt} - ${slotLength} - now())`.mapWith(
                Number,
            ),
        });
    return slot?.waitMs;
}

/** Waits until the bureau's rate allows one more pull. Returns false if no slot became free. */
export async function waitForPullSlot(
    context: Context,
    bureau: Bureau,
    trigger: PullTrigger,
): Promise<boolean> {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const waitMs = await reserveSlot(context, bureau, trigger);
        await sleep(waitMs ?? RETRY_DELAY_MS);
        if (waitMs !== undefined) return true;
    }
    return false;
}
