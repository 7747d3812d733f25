import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import { registerStaffCommands } from "./commands";
import { registerStaffRoutes } from "./routes";
import { deleteExpiredStaffSessions } from "./sessions";
import { staffAccessLog } from "./tables";

export const staffFeature: Feature = {
    registerRoutes: registerStaffRoutes,
    registerCommands: registerStaffCommands,
    jobHandlers: [scheduleJob("staff-session-cleanup", "20 3 * * *", deleteExpiredStaffSessions)],
    userData: [
        defineUserData({
            table: staffAccessLog,
            matchUser: (userId) => eq(staffAccessLog.userId, userId),
            retention: null,
            exportRow: (_context, { action, accessedAt }) => ({ action, accessedAt }),
        }),
    ],
};
