import { randomBytes } from "node:crypto";
import type { LenderKind } from "@seedhi/core/api/lenders";
import { addMilliseconds, HOUR_MS } from "@seedhi/core/rules/calendar";
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { lenders } from "./tables";

export interface PartnerDetails {
    name: string;
    kind: LenderKind;
    grievanceContact: string;
    endpoint: string;
}

interface PartnerConnection {
    endpoint: string;
    /** Standard Webhooks secrets: the current one, then the previous one during its overlap. */
    secrets: [current: string, ...previous: string[]];
}

export function generateWebhookSecret(): string {
    return `whsec_${randomBytes(32).toString("base64")}`;
}

function getSecretScope(lenderId: string): string {
    return `webhook-secret:${lenderId}`;
}

/** Resolves to undefined for an unknown lender and for one that is not a partner. */
export async function findPartnerConnection(
    { db, cipher, clock }: Context,
    lenderId: string,
): Promise<PartnerConnection | undefined> {
    const [lender] = await db.select().from(lenders).where(eq(lenders.id, lenderId));
    if (!lender?.partnerEndpoint || !lender.encryptedSecret) return undefined;

    const decryptSecret = (stored: Buffer) =>
        cipher.decrypt(stored, getSecretScope(lenderId)).toString();
    const secrets: PartnerConnection["secrets"] = [decryptSecret(lender.encryptedSecret)];
    const { encryptedPreviousSecret, previousSecretExpiresAt } = lender;
    if (
        encryptedPreviousSecret &&
        previousSecretExpiresAt &&
        previousSecretExpiresAt > clock.now()
    ) {
        secrets.push(decryptSecret(encryptedPreviousSecret));
    }
    return { endpoint: lender.partnerEndpoint, secrets };
}

/** Creates the lender, or makes a listed lender a partner. Throws if it is a partner already. */
export async function addPartner(
    { db, cipher }: Context,
    lenderId: string,
    { endpoint, ...details }: PartnerDetails,
    secret: string,
): Promise<void> {
    const values = {
        ...details,
        partnerEndpoint: endpoint,
        encryptedSecret: cipher.encrypt(secret, getSecretScope(lenderId)),
    };
    const { rowCount } = await db
        .insert(lenders)
        .values({ ...values, id: lenderId })
        .onConflictDoUpdate({
            target: lenders.id,
            set: values,
            setWhere: isNull(lenders.partnerEndpoint),
        });
    if (rowCount === 0) throw new Error(`Lender ${lenderId} is already a partner`);
}

async function updatePartnerRow(
    { db }: Context,
    lenderId: string,
    changes: PgUpdateSetSource<typeof lenders>,
): Promise<void> {
    const { rowCount } = await db
        .update(lenders)
        .set(changes)
        .where(and(eq(lenders.id, lenderId), isNotNull(lenders.partnerEndpoint)));
    if (rowCount === 0) throw new Error(`No partner has the id ${lenderId}`);
}

export function updatePartner(
    context: Context,
    lenderId: string,
    { endpoint, ...details }: Partial<PartnerDetails>,
): Promise<void> {
    return updatePartnerRow(context, lenderId, { ...details, partnerEndpoint: endpoint });
}

/** The replaced secret stays valid for `overlapHours`, so that no webhook fails in between. */
export async function rotateWebhookSecret(
    context: Context,
    lenderId: string,
    overlapHours: number,
) {
    const secret = generateWebhookSecret();
    const previousSecretExpiresAt = addMilliseconds(context.clock.now(), overlapHours * HOUR_MS);
    await updatePartnerRow(context, lenderId, {
        encryptedSecret: context.cipher.encrypt(secret, getSecretScope(lenderId)),
        encryptedPreviousSecret: lenders.encryptedSecret,
        previousSecretExpiresAt,
    });
    return { secret, previousSecretExpiresAt };
}
