import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { defineUserData } from "../../platform/userData";
import { createAlert } from "../alerts/service";
import { chargeRefunded } from "./events";
import { handlePolling } from "./polling";
import { pollCharge } from "./reconciliation";
import { registerPaymentRoutes } from "./routes";
import { chargePollQueue, listOpenCharges } from "./service";
import { charges } from "./tables";

export const paymentsFeature: Feature = {
    registerRoutes: registerPaymentRoutes,
    jobHandlers: handlePolling(chargePollQueue, charges, pollCharge),
    eventHandlers: [
        handleEvent(chargeRefunded, (transaction, { userId, chargeId, amount }) =>
            createAlert(transaction, {
                userId,
                kind: "refund",
                values: { amount },
                dedupeKey: chargeId,
            }),
        ),
    ],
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
