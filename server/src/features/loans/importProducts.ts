import { loanCategorySchema } from "@seedhi/core/api/lenders";
import { transferCategorySchema, type LoanTerms } from "@seedhi/core/api/loans";
import { LOAN_LIMITS } from "@seedhi/core/rules/loans/limits";
import { calculateProcessingFee } from "@seedhi/core/rules/loans/quote";
import { formatRupees } from "@seedhi/core/rules/money";
import * as z from "zod";
import type { Context } from "../../context";
import {
    amountCell,
    booleanCell,
    defineEnumCell,
    defineIntegerCell,
    definePercentCell,
    defineTextCell,
    idCell,
    percentCell,
} from "../../platform/csv/cells";
import {
    listViolations,
    throwIfProblems,
    type CsvProblem,
    type RowCheck,
} from "../../platform/csv/csvError";
import { describeChanges, type CsvImport } from "../../platform/csv/importCommand";
import type { CsvRow } from "../../platform/csv/readCsv";
import { listLenders } from "../lenders/lenders";
import { getProductsById, type Product } from "../lenders/products";
import { getTermsByProductId, saveRateCards, type RateCard } from "./rateCards";

// A fee of 0.5% or 1% is common, so only a smaller bare number is taken for a possible fraction.
const feeCell = definePercentCell(0.09);
const tenureCell = defineIntegerCell(1, LOAN_LIMITS.home.maxTenureMonths);

const productRowSchema = z.object({
    productId: idCell,
    lenderId: idCell,
    category: defineEnumCell(loanCategorySchema.options),
    name: defineTextCell(100),
    minAmount: amountCell,
    maxAmount: amountCell,
    minTenureMonths: tenureCell,
    maxTenureMonths: tenureCell,
    minRate: percentCell,
    maxRate: percentCell,
    processingFee: feeCell,
    minFee: amountCell.optional(),
    maxFee: amountCell.optional(),
    transferCategory: defineEnumCell(transferCategorySchema.options).optional(),
    instantDisbursal: booleanCell.optional(),
    active: booleanCell.optional(),
});

type ProductRow = CsvRow<typeof productRowSchema>;

function buildTerms(row: ProductRow): LoanTerms {
    const { minAmount, maxAmount, minTenureMonths, maxTenureMonths } = row;
    return {
        minAmount,
        maxAmount,
        minTenureMonths,
        maxTenureMonths,
        minRatePct: row.minRate,
        maxRatePct: row.maxRate,
        feePct: row.processingFee,
        minFee: row.minFee ?? 0,
        maxFee: row.maxFee ?? null,
        hasInstantDisbursal: row.instantDisbursal ?? false,
        transferCategory: row.transferCategory ?? null,
    };
}

function buildRateCard(row: ProductRow): RateCard {
    const { productId: id, lenderId, category, name, active: isActive = true } = row;
    return { id, lenderId, category, name, isActive, terms: buildTerms(row) };
}

/** An optional column that the sheet omits keeps its stored value. */
function fillOmittedColumns(row: ProductRow, product?: Product, terms?: LoanTerms): ProductRow {
    return {
        minFee: terms?.minFee,
        maxFee: terms?.maxFee ?? undefined,
        transferCategory: terms?.transferCategory ?? undefined,
        instantDisbursal: terms?.hasInstantDisbursal,
        active: product?.isActive,
        ...row,
    };
}

function checkOwnership(
    row: ProductRow,
    stored: Product | undefined,
    partnerIds: Set<string>,
): RowCheck<ProductRow>[] {
    const { lenderId, category } = stored ?? row;
    return [
        [
            !partnerIds.has(row.lenderId),
            "lenderId",
            `"${row.lenderId}" is not a partner; see add-partner`,
        ],
        [
            row.lenderId !== lenderId,
            "lenderId",
            `cannot change from ${lenderId}; use a new product_id`,
        ],
        [
            row.category !== category,
            "category",
            `cannot change from ${category}; use a new product_id`,
        ],
    ];
}

function checkConsistency(row: ProductRow): RowCheck<ProductRow>[] {
    const terms = buildTerms(row);
    const isTransfer = row.category === "balance_transfer";
    return [
        [terms.maxAmount < terms.minAmount, "maxAmount", "is below min_amount"],
        [
            terms.maxTenureMonths < terms.minTenureMonths,
            "maxTenureMonths",
            "is below min_tenure_months",
        ],
        [terms.maxRatePct < terms.minRatePct, "maxRate", "is below min_rate"],
        [(terms.maxFee ?? Infinity) < terms.minFee, "maxFee", "is below min_fee"],
        [
            terms.maxFee === 0 && terms.feePct > 0,
            "maxFee",
            "is 0, which cancels processing_fee; leave it empty for no cap",
        ],
        [
            calculateProcessingFee(terms, terms.minAmount) >= terms.minAmount,
            "minAmount",
            "is not above its processing fee",
        ],
        [
            isTransfer && !terms.transferCategory,
            "transferCategory",
            "is required for a balance transfer",
        ],
        [
            !isTransfer && terms.transferCategory !== null,
            "transferCategory",
            "applies only to a balance transfer",
        ],
    ];
}

function checkCategoryLimits(row: ProductRow): RowCheck<ProductRow>[] {
    const category = row.category === "balance_transfer" ? row.transferCategory : row.category;
    if (!category) return [];
    const { minAmount, maxAmount, minTenureMonths, maxTenureMonths } = LOAN_LIMITS[category];
    const suffix = `for a ${category} loan`;
    return [
        [
            row.minAmount < minAmount,
            "minAmount",
            `must be at least ${formatRupees(minAmount)} ${suffix}`,
        ],
        [
            row.maxAmount > maxAmount,
            "maxAmount",
            `must be at most ${formatRupees(maxAmount)} ${suffix}`,
        ],
        [
            row.minTenureMonths < minTenureMonths,
            "minTenureMonths",
            `must be at least ${minTenureMonths} ${suffix}`,
        ],
        [
            row.maxTenureMonths > maxTenureMonths,
            "maxTenureMonths",
            `must be at most ${maxTenureMonths} ${suffix}`,
        ],
    ];
}

function listRowProblems(
    row: ProductRow,
    stored: Product | undefined,
    partnerIds: Set<string>,
): CsvProblem[] {
    return listViolations(row, [
        ...checkOwnership(row, stored, partnerIds),
        ...checkConsistency(row),
        ...checkCategoryLimits(row),
    ]);
}

async function importProducts(transaction: Context, sheetRows: ProductRow[]): Promise<string[]> {
    const productIds = sheetRows.map(({ productId }) => productId);
    const storedProducts = await getProductsById(transaction, productIds);
    const storedTerms = await getTermsByProductId(transaction, productIds);
    const lenders = await listLenders(transaction);
    const partnerIds = new Set(lenders.filter(({ isPartner }) => isPartner).map(({ id }) => id));
    const rows = sheetRows.map((row) =>
        fillOmittedColumns(row, storedProducts.get(row.productId), storedTerms.get(row.productId)),
    );
    throwIfProblems(
        rows.flatMap((row) => listRowProblems(row, storedProducts.get(row.productId), partnerIds)),
    );

    const rateCards = rows.map(buildRateCard);
    await saveRateCards(transaction, rateCards);
    return describeChanges(
        rateCards.map(({ id, name, isActive, terms }) => {
            const stored = storedProducts.get(id);
            const before = stored && {
                name: stored.name,
                isActive: stored.isActive,
                terms: storedTerms.get(id),
            };
            return { id, before, after: { name, isActive, terms } };
        }),
    );
}

export const productImport: CsvImport<typeof productRowSchema> = {
    name: "import-products",
    description: "Load partners' loan products with their amounts, tenures, rates and fees",
    rowSchema: productRowSchema,
    uniqueColumn: "productId",
    importRows: importProducts,
};
