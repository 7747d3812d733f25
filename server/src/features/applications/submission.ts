import type { submitApplicationEndpoint } from "@seedhi/core/api/applications";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError } from "@seedhi/core/api/errors";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { createResourceOnce } from "../../platform/idempotency";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { grantConsent } from "../consents/service";
import { checkEligibility } from "../offers/eligibility";
import { getActiveUserForUpdate } from "../profile/users";
import { encryptApplicant } from "./applicant";
import { queueDelivery } from "./deliveryQueue";
import { deleteDocuments, listDocuments } from "./documents";
import { upsertDraft } from "./drafts";
import { prepareApplication } from "./preview";
import { updateApplication, type StoredApplication } from "./store";

type SubmitRequest = RequestOf<typeof submitApplicationEndpoint>;

const SUBMISSION_LIMIT: QuotaLimit = {
    maxUses: 20,
    windowMs: DAY_MS,
    errorCode: "application_limit_reached",
};

/** The lender's policy may have changed since the uploads, in either direction. */
async function reconcileDocuments(
    transaction: Context,
    draft: StoredApplication,
    requiredTypes: DocumentType[],
): Promise<void> {
    const documents = await listDocuments(transaction, draft.userId, draft.id);
    const uploadedTypes = documents.map(({ type }) => type);
    if (!requiredTypes.every((type) => uploadedTypes.includes(type)))
        throw new ApiError("application_documents_missing");
    await deleteDocuments(transaction, draft.id, { exceptTypes: requiredTypes });
}

async function createSubmission(
    transaction: Context,
    userId: string,
    body: SubmitRequest["body"],
): Promise<string> {
    await getActiveUserForUpdate(transaction, userId);
    const prepared = await prepareApplication(transaction, userId, body);
    const { product, terms, quote, applicant, sharedFields } = prepared;
    const draft = await upsertDraft(transaction, userId, prepared);
    if (draft.status !== "draft") throw new ApiError("application_already_open");
    if (prepared.isIncomeMissing) throw new ApiError("application_income_required");
    if (prepared.termsVersion !== body.termsVersion)
        throw new ApiError("application_terms_changed");
    await reconcileDocuments(transaction, draft, product.requiredDocuments);
    await consumeQuota(transaction, `application:${userId}`, [SUBMISSION_LIMIT]);

    const { firmOffer } = await checkEligibility(transaction, userId, product.id, quote);
    const consent = await grantConsent(transaction, {
        userId,
        kind: "lender_share",
        recipientName: product.lender.name,
        sharedFields,
    });
    await updateApplication(transaction, draft, {
        status: "submitted",
        timelineStep: "submitted",
        terms,
        // A loan above the firm offer's amount is quoted without it.
        offerId: quote ? quote.offerId : (firmOffer?.id ?? null),
        consentId: consent.id,
        encryptedApplicant: encryptApplicant(transaction, draft.id, applicant),
        pendingMessage: "application",
    });
    await queueDelivery(transaction, draft.id);
    return draft.id;
}

/** Resolves to the application's id. */
export function submitApplication(
    context: Context,
    userId: string,
    { idempotencyKey, body }: SubmitRequest,
): Promise<string> {
    return createResourceOnce(
        context,
        { userId, idempotencyKey, operation: "submit-application", body },
        (transaction) => createSubmission(transaction, userId, body),
    );
}
