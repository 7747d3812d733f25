import type { RequestOf } from "@seedhi/core/api/endpoint";
import type { Plan, savePlanEndpoint } from "@seedhi/core/api/plan";
import { buildCreditPosition } from "@seedhi/core/rules/insights/creditPosition";
import {
    listCompletedSteps,
    listPlanSteps,
    schedulePlan,
    sumSteps,
} from "@seedhi/core/rules/insights/plan";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { findLatestSnapshot, getSnapshot } from "../score/snapshots";
import { loadReportView } from "./reportView";
import { paymentPlans } from "./tables";

export async function findPlan(context: Context, userId: string): Promise<Plan | null> {
    const [row] = await context.db
        .select()
        .from(paymentPlans)
        .where(eq(paymentPlans.userId, userId));
    if (!row) return null;

    const initial = await getSnapshot(context, userId, row.initialSnapshotId);
    const latest = (await findLatestSnapshot(context, userId, initial.bureau)) ?? initial;
    const initialView = await loadReportView(context, initial);
    const latestView =
        latest.id === initial.id ? initialView : await loadReportView(context, latest);
    return {
        ...schedulePlan(buildCreditPosition(latestView), row.monthlyBudget),
        snapshotId: latest.id,
        monthlyBudget: row.monthlyBudget,
        startedAt: row.startedAt.toISOString(),
        initialAmount: sumSteps(listPlanSteps(buildCreditPosition(initialView))),
        completedSteps: listCompletedSteps(initialView, latestView),
    };
}

/** An existing plan keeps its initial report, so a new budget does not discard its progress. */
export async function savePlan(
    context: Context,
    userId: string,
    { snapshotId, monthlyBudget }: RequestOf<typeof savePlanEndpoint>["body"],
): Promise<void> {
    const snapshot = await getSnapshot(context, userId, snapshotId);
    await context.db
        .insert(paymentPlans)
        .values({
            userId,
            initialSnapshotId: snapshot.id,
            monthlyBudget,
            startedAt: context.clock.now(),
        })
        .onConflictDoUpdate({ target: paymentPlans.userId, set: { monthlyBudget } });
}

export async function deletePlan({ db }: Context, userId: string): Promise<void> {
    await db.delete(paymentPlans).where(eq(paymentPlans.userId, userId));
}
