import { eq, gte } from "drizzle-orm";
import type { Context } from "../../context";
import { staffAccessLog, staffMembers } from "./tables";

/** Call before a staff member reads or changes anything about a user. */
export async function recordStaffAccess(
    { db, clock }: Context,
    access: Omit<typeof staffAccessLog.$inferInsert, "accessedAt">,
): Promise<void> {
    await db.insert(staffAccessLog).values({ ...access, accessedAt: clock.now() });
}

export function listStaffAccesses({ db }: Context, startTime: Date) {
    return db
        .select({
            accessedAt: staffAccessLog.accessedAt,
            email: staffMembers.email,
            action: staffAccessLog.action,
            userId: staffAccessLog.userId,
        })
        .from(staffAccessLog)
        .innerJoin(staffMembers, eq(staffMembers.id, staffAccessLog.staffId))
        .where(gte(staffAccessLog.accessedAt, startTime))
        .orderBy(staffAccessLog.accessedAt);
}
