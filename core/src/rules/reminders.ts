import type { AlertSummary, ScheduledKind } from "../api/alerts";
import type { ScoreOverview } from "../api/score";
import { addMilliseconds, DAY_MS, getIndianDate, getStartOfIndianDay, HOUR_MS } from "./calendar";

export const REMINDER_TOPICS = ["refresh", "consent", "dispute", "renewal"] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

export interface Reminder {
    topic: ReminderTopic;
    notifyAt: Date;
}

const NOTIFICATION_HOUR = 10;

const TOPICS_BY_KIND: Record<ScheduledKind, ReminderTopic> = {
    consent_expiring: "consent",
    dispute_overdue: "dispute",
    subscription_ending: "renewal",
    subscription_past_due: "renewal",
};

/** The first 10:00 in India after `dueAt`. Most alerts fall due at midnight. */
function getNotificationTime(dueAt: string): Date {
    const dayStart = getStartOfIndianDay(getIndianDate(dueAt));
    const sameDayTime = addMilliseconds(dayStart, NOTIFICATION_HOUR * HOUR_MS);
    return sameDayTime > new Date(dueAt) ? sameDayTime : addMilliseconds(sameDayTime, DAY_MS);
}

/** The local notifications to schedule after `now`: at most one for each topic and day. */
export function listReminders(
    { nextRefreshAt, consentExpiresAt }: Pick<ScoreOverview, "nextRefreshAt" | "consentExpiresAt">,
    upcomingAlerts: AlertSummary["upcoming"],
    now: Date,
): Reminder[] {
    const events = upcomingAlerts.map(({ kind, dueAt }) => ({
        topic: TOPICS_BY_KIND[kind],
        dueAt,
    }));
    if (nextRefreshAt !== null) events.unshift({ topic: "refresh", dueAt: nextRefreshAt });

    const reminders = new Map<string, Reminder>();
    for (const { topic, dueAt } of events) {
        const notifyAt = getNotificationTime(dueAt);
        const needsConsent = topic === "refresh" || topic === "consent";
        if (notifyAt <= now || (needsConsent && consentExpiresAt === null)) continue;
        reminders.set(`${topic}:${notifyAt.getTime()}`, { topic, notifyAt });
    }
    return [...reminders.values()];
}
