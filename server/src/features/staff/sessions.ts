import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError } from "@seedhi/core/api/errors";
import type { signInStaffEndpoint } from "@seedhi/core/api/staff";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { and, eq, isNull, lt, lte, or } from "drizzle-orm";
import { TOTP } from "otpauth";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { generateToken, hashToken } from "../../platform/tokens";
import { getTotpSecretScope } from "./members";
import { verifyPassword } from "./password";
import { staffMembers, staffSessions } from "./tables";

type Credentials = RequestOf<typeof signInStaffEndpoint>["body"];
type MemberRow = typeof staffMembers.$inferSelect;

const SESSION_LIFETIME_MS = 8 * HOUR_MS;

const ATTEMPTS_PER_ADDRESS: QuotaLimit = {
    maxUses: 100,
    windowMs: 15 * MINUTE_MS,
    errorCode: "staff_sign_in_limit_reached",
};
// Counted only after a correct password, so that a stranger cannot lock a member out.
const CODE_ATTEMPTS_PER_MEMBER: QuotaLimit = { ...ATTEMPTS_PER_ADDRESS, maxUses: 10 };

/** Returns the time step that `code` belongs to, allowing one step of clock drift. */
function findTotpCounter({ cipher, clock }: Context, member: MemberRow, code: string) {
    const secret = cipher.decrypt(member.encryptedTotpSecret, getTotpSecretScope(member.email));
    const totp = new TOTP({ secret: secret.toString() });
    const timestamp = clock.now().getTime();
    const delta = totp.validate({ token: code, timestamp, window: 1 });
    return delta === null ? null : totp.counter({ timestamp }) + delta;
}

export async function startStaffSession(
    context: Context,
    { email, password, code }: Credentials,
    ipAddress: string,
): Promise<{ staffId: string; token: string }> {
    await consumeQuota(context, `staff-sign-in:${ipAddress}`, [ATTEMPTS_PER_ADDRESS]);
    const [member] = await context.db
        .select()
        .from(staffMembers)
        .where(eq(staffMembers.email, email));
    const isPasswordCorrect = await verifyPassword(password, member?.passwordHash);
    if (!member || !isPasswordCorrect) throw new ApiError("staff_credentials_wrong");

    await consumeQuota(context, `staff-code:${member.id}`, [CODE_ATTEMPTS_PER_MEMBER]);
    const counter = findTotpCounter(context, member, code);
    if (counter === null) throw new ApiError("staff_credentials_wrong");

    return runInTransaction(context, async ({ db, clock }) => {
        // The row lock serializes this with a parallel use of the code and with `disable-staff`.
        const { rowCount } = await db
            .update(staffMembers)
            .set({ lastTotpCounter: counter })
            .where(
                and(
                    eq(staffMembers.id, member.id),
                    isNull(staffMembers.disabledAt),
                    or(
                        isNull(staffMembers.lastTotpCounter),
                        lt(staffMembers.lastTotpCounter, counter),
                    ),
                ),
            );
        if (rowCount === 0) throw new ApiError("staff_credentials_wrong");

        const token = generateToken();
        await db.insert(staffSessions).values({
            tokenHash: hashToken(token),
            staffId: member.id,
            expiresAt: addMilliseconds(clock.now(), SESSION_LIFETIME_MS),
        });
        return { staffId: member.id, token };
    });
}

export async function endStaffSession({ db }: Context, token: string): Promise<void> {
    await db.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredStaffSessions({ db, clock }: Context): Promise<void> {
    await db.delete(staffSessions).where(lte(staffSessions.expiresAt, clock.now()));
}
