import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context";
import type { BureauSession } from "../../partners/bureau/bureauClient";
import { bureauStates, type CompletedOutcome } from "./tables";

const REFRESH_INTERVAL_MS = 30 * DAY_MS;

export type BureauState = typeof bureauStates.$inferSelect;
export type StateKey = Pick<BureauState, "userId" | "bureau">;
type StateChanges = Partial<Omit<BureauState, keyof StateKey>>;

export function encryptSession({ cipher }: Context, key: StateKey, session: BureauSession): Buffer {
    return cipher.encrypt(JSON.stringify(session), `${key.bureau}-session:${key.userId}`);
}

export function decryptSession(
    { cipher }: Context,
    { userId, bureau, encryptedSession }: StateKey & Pick<BureauState, "encryptedSession">,
): BureauSession {
    if (!encryptedSession) return {};
    const json = cipher.decrypt(encryptedSession, `${bureau}-session:${userId}`).toString();
    return JSON.parse(json) as BureauSession;
}

/** Lock the user's row first: every transaction takes the two locks in that order. */
export async function findStateForUpdate(
    { db }: Context,
    key: StateKey,
): Promise<BureauState | undefined> {
    const [state] = await db
        .select()
        .from(bureauStates)
        .where(and(eq(bureauStates.userId, key.userId), eq(bureauStates.bureau, key.bureau)))
        .for("update");
    return state;
}

/** True unless a pull is in progress or the 30-day interval is running. */
export function isPullDue(
    state: Pick<BureauState, "isPending" | "nextRefreshAt"> | undefined,
    now: Date,
): boolean {
    if (!state) return true;
    return !state.isPending && (state.nextRefreshAt === null || state.nextRefreshAt <= now);
}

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

/** Once one bureau has confirmed the user, a mismatch at another is checked again each month. */
export async function scheduleMismatchRechecks(
    { db, clock }: Context,
    userId: string,
): Promise<void> {
    await db
        .update(bureauStates)
        .set({ scheduledAt: addMilliseconds(clock.now(), REFRESH_INTERVAL_MS) })
        .where(
            and(
                eq(bureauStates.userId, userId),
                eq(bureauStates.outcome, "identity_mismatch"),
                isNull(bureauStates.scheduledAt),
            ),
        );
}
