import { getChangesEndpoint, type SnapshotChanges } from "@seedhi/core/api/changes";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import {
    deletePlanEndpoint,
    getPlanEndpoint,
    savePlanEndpoint,
    type Plan,
} from "@seedhi/core/api/plan";
import {
    createSimulationEndpoint,
    listSimulationsEndpoint,
    type Simulation,
} from "@seedhi/core/api/simulations";
import { compareReports } from "@seedhi/core/rules/insights/compareReports";
import { buildSnapshotInsights } from "@seedhi/core/rules/insights/deriveInsights";
import { schedulePlan } from "@seedhi/core/rules/insights/plan";
import { createReportView } from "@seedhi/core/rules/insights/reportView";
import { simulateActions } from "@seedhi/core/rules/insights/simulate";
import type { Paise } from "@seedhi/core/rules/money";
import type { MemoryServer } from "./memoryServer";
import { FIXED_SNAPSHOT_ID, fixedReport } from "./score";

const FETCHED_AT = "2027-01-08T04:30:00.000Z";

const fixedInsights = buildSnapshotInsights(createReportView(fixedReport));

const previousReport = {
    ...fixedReport,
    reportDate: "2026-12-09",
    accounts: fixedReport.accounts.map((account) => ({ ...account, balance: account.balance / 2 })),
    enquiries: [],
};

export const fixedChanges: SnapshotChanges = {
    bureau: "cibil",
    previous: { score: 734, fetchedAt: "2026-12-09T04:30:00.000Z" },
    current: { score: 720, fetchedAt: FETCHED_AT },
    isUnexplained: false,
    changes: compareReports(previousReport, fixedReport),
};

export function createPlan(monthlyBudget: Paise): Plan {
    const schedule = schedulePlan(fixedInsights.position, monthlyBudget);
    return {
        ...schedule,
        snapshotId: FIXED_SNAPSHOT_ID,
        monthlyBudget,
        startedAt: FETCHED_AT,
        initialAmount: schedule.totalAmount,
        completedSteps: [],
    };
}

export function addInsightsRecords(server: MemoryServer): void {
    const simulations: Simulation[] = [];
    let plan: Plan | null = null;

    server.setHandler(getChangesEndpoint, () => fixedChanges);
    server.setHandler(getInsightsEndpoint, () => fixedInsights);
    server.setHandler(listSimulationsEndpoint, () => ({ simulations }));
    server.setHandler(createSimulationEndpoint, ({ body: { actions } }) => {
        const simulation = {
            ...simulateActions(fixedInsights.position, actions),
            id: `simulation-${simulations.length + 1}`,
            snapshotId: FIXED_SNAPSHOT_ID,
            actions,
            createdAt: FETCHED_AT,
        };
        simulations.unshift(simulation);
        return simulation;
    });
    server.setHandler(getPlanEndpoint, () => ({ plan }));
    server.setHandler(savePlanEndpoint, ({ body }) => {
        plan = createPlan(body.monthlyBudget);
        return { plan };
    });
    server.setHandler(deletePlanEndpoint, () => {
        plan = null;
        return {};
    });
}
