import { getChangesEndpoint } from "@seedhi/core/api/changes";
import { createDisputeEndpoint } from "@seedhi/core/api/disputes";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import { deletePlanEndpoint, getPlanEndpoint, savePlanEndpoint } from "@seedhi/core/api/plan";
import { createSimulationEndpoint, listSimulationsEndpoint } from "@seedhi/core/api/simulations";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { buildAccount, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { storeReport } from "../score/storeReport";
import { decodeInsightRecord } from "./insights";
import { insightRecords } from "./tables";

const server = await startTestServer();

const OVERDUE_CARD = { balance: 80_000_00, overdueAmount: 4000_00 };
const OPEN_CARD_ACTION = { action: "open_card" };

/** Stores a report with one card as the user's latest, and returns the snapshot's id. */
function addReport(user, cardOverrides, reportOverrides = {}) {
    server.clock.advanceTime(MINUTE_MS);
    const report = buildReport({ accounts: [buildAccount(cardOverrides)], ...reportOverrides });
    return storeReport(server.context, user.userId, report);
}

async function createUserWithReport() {
    const user = await server.createUser({ bureauConsent: false });
    const snapshotId = await addReport(user, OVERDUE_CARD);
    const { call } = user;
    return {
        ...user,
        snapshotId,
        getChanges: (id = snapshotId) => call(getChangesEndpoint, { params: { id } }),
        listInsights: async (id = snapshotId) =>
            (await call(getInsightsEndpoint, { params: { id } })).insights,
        runSimulation: (actions, id) =>
            call(createSimulationEndpoint, { body: { actions, snapshotId: id } }),
        savePlan: (monthlyBudget, id = snapshotId) =>
            call(savePlanEndpoint, { body: { monthlyBudget, snapshotId: id } }),
        getPlan: async () => (await call(getPlanEndpoint)).plan,
    };
}

/** Experian masks the lender, so the same card has another key there. */
async function disownCardAtExperian(user) {
    await addReport(
        user,
        { ...OVERDUE_CARD, key: "masked", lenderName: null },
        { bureau: "experian" },
    );
    await user.call(createDisputeEndpoint, {
        body: { bureau: "experian", reason: "account_not_mine", entryKey: "masked" },
    });
}

test.each([
    ["changes", (user, id) => user.getChanges(id)],
    ["insights", (user, id) => user.listInsights(id)],
    ["a simulation", (user, id) => user.runSimulation([OPEN_CARD_ACTION], id)],
    ["a plan", (user, id) => user.savePlan(1000_00, id)],
])("another user's report cannot be used for %s", async (_name, sendRequest) => {
    const owner = await createUserWithReport();
    const otherUser = await createUserWithReport();
    await expect(sendRequest(otherUser, owner.snapshotId)).rejects.toMatchObject({
        code: "not_found",
    });
});

describe("changes", () => {
    test("a first report has nothing to compare with", async () => {
        const user = await createUserWithReport();
        expect(await user.getChanges()).toMatchObject({ previous: null, changes: [] });
    });

    test("a report is compared with the previous one of its own bureau", async () => {
        const user = await createUserWithReport();
        await addReport(user, {}, { bureau: "experian", score: 800 });
        const snapshotId = await addReport(user, { balance: 80_000_00 }, { score: 731 });
        expect(await user.getChanges(snapshotId)).toMatchObject({
            previous: { score: 720 },
            isUnexplained: false,
            changes: [{ code: "payment_caught_up", effect: "helps" }],
        });
    });

    test("a move between identical reports is unexplained", async () => {
        const user = await createUserWithReport();
        const snapshotId = await addReport(user, OVERDUE_CARD, { score: 702 });
        expect(await user.getChanges(snapshotId)).toMatchObject({
            isUnexplained: true,
            changes: [],
        });
    });
});

describe("insights", () => {
    test("repeated reads store the insights once, as codes and values", async () => {
        const user = await createUserWithReport();
        const [insights] = await Promise.all([user.listInsights(), user.listInsights()]);
        const rows = await server.context.db
            .select()
            .from(insightRecords)
            .where(eq(insightRecords.userId, user.userId));
        expect(rows.map((row) => decodeInsightRecord(server.context, row).insights)).toEqual([
            insights,
        ]);
    });

    test("stored insights do not reveal the lender", async () => {
        const user = await createUserWithReport();
        await user.listInsights();
        expect(await server.dumpDatabase()).not.toContain("Nilgiri");
    });

    test("an account disowned at the other bureau gets no advice to pay", async () => {
        const user = await createUserWithReport();
        await disownCardAtExperian(user);
        const insights = await user.listInsights();
        expect(insights.filter(({ account, payments }) => account ?? payments)).toMatchObject([
            { code: "disowned_account" },
        ]);
    });
});

describe("simulations", () => {
    test("a run uses the latest report by default", async () => {
        const user = await createUserWithReport();
        await addReport(user, OVERDUE_CARD, { score: 700 });
        expect(await user.runSimulation([{ action: "pay_down", amount: 60_000_00 }])).toMatchObject(
            {
                baseScore: 700,
                projectedLow: 710,
                projectedHigh: 740,
            },
        );
    });

    test("a run is stored for its own user", async () => {
        const user = await createUserWithReport();
        const simulation = await user.runSimulation([{ action: "take_loan", amount: 1240_50 }]);
        expect(await user.call(listSimulationsEndpoint)).toEqual({ simulations: [simulation] });
    });

    test("a payment above the balance is refused with the balance", async () => {
        const user = await createUserWithReport();
        await expect(
            user.runSimulation([{ action: "pay_down", amount: 80_001_00 }]),
        ).rejects.toMatchObject({
            code: "simulation_above_balance",
            details: { values: { balance: 80_000_00 } },
        });
    });

    test("a user with no report is refused", async () => {
        const { call } = await server.createUser({ bureauConsent: false });
        await expect(
            call(createSimulationEndpoint, { body: { actions: [OPEN_CARD_ACTION] } }),
        ).rejects.toMatchObject({
            code: "simulation_no_score",
        });
    });

    test.each([
        [[], "required"],
        [[OPEN_CARD_ACTION, OPEN_CARD_ACTION], "action_repeated"],
        [[{ action: "pay_down", amount: "-5" }], "amount_negative"],
        [[{ action: "pay_down", amount: "0" }], "amount_zero"],
        [[{ action: "take_loan" }], "required"],
    ])("actions %j are rejected as %s", async (actions, cause) => {
        const { session } = await createUserWithReport();
        const response = await server.app.inject({
            method: "POST",
            url: "/simulations",
            headers: { authorization: `Bearer ${session.token}` },
            body: { actions },
        });
        expect(response.json()).toMatchObject({
            code: "validation_failed",
            fieldErrors: [{ cause }],
        });
    });
});

describe("plan", () => {
    test("a later report completes a step and reduces the rest", async () => {
        const user = await createUserWithReport();
        await user.savePlan(20_000_00);
        await addReport(user, { balance: 60_000_00 });
        expect(await user.getPlan()).toMatchObject({
            initialAmount: 50_001_00,
            completedSteps: [{ kind: "overdue", amount: 4000_00 }],
            steps: [{ kind: "pay_down", amount: 30_001_00, amountThisMonth: 20_000_00 }],
            monthCount: 2,
        });
    });

    test("the other bureau's report does not move the plan", async () => {
        const user = await createUserWithReport();
        const { plan } = await user.savePlan(20_000_00);
        await addReport(user, {}, { bureau: "experian" });
        expect(await user.getPlan()).toEqual(plan);
    });

    test("a new budget keeps the completed steps", async () => {
        const user = await createUserWithReport();
        await user.savePlan(20_000_00);
        const { plan } = await user.savePlan(
            40_000_00,
            await addReport(user, { balance: 60_000_00 }),
        );
        expect(plan).toMatchObject({ monthCount: 1, completedSteps: [{ kind: "overdue" }] });
    });

    test("disowning an account removes it from a saved plan", async () => {
        const user = await createUserWithReport();
        await user.savePlan(20_000_00);
        await disownCardAtExperian(user);
        expect(await user.getPlan()).toMatchObject({ steps: [], completedSteps: [] });
    });

    test("an ended plan is gone", async () => {
        const user = await createUserWithReport();
        await user.savePlan(20_000_00);
        await user.call(deletePlanEndpoint);
        expect(await user.getPlan()).toBeNull();
    });
});
