import type { Consent, ConsentKind } from "@seedhi/core/api/consents";
import { ApiError } from "@seedhi/core/api/errors";
import { addCalendarMonths, getIndianDate, getStartOfIndianDay } from "@seedhi/core/rules/calendar";
import { and, desc, eq, gt, isNull, or, type Placeholder } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { publishEvent } from "../../platform/events";
import { getActiveUserForUpdate, getUserForUpdate } from "../profile/users";
import { consentGranted, consentRevoked } from "./events";
import { consents } from "./tables";

const BUREAU_CONSENT_MONTHS = 6;

/** Increment a version whenever the meaning of that consent's text changes in the locale files. */
const WORDING_VERSIONS: Record<ConsentKind, number> = {
    bureau_pull: 1,
    lender_share: 1,
    marketing: 1,
};

type ConsentRow = typeof consents.$inferSelect;

function getConsentStatus({ revokedAt, expiresAt }: ConsentRow, now: Date): Consent["status"] {
    if (revokedAt) return "revoked";
    return expiresAt && expiresAt <= now ? "expired" : "active";
}

function describeConsent(row: ConsentRow, now: Date): Consent {
    return {
        id: row.id,
        kind: row.kind,
        status: getConsentStatus(row, now),
        recipientName: row.recipientName,
        sharedFields: row.sharedFields,
        grantedAt: row.grantedAt.toISOString(),
        expiresAt: row.expiresAt?.toISOString() ?? null,
        revokedAt: row.revokedAt?.toISOString() ?? null,
    };
}

/** SQL condition for the consents of `kind` that are in force at `now`. */
export function matchActiveConsents(kind: ConsentKind, now: Date | Placeholder) {
    return and(
        eq(consents.kind, kind),
        isNull(consents.revokedAt),
        or(isNull(consents.expiresAt), gt(consents.expiresAt, now)),
    );
}

export async function findActiveConsent(
    { db, clock }: Context,
    userId: string,
    kind: ConsentKind,
): Promise<Consent | undefined> {
    const now = clock.now();
    const [row] = await db
        .select()
        .from(consents)
        .where(and(eq(consents.userId, userId), matchActiveConsents(kind, now)));
    return row && describeConsent(row, now);
}

export async function getConsent(
    { db, clock }: Context,
    userId: string,
    consentId: string,
): Promise<Consent> {
    const [row] = await db
        .select()
        .from(consents)
        .where(and(eq(consents.userId, userId), eq(consents.id, consentId)));
    if (!row) throw new ApiError("not_found");
    return describeConsent(row, clock.now());
}

export async function listConsents({ db, clock }: Context, userId: string): Promise<Consent[]> {
    const rows = await db
        .select()
        .from(consents)
        .where(eq(consents.userId, userId))
        .orderBy(desc(consents.grantedAt));
    return rows.map((row) => describeConsent(row, clock.now()));
}

/** A new bureau or marketing consent ends the previous one. Lender consents are independent. */
export function grantConsent(
    context: Context,
    grant: Pick<typeof consents.$inferInsert, "userId" | "kind" | "recipientName" | "sharedFields">,
): Promise<Consent> {
    const { userId, kind } = grant;
    return runInTransaction(context, async (transaction) => {
        const { db, clock } = transaction;
        await getActiveUserForUpdate(transaction, userId);
        const now = clock.now();
        if (kind !== "lender_share") {
            await db
                .update(consents)
                .set({ expiresAt: now })
                .where(and(eq(consents.userId, userId), matchActiveConsents(kind, now)));
        }

        const expiresAt =
            kind === "bureau_pull"
                ? getStartOfIndianDay(addCalendarMonths(getIndianDate(now), BUREAU_CONSENT_MONTHS))
                : null;
        const row = getOnlyRow(
            await db
                .insert(consents)
                .values({
                    ...grant,
                    wordingVersion: WORDING_VERSIONS[kind],
                    grantedAt: now,
                    expiresAt,
                })
                .returning(),
        );
        await publishEvent(transaction, consentGranted, { userId, consentId: row.id, kind });
        return describeConsent(row, now);
    });
}

export function revokeConsent(
    context: Context,
    userId: string,
    consentId: string,
): Promise<Consent> {
    return runInTransaction(context, async (transaction) => {
        await getUserForUpdate(transaction, userId);
        const consent = await getConsent(transaction, userId, consentId);
        if (consent.status !== "active") return consent;

        await transaction.db
            .update(consents)
            .set({ revokedAt: transaction.clock.now() })
            .where(eq(consents.id, consentId));
        await publishEvent(transaction, consentRevoked, { userId, consentId, kind: consent.kind });
        return getConsent(transaction, userId, consentId);
    });
}
