import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { defineUserData } from "../../platform/userData";
import { handlePolling } from "./polling";
import { pollCharge } from "./reconciliation";
import { registerPaymentRoutes } from "./routes";
import { chargePollQueue, listOpenCharges } from "./service";
import { charges } from "./tables";

export const paymentsFeature: Feature = {
    registerRoutes: registerPaymentRoutes,
    jobHandlers: handlePolling(chargePollQueue, charges, pollCharge),
    userData: [
        defineUserData({
            table: charges,
            matchUser: (userId) => eq(charges.userId, userId),
            retention: "payment_records",
            exportRow: (_context, { checkoutUrl, nextPollAt, ...charge }) => charge,
        }),
    ],
    listOpenItems: listOpenCharges,
};
