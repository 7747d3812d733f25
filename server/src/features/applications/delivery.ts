import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import type { Submission } from "../../partners/lender/protocol";
import { runInTransaction } from "../../platform/database";
import { findPartnerConnection } from "../lenders/partners";
import { decryptApplicant } from "./applicant";
import { renewDeliveryLease } from "./deliveryQueue";
import { listDocuments } from "./documents";
import { buildLenderDocumentUrl, findSharingConsent } from "./sharings";
import {
    findApplication,
    findApplicationForUpdate,
    raiseFlag,
    updateApplication,
    type StoredApplication,
} from "./store";

const OVERDUE_AFTER_MS = DAY_MS;

/** Returns undefined if the status, the consent or an account lock now forbids the delivery. */
async function startDispatch(
    transaction: Context,
    applicationId: string,
): Promise<Submission | undefined> {
    const application = await findApplicationForUpdate(transaction, applicationId);
    if (application?.pendingMessage !== "application") return undefined;
    const consent = await findSharingConsent(transaction, application);
    const applicant = decryptApplicant(transaction, application);
    if (!consent || !applicant) return undefined;

    const { userId, lenderId, productId, offerId, terms, dispatchedAt } = application;
    const now = transaction.clock.now();
    if (dispatchedAt === null) {
        await updateApplication(transaction, application, { dispatchedAt: now });
    } else if (now >= addMilliseconds(dispatchedAt, OVERDUE_AFTER_MS)) {
        await raiseFlag(transaction, application, "delivery_overdue");
    }

    const documents = await listDocuments(transaction, userId, applicationId);
    return {
        applicationId,
        productId,
        isFirmOffer: offerId !== null,
        loan: terms?.kind === "loan" ? terms.quote : null,
        applicant,
        consent,
        documents: documents.map(({ type, mediaType, byteCount }) => ({
            type,
            mediaType,
            byteCount,
            url: buildLenderDocumentUrl(transaction, { lenderId, applicationId, type }),
        })),
    };
}

/** Records that the lender holds the application, as its reply or any of its webhooks proves. */
export function recordLenderReference(
    transaction: Context,
    application: StoredApplication,
    reference: string,
): Promise<StoredApplication> {
    return updateApplication(transaction, application, {
        lenderRef: application.lenderRef ?? reference,
        ...(application.pendingMessage === "application" && {
            pendingMessage: null,
            timelineStep: "received",
        }),
        ...(application.flag === "delivery_overdue" && { flag: null }),
    });
}

async function recordReply(
    transaction: Context,
    { id, pendingMessage: sentMessage }: StoredApplication,
    reference: string | null,
): Promise<void> {
    let application = await findApplicationForUpdate(transaction, id);
    if (!application) return;
    if (reference !== null)
        application = await recordLenderReference(transaction, application, reference);
    if (sentMessage === "withdrawal")
        await updateApplication(transaction, application, { pendingMessage: null });
}

/** Sends whatever the lender is owed when the job runs, not what it was owed when it was queued. */
export async function deliverPendingMessage(
    context: Context,
    { applicationId }: { applicationId: string },
): Promise<void> {
    const application = await findApplication(context, applicationId);
    if (!application?.pendingMessage) return;
    await renewDeliveryLease(context, applicationId);
    const connection = await findPartnerConnection(context, application.lenderId);
    if (!connection) throw new Error(`Lender ${application.lenderId} has no partner endpoint`);

    let reference: string | null;
    if (application.pendingMessage === "withdrawal") {
        reference = await context.partners.lender.sendWithdrawal(connection, applicationId);
    } else {
        const submission = await runInTransaction(context, (transaction) =>
            startDispatch(transaction, applicationId),
        );
        if (!submission) return;
        reference = await context.partners.lender.sendApplication(connection, submission);
    }
    await runInTransaction(context, (transaction) =>
        recordReply(transaction, application, reference),
    );
}
