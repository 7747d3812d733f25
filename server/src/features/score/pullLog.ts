import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow } from "../../platform/database";
import type { StateKey } from "./states";
import { bureauPulls, type CompletedOutcome, type PullTrigger } from "./tables";

export async function recordPullStart(
    { db, clock }: Context,
    { userId, bureau }: StateKey,
    trigger: PullTrigger,
): Promise<string> {
    const rows = await db
        .insert(bureauPulls)
        .values({ userId, bureau, trigger, requestedAt: clock.now() })
        .returning({ id: bureauPulls.id });
    return getOnlyRow(rows).id;
}

export async function recordPullOutcome(
    { db }: Context,
    pullId: string,
    outcome: CompletedOutcome,
): Promise<void> {
    await db.update(bureauPulls).set({ outcome }).where(eq(bureauPulls.id, pullId));
}

/** Every time that the user's details were sent to a bureau, newest first. */
export function listBureauPulls(
    { db }: Context,
    userId: string,
): Promise<(typeof bureauPulls.$inferSelect)[]> {
    return db
        .select()
        .from(bureauPulls)
        .where(eq(bureauPulls.userId, userId))
        .orderBy(desc(bureauPulls.requestedAt), bureauPulls.bureau);
}
