import type { ProductChoice } from "@seedhi/core/api/applications";
import { ApiError } from "@seedhi/core/api/errors";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { getActiveUserForUpdate } from "../profile/users";
import { prepareApplication, type PreparedApplication } from "./preview";
import {
    getOwnApplication,
    selectApplications,
    updateApplication,
    type StoredApplication,
} from "./store";
import { applications } from "./tables";

/** Returns the product's open application: the draft, or a submitted one left unchanged. */
export async function upsertDraft(
    transaction: Context,
    userId: string,
    { product, quote }: PreparedApplication,
): Promise<StoredApplication> {
    const values = {
        amount: quote?.amount ?? null,
        tenureMonths: quote?.tenureMonths ?? null,
        updatedAt: transaction.clock.now(),
    };
    const [existing] = await selectApplications(
        transaction,
        eq(applications.userId, userId),
        eq(applications.productId, product.id),
        eq(applications.isOpen, true),
    );
    if (existing)
        return existing.status === "draft"
            ? updateApplication(transaction, existing, values)
            : existing;

    const { id } = getOnlyRow(
        await transaction.db
            .insert(applications)
            .values({ ...values, userId, productId: product.id, status: "draft", isOpen: true })
            .returning({ id: applications.id }),
    );
    return getOwnApplication(transaction, userId, id);
}

/** Resolves to the id of the product's open application. */
export function saveDraft(
    context: Context,
    userId: string,
    choice: ProductChoice,
): Promise<string> {
    return runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const prepared = await prepareApplication(transaction, userId, choice);
        return (await upsertDraft(transaction, userId, prepared)).id;
    });
}

export async function getDraftForUpdate(
    transaction: Context,
    userId: string,
    applicationId: string,
): Promise<StoredApplication> {
    await getActiveUserForUpdate(transaction, userId);
    const application = await getOwnApplication(transaction, userId, applicationId);
    if (application.status !== "draft") throw new ApiError("application_not_draft");
    return application;
}

export function discardDraft(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const draft = await getDraftForUpdate(transaction, userId, applicationId);
        await transaction.db.delete(applications).where(eq(applications.id, draft.id));
    });
}
