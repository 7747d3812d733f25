import { randomUUID } from "node:crypto";
import { sendMessageEndpoint, sendReplyEndpoint } from "@seedhi/core/api/assistance";
import { grantConsentEndpoint } from "@seedhi/core/api/consents";
import { createDisputeEndpoint } from "@seedhi/core/api/disputes";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import { savePlanEndpoint } from "@seedhi/core/api/plan";
import { createSimulationEndpoint } from "@seedhi/core/api/simulations";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { storeReport } from "@seedhi/server/features/score/storeReport";
import { sendFirmOffer, sendLenderStatus } from "../standIns/lender/control";
import { declareIncome } from "./applicantFixtures";
import { addApplicationActions, createPartnerCard } from "./applicationDriver";
import { createLoanProduct } from "./lenderFixtures";
import type { startMoneyServer } from "./moneyDriver";
import { buildAccount, buildReport } from "./reportFixtures";
import { createStaffMember } from "./staffDriver";
import { subscribeUser } from "./subscriptionDriver";

type MoneyServer = Awaited<ReturnType<typeof startMoneyServer>>;
type Payer = Awaited<ReturnType<MoneyServer["createPayer"]>>;

/** The bill stand-in rejects a payment to this consumer number. */
export const REJECTED_CONSUMER_NUMBER = "1234560422";

async function addScoreRecords(server: MoneyServer, { call, userId }: Payer): Promise<void> {
    await call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });
    await server.runQueuedJobs();

    server.clock.advanceTime(MINUTE_MS);
    const account = buildAccount({ key: "disputed-card", balance: 90_000_00 });
    const snapshotId = await storeReport(
        server.context,
        userId,
        buildReport({ accounts: [account] }),
    );
    await call(getInsightsEndpoint, { params: { id: snapshotId } });
    await call(createSimulationEndpoint, { body: { actions: [{ action: "open_card" }] } });
    await call(savePlanEndpoint, { body: { snapshotId, monthlyBudget: 10_000_00 } });
    await call(createDisputeEndpoint, {
        body: { bureau: "cibil", reason: "account_not_mine", entryKey: account.key },
    });
}

/** Returns the id of an approved loan application, which a deletion request cannot withdraw. */
async function addApplicationRecords(server: MoneyServer, payer: Payer): Promise<string> {
    const user = addApplicationActions(server.apiUrl, payer);
    await declareIncome(user);
    await user.submitApplication(await createPartnerCard(server, { id: "nilgiri-card" }));

    const loan = await createLoanProduct(server, {
        id: "nilgiri-loan",
        requiredDocuments: ["income_proof"],
    });
    const choice = { productId: loan.id, amount: 2_00_000_00, tenureMonths: 24 };
    const { id } = await user.saveDraft(choice);
    await user.uploadDocument(id, "income_proof");
    await user.submitApplication(choice);
    await server.runQueuedJobs();

    await user.call(sendMessageEndpoint, {
        params: { id },
        body: { body: "When will I hear back?" },
        idempotencyKey: randomUUID(),
    });
    const expert = await createStaffMember(server);
    await expert.call(sendReplyEndpoint, {
        params: { id },
        body: { body: "Within two days.", seenMessageCount: 1 },
    });

    await sendLenderStatus(server.standInUrl, id, { status: "approved" });
    await sendFirmOffer(server.standInUrl, {
        lenderId: loan.lender.id,
        productId: loan.id,
        phone: user.phone,
        pan: user.profile.pan,
    });
    return id;
}

async function addMoneyRecords(server: MoneyServer, payer: Payer): Promise<void> {
    await subscribeUser(server, payer);
    await server.settleCharge(await payer.startPayment(), "paid");
    await server.settleCharge(await payer.startOrder("aangan-housing", 10_000_00), "paid");

    const quoteId = await payer.fetchQuoteId("kaveri-power", [REJECTED_CONSUMER_NUMBER]);
    const rejectedPayment = await payer.startPayment({ quoteId });
    server.failingPartnerPaths.add("/payments/api");
    await server.settleCharge(rejectedPayment, "paid");
}

/**
 * Creates a user with a row in every user table, a live holding and an owed refund. The refund
 * stays owed until `server.failingPartnerPaths` is cleared.
 */
export async function createUserWithAllRecords(server: MoneyServer) {
    const payer = await server.createPayer();
    await addScoreRecords(server, payer);
    const loanApplicationId = await addApplicationRecords(server, payer);
    await addMoneyRecords(server, payer);
    return { ...payer, loanApplicationId };
}
