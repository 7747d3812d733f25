import type { CreditAccount } from "@seedhi/core/api/creditReport";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import type { IncomeOverview, IncomeProfile, saveIncomeEndpoint } from "@seedhi/core/api/offers";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import type { IncomeDeclaration } from "@seedhi/core/rules/eligibility/applicant";
import {
    buildEmiDeclaration,
    calculateExistingEmis,
    countMissingEmis,
    listOwnLoans,
    sumEmis,
} from "@seedhi/core/rules/eligibility/existingEmis";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { getActiveUserForUpdate } from "../profile/users";
import { findLatestSnapshot } from "../score/snapshots";
import { incomeDeclarations } from "./tables";

type IncomeInput = RequestOf<typeof saveIncomeEndpoint>["body"];

export function decryptDeclaration(
    { cipher }: Context,
    { userId, encryptedDeclaration }: typeof incomeDeclarations.$inferSelect,
): IncomeDeclaration {
    return JSON.parse(
        cipher.decrypt(encryptedDeclaration, `income:${userId}`).toString(),
    ) as IncomeDeclaration;
}

const getDeclarationQuery = definePreparedQuery("income_declaration", (db) =>
    db
        .select()
        .from(incomeDeclarations)
        .where(eq(incomeDeclarations.userId, sql.placeholder("userId"))),
);

export async function findDeclaration(
    context: Context,
    userId: string,
): Promise<IncomeDeclaration | undefined> {
    const [row] = await getDeclarationQuery(context.db).execute({ userId });
    return row && decryptDeclaration(context, row);
}

async function listReportedLoans(context: Context, userId: string): Promise<CreditAccount[]> {
    const snapshot = await findLatestSnapshot(context, userId);
    return listOwnLoans(snapshot?.report.accounts ?? []);
}

export async function getIncomeOverview(context: Context, userId: string): Promise<IncomeOverview> {
    const declaration = await findDeclaration(context, userId);
    const loans = await listReportedLoans(context, userId);
    const reportFigures = {
        reportedEmis: sumEmis(loans),
        missingEmiCount: countMissingEmis(loans, declaration),
    };
    if (!declaration) return { ...reportFigures, profile: null };

    const { monthlyIncome, employmentType, employerName, businessYears } = declaration;
    const existingEmis = calculateExistingEmis(loans, declaration);
    return {
        ...reportFigures,
        profile: { monthlyIncome, employmentType, existingEmis, employerName, businessYears },
    };
}

export async function findIncomeProfile(
    context: Context,
    userId: string,
): Promise<IncomeProfile | undefined> {
    const { profile } = await getIncomeOverview(context, userId);
    return profile ?? undefined;
}

export function saveIncome(
    context: Context,
    userId: string,
    input: IncomeInput,
): Promise<IncomeOverview> {
    const { employmentType, employerName = null, businessYears = null } = input;
    return runInTransaction(context, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const loans = await listReportedLoans(transaction, userId);
        const declaration: IncomeDeclaration = {
            ...input,
            ...buildEmiDeclaration(input.existingEmis, loans, getIndianDate(context.clock.now())),
            employerName: employmentType === "salaried" ? employerName : null,
            businessYears: employmentType === "self_employed" ? businessYears : null,
        };
        const encryptedDeclaration = context.cipher.encrypt(
            JSON.stringify(declaration),
            `income:${userId}`,
        );
        await transaction.db
            .insert(incomeDeclarations)
            .values({ userId, encryptedDeclaration })
            .onConflictDoUpdate({
                target: incomeDeclarations.userId,
                set: { encryptedDeclaration },
            });
        return getIncomeOverview(transaction, userId);
    });
}
