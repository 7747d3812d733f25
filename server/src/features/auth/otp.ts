import { randomInt } from "node:crypto";
import { OTP_RESEND_DELAY_SECONDS } from "@seedhi/core/api/auth";
import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { OTP_LENGTH } from "@seedhi/core/rules/input/identity";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { otpChallenges } from "./tables";

const OTP_LIFETIME_SECONDS = 300;
const MAX_ATTEMPTS = 5;

// Longest window first, so that the error names the limit that takes longest to clear.
const PHONE_LIMITS: QuotaLimit[] = [
    { maxUses: 10, windowMs: DAY_MS, errorCode: "otp_limit_reached" },
    { maxUses: 5, windowMs: HOUR_MS, errorCode: "otp_limit_reached" },
    {
        maxUses: 1,
        windowMs: OTP_RESEND_DELAY_SECONDS * SECOND_MS,
        errorCode: "otp_resend_too_soon",
    },
];

function createDigests({ cipher }: Context, phone: string, otp: string) {
    return {
        phoneDigest: cipher.createDigest(phone),
        otpDigest: cipher.createDigest(`${phone}:${otp}`),
    };
}

/** Never reads `users`, so the response cannot reveal whether `phone` has an account. */
export async function sendOtp(context: Context, phone: string, ipAddress: string) {
    const otp = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, "0");
    const challenge = {
        ...createDigests(context, phone, otp),
        attemptCount: 0,
        expiresAt: addMilliseconds(context.clock.now(), OTP_LIFETIME_SECONDS * SECOND_MS),
    };

    await runInTransaction(context, async (transaction) => {
        await consumeQuota(transaction, `otp-phone:${phone}`, PHONE_LIMITS);
        await consumeQuota(transaction, `otp-ip:${ipAddress}`, [
            {
                maxUses: context.config.OTP_REQUESTS_PER_HOUR_PER_IP,
                windowMs: HOUR_MS,
                errorCode: "otp_limit_reached",
            },
        ]);
        await transaction.db
            .insert(otpChallenges)
            .values(challenge)
            .onConflictDoUpdate({ target: otpChallenges.phoneDigest, set: challenge });
    });

    await context.partners.sms.sendOtp(phone, otp).catch((err: unknown) => {
        context.log.error({ err }, "OTP delivery failed");
        throw new ApiError("sms_unavailable");
    });
    return { resendAfterSeconds: OTP_RESEND_DELAY_SECONDS, expiresInSeconds: OTP_LIFETIME_SECONDS };
}

/** Call this outside a transaction: a rollback would discard the count of a wrong attempt. */
export async function consumeOtp(context: Context, phone: string, otp: string): Promise<void> {
    const { db, clock } = context;
    const { phoneDigest, otpDigest } = createDigests(context, phone, otp);
    const matchesPhone = eq(otpChallenges.phoneDigest, phoneDigest);

    const [challenge] = await db
        .update(otpChallenges)
        .set({ attemptCount: sql`${otpChallenges.attemptCount} + 1` })
        .where(and(matchesPhone, gt(otpChallenges.expiresAt, clock.now())))
        .returning();
    if (!challenge) throw new ApiError("otp_expired");
    if (challenge.attemptCount > MAX_ATTEMPTS) throw new ApiError("otp_attempts_exceeded");
    if (challenge.otpDigest !== otpDigest) {
        throw new ApiError("otp_wrong", {
            values: { remainingAttempts: MAX_ATTEMPTS - challenge.attemptCount },
        });
    }

    // Of concurrent correct attempts, only the one that deletes the row succeeds.
    const { rowCount } = await db
        .delete(otpChallenges)
        .where(and(matchesPhone, eq(otpChallenges.otpDigest, otpDigest)));
    if (rowCount === 0) throw new ApiError("otp_expired");
}

export async function deleteExpiredOtps({ db, clock }: Context): Promise<void> {
    await db.delete(otpChallenges).where(lte(otpChallenges.expiresAt, clock.now()));
}
