import { randomUUID } from "node:crypto";
import {
    fetchBillEndpoint,
    getPaymentEndpoint,
    payBillEndpoint,
    type BillPaymentRequest,
} from "@seedhi/core/api/bills";
import { createOrderEndpoint, getOrderEndpoint } from "@seedhi/core/api/invest";
import type { Charge } from "@seedhi/core/api/payments";
import { getRewardBalanceEndpoint, listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import type { Paise } from "@seedhi/core/rules/money";
import type { PartnerCharge } from "@seedhi/server/partners/payments/index";
import { afterEach } from "vitest";
import { seedBillers } from "../seed/billers";
import { seedInstruments } from "../seed/instruments";
import { controlCharge } from "../standIns/payments/control";
import { startTestServer, type TestServer } from "./testServer";

/** A user, with shortcuts for the money endpoints. The default bill is ₹1,240 for electricity. */
async function createPayer(server: TestServer) {
    const user = await server.createUser({ bureauConsent: false });
    let billCount = 0;

    const fetchBill = (
        billerId = "kaveri-power",
        fieldValues = [`${String(++billCount).padStart(6, "0")}5678`],
    ) => user.call(fetchBillEndpoint, { body: { billerId, fieldValues } });

    async function fetchQuoteId(...account: Parameters<typeof fetchBill>): Promise<string> {
        const { outcome, quote } = await fetchBill(...account);
        if (!quote) throw new Error(`Expected a payable bill, got ${outcome}`);
        return quote.id;
    }

    return {
        ...user,
        fetchBill,
        fetchQuoteId,
        /** Without `quoteId`, it pays the default bill of a new consumer number. */
        startPayment: async (
            request: Partial<BillPaymentRequest> = {},
            idempotencyKey: string = randomUUID(),
        ) =>
            user.call(payBillEndpoint, {
                body: { ...request, quoteId: request.quoteId ?? (await fetchQuoteId()) },
                idempotencyKey,
            }),
        getPayment: ({ id }: { id: string }) => user.call(getPaymentEndpoint, { params: { id } }),
        startOrder: (instrumentId: string, amount: Paise, idempotencyKey: string = randomUUID()) =>
            user.call(createOrderEndpoint, {
                body: { instrumentId, revision: 1, amount },
                idempotencyKey,
            }),
        getOrder: ({ id }: { id: string }) => user.call(getOrderEndpoint, { params: { id } }),
        getBalance: async () => (await user.call(getRewardBalanceEndpoint)).balance,
        /** The first page of the ledger as `kind points`, oldest first. */
        listLedger: async () =>
            (await user.call(listRewardEntriesEndpoint, { query: {} })).items
                .map(({ kind, points }) => `${kind} ${points}`)
                .reverse(),
    };
}

/** A test server with the development billers and instruments. Partner faults end with each test. */
export async function startMoneyServer(settings?: Record<string, string>) {
    const server = await startTestServer(settings);
    await seedBillers(server.context, server.standInUrl);
    await seedInstruments(server.context, server.standInUrl);
    afterEach(() => server.failingPartnerPaths.clear());

    return {
        ...server,
        createPayer: () => createPayer(server),
        /** Has the payment partner report `status`, then runs the jobs that follow from it. */
        settleCharge: async ({ charge }: { charge: Charge }, status: PartnerCharge["status"]) => {
            await controlCharge(server.standInUrl, charge.id, { status });
            await server.runQueuedJobs({ allowFailures: server.failingPartnerPaths.size > 0 });
        },
    };
}
