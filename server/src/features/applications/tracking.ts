import type { Application } from "@seedhi/core/api/applications";
import { desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { listDocuments } from "./documents";
import { getOwnApplication, selectApplications, type StoredApplication } from "./store";
import { applications } from "./tables";

export function describeApplication(row: StoredApplication): Omit<Application, "documents"> {
    return {
        id: row.id,
        productId: row.productId,
        productName: row.productName,
        category: row.category,
        lenderName: row.lenderName,
        grievanceContact: row.grievanceContact,
        status: row.status,
        amount: row.amount,
        tenureMonths: row.tenureMonths,
        terms: row.terms,
        lenderRef: row.lenderRef,
        grantedAmount: row.grantedAmount,
        rejection: row.rejection,
        timeline: row.timeline,
        updatedAt: row.updatedAt.toISOString(),
    };
}

export async function getApplication(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<Application> {
    const row = await getOwnApplication(context, userId, applicationId);
    return {
        ...describeApplication(row),
        documents: await listDocuments(context, userId, applicationId),
    };
}

const getListQuery = definePreparedQuery("applications_by_user", (db) =>
    selectApplications({ db }, eq(applications.userId, sql.placeholder("userId"))).orderBy(
        desc(applications.updatedAt),
        applications.id,
    ),
);

export async function listApplications(context: Context, userId: string): Promise<Application[]> {
    const rows = await getListQuery(context.db).execute({ userId });
    if (rows.length === 0) return [];

    const documents = await listDocuments(context, userId);
    return rows.map((row) => ({
        ...describeApplication(row),
        documents: documents.filter(({ applicationId }) => applicationId === row.id),
    }));
}
