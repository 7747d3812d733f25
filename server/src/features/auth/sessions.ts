import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { eq, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { generateToken, hashToken } from "../../platform/tokens";
import { getActiveUserForUpdate, updateUser } from "../profile/users";
import { refreshTokens, sessions } from "./tables";

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** Indian carriers reissue a number after this long without use. */
export const DORMANCY_MS = 90 * DAY_MS;

const REFRESH_RETRY_WINDOW_MS = 30 * SECOND_MS;

interface Tokens {
    token: string;
    refreshToken: string;
}

export async function createSession(
    { db, clock }: Context,
    session: Pick<typeof sessions.$inferInsert, "userId" | "deviceName" | "isIdentityCheckPending">,
): Promise<Tokens> {
    const tokens = { token: generateToken(), refreshToken: generateToken() };
    const now = clock.now();
    const { id: sessionId } = getOnlyRow(
        await db
            .insert(sessions)
            .values({
                ...session,
                accessTokenHash: hashToken(tokens.token),
                createdAt: now,
                refreshedAt: now,
            })
            .returning(),
    );
    await db.insert(refreshTokens).values({ tokenHash: hashToken(tokens.refreshToken), sessionId });
    return tokens;
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
    await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endAllSessions({ db }: Context, userId: string): Promise<void> {
    await db.delete(sessions).where(eq(sessions.userId, userId));
}

async function findRefreshToken({ db }: Context, refreshToken: string) {
    const [row] = await db
        .select({ session: sessions, usedAt: refreshTokens.usedAt })
        .from(refreshTokens)
        .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
        .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
    return row;
}

/** Returns null when the session has ended. Throwing would roll back the deletion. */
async function rotateTokens(transaction: Context, refreshToken: string): Promise<Tokens | null> {
    const { db, clock, cipher } = transaction;
    const stored = await findRefreshToken(transaction, refreshToken);
    if (!stored) return null;

    const { session, usedAt } = stored;
    const now = clock.now();
    // The successors derive from the presented token, so a retry receives the same reply.
    const next = {
        token: cipher.createDigest(`access:${refreshToken}`),
        refreshToken: cipher.createDigest(`refresh:${refreshToken}`),
    };

    if (usedAt && now <= addMilliseconds(usedAt, REFRESH_RETRY_WINDOW_MS)) {
        const successor = await findRefreshToken(transaction, next.refreshToken);
        if (successor?.usedAt === null) return next;
    }
    if (usedAt || now >= addMilliseconds(session.refreshedAt, DORMANCY_MS)) {
        await endSession(transaction, session.id);
        return null;
    }

    await db
        .update(sessions)
        .set({ accessTokenHash: hashToken(next.token), refreshedAt: now })
        .where(eq(sessions.id, session.id));
    const { rowCount } = await db
        .update(refreshTokens)
        .set({ usedAt: now })
        .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
    // A concurrent sign-out deleted the session.
    if (rowCount === 0) return null;

    await db
        .insert(refreshTokens)
        .values({ tokenHash: hashToken(next.refreshToken), sessionId: session.id });
    if (!session.isIdentityCheckPending)
        await updateUser(transaction, session.userId, { lastActiveAt: now });
    return next;
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
    const stored = await findRefreshToken(context, refreshToken);
    if (!stored) throw new ApiError("session_ended");

    const tokens = await runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, stored.session.userId);
        return rotateTokens(transaction, refreshToken);
    });
    if (!tokens) throw new ApiError("session_ended");
    return tokens;
}

export async function deleteExpiredSessions({ db, clock }: Context): Promise<void> {
    const cutoff = addMilliseconds(clock.now(), -DORMANCY_MS);
    await db.delete(sessions).where(lte(sessions.refreshedAt, cutoff));
    await db.delete(refreshTokens).where(lte(refreshTokens.usedAt, cutoff));
}
