import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import {
    cancelSubscriptionEndpoint,
    getSubscriptionEndpoint,
    purchaseSubscriptionEndpoint,
    restoreSubscriptionEndpoint,
} from "@seedhi/core/api/subscription";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { defineUserData } from "../../platform/userData";
import { chargePaid, chargeRefunded } from "../payments/events";
import { getLatestHealthReport } from "./healthReport";
import {
    cancelSubscription,
    getSubscription,
    grantPaidPeriod,
    purchaseSubscription,
    restoreSubscription,
    revokeRefundedPeriod,
} from "./service";
import { subscriptions } from "./tables";

export const subscriptionFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(getSubscriptionEndpoint, ({ userId }) => getSubscription(context, userId));
        router.addRoute(purchaseSubscriptionEndpoint, (request) =>
            purchaseSubscription(context, request),
        );
        router.addRoute(cancelSubscriptionEndpoint, ({ userId }) =>
            cancelSubscription(context, userId),
        );
        router.addRoute(restoreSubscriptionEndpoint, ({ userId }) =>
            restoreSubscription(context, userId),
        );
        router.addRoute(getHealthReportEndpoint, ({ userId, query }) =>
            getLatestHealthReport(context, userId, query.bureau),
        );
    },
    eventHandlers: [
        handleEvent(chargePaid, grantPaidPeriod),
        handleEvent(chargeRefunded, revokeRefundedPeriod),
    ],
    userData: [
        defineUserData({
            table: subscriptions,
            matchUser: (userId) => eq(subscriptions.userId, userId),
            retention: null,
        }),
    ],
};
