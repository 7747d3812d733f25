import { ApiError } from "@seedhi/core/api/errors";
import { resolveLenderEvent } from "@seedhi/core/rules/applicationStatus";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import type { FirmOfferReport, LenderEvent, StatusReport } from "../../partners/lender/protocol";
import { runInTransaction } from "../../platform/database";
import { createAlert } from "../alerts/service";
import { getProduct } from "../lenders/products";
import { recordFirmOffer } from "../offers/firmOffers";
import { findUserByPhone } from "../profile/users";
import { recordLenderReference } from "./delivery";
import { findApplicationForUpdate, raiseFlag, updateApplication } from "./store";
import { lenderWebhooks } from "./tables";

function extractDecision(report: StatusReport) {
    if (report.status === "under_review") return {};
    if (report.status === "rejected")
        return { rejection: { code: report.reasonCode, reason: report.reason } };
    return report.amount ? { grantedAmount: report.amount } : {};
}

async function applyStatusReport(
    transaction: Context,
    lenderId: string,
    report: StatusReport,
): Promise<void> {
    const stored = await findApplicationForUpdate(transaction, report.applicationId);
    if (stored?.lenderId !== lenderId || stored.dispatchedAt === null) {
        throw new ApiError("not_found", { detail: "applicationId was never sent to this lender" });
    }

    let application = await recordLenderReference(transaction, stored, report.reference);
    const { status, isOnTimeline, flag } = resolveLenderEvent(application, report.status);
    const isRepeated = application.timeline.some(({ step }) => step === report.status);
    if (isOnTimeline && !isRepeated) {
        application = await updateApplication(transaction, application, {
            status,
            timelineStep: report.status,
            ...extractDecision(report),
        });
        await createAlert(transaction, {
            userId: application.userId,
            kind: "application_update",
            values: { productName: application.productName, status: report.status },
            subjectId: application.id,
            dedupeKey: `${application.id}:${report.status}`,
        });
    }
    if (flag) await raiseFlag(transaction, application, flag);
}

async function applyFirmOffer(
    transaction: Context,
    lenderId: string,
    { phone, pan, ...offer }: FirmOfferReport,
    offeredAt: Date,
): Promise<void> {
    const product = await getProduct(transaction, offer.productId);
    if (product.lenderId !== lenderId || !product.isActive) {
        throw new ApiError("not_found", {
            detail: "productId is not an active product of this lender",
        });
    }

    // No error may follow this lookup, or the reply would tell the lender who has an account.
    const user = await findUserByPhone(transaction, phone);
    if (user?.profile?.pan !== pan || user.deletionRequestedAt) return;

    const isStored = await recordFirmOffer(transaction, {
        ...offer,
        lenderId,
        userId: user.id,
        offeredAt,
    });
    if (!isStored || offer.expiresOn < getIndianDate(transaction.clock.now())) return;
    await createAlert(transaction, {
        userId: user.id,
        kind: "firm_offer",
        values: { productName: product.name },
        subjectId: product.id,
        dedupeKey: `${product.id}:${offeredAt.toISOString()}`,
    });
}

/** The webhook id commits with the event's effects, so a refused event can be sent again. */
export function applyLenderEvent(
    context: Context,
    webhook: { lenderId: string; webhookId: string },
    event: LenderEvent,
): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const { rowCount } = await transaction.db
            .insert(lenderWebhooks)
            .values({ ...webhook, receivedAt: transaction.clock.now() })
            .onConflictDoNothing();
        if (rowCount === 0) return;

        if (event.type === "application.updated") {
            await applyStatusReport(transaction, webhook.lenderId, event.data);
        } else {
            await applyFirmOffer(
                transaction,
                webhook.lenderId,
                event.data,
                new Date(event.timestamp),
            );
        }
    });
}
