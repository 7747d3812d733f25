import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import { purgeDueAccounts } from "./purge";
import { registerPrivacyRoutes } from "./routes";
import { accountDeletions } from "./tables";

export const privacyFeature: Feature = {
    registerRoutes: registerPrivacyRoutes,
    jobHandlers: [scheduleJob("privacy-purge", "45 * * * *", purgeDueAccounts)],
    userData: [
        defineUserData({
            table: accountDeletions,
            matchUser: (userId) => eq(accountDeletions.userId, userId),
            retention: null,
        }),
    ],
};
