import type { SignIn, verifyOtpEndpoint } from "@seedhi/core/api/auth";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import type { UserPrincipal } from "../../platform/router";
import {
    createUser,
    findUserByPhone,
    getActiveUserForUpdate,
    requireProfile,
    updateUser,
} from "../profile/users";
import { consumeOtp } from "./otp";
import { createSession, DORMANCY_MS, endAllSessions } from "./sessions";
import { sessions } from "./tables";

type SignInRequest = RequestOf<typeof verifyOtpEndpoint>["body"];

const IDENTITY_CHECK_LIMIT: QuotaLimit = {
    maxUses: 5,
    windowMs: DAY_MS,
    errorCode: "identity_check_limit_reached",
};

function isDormant({ clock }: Context, lastActiveAt: Date): boolean {
    return clock.now() >= addMilliseconds(lastActiveAt, DORMANCY_MS);
}

async function signUp(
    transaction: Context,
    { phone, language = "en", deviceName }: Omit<SignInRequest, "otp">,
): Promise<SignIn> {
    const { id: userId } = await createUser(transaction, phone, language);
    const tokens = await createSession(transaction, {
        userId,
        deviceName,
        isIdentityCheckPending: false,
    });
    return { ...tokens, userId, step: "onboarding" };
}

/** The account's records remain. Bureau pulls need a phone number, so they stop. */
async function detachPhone(transaction: Context, userId: string): Promise<void> {
    await updateUser(transaction, userId, { phone: null });
    await endAllSessions(transaction, userId);
}

export async function signIn(context: Context, request: SignInRequest): Promise<SignIn> {
    await consumeOtp(context, request.phone, request.otp);

    return runInTransaction(context, async (transaction) => {
        const user = await findUserByPhone(transaction, request.phone);
        if (!user) return signUp(transaction, request);
        if (user.deletionRequestedAt) throw new ApiError("locked");

        const isIdentityCheckPending = isDormant(transaction, user.lastActiveAt);
        if (isIdentityCheckPending && !user.profile) {
            // With no PAN on record, nothing can prove that this is the same person.
            await detachPhone(transaction, user.id);
            return signUp(transaction, request);
        }

        const tokens = await createSession(transaction, {
            userId: user.id,
            deviceName: request.deviceName,
            isIdentityCheckPending,
        });
        if (isIdentityCheckPending) return { ...tokens, userId: user.id, step: "identity_check" };

        await updateUser(transaction, user.id, {
            lastActiveAt: transaction.clock.now(),
            language: request.language,
        });
        return { ...tokens, userId: user.id, step: user.profile ? "complete" : "onboarding" };
    });
}

export async function confirmIdentity(
    context: Context,
    { userId, sessionId }: UserPrincipal,
    { pan, dob }: { pan: string; dob: string },
): Promise<void> {
    await consumeQuota(context, `identity-check:${userId}`, [IDENTITY_CHECK_LIMIT]);

    await runInTransaction(context, async (transaction) => {
        const profile = requireProfile(await getActiveUserForUpdate(transaction, userId));
        if (profile.pan !== pan || profile.dob !== dob) throw new ApiError("identity_check_failed");

        await transaction.db
            .update(sessions)
            .set({ isIdentityCheckPending: false })
            .where(eq(sessions.id, sessionId));
        await updateUser(transaction, userId, { lastActiveAt: transaction.clock.now() });
    });
}

/** Gives the new holder of a reissued number an account of their own. */
export function replaceDormantAccount(
    context: Context,
    { userId, sessionId }: UserPrincipal,
): Promise<SignIn> {
    return runInTransaction(context, async (transaction) => {
        const { phone, language, lastActiveAt } = await getActiveUserForUpdate(transaction, userId);
        const [session] = await transaction.db
            .select()
            .from(sessions)
            .where(eq(sessions.id, sessionId));
        if (phone === null || !session || !isDormant(transaction, lastActiveAt)) {
            throw new ApiError("not_found", {
                detail: "The session has no pending identity check",
            });
        }

        await detachPhone(transaction, userId);
        return signUp(transaction, {
            phone,
            language,
            deviceName: session.deviceName ?? undefined,
        });
    });
}
