import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { bureauPulls } from "./tables";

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
