import { ApiError } from "@seedhi/core/api/errors";
import { and, eq, gt } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../context";
import { hashToken } from "../../platform/tokens";
import { staffSessions } from "./tables";

export const STAFF_COOKIE_NAME = "seedhi_staff";

export function readStaffToken(request: FastifyRequest): string {
    const token = request.cookies[STAFF_COOKIE_NAME];
    if (token === undefined) throw new ApiError("unauthenticated");
    return token;
}

export async function authenticateStaff(
    { db, clock }: Context,
    request: FastifyRequest,
): Promise<{ staffId: string }> {
    const [session] = await db
        .select({ staffId: staffSessions.staffId })
        .from(staffSessions)
        .where(
            and(
                eq(staffSessions.tokenHash, hashToken(readStaffToken(request))),
                gt(staffSessions.expiresAt, clock.now()),
            ),
        );
    if (!session) throw new ApiError("unauthenticated");
    return session;
}
