import {
    getAlertSummaryEndpoint,
    listAlertsEndpoint,
    markAlertReadEndpoint,
    markAllAlertsReadEndpoint,
} from "@seedhi/core/api/alerts";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import { consentGranted, consentRevoked } from "../consents/events";
import { reportStored } from "../score/events";
import { rescheduleConsentAlert } from "./consentAlerts";
import { createReportAlerts } from "./reportAlerts";
import {
    decodeAlert,
    deleteExpiredAlerts,
    getAlertSummary,
    listAlerts,
    markAlertRead,
    markAllAlertsRead,
} from "./service";
import { alerts } from "./tables";

export const alertsFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listAlertsEndpoint, async ({ userId }) => ({
            alerts: await listAlerts(context, userId),
        }));
        router.addRoute(getAlertSummaryEndpoint, ({ userId }) => getAlertSummary(context, userId));
        router.addRoute(markAlertReadEndpoint, async ({ userId, params }) => {
            await markAlertRead(context, userId, params.id);
            return {};
        });
        router.addRoute(markAllAlertsReadEndpoint, async ({ userId }) => {
            await markAllAlertsRead(context, userId);
            return {};
        });
    },
    jobHandlers: [scheduleJob("alerts-cleanup", "20 3 * * *", deleteExpiredAlerts)],
    eventHandlers: [
        handleEvent(reportStored, createReportAlerts),
        handleEvent(consentGranted, rescheduleConsentAlert),
        handleEvent(consentRevoked, rescheduleConsentAlert),
    ],
    userData: [
        defineUserData({
            table: alerts,
            matchUser: (userId) => eq(alerts.userId, userId),
            retention: null,
            exportRow: decodeAlert,
        }),
    ],
};
