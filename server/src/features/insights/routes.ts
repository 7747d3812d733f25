import { getChangesEndpoint } from "@seedhi/core/api/changes";
import { getInsightsEndpoint } from "@seedhi/core/api/insights";
import { deletePlanEndpoint, getPlanEndpoint, savePlanEndpoint } from "@seedhi/core/api/plan";
import { createSimulationEndpoint, listSimulationsEndpoint } from "@seedhi/core/api/simulations";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { getSnapshot } from "../score/snapshots";
import { getSnapshotChanges } from "./changes";
import { getSnapshotInsights, recordInsights } from "./insights";
import { deletePlan, findPlan, savePlan } from "./plan";
import { createSimulation, listSimulations } from "./simulations";

export function registerInsightsRoutes(router: Router, context: Context): void {
    router.addRoute(getChangesEndpoint, async ({ userId, params }) =>
        getSnapshotChanges(context, await getSnapshot(context, userId, params.id)),
    );
    router.addRoute(getInsightsEndpoint, async ({ userId, params }) => {
        const snapshot = await getSnapshot(context, userId, params.id);
        const snapshotInsights = await getSnapshotInsights(context, snapshot);
        await recordInsights(context, snapshot, snapshotInsights.insights);
        return snapshotInsights;
    });

    router.addRoute(createSimulationEndpoint, ({ userId, body }) =>
        createSimulation(context, userId, body),
    );
    router.addRoute(listSimulationsEndpoint, async ({ userId }) => ({
        simulations: await listSimulations(context, userId),
    }));

    router.addRoute(getPlanEndpoint, async ({ userId }) => ({
        plan: await findPlan(context, userId),
    }));
    router.addRoute(savePlanEndpoint, async ({ userId, body }) => {
        await savePlan(context, userId, body);
        return { plan: await findPlan(context, userId) };
    });
    router.addRoute(deletePlanEndpoint, async ({ userId }) => {
        await deletePlan(context, userId);
        return {};
    });
}
