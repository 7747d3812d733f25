import { CONSENT_RENEWAL_NOTICE_DAYS } from "@seedhi/core/api/consents";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import type { ConsentChange } from "../consents/events";
import { findActiveConsent } from "../consents/service";
import { cancelAlerts, createAlert } from "./service";

/** Keeps one reminder for the bureau consent that is in force, and none without one. */
export async function rescheduleConsentAlert(
    transaction: Context,
    { userId, kind }: ConsentChange,
): Promise<void> {
    if (kind !== "bureau_pull") return;
    await cancelAlerts(transaction, { userId, kinds: ["consent_expiring"] });

    const consent = await findActiveConsent(transaction, userId, kind);
    if (!consent?.expiresAt) return;
    await createAlert(transaction, {
        userId,
        kind: "consent_expiring",
        values: { expiresAt: consent.expiresAt },
        dedupeKey: consent.id,
        dueAt: addMilliseconds(new Date(consent.expiresAt), -CONSENT_RENEWAL_NOTICE_DAYS * DAY_MS),
    });
}
