import {
    addCalendarDays,
    getIndianDate,
    getStartOfIndianDay,
    type CalendarDate,
} from "@seedhi/core/rules/calendar";
import { getRetentionEndDate, type RetentionCategory } from "@seedhi/core/rules/retention";
import { eq, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { listUserDataRules } from "../../platform/userData";
import { deleteUser, redactUser } from "../profile/erasure";
import { users } from "../profile/tables";
import { getUserForUpdate } from "../profile/users";
import { listKeptCategories, listOpenItems } from "./deletion";
import { accountDeletions } from "./tables";

// pg-boss has no API to find a job by its payload or to delete from its archive.
async function deleteJobs({ db }: Context, userId: string): Promise<void> {
    await db.execute(sql`delete from pgboss.job where data->>'userId' = ${userId}`);
    await db.execute(sql`delete from pgboss.archive where data->>'userId' = ${userId}`);
}

/** Redacts the user's rows in `keptCategories` and deletes all others, referencing tables first. */
async function purgeRows(
    transaction: Context,
    userId: string,
    keptCategories: RetentionCategory[],
): Promise<void> {
    const { db } = transaction;
    for (const rule of listUserDataRules(transaction).toReversed()) {
        if (rule.table === users || rule.table === accountDeletions) continue;

        const isKept = rule.retention !== null && keptCategories.includes(rule.retention);
        if (!isKept) {
            await db.delete(rule.table).where(rule.matchUser(userId));
        } else if (rule.redactedValues) {
            await db.update(rule.table).set(rule.redactedValues).where(rule.matchUser(userId));
        }
    }
}

/** Returns today if the user has no open item, and otherwise null. */
async function findSettlementDate(context: Context, userId: string): Promise<CalendarDate | null> {
    const openItems = await listOpenItems(context, userId);
    return openItems.length > 0 ? null : getIndianDate(context.clock.now());
}

/** Deletes whatever is no longer kept, and schedules the next purge if anything remains. */
async function purgeAccount(transaction: Context, userId: string): Promise<void> {
    const { db, clock } = transaction;
    const matchesUser = eq(accountDeletions.userId, userId);
    const [deletion] = await db.select().from(accountDeletions).where(matchesUser).for("update");
    // A concurrent run has completed the last purge.
    if (!deletion) return;
    await getUserForUpdate(transaction, userId);

    const today = getIndianDate(clock.now());
    const settledOn = deletion.settledOn ?? (await findSettlementDate(transaction, userId));
    // An unsettled account is purged daily, which also removes the rows that settlement writes.
    const periods = (await listKeptCategories(transaction, userId))
        .map((category) => ({
            category,
            endDate: settledOn === null ? today : getRetentionEndDate(category, settledOn),
        }))
        .filter(({ endDate }) => endDate >= today);

    await deleteJobs(transaction, userId);
    await purgeRows(
        transaction,
        userId,
        periods.map(({ category }) => category),
    );

    const [earliestEndDate] = periods.map(({ endDate }) => endDate).toSorted();
    if (earliestEndDate === undefined) return deleteUser(transaction, userId);

    await redactUser(transaction, userId);
    await db
        .update(accountDeletions)
        .set({ settledOn, nextPurgeAt: getStartOfIndianDay(addCalendarDays(earliestEndDate, 1)) })
        .where(matchesUser);
}

/** An account that fails stays due for the next run and does not block the others. */
export async function purgeDueAccounts(context: Context): Promise<void> {
    const dueDeletions = await context.db
        .select({ userId: accountDeletions.userId })
        .from(accountDeletions)
        .where(lte(accountDeletions.nextPurgeAt, context.clock.now()))
        .orderBy(accountDeletions.nextPurgeAt);

    const errors: unknown[] = [];
    for (const { userId } of dueDeletions) {
        try {
            await runInTransaction(context, (transaction) => purgeAccount(transaction, userId));
        } catch (err) {
            context.log.error({ err, userId }, "Account purge failed");
            errors.push(err);
        }
    }
    if (errors.length > 0) {
        throw new AggregateError(
            errors,
            `${errors.length} of ${dueDeletions.length} purges failed`,
        );
    }
}
