import { eq, sql } from "drizzle-orm";
import type { Feature } from "../../feature";
import { scheduleJob } from "../../platform/jobs";
import { deleteExpiredQuotaUses } from "../../platform/quota";
import { idempotencyKeys } from "../../platform/tables";
import { defineUserData } from "../../platform/userData";
import { deleteExpiredOtps } from "./otp";
import { registerAuthRoutes } from "./routes";
import { deleteExpiredSessions } from "./sessions";
import { refreshTokens, sessions } from "./tables";

export const authFeature: Feature = {
    registerRoutes: registerAuthRoutes,
    jobHandlers: [
        scheduleJob("auth-cleanup", "15 * * * *", async (context) => {
            await deleteExpiredOtps(context);
            await deleteExpiredSessions(context);
            await deleteExpiredQuotaUses(context);
        }),
    ],
    userData: [
        defineUserData({
            table: sessions,
            matchUser: (userId) => eq(sessions.userId, userId),
            retention: null,
            exportRow: (_context, { deviceName, createdAt, refreshedAt }) => ({
                deviceName,
                createdAt,
                refreshedAt,
            }),
        }),
        defineUserData({
            table: refreshTokens,
            matchUser: (userId) =>
                sql`${refreshTokens.sessionId} in (select id from ${sessions} where user_id = ${userId})`,
            retention: null,
            exportRow: (_context, { usedAt }) => ({ usedAt }),
        }),
        defineUserData({
            table: idempotencyKeys,
            matchUser: (userId) => eq(idempotencyKeys.userId, userId),
            retention: null,
            exportRow: (_context, { resourceId, createdAt }) => ({ resourceId, createdAt }),
        }),
    ],
};
