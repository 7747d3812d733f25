import type { Alert, AlertContent } from "@seedhi/core/api/alerts";
import { ApiError } from "@seedhi/core/api/errors";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { and, desc, eq, isNull, lt } from "drizzle-orm";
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
};

/** Adds an alert to the user's inbox. Does nothing once the account is locked for deletion. */
export async function createAlert(
    transaction: Context,
    { values, ...alert }: NewAlert,
): Promise<void> {
    const { db, cipher, clock } = transaction;
    const user = await getUser(transaction, alert.userId);
    if (user.deletionRequestedAt) return;

    const encryptedValues = cipher.encrypt(JSON.stringify(values), `alert:${user.id}`);
    await db
        .insert(alerts)
        .values({ ...alert, encryptedValues, createdAt: clock.now() })
        .onConflictDoNothing();
}

export function decodeAlert({ cipher }: Context, row: typeof alerts.$inferSelect): Alert {
    const json = cipher.decrypt(row.encryptedValues, `alert:${row.userId}`).toString();
    return {
        id: row.id,
        content: { kind: row.kind, values: JSON.parse(json) as unknown } as AlertContent,
        subjectId: row.subjectId,
        isRead: row.readAt !== null,
        createdAt: row.createdAt.toISOString(),
    };
}

export async function listAlerts(context: Context, userId: string): Promise<Alert[]> {
    const rows = await context.db
        .select()
        .from(alerts)
        .where(eq(alerts.userId, userId))
        .orderBy(desc(alerts.createdAt), desc(alerts.sequence));
    return rows.map((row) => decodeAlert(context, row));
}

function matchUnreadAlerts(userId: string) {
    return and(eq(alerts.userId, userId), isNull(alerts.readAt));
}

export function countUnreadAlerts({ db }: Context, userId: string): Promise<number> {
    return db.$count(alerts, matchUnreadAlerts(userId));
}

export async function markAlertRead(
    { db, clock }: Context,
    userId: string,
    alertId: string,
): Promise<void> {
    const { rowCount } = await db
        .update(alerts)
        .set({ readAt: clock.now() })
        .where(and(eq(alerts.userId, userId), eq(alerts.id, alertId)));
    if (rowCount === 0) throw new ApiError("not_found");
}

export async function markAllAlertsRead({ db, clock }: Context, userId: string): Promise<void> {
    await db.update(alerts).set({ readAt: clock.now() }).where(matchUnreadAlerts(userId));
}

export async function deleteExpiredAlerts({ db, clock }: Context): Promise<void> {
    const cutoff = addMilliseconds(clock.now(), -ALERT_RETENTION_DAYS * DAY_MS);
    await db.delete(alerts).where(lt(alerts.createdAt, cutoff));
}
