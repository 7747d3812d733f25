import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import type { Applicant, BureauClient, PullResult } from "../../partners/bureau/bureauClient";
import { runInTransaction } from "../../platform/database";
import { enqueueJob } from "../../platform/jobs";
import { PartnerError } from "../../platform/partnerHttp";
import { getUserForUpdate, requireProfile, updateUser, type User } from "../profile/users";
import { findApplicant, isApplicantsFile, listConfirmedFields } from "./identity";
import { recordPullOutcome, recordPullStart } from "./pullLog";
import { getLeaseExpiry, getPullQueue, type PullJob } from "./queues";
import {
    decryptSession,
    encryptSession,
    findStateForUpdate,
    saveOutcome,
    saveState,
    scheduleMismatchRechecks,
    type BureauState,
} from "./states";
import { storeReport } from "./storeReport";
import type { CompletedOutcome, PullTrigger } from "./tables";

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = DAY_MS;
// After a longer delay nobody is waiting for the result, so the retry joins the batch.
const MAX_USER_RETRY_DELAY_MS = 10 * MINUTE_MS;

interface CurrentRequest {
    user: User;
    applicant: Applicant;
    state: BureauState;
    client: BureauClient;
}

/**
 * Runs `work` in a transaction under the user's lock. Skips it, and resolves to undefined, when the
 * request is superseded or the pull is no longer permitted.
 */
export function runIfCurrent<Result>(
    context: Context,
    job: PullJob,
    work: (transaction: Context, request: CurrentRequest) => Promise<Result>,
): Promise<Result | undefined> {
    return runInTransaction(context, async (transaction) => {
        const user = await getUserForUpdate(transaction, job.userId);
        const state = await findStateForUpdate(transaction, job);
        if (state?.requestId !== job.requestId) return undefined;

        const applicant = await findApplicant(transaction, user);
        const client = transaction.partners.bureaus.get(job.bureau);
        if (applicant && client) return work(transaction, { user, applicant, state, client });

        await saveState(transaction, job, {
            isPending: false,
            requestId: randomUUID(),
            scheduledAt: null,
            // The challenge may be spent, so a new consent must start a new pull.
            ...(state.outcome === "needs_verification" && { outcome: null }),
        });
        return undefined;
    });
}

function startPull(context: Context, job: PullJob, trigger: PullTrigger) {
    return runIfCurrent(context, job, async (transaction, { applicant, state, client }) => {
        const { challenge, challengeKeys, isReportReady, ...session } = decryptSession(
            transaction,
            state,
        );
        await saveState(transaction, job, {
            isPending: true,
            scheduledAt: getLeaseExpiry(transaction.clock.now()),
            // `isReportReady` holds for this attempt only: a retry enrols again.
            encryptedSession: encryptSession(transaction, job, session),
        });
        const pullId = await recordPullStart(transaction, job, trigger);
        return { pullId, applicant, client, session: { ...session, isReportReady } };
    });
}

/** Saves a bureau's answer. A file that fails the identity check leaves nothing behind. */
export async function savePullResult(
    transaction: Context,
    request: CurrentRequest,
    result: PullResult,
): Promise<CompletedOutcome> {
    const { user, applicant, state } = request;
    const encryptedSession =
        "session" in result ? encryptSession(transaction, state, result.session) : null;
    if (result.status !== "file") {
        // After `no_file`, the session keeps the address that the user gave for the next search.
        const changes = result.status === "no_file" ? {} : { encryptedSession };
        await saveOutcome(transaction, state, result.status, changes);
        return result.status;
    }

    const { report, holder } = result.file;
    if (!isApplicantsFile(applicant, holder, result.session.isVerified ?? false)) {
        return savePullResult(transaction, request, { status: "identity_mismatch" });
    }

    const { lockedFields } = requireProfile(user);
    const newFields = listConfirmedFields(applicant, holder).filter(
        (field) => !lockedFields.includes(field),
    );
    if (newFields.length > 0) {
        await updateUser(transaction, user.id, { lockedFields: [...lockedFields, ...newFields] });
    }
    await saveState(transaction, state, { encryptedSession });
    await storeReport(transaction, user.id, report);
    await scheduleMismatchRechecks(transaction, user.id);
    return report.score === null ? "too_new" : "scored";
}

async function scheduleRetry(
    transaction: Context,
    state: BureauState,
    trigger: PullTrigger,
): Promise<void> {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** state.failureCount, MAX_RETRY_DELAY_MS);
    const retryAt = addMilliseconds(transaction.clock.now(), delayMs);
    const isUserWaiting = trigger === "user" && delayMs <= MAX_USER_RETRY_DELAY_MS;
    const job = { userId: state.userId, bureau: state.bureau, requestId: randomUUID() };

    await saveOutcome(transaction, job, "unavailable", {
        requestId: job.requestId,
        failureCount: state.failureCount + 1,
        scheduledAt: isUserWaiting ? getLeaseExpiry(retryAt) : retryAt,
    });
    if (isUserWaiting) {
        await enqueueJob(transaction, getPullQueue(job.bureau, "user"), job, {
            delaySeconds: delayMs / SECOND_MS,
        });
    }
}

/** Pulls one bureau. Consent, the account lock and the phone are checked before and after. */
export async function runPull(context: Context, job: PullJob, trigger: PullTrigger): Promise<void> {
    const pull = await startPull(context, job, trigger);
    if (!pull) return;

    try {
        const result = await pull.client.pullReport(pull.applicant, pull.session);
        await runIfCurrent(context, job, async (transaction, request) => {
            const outcome = await savePullResult(transaction, request, result);
            await recordPullOutcome(transaction, pull.pullId, outcome);
        });
    } catch (err) {
        await runIfCurrent(context, job, async (transaction, { state }) => {
            await scheduleRetry(transaction, state, trigger);
            await recordPullOutcome(transaction, pull.pullId, "unavailable");
        });
        if (!(err instanceof PartnerError)) throw err;
        context.log.warn({ err, bureau: job.bureau }, "Bureau unavailable");
    }
}
