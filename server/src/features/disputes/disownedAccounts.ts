import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context";
import { disputes } from "./tables";

/** The report keys of the accounts that the user says are not theirs. */
export async function listDisownedAccountKeys({ db }: Context, userId: string): Promise<string[]> {
    const rows = await db
        .select({ entryKey: disputes.entryKey })
        .from(disputes)
        .where(
            and(
                eq(disputes.userId, userId),
                eq(disputes.reason, "account_not_mine"),
                isNull(disputes.resolvedAt),
            ),
        );
    return rows.map(({ entryKey }) => entryKey);
}
