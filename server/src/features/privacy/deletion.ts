import type { DeletionSummary } from "@seedhi/core/api/privacy";
import {
    addCalendarDays,
    addMilliseconds,
    DAY_MS,
    getIndianDate,
} from "@seedhi/core/rules/calendar";
import {
    getRetentionEndDate,
    PURGE_DEADLINE_DAYS,
    PURGE_DELAY_DAYS,
    RETENTION_CATEGORIES,
    RETENTION_YEARS,
    type OpenItem,
    type RetentionCategory,
} from "@seedhi/core/rules/retention";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { publishEvent } from "../../platform/events";
import { listUserDataRules } from "../../platform/userData";
import { listConsents, revokeConsent } from "../consents/service";
import { accountLocked } from "../profile/events";
import { getActiveUserForUpdate, updateUser } from "../profile/users";
import { accountDeletions } from "./tables";

export async function listOpenItems(context: Context, userId: string): Promise<OpenItem[]> {
    const openItems: OpenItem[] = [];
    for (const feature of context.features) {
        if (feature.listOpenItems)
            openItems.push(...(await feature.listOpenItems(context, userId)));
    }
    return openItems;
}

/** Returns the retention categories in which the user has at least one row. */
export async function listKeptCategories(
    context: Context,
    userId: string,
): Promise<RetentionCategory[]> {
    const categories = new Set<RetentionCategory>();
    for (const rule of listUserDataRules(context)) {
        if (rule.retention === null) continue;
        const rowCount = await context.db.$count(rule.table, rule.matchUser(userId));
        if (rowCount > 0) categories.add(rule.retention);
    }
    return RETENTION_CATEGORIES.filter((category) => categories.has(category));
}

/** Describes the outcome of a deletion that is requested today. */
export async function summarizeDeletion(
    context: Context,
    userId: string,
): Promise<DeletionSummary> {
    const today = getIndianDate(context.clock.now());
    const openItems = await listOpenItems(context, userId);
    const categories = await listKeptCategories(context, userId);
    return {
        purgeBy: addCalendarDays(today, PURGE_DEADLINE_DAYS),
        keptRecords: categories.map((category) => ({
            category,
            years: RETENTION_YEARS[category],
            keptUntil: openItems.length > 0 ? null : getRetentionEndDate(category, today),
        })),
        openItems,
    };
}

/** Sessions stay until the purge, so that every device is answered with `locked`. */
export function requestDeletion(context: Context, userId: string): Promise<DeletionSummary> {
    return runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const now = transaction.clock.now();
        await updateUser(transaction, userId, { deletionRequestedAt: now });
        await publishEvent(transaction, accountLocked, { userId });
        for (const { id, status } of await listConsents(transaction, userId)) {
            if (status === "active") await revokeConsent(transaction, userId, id);
        }

        const summary = await summarizeDeletion(transaction, userId);
        await transaction.db.insert(accountDeletions).values({
            userId,
            settledOn: summary.openItems.length > 0 ? null : getIndianDate(now),
            nextPurgeAt: addMilliseconds(now, PURGE_DELAY_DAYS * DAY_MS),
        });
        return summary;
    });
}
