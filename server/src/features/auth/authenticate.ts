import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds } from "@seedhi/core/rules/calendar";
import { eq, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../context";
import { createBatchReader } from "../../platform/batchReader";
import type { Authenticators } from "../../platform/router";
import { hashToken } from "../../platform/tokens";
import { users } from "../profile/tables";
import { ACCESS_TOKEN_LIFETIME_MS } from "./sessions";
import { sessions } from "./tables";

/** Checks the bearer token in the database on every request, so revocation is immediate. */
export function createUserAuthenticators({
    db,
    clock,
}: Context): Pick<Authenticators, "session" | "user"> {
    const sessionsQuery = db
        .select({
            tokenHash: sessions.accessTokenHash,
            sessionId: sessions.id,
            userId: sessions.userId,
            refreshedAt: sessions.refreshedAt,
            isIdentityCheckPending: sessions.isIdentityCheckPending,
            deletionRequestedAt: users.deletionRequestedAt,
        })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(sql`${sessions.accessTokenHash} = any(${sql.placeholder("tokenHashes")})`)
        .prepare("sessions_by_token_hash");

    const readSession = createBatchReader(async (tokenHashes) => {
        const rows = await sessionsQuery.execute({ tokenHashes });
        return new Map(rows.map((row) => [row.tokenHash, row]));
    });

    async function authenticateToken(request: FastifyRequest, requiresIdentityCheck: boolean) {
        const token = /^bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
        const session = token === undefined ? undefined : await readSession(hashToken(token));
        if (
            !session ||
            clock.now() >= addMilliseconds(session.refreshedAt, ACCESS_TOKEN_LIFETIME_MS)
        ) {
            throw new ApiError("unauthenticated");
        }
        if (session.deletionRequestedAt) throw new ApiError("locked");
        if (requiresIdentityCheck && session.isIdentityCheckPending)
            throw new ApiError("identity_check_required");
        return { userId: session.userId, sessionId: session.sessionId };
    }

    return {
        session: (request) => authenticateToken(request, false),
        user: (request) => authenticateToken(request, true),
    };
}
