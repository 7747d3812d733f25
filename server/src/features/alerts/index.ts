import {
    countUnreadAlertsEndpoint,
    listAlertsEndpoint,
    markAlertReadEndpoint,
    markAllAlertsReadEndpoint,
} from "@seedhi/core/api/alerts";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import {
    countUnreadAlerts,
    decodeAlert,
    deleteExpiredAlerts,
    listAlerts,
    markAlertRead,
    markAllAlertsRead,
} from "./service";
import { alerts } from "./tables";

export const alertsFeature: Feature = {
    registerRoutes(router, context) {
        const getUnreadCount = async (userId: string) => ({
            unreadCount: await countUnreadAlerts(context, userId),
        });

        router.addRoute(listAlertsEndpoint, async ({ userId }) => ({
            alerts: await listAlerts(context, userId),
        }));
        router.addRoute(countUnreadAlertsEndpoint, ({ userId }) => getUnreadCount(userId));
        router.addRoute(markAlertReadEndpoint, async ({ userId, params }) => {
            await markAlertRead(context, userId, params.id);
            return getUnreadCount(userId);
        });
        router.addRoute(markAllAlertsReadEndpoint, async ({ userId }) => {
            await markAllAlertsRead(context, userId);
            return getUnreadCount(userId);
        });
    },
    jobHandlers: [scheduleJob("alerts-cleanup", "20 3 * * *", deleteExpiredAlerts)],
    userData: [
        defineUserData({
            table: alerts,
            matchUser: (userId) => eq(alerts.userId, userId),
            retention: null,
            exportRow: decodeAlert,
        }),
    ],
};
