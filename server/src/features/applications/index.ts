import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { handleJobs, scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import { consentRevoked } from "../consents/events";
import { accountLocked } from "../profile/events";
import { decryptApplicant } from "./applicant";
import { deleteExpiredApplicationData } from "./cleanup";
import { deliverPendingMessage } from "./delivery";
import { lenderDeliveryQueue, requeuePendingMessages } from "./deliveryQueue";
import { exportDocument } from "./documents";
import { registerLenderRoutes } from "./lenderRoutes";
import { registerApplicationRoutes, registerDocumentRoutes } from "./routes";
import { applicationDocuments, applications } from "./tables";
import { withdrawOnAccountLock, withdrawOnRevocation } from "./withdrawal";

// High, because a job that waits for a lender holds no database connection.
const DELIVERY_CONCURRENCY = 32;

export const applicationsFeature: Feature = {
    async registerRoutes(router, context) {
        registerApplicationRoutes(router, context);
        registerDocumentRoutes(router, context);
        await router.server.register((scope, _options, done) => {
            registerLenderRoutes(scope, context);
            done();
        });
    },
    jobHandlers: [
        handleJobs(lenderDeliveryQueue, deliverPendingMessage, DELIVERY_CONCURRENCY),
        scheduleJob("lender-delivery-requeue", "* * * * *", requeuePendingMessages),
        scheduleJob("application-cleanup", "40 3 * * *", deleteExpiredApplicationData),
    ],
    eventHandlers: [
        handleEvent(accountLocked, withdrawOnAccountLock),
        handleEvent(consentRevoked, withdrawOnRevocation),
    ],
    userData: [
        defineUserData({
            table: applications,
            matchUser: (userId) => eq(applications.userId, userId),
            retention: "lender_applications",
            redactedValues: { encryptedApplicant: null, rejection: null },
            exportRow: (context, { encryptedApplicant, ...row }) => ({
                ...row,
                applicant: decryptApplicant(context, { id: row.id, encryptedApplicant }),
            }),
        }),
        defineUserData({
            table: applicationDocuments,
            matchUser: (userId) => eq(applicationDocuments.userId, userId),
            retention: null,
            exportRow: exportDocument,
        }),
    ],
};
