import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import type { Challenge, ChallengeAnswer } from "@seedhi/core/api/score";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getActiveUserForUpdate } from "../profile/users";
import { findApplicant } from "./identity";
import { queueUserPull } from "./queues";
import { runIfCurrent, savePullResult } from "./runPull";
import {
    decryptSession,
    encryptSession,
    findStateForUpdate,
    saveState,
    type StateKey,
} from "./states";

// One verification can take three answers: an address, another mobile number and its OTP.
const ANSWER_LIMIT: QuotaLimit = {
    maxUses: 10,
    windowMs: DAY_MS,
    errorCode: "verification_limit_reached",
};

function isAnswerComplete(challenge: Challenge, answer: ChallengeAnswer): boolean {
    if (challenge.kind !== "questions" || answer.kind !== "questions") return true;
    return challenge.questions.every(({ key, choices }) => {
        const value = answer.answers.find((item) => item.key === key)?.value;
        return choices.length > 0 ? choices.some(({ id }) => id === value) : value !== undefined;
    });
}

function startAttempt(context: Context, key: StateKey, answer: ChallengeAnswer) {
    return runInTransaction(context, async (transaction) => {
        const user = await getActiveUserForUpdate(transaction, key.userId);
        const applicant = await findApplicant(transaction, user);
        if (!applicant) throw new ApiError("bureau_consent_required");

        const state = await findStateForUpdate(transaction, key);
        if (state?.outcome !== "needs_verification" || state.isPending) {
            throw new ApiError("verification_not_pending");
        }
        const session = decryptSession(transaction, state);
        if (session.challenge?.kind !== answer.kind) throw new ApiError("verification_not_pending");
        if (!isAnswerComplete(session.challenge, answer))
            throw createFieldError("answer.answers", "required");

        await consumeQuota(transaction, `bureau-answer:${key.userId}`, [ANSWER_LIMIT]);
        return { applicant, session, requestId: state.requestId };
    });
}

/** Sends the answer to the bureau. An accepted answer queues the pull that fetches the report. */
export async function answerChallenge(
    context: Context,
    key: StateKey,
    answer: ChallengeAnswer,
): Promise<void> {
    const client = context.partners.bureaus.get(key.bureau);
    if (!client?.answerChallenge) throw new ApiError("verification_not_pending");

    const { applicant, session, requestId } = await startAttempt(context, key, answer);
    const result = await client.answerChallenge(applicant, session, answer);

    await runIfCurrent(context, { ...key, requestId }, async (transaction, request) => {
        if (result.status === "needs_verification" || result.status === "identity_mismatch") {
            await savePullResult(transaction, request, result);
            return;
        }
        const encryptedSession = encryptSession(transaction, key, result.session);
        await saveState(transaction, key, { encryptedSession });
        if (result.status === "accepted") await queueUserPull(transaction, key);
    });
    if (result.status === "rejected") throw new ApiError("verification_answer_rejected");
}
