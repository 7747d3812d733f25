import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { bureauStates, type CompletedOutcome } from "./tables";

const REFRESH_INTERVAL_MS = 30 * DAY_MS;

export type BureauState = typeof bureauStates.$inferSelect;
export type StateKey = Pick<BureauState, "userId" | "bureau">;
type StateChanges = Partial<Omit<BureauState, keyof StateKey>>;

export async function saveState(
    { db }: Context,
    { userId, bureau }: StateKey,
    changes: StateChanges,
): Promise<void> {
    await db
        .insert(bureauStates)
        .values({ userId, bureau, ...changes })
        .onConflictDoUpdate({ target: [bureauStates.userId, bureauStates.bureau], set: changes });
}

/** Ends the current request. Only `scored`, `too_new` and `no_file` start the 30-day interval. */
export function saveOutcome(
    context: Context,
    key: StateKey,
    outcome: CompletedOutcome,
    changes: StateChanges = {},
): Promise<void> {
    const startsInterval = outcome === "scored" || outcome === "too_new" || outcome === "no_file";
    const nextRefreshAt = addMilliseconds(context.clock.now(), REFRESH_INTERVAL_MS);
    return saveState(context, key, {
        outcome,
        isPending: false,
        requestId: randomUUID(),
        failureCount: 0,
        ...(startsInterval ? { nextRefreshAt, scheduledAt: nextRefreshAt } : { scheduledAt: null }),
        ...changes,
    });
}
