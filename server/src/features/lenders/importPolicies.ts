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
import { listViolations, throwIfProblems, type CsvProblem } from "../../platform/csv/csvError";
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

const policyRowSchema = z.object({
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

function convertToMonthly(yearlyIncome: Paise | null): Paise | undefined {
    return yearlyIncome === null ? undefined : yearlyIncome / 12;
}

/** A column that the sheet omits keeps its stored value. Only an empty cell removes a rule. */
function fillOmittedColumns(row: PolicyRow, stored: LenderPolicy | undefined): PolicyRow {
    if (!stored) return row;
    const { criteria } = stored;
    return {
        minScore: criteria.minScore ?? undefined,
        minAge: criteria.minAge ?? undefined,
        maxAge: criteria.maxAge ?? undefined,
        minMonthlyIncomeSalaried: convertToMonthly(criteria.minYearlyIncomeSalaried),
        minMonthlyIncomeSelfEmployed: convertToMonthly(criteria.minYearlyIncomeSelfEmployed),
        minBusinessYears: criteria.minBusinessYears ?? undefined,
        pincodes: stored.pincodePrefixes ?? undefined,
        maxEnquiries: criteria.maxEnquiries ?? undefined,
        maxLatePayments: criteria.maxLatePayments ?? undefined,
        maxFoir: criteria.maxFoirPct ?? undefined,
        minLimit: criteria.minCreditLimit ?? undefined,
        minDeposit: criteria.minDeposit ?? undefined,
        documents: stored.requiredDocuments,
        ...row,
    };
}

function listRowProblems(row: PolicyRow, product: Product | undefined): CsvProblem[] {
    const { rowNumber, productId, minLimit, minDeposit, documents, ...ruleCells } = row;
    if (!product) {
        return [
            {
                rowNumber,
                column: "productId",
                cause: `"${productId}" is not a product; see list-products`,
            },
        ];
    }

    const { isSecured, category, lender } = product;
    const hasNoRule = Object.values(ruleCells).every((value) => value === undefined);
    return listViolations(row, [
        [
            !lender.isPartner,
            "productId",
            `its lender ${lender.id} is not a partner; see add-partner`,
        ],
        [hasNoRule, "productId", "has no rule, so it would pre-qualify every user"],
        [(row.maxAge ?? Infinity) < (row.minAge ?? 0), "maxAge", "is below min_age"],
        [isSecured && row.minScore !== undefined, "minScore", "must be empty for a secured card"],
        [isSecured && !minDeposit, "minDeposit", "is required for a secured card"],
        [!isSecured && Boolean(minDeposit), "minDeposit", "applies only to a secured card"],
        [
            category === "card" && !isSecured && !minLimit,
            "minLimit",
            "is required for an unsecured card",
        ],
    ]);
}

async function importPolicies(transaction: Context, sheetRows: PolicyRow[]): Promise<string[]> {
    const products = await getProductsById(
        transaction,
        sheetRows.map(({ productId }) => productId),
    );
    const storedPolicies = new Map(
        (await listLenderPolicies(transaction)).map((policy) => [policy.productId, policy]),
    );
    const rows = sheetRows.map((row) => fillOmittedColumns(row, storedPolicies.get(row.productId)));
    throwIfProblems(rows.flatMap((row) => listRowProblems(row, products.get(row.productId))));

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
