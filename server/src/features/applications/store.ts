import type { ApplicationFlag, TimelineEntry } from "@seedhi/core/api/applications";
import { ApiError } from "@seedhi/core/api/errors";
import { isApplicationOpen } from "@seedhi/core/rules/applicationStatus";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { lenders, products } from "../lenders/tables";
import { getUserForUpdate } from "../profile/users";
import { applications } from "./tables";

export function selectApplications(
    { db }: Pick<Context, "db">,
    ...conditions: (SQL | undefined)[]
) {
    return db
        .select({
            ...getTableColumns(applications),
            productName: products.name,
            category: products.category,
            lenderId: lenders.id,
            lenderName: lenders.name,
            grievanceContact: lenders.grievanceContact,
        })
        .from(applications)
        .innerJoin(products, eq(products.id, applications.productId))
        .innerJoin(lenders, eq(lenders.id, products.lenderId))
        .where(and(...conditions));
}

export type StoredApplication = Awaited<ReturnType<typeof selectApplications>>[number];

export async function findApplication(
    context: Context,
    applicationId: string,
): Promise<StoredApplication | undefined> {
    const [application] = await selectApplications(context, eq(applications.id, applicationId));
    return application;
}

/** Every change to an application holds its user's row lock, which orders all that can race. */
export async function findApplicationForUpdate(
    transaction: Context,
    applicationId: string,
): Promise<StoredApplication | undefined> {
    const application = await findApplication(transaction, applicationId);
    if (!application) return undefined;
    await getUserForUpdate(transaction, application.userId);
    return findApplication(transaction, applicationId);
}

export async function getOwnApplication(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<StoredApplication> {
    const application = await findApplication(context, applicationId);
    if (application?.userId !== userId) throw new ApiError("not_found");
    return application;
}

type ApplicationChanges = Partial<typeof applications.$inferInsert> & {
    timelineStep?: TimelineEntry["step"];
};

/** The caller must hold the user's row lock. */
export async function updateApplication(
    { db, clock }: Context,
    application: StoredApplication,
    { timelineStep: step, ...changes }: ApplicationChanges,
): Promise<StoredApplication> {
    const now = clock.now();
    const values = {
        ...changes,
        isOpen: isApplicationOpen({ ...application, ...changes }),
        ...(step && {
            timeline: [...application.timeline, { step, occurredAt: now.toISOString() }],
            updatedAt: now,
        }),
    };
    await db.update(applications).set(values).where(eq(applications.id, application.id));
    return { ...application, ...values };
}

export async function raiseFlag(
    transaction: Context,
    application: StoredApplication,
    flag: ApplicationFlag,
): Promise<void> {
    if (application.raisedFlags.includes(flag)) return;
    await updateApplication(transaction, application, {
        flag,
        flaggedAt: transaction.clock.now(),
        raisedFlags: [...application.raisedFlags, flag],
    });
}
