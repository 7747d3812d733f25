import type { Consent } from "@seedhi/core/api/consents";
import { ApiError } from "@seedhi/core/api/errors";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { desc, eq, isNotNull, or } from "drizzle-orm";
import type { Context } from "../../context";
import { getConsent, listConsents } from "../consents/service";
import { getUser } from "../profile/users";
import { readDocument } from "./documents";
import { findApplication, selectApplications, type StoredApplication } from "./store";
import { applications } from "./tables";

interface LenderDocumentKey {
    lenderId: string;
    applicationId: string;
    type: DocumentType;
}

/** Returns the consent under which the lender may be given this application's data right now. */
export async function findSharingConsent(
    context: Context,
    { userId, consentId, status }: StoredApplication,
): Promise<Consent | undefined> {
    if (consentId === null || status === "withdrawn") return undefined;
    const { deletionRequestedAt } = await getUser(context, userId);
    const consent = await getConsent(context, userId, consentId);
    return consent.status === "active" && deletionRequestedAt === null ? consent : undefined;
}

export function buildLenderDocumentUrl(
    { config }: Context,
    { lenderId, applicationId, type }: LenderDocumentKey,
): string {
    return `${config.PUBLIC_URL}/lenders/${lenderId}/applications/${applicationId}/documents/${type}`;
}

export async function readDocumentAsLender(
    context: Context,
    { lenderId, applicationId, type }: LenderDocumentKey,
) {
    const application = await findApplication(context, applicationId);
    if (application?.lenderId !== lenderId || !(await findSharingConsent(context, application))) {
        throw new ApiError("not_found");
    }
    return readDocument(context, { userId: application.userId, applicationId, type });
}

/** Lists what lenders hold, or may hold because a delivery went unanswered, newest first. */
export async function listLenderSharings(context: Context, userId: string) {
    const consents = await listConsents(context, userId);
    const rows = await selectApplications(
        context,
        eq(applications.userId, userId),
        or(isNotNull(applications.lenderRef), isNotNull(applications.pendingMessage)),
    ).orderBy(desc(applications.dispatchedAt));

    return rows.flatMap(
        ({ id, consentId, dispatchedAt, lenderName, grievanceContact, productName, status }) => {
            const consent = consents.find((candidate) => candidate.id === consentId);
            if (!consent || !dispatchedAt) return [];
            return {
                applicationId: id,
                lenderName,
                grievanceContact,
                productName,
                status,
                sharedFields: consent.sharedFields,
                sharedAt: dispatchedAt.toISOString(),
            };
        },
    );
}
