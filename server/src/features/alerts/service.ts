import {
    scheduledKindSchema,
    type Alert,
    type AlertContent,
    type AlertSummary,
    type ScheduledKind,
} from "@seedhi/core/api/alerts";
import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { and, desc, eq, inArray, isNull, lt, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { getUser } from "../profile/users";
import { alerts } from "./tables";

const ALERT_RETENTION_DAYS = 365;

type NewAlert = AlertContent & {
    userId: string;
    /** The id of the record that the alert opens, such as an application. */
    subjectId?: string | null;
    /** A later alert with the same user, kind and key is ignored. */
    dedupeKey: string;
    /** Hides an alert of a `ScheduledKind` until this instant. A past instant means now. */
    dueAt?: Date;
};

/** Adds an alert to the user's inbox. Does nothing once the account is locked for deletion. */
export async function createAlert(
    transaction: Context,
    { values, dueAt, ...alert }: NewAlert,
): Promise<void> {
    const { db, cipher, clock } = transaction;
    const user = await getUser(transaction, alert.userId);
    if (user.deletionRequestedAt) return;

    const now = clock.now();
    await db
        .insert(alerts)
        .values({
            ...alert,
            encryptedValues: cipher.encrypt(JSON.stringify(values), `alert:${user.id}`),
            dueAt: dueAt && dueAt > now ? dueAt : now,
        })
        .onConflictDoNothing();
}

/** Deletes reminders that no longer apply, whether or not they are due yet. */
export async function cancelAlerts(
    { db }: Context,
    { userId, kinds, subjectId }: { userId: string; kinds: ScheduledKind[]; subjectId?: string },
): Promise<void> {
    await db
        .delete(alerts)
        .where(
            and(
                eq(alerts.userId, userId),
                inArray(alerts.kind, kinds),
                subjectId === undefined ? undefined : eq(alerts.subjectId, subjectId),
            ),
        );
}

export function decodeAlert({ cipher }: Context, row: typeof alerts.$inferSelect): Alert {
    const json = cipher.decrypt(row.encryptedValues, `alert:${row.userId}`).toString();
    return {
        id: row.id,
        content: { kind: row.kind, values: JSON.parse(json) as unknown } as AlertContent,
        subjectId: row.subjectId,
        isRead: row.readAt !== null,
        dueAt: row.dueAt.toISOString(),
    };
}

function matchDueAlerts({ clock }: Context, userId: string) {
    return and(eq(alerts.userId, userId), lte(alerts.dueAt, clock.now()));
}

export async function listAlerts(context: Context, userId: string): Promise<Alert[]> {
    const rows = await context.db
        .select()
        .from(alerts)
        .where(matchDueAlerts(context, userId))
        .orderBy(desc(alerts.dueAt), desc(alerts.sequence));
    return rows.map((row) => decodeAlert(context, row));
}

export async function getAlertSummary(
    { db, clock }: Context,
    userId: string,
): Promise<AlertSummary> {
    const now = clock.now();
    const unreadRows = await db
        .select({ kind: alerts.kind, dueAt: alerts.dueAt })
        .from(alerts)
        .where(and(eq(alerts.userId, userId), isNull(alerts.readAt)))
        .orderBy(alerts.dueAt);
    const upcoming = unreadRows
        .filter(({ dueAt }) => dueAt > now)
        .flatMap(({ kind, dueAt }) => {
            const scheduledKind = scheduledKindSchema.safeParse(kind).data;
            return scheduledKind ? [{ kind: scheduledKind, dueAt: dueAt.toISOString() }] : [];
        });
    return { unreadCount: unreadRows.length - upcoming.length, upcoming };
}

export async function markAlertRead(
    context: Context,
    userId: string,
    alertId: string,
): Promise<void> {
    const { rowCount } = await context.db
        .update(alerts)
        .set({ readAt: context.clock.now() })
        .where(and(matchDueAlerts(context, userId), eq(alerts.id, alertId)));
    if (rowCount === 0) throw new ApiError("not_found");
}

export async function markAllAlertsRead(context: Context, userId: string): Promise<void> {
    await context.db
        .update(alerts)
        .set({ readAt: context.clock.now() })
        .where(and(matchDueAlerts(context, userId), isNull(alerts.readAt)));
}

export async function deleteExpiredAlerts({ db, clock }: Context): Promise<void> {
    const cutoff = addMilliseconds(clock.now(), -ALERT_RETENTION_DAYS * DAY_MS);
    await db.delete(alerts).where(lt(alerts.dueAt, cutoff));
}
