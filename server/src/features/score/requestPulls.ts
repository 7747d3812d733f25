import { randomUUID } from "node:crypto";
import { ApiError } from "@seedhi/core/api/errors";
import { DAY_MS, HOUR_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getActiveUserForUpdate, getUser, requireProfile } from "../profile/users";
import { findApplicant } from "./identity";
import { queueUserPull } from "./queues";
import {
    findStateForUpdate,
    isPullDue,
    saveState,
    type BureauState,
    type StateKey,
} from "./states";
import type { CompletedOutcome } from "./tables";

/** These outcomes start no 30-day interval, so each has its own limit on manual retries. */
const RETRY_LIMITS: Partial<Record<CompletedOutcome, QuotaLimit>> = {
    identity_mismatch: { maxUses: 3, windowMs: DAY_MS, errorCode: "correction_limit_reached" },
    needs_verification: { maxUses: 5, windowMs: DAY_MS, errorCode: "verification_limit_reached" },
    unavailable: { maxUses: 20, windowMs: HOUR_MS, errorCode: "rate_limited" },
};

/** `state` is undefined for a bureau that was never pulled. */
interface BureauEntry {
    key: StateKey;
    state: BureauState | undefined;
}

async function listBureausForUpdate(transaction: Context, userId: string): Promise<BureauEntry[]> {
    const entries: BureauEntry[] = [];
    for (const bureau of transaction.partners.bureaus.keys()) {
        const key = { userId, bureau };
        entries.push({ key, state: await findStateForUpdate(transaction, key) });
    }
    return entries;
}

type RefreshState = Pick<BureauState, "outcome" | "isPending" | "nextRefreshAt">;

/**
 * Returns the entries that a manual refresh pulls. A mismatch is retried only when every bureau is
 * due: otherwise a user with a fresh score from the other bureau would always be offered a refresh.
 */
export function selectRefreshable<Entry extends { state: RefreshState | undefined }>(
    entries: Entry[],
    now: Date,
): Entry[] {
    const dueEntries = entries.filter(({ state }) => isPullDue(state, now));
    if (dueEntries.length === entries.length) return dueEntries;
    return dueEntries.filter(({ state }) => state?.outcome !== "identity_mismatch");
}

/** A request that finds a pull already in progress succeeds without queuing another. */
export function requestRefresh(context: Context, userId: string): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const user = await getActiveUserForUpdate(transaction, userId);
        requireProfile(user);
        if (!(await findApplicant(transaction, user)))
            throw new ApiError("bureau_consent_required");

        const entries = await listBureausForUpdate(transaction, userId);
        const dueEntries = selectRefreshable(entries, transaction.clock.now());
        if (dueEntries.length === 0 && !entries.some(({ state }) => state?.isPending)) {
            const [nextRefreshAt = ""] = entries
                .flatMap(({ state }) =>
                    isPullDue(state, transaction.clock.now())
                        ? []
                        : (state?.nextRefreshAt?.toISOString() ?? []),
                )
                .sort();
            throw new ApiError("refresh_not_due", { values: { nextRefreshAt } });
        }

        for (const outcome of new Set(dueEntries.map(({ state }) => state?.outcome))) {
            const limit = outcome && RETRY_LIMITS[outcome];
            if (limit) await consumeQuota(transaction, `pull-retry:${outcome}:${userId}`, [limit]);
        }
        for (const { key } of dueEntries) await queueUserPull(transaction, key);
    });
}

/** Pulls each due bureau that is not waiting for the user, and resumes the others' schedule. */
export async function resumePulls(transaction: Context, userId: string): Promise<void> {
    if (!(await findApplicant(transaction, await getUser(transaction, userId)))) return;

    for (const { key, state } of await listBureausForUpdate(transaction, userId)) {
        const isWaitingForUser =
            state?.outcome === "identity_mismatch" || state?.outcome === "needs_verification";
        if (isWaitingForUser || state?.isPending) continue;

        if (isPullDue(state, transaction.clock.now())) await queueUserPull(transaction, key);
        else await saveState(transaction, key, { scheduledAt: state?.nextRefreshAt });
    }
}

/**
 * Discards what the previous name, date of birth or PAN produced: a pull in flight, the bureau's
 * session and any outcome without a report. A stored report keeps its 30-day interval.
 */
export async function discardIdentityResults(transaction: Context, userId: string): Promise<void> {
    for (const { key, state } of await listBureausForUpdate(transaction, userId)) {
        if (!state) continue;
        const hasReport = state.outcome === "scored" || state.outcome === "too_new";
        await saveState(transaction, key, {
            isPending: false,
            requestId: randomUUID(),
            encryptedSession: null,
            ...(!hasReport && { outcome: null, nextRefreshAt: null, scheduledAt: null }),
        });
    }
}
