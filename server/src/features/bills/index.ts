import {
    fetchBillEndpoint,
    getBillerEndpoint,
    getPaymentEndpoint,
    listBillersEndpoint,
    listPaymentsEndpoint,
    payBillEndpoint,
    searchBillersEndpoint,
} from "@seedhi/core/api/bills";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { registerImportCommand } from "../../platform/csv/importCommand";
import { scheduleJob } from "../../platform/jobs";
import { defineUserData } from "../../platform/userData";
import { getActiveBiller, listBillers, searchBillers } from "./billers";
import { getPayment, listPayments, listUnpostedPayments } from "./history";
import { billerImport } from "./importBillers";
import { payBill } from "./payBill";
import { decryptPaymentDetails } from "./paymentDetails";
import { chargeEventHandlers, postingJobHandlers } from "./posting";
import { decryptQuote, deleteExpiredQuotes, fetchQuote } from "./quotes";
import { billPayments, billQuotes } from "./tables";

export const billsFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listBillersEndpoint, async ({ query }) => ({
            billers: await listBillers(context, query.category),
        }));
        router.addRoute(searchBillersEndpoint, async ({ query }) => ({
            billers: await searchBillers(context, query.text),
        }));
        router.addRoute(getBillerEndpoint, ({ params }) => getActiveBiller(context, params.id));
        router.addRoute(fetchBillEndpoint, ({ userId, body }) => fetchQuote(context, userId, body));
        router.addRoute(payBillEndpoint, ({ userId, idempotencyKey, body }) =>
            payBill(context, userId, idempotencyKey, body),
        );
        router.addRoute(listPaymentsEndpoint, ({ userId, query }) =>
            listPayments(context, userId, query.cursor),
        );
        router.addRoute(getPaymentEndpoint, ({ userId, params }) =>
            getPayment(context, userId, params.id),
        );
    },
    registerCommands: (program, tools) => registerImportCommand(program, tools, billerImport),
    jobHandlers: [
        ...postingJobHandlers,
        scheduleJob("bills-delete-quotes", "17 * * * *", deleteExpiredQuotes),
    ],
    eventHandlers: chargeEventHandlers,
    userData: [
        defineUserData({
            table: billQuotes,
            matchUser: (userId) => eq(billQuotes.userId, userId),
            retention: null,
            exportRow: decryptQuote,
        }),
        defineUserData({
            table: billPayments,
            matchUser: (userId) => eq(billPayments.userId, userId),
            retention: "payment_records",
            redactedValues: { encryptedDetails: null, billDigest: null },
            exportRow(context, row) {
                const { encryptedDetails, billDigest, sequence, nextPollAt, ...payment } = row;
                return { ...payment, ...decryptPaymentDetails(context, row) };
            },
        }),
    ],
    listOpenItems: listUnpostedPayments,
};
