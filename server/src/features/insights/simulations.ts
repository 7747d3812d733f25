import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError } from "@seedhi/core/api/errors";
import type { createSimulationEndpoint, Simulation } from "@seedhi/core/api/simulations";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { buildCreditPosition } from "@seedhi/core/rules/insights/creditPosition";
import { simulateActions } from "@seedhi/core/rules/insights/simulate";
import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { findLatestSnapshot, getSnapshot } from "../score/snapshots";
import { loadReportView } from "./reportView";
import { simulations } from "./tables";

const LISTED_SIMULATION_COUNT = 5;
const SIMULATION_LIMIT: QuotaLimit = {
    maxUses: 500,
    windowMs: DAY_MS,
    errorCode: "simulation_limit_reached",
};

function describeSimulation(row: typeof simulations.$inferSelect): Simulation {
    return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function createSimulation(
    context: Context,
    userId: string,
    { snapshotId, actions }: RequestOf<typeof createSimulationEndpoint>["body"],
): Promise<Simulation> {
    const snapshot = snapshotId
        ? await getSnapshot(context, userId, snapshotId)
        : await findLatestSnapshot(context, userId);
    if (!snapshot) throw new ApiError("simulation_no_score");
    const position = buildCreditPosition(await loadReportView(context, snapshot));
    const projection = simulateActions(position, actions);

    await consumeQuota(context, `simulation:${userId}`, [SIMULATION_LIMIT]);
    const rows = await context.db
        .insert(simulations)
        .values({
            ...projection,
            userId,
            snapshotId: snapshot.id,
            actions,
            createdAt: context.clock.now(),
        })
        .returning();
    return describeSimulation(getOnlyRow(rows));
}

export async function listSimulations({ db }: Context, userId: string): Promise<Simulation[]> {
    const rows = await db
        .select()
        .from(simulations)
        .where(eq(simulations.userId, userId))
        .orderBy(desc(simulations.createdAt))
        .limit(LISTED_SIMULATION_COUNT);
    return rows.map(describeSimulation);
}
