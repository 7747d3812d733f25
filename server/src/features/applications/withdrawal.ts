import { ApiError } from "@seedhi/core/api/errors";
import { canWithdraw } from "@seedhi/core/rules/applicationStatus";
import { and, eq, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import type { ConsentChange } from "../consents/events";
import { revokeConsent } from "../consents/service";
import { getActiveUserForUpdate } from "../profile/users";
import { queueDelivery } from "./deliveryQueue";
import { deleteDocuments } from "./documents";
import {
    getOwnApplication,
    selectApplications,
    updateApplication,
    type StoredApplication,
} from "./store";
import { applications } from "./tables";

async function recordWithdrawal(
    transaction: Context,
    application: StoredApplication,
): Promise<void> {
    const { id: applicationId, userId, consentId, dispatchedAt, flag } = application;
    await updateApplication(transaction, application, {
        status: "withdrawn",
        timelineStep: "withdrawn",
        pendingMessage: dispatchedAt ? "withdrawal" : null,
        ...(flag === "delivery_overdue" && { flag: null }),
    });
    await deleteDocuments(transaction, applicationId);
    if (dispatchedAt) await queueDelivery(transaction, applicationId);
    if (consentId) await revokeConsent(transaction, userId, consentId);
}

export function withdrawApplication(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const application = await getOwnApplication(transaction, userId, applicationId);
        if (application.status === "withdrawn") return;
        if (!canWithdraw(application.status)) throw new ApiError("application_not_withdrawable");
        await recordWithdrawal(transaction, application);
    });
}

async function withdrawUndecided(
    transaction: Context,
    userId: string,
    condition?: SQL,
): Promise<void> {
    for (const application of await selectApplications(
        transaction,
        eq(applications.userId, userId),
        condition,
    )) {
        if (canWithdraw(application.status)) await recordWithdrawal(transaction, application);
    }
}

export function withdrawOnRevocation(
    transaction: Context,
    { userId, consentId }: ConsentChange,
): Promise<void> {
    return withdrawUndecided(transaction, userId, eq(applications.consentId, consentId));
}

export async function withdrawOnAccountLock(
    transaction: Context,
    { userId }: { userId: string },
): Promise<void> {
    await withdrawUndecided(transaction, userId);
    await transaction.db
        .delete(applications)
        .where(and(eq(applications.userId, userId), eq(applications.status, "draft")));
}
