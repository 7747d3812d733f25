import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { defineUserData } from "../../platform/userData";
import { decodeInsightRecord } from "./insights";
import { registerInsightsRoutes } from "./routes";
import { insightRecords, paymentPlans, simulations } from "./tables";

export const insightsFeature: Feature = {
    registerRoutes: registerInsightsRoutes,
    userData: [
        defineUserData({
            table: insightRecords,
            matchUser: (userId) => eq(insightRecords.userId, userId),
            retention: null,
            exportRow: decodeInsightRecord,
        }),
        defineUserData({
            table: simulations,
            matchUser: (userId) => eq(simulations.userId, userId),
            retention: null,
        }),
        defineUserData({
            table: paymentPlans,
            matchUser: (userId) => eq(paymentPlans.userId, userId),
            retention: null,
        }),
    ],
};
