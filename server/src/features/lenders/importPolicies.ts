import { documentTypeSchema } from "@seedhi/core/api/lenders";
import type { Paise } from "@seedhi/core/rules/money";
import * as z from "zod";
import type { Context } from "../../context";
import {
    amountCell,
    defineEnumCell,
    defineIntegerCell,
    defineListCell,
    idCell,
    percentCell,
} from "../../platform/csv/cells";
import { throwIfProblems, type CsvProblem } from "../../platform/csv/csvError";
import { describeChanges, type CsvImport } from "../../platform/csv/importCommand";
import type { CsvRow } from "../../platform/csv/readCsv";
import { listLenderPolicies, saveLenderPolicies, type LenderPolicy } from "./policies";
import { getProductsById, type Product } from "./products";

// A prefix needs its asterisk. Otherwise "560,001" would read as the two prefixes 560 and 001.
const pincodePrefixCell = z
    .string()
    .transform((text) => text.replaceAll(" ", ""))
    .pipe(
        z
            .string()
            .regex(/^(\d{6}|\d{1,5}\*)$/, "must be a 6-digit pincode or a prefix such as 560*"),
    )
    .transform((text) => text.replace("*", ""));

const policyRowSchema = z
    .object({
        productId: idCell,
        minScore: defineIntegerCell(300, 900).optional(),
        minAge: defineIntegerCell(18, 100).optional(),
        maxAge: defineIntegerCell(18, 100).optional(),
        minMonthlyIncomeSalaried: amountCell.optional(),
        minMonthlyIncomeSelfEmployed: amountCell.optional(),
        minBusinessYears: defineIntegerCell(0, 50).optional(),
        pincodes: defineListCell(pincodePrefixCell).optional(),
        maxEnquiries: defineIntegerCell(0, 99).optional(),
        maxLatePayments: defineIntegerCell(0, 99).optional(),
        maxFoir: percentCell.optional(),
        minLimit: amountCell.optional(),
        minDeposit: amountCell.optional(),
        documents: defineListCell(defineEnumCell(documentTypeSchema.options)).optional(),
    })
    .refine(({ minAge = 0, maxAge = Infinity }) => minAge <= maxAge, {
        path: ["maxAge"],
        message: "is below min_age",
    });

type PolicyRow = CsvRow<typeof policyRowSchema>;

function convertToYearly(monthlyIncome: Paise | undefined): Paise | null {
    return monthlyIncome === undefined ? null : monthlyIncome * 12;
}

function buildPolicy(row: PolicyRow): LenderPolicy {
    return {
        productId: row.productId,
        criteria: {
            minScore: row.minScore ?? null,
            minAge: row.minAge ?? null,
            maxAge: row.maxAge ?? null,
            minYearlyIncomeSalaried: convertToYearly(row.minMonthlyIncomeSalaried),
            minYearlyIncomeSelfEmployed: convertToYearly(row.minMonthlyIncomeSelfEmployed),
            minBusinessYears: row.minBusinessYears ?? null,
            maxEnquiries: row.maxEnquiries ?? null,
            maxLatePayments: row.maxLatePayments ?? null,
            maxFoirPct: row.maxFoir ?? null,
            minCreditLimit: row.minLimit ?? null,
            minDeposit: row.minDeposit ?? null,
        },
        pincodePrefixes: row.pincodes ?? null,
        requiredDocuments: row.documents ?? [],
    };
}

function findRowProblem(row: PolicyRow, product: Product | undefined): CsvProblem | undefined {
    const { rowNumber, productId, minLimit, minDeposit, documents, ...ruleCells } = row;
    if (!product) {
        return {
            rowNumber,
            column: "productId",
            cause: `"${productId}" is not a product; see list-products`,
        };
    }
    if (!product.lender.isPartner) {
        return {
            rowNumber,
            column: "productId",
            cause: `its lender ${product.lenderId} is not a partner; see add-partner`,
        };
    }
    if (Object.values(ruleCells).every((value) => value === undefined)) {
        return { rowNumber, cause: "has no rule, so it would pre-qualify every user" };
    }
    if (product.isSecured && row.minScore !== undefined) {
        return { rowNumber, column: "minScore", cause: "must be empty for a secured card" };
    }
    if (product.isSecured && !minDeposit) {
        return { rowNumber, column: "minDeposit", cause: "is required for a secured card" };
    }
    if (!product.isSecured && minDeposit) {
        return { rowNumber, column: "minDeposit", cause: "applies only to a secured card" };
    }
    if (product.category === "card" && !product.isSecured && !minLimit) {
        return { rowNumber, column: "minLimit", cause: "is required for an unsecured card" };
    }
    return undefined;
}

async function importPolicies(transaction: Context, rows: PolicyRow[]): Promise<string[]> {
    const products = await getProductsById(
        transaction,
        rows.map(({ productId }) => productId),
    );
    throwIfProblems(rows.flatMap((row) => findRowProblem(row, products.get(row.productId)) ?? []));

    const storedPolicies = new Map(
        (await listLenderPolicies(transaction)).map((policy) => [policy.productId, policy]),
    );
    const policies = rows.map(buildPolicy);
    await saveLenderPolicies(transaction, policies);
    return describeChanges(
        policies.map((policy) => ({
            id: policy.productId,
            before: storedPolicies.get(policy.productId),
            after: policy,
        })),
    );
}

export const policyImport: CsvImport<typeof policyRowSchema> = {
    name: "import-policies",
    description: "Load partners' eligibility policies, minimum limits and required documents",
    rowSchema: policyRowSchema,
    uniqueColumn: "productId",
    importRows: importPolicies,
};
