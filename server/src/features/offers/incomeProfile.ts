import type { RequestOf } from "@seedhi/core/api/endpoint";
import type { IncomeOverview, IncomeProfile, saveIncomeEndpoint } from "@seedhi/core/api/offers";
import type { IncomeDeclaration } from "@seedhi/core/rules/eligibility/applicant";
import {
    calculateExistingEmis,
    countMissingEmis,
    getLoanEmis,
    sumLoanEmis,
    type LoanEmis,
} from "@seedhi/core/rules/eligibility/existingEmis";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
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

export async function findDeclaration(
    context: Context,
    userId: string,
): Promise<IncomeDeclaration | undefined> {
    const [row] = await context.db
        .select()
        .from(incomeDeclarations)
        .where(eq(incomeDeclarations.userId, userId));
    return row && decryptDeclaration(context, row);
}

async function readLoanEmis(context: Context, userId: string): Promise<LoanEmis> {
    const snapshot = await findLatestSnapshot(context, userId);
    return getLoanEmis(snapshot?.report.accounts ?? []);
}

export async function getIncomeOverview(context: Context, userId: string): Promise<IncomeOverview> {
    const declaration = await findDeclaration(context, userId);
    const loanEmis = await readLoanEmis(context, userId);
    const reportFigures = {
        reportedEmis: sumLoanEmis(loanEmis),
        missingEmiCount: countMissingEmis(loanEmis, declaration),
    };
    if (!declaration) return { ...reportFigures, profile: null };

    const { monthlyIncome, employmentType, employerName, businessYears } = declaration;
    const existingEmis = calculateExistingEmis(loanEmis, declaration);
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
        const declaration: IncomeDeclaration = {
            ...input,
            employerName: employmentType === "salaried" ? employerName : null,
            businessYears: employmentType === "self_employed" ? businessYears : null,
            loanEmis: await readLoanEmis(transaction, userId),
        };
        const values = {
            encryptedDeclaration: context.cipher.encrypt(
                JSON.stringify(declaration),
                `income:${userId}`,
            ),
            declaredAt: context.clock.now(),
        };
        await transaction.db
            .insert(incomeDeclarations)
            .values({ userId, ...values })
            .onConflictDoUpdate({ target: incomeDeclarations.userId, set: values });
        return getIncomeOverview(transaction, userId);
    });
}
