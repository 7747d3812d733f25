import { listAlertsEndpoint } from "@seedhi/core/api/alerts";
import { requestOtpEndpoint } from "@seedhi/core/api/auth";
import { listConsentsEndpoint } from "@seedhi/core/api/consents";
import { createDisputeEndpoint } from "@seedhi/core/api/disputes";
import { listDevicesEndpoint } from "@seedhi/core/api/privacy";
import { listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { updateUser } from "@seedhi/server/features/profile/users";
import { storeReport } from "@seedhi/server/features/score/storeReport";
import { fetchLatestOtp } from "../standIns/sms/outbox";
import { createApplicant } from "../testing/applicantFixtures";
import { addApplicationActions, createPartnerCard } from "../testing/applicationDriver";
import { createLoanProduct } from "../testing/lenderFixtures";
import type { startMoneyServer } from "../testing/moneyDriver";
import { createUserWithAllRecords } from "../testing/privacyFixtures";
import { buildAccount, buildReport } from "../testing/reportFixtures";
import { createUserWithFile } from "../testing/scoreDriver";
import { addStaffLogin, createStaffMember } from "../testing/staffDriver";

export type MoneyServer = Awaited<ReturnType<typeof startMoneyServer>>;
type Owner = Awaited<ReturnType<typeof createUserWithAllRecords>>;

async function createDormantUser(server: MoneyServer) {
    const { userId, phone, profile } = await server.createUser({ bureauConsent: false });
    const lastActiveAt = addMilliseconds(server.clock.now(), -100 * DAY_MS);
    await updateUser(server.context, userId, { lastActiveAt });
    server.clock.advanceTime(MINUTE_MS);
    return { ...(await server.signIn(phone)), profile };
}

async function requestOtp(server: MoneyServer) {
    const { phone } = server.generateIdentity();
    await server.callAsGuest(requestOtpEndpoint, { body: { phone } });
    return { phone, otp: await fetchLatestOtp(server.standInUrl, phone) };
}

async function addDisputableReport(server: MoneyServer, { call, userId }: Owner) {
    server.clock.advanceTime(MINUTE_MS);
    const accounts = [
        buildAccount({
            key: "open-card",
            numberSuffix: "1001",
            openedOn: "2021-02-01",
            balance: 90_000_00,
        }),
        buildAccount({
            key: "closed-card",
            numberSuffix: "1002",
            openedOn: "2022-03-01",
            isOpen: false,
            balance: 500_00,
        }),
        buildAccount({ key: "unknown-card", numberSuffix: "1003", openedOn: "2023-04-01" }),
    ];
    const snapshotId = await storeReport(server.context, userId, buildReport({ accounts }));
    const dispute = await call(createDisputeEndpoint, {
        body: { bureau: "cibil", reason: "account_not_mine", entryKey: "unknown-card" },
    });
    return { snapshotId, disputeId: dispute.id };
}

/** The submitted application stays queued for delivery. */
async function addOpenApplications(server: MoneyServer, owner: Owner) {
    const user = addApplicationActions(server.apiUrl, owner);
    const draft = await user.saveDraft(
        await createPartnerCard(server, { id: "draft-card", requiredDocuments: ["income_proof"] }),
    );
    await user.uploadDocument(draft.id, "income_proof");
    const queued = await user.submitApplication(
        await createPartnerCard(server, { id: "queued-card" }),
    );

    const loan = await createLoanProduct(server, { id: "unused-loan" });
    const loanChoice = { productId: loan.id, amount: 1_00_000_00, tenureMonths: 24 };
    const { termsVersion } = await user.previewApplication(loanChoice);
    return { draftId: draft.id, queuedApplicationId: queued.id, loanChoice, termsVersion };
}

function getFirstId(records: { id: string }[]): string {
    if (!records[0]) throw new Error("records must not be empty");
    return records[0].id;
}

/** Creates one database state in which every route has a request that succeeds. */
export async function createScenario(server: MoneyServer) {
    const challengedUsers = {
        otp: await createUserWithFile(server, "verification"),
        alternateMobile: await createUserWithFile(server, "alternateMobile"),
        questions: await createUserWithFile(server, "questions"),
        demographics: await createUserWithFile(server, "demographics"),
    };
    const otherUser = await createUserWithAllRecords(server);
    server.failingPartnerPaths.clear();
    const owner = await createUserWithAllRecords(server);
    server.failingPartnerPaths.clear();

    return {
        owner,
        otherUser,
        challengedUsers,
        cibilOtp: await challengedUsers.otp.fetchCibilOtp(),
        dormantUser: await createDormantUser(server),
        unsubscribedUser: await createApplicant(server),
        userWithQueuedPulls: await server.createUser(),
        ...(await addDisputableReport(server, owner)),
        ...(await addOpenApplications(server, owner)),
        payment: await owner.startPayment(),
        order: await owner.startOrder("aangan-housing", 10_000_00),
        quoteId: await owner.fetchQuoteId(),
        alertId: getFirstId((await owner.call(listAlertsEndpoint)).alerts),
        consentId: getFirstId(
            (await owner.call(listConsentsEndpoint)).consents.filter(
                ({ kind }) => kind === "bureau_pull",
            ),
        ),
        rewardEntryId: getFirstId(
            (await owner.call(listRewardEntriesEndpoint, { query: {} })).items,
        ),
        deviceId: getFirstId((await owner.call(listDevicesEndpoint)).devices),
        pendingSignIn: await requestOtp(server),
        staffLogin: await addStaffLogin(server),
        staffMember: await createStaffMember(server),
    };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
