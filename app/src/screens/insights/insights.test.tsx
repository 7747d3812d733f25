import { getChangesEndpoint } from "@seedhi/core/api/changes";
import { ApiError } from "@seedhi/core/api/errors";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import { getPlanEndpoint, savePlanEndpoint } from "@seedhi/core/api/plan";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { createSimulationEndpoint } from "@seedhi/core/api/simulations";
import { buildSnapshotInsights } from "@seedhi/core/rules/insights/deriveInsights";
import { createReportView } from "@seedhi/core/rules/insights/reportView";
import { createPlan, fixedChanges } from "@seedhi/dev-app/memoryServer/insights";
import {
    createUnscoredOverview,
    FIXED_SNAPSHOT_ID,
    fixedReport,
} from "@seedhi/dev-app/memoryServer/score";
import {
    fillField,
    openScreen,
    pressControl,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen } from "@testing-library/react-native";

const BUDGET_LABEL = "What can you pay this month?";

async function openRoute(routeName, endpoint, handler) {
    const device = createTestDevice();
    if (endpoint) device.server.setHandler(endpoint, handler);
    await renderSignedInApp(device);
    await openScreen(routeName, { snapshotId: FIXED_SNAPSHOT_ID });
    return device;
}

function openRouteWithReport(routeName, overrides, disownedKeys = []) {
    const view = createReportView({ ...fixedReport, ...overrides }, disownedKeys);
    return openRoute(routeName, getInsightsEndpoint, () => buildSnapshotInsights(view));
}

async function expectText(text) {
    expect((await screen.findAllByText(text))[0]).toBeVisible();
}

test("Home shows the most important step", async () => {
    await renderSignedInApp();
    await expectText("Pay ₹50,001 to bring your total use under 30%.");
});

test("Home's score card opens the cause of the drop", async () => {
    await renderSignedInApp();
    await pressControl("See what changed");
    await expectText("Down 14 points");
    await expectText("Card balance up by ₹54,000");
});

test("a move with no cause in the report is stated as unexplained", async () => {
    await openRoute("Changes", getChangesEndpoint, () => ({
        ...fixedChanges,
        isUnexplained: true,
        changes: [],
    }));
    await expectText("Nothing in the report explains this move");
});

test("a collapsed insight expands to its next step", async () => {
    await openRoute("Insights");
    await pressControl("Keep your oldest card open");
    await expectText(/ask the bank for a free version/);
});

test("an insight opens the simulator with its amount", async () => {
    await openRoute("Insights");
    await pressControl("Try it in the simulator");
    expect(await screen.findByLabelText("Amount to pay")).toHaveDisplayValue("50,001");
    await expectText("730–760");
});

test("the simulator answers while the server is unreachable", async () => {
    const { server } = await openRoute("Simulator");
    await screen.findByLabelText("Amount to pay");
    server.setReachable(false);
    await pressControl("20%", "radio");
    await expectText("730–760");
});

test("a payment short of the threshold shows the amount that crosses it", async () => {
    await openRoute("Simulator");
    await fillField("Amount to pay", "50k");
    await expectText("720–730");
    await expectText("₹50,001 across your cards takes you under 30%.");
});

test("a payment above the balance is refused with the balance", async () => {
    await openRoute("Simulator");
    await fillField("Amount to pay", "2 lakh");
    await expectText("That is more than the balance of ₹1,10,000.");
    expect(screen.getByRole("button", { name: "Save estimate" })).toBeDisabled();
});

test("saving sends every selected action", async () => {
    const { server } = await openRoute("Simulator");
    await fillField("Amount to pay", "70,000");
    await pressControl("New card", "checkbox");
    await pressControl("Save estimate");
    await expectText("Pay ₹70,000 + New card");
    expect(server.listRequests(createSimulationEndpoint)).toMatchObject([
        { body: { actions: [{ action: "pay_down", amount: 70_000_00 }, { action: "open_card" }] } },
    ]);
});

test("the simulator explains that it needs a score", async () => {
    await openRouteWithReport("Simulator", { score: null });
    await expectText("No score to simulate yet");
});

test("the plan previews its duration before it is saved", async () => {
    await openRoute("Plan");
    await fillField(BUDGET_LABEL, "13,000");
    await expectText("4 months");
});

test("a plan cannot start without a budget", async () => {
    await openRoute("Plan");
    await pressControl("Start this plan");
    await expectText("Please fill this in.");
});

test("a failed save keeps the typed budget", async () => {
    await openRoute("Plan", savePlanEndpoint, () => {
        throw new ApiError("service_unavailable");
    });
    await fillField(BUDGET_LABEL, "13,000");
    await pressControl("Start this plan");
    await expectText(/Seedhi is busy/);
    expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue("13,000");
});

test("a changed budget appears on the saved plan", async () => {
    await openRoute("Plan");
    await fillField(BUDGET_LABEL, "13,000");
    await pressControl("Start this plan");
    await pressControl("Change monthly amount");
    await fillField(BUDGET_LABEL, "30,000");
    await pressControl("Save amount");
    await expectText("₹30,000");
});

test("a plan with a card payment opens the credit card billers", async () => {
    await openRoute("Plan", getPlanEndpoint, () => ({ plan: createPlan(60_000_00) }));
    await pressControl("Pay a card bill");
    expect(await screen.findByRole("heading", { name: "Credit card" })).toBeVisible();
});

test("a plan whose steps are all done is shown as complete", async () => {
    const plan = createPlan(60_000_00);
    await openRoute("Plan", getPlanEndpoint, () => ({
        plan: { ...plan, steps: [], completedSteps: plan.steps },
    }));
    await expectText("Plan complete");
    await expectText("Done, as your latest report shows");
});

test("the plan says why it leaves out a disowned account", async () => {
    const account = { ...fixedReport.accounts[0], overdueAmount: 9000_00 };
    await openRouteWithReport("Plan", { accounts: [account] }, [account.key]);
    await expectText(/dispute the ₹9,000 instead of paying it/);
});

test("a disowned account's insight leads to the disputes", async () => {
    await openRouteWithReport("Insights", {}, [fixedReport.accounts[0].key]);
    await pressControl("Review possible errors");
    expect(await screen.findByRole("heading", { name: "Possible errors" })).toBeVisible();
});

test("a user with no history sees the starter path", async () => {
    await openRoute("Score", getScoreEndpoint, () =>
        createUnscoredOverview({ outcome: "no_file" }),
    );
    await expectText("Get a secured card");
});
