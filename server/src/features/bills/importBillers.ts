import {
    billCategorySchema,
    billerFieldSchema,
    billerSchema,
    type BillerField,
} from "@seedhi/core/api/bills";
import { PAISE_PER_RUPEE } from "@seedhi/core/rules/money";
import { MIN_CHARGE_AMOUNT } from "@seedhi/core/rules/rewards";
import * as z from "zod";
import {
    amountCell,
    booleanCell,
    defineEnumCell,
    defineTextCell,
    idCell,
} from "../../platform/csv/cells";
import { throwIfProblems, type CsvProblem } from "../../platform/csv/csvError";
import { describeChanges, type CsvImport } from "../../platform/csv/importCommand";
import type { CsvRow } from "../../platform/csv/readCsv";
import { upsertBillers } from "./billers";
import { billers, type BillerRow } from "./tables";

const DEFAULT_MAX_AMOUNT = 10_00_000 * PAISE_PER_RUPEE;
const FIELD_NAMES = ["field1", "field2", "field3", "field4", "field5"] as const;

function isRegularExpression(pattern: string): boolean {
    try {
        return Boolean(new RegExp(pattern));
    } catch {
        return false;
    }
}

const labelCell = defineTextCell(60);
const typeCell = defineEnumCell(billerFieldSchema.shape.type.options);
const hintCell = defineTextCell(120).optional();
const patternCell = defineTextCell(200)
    .refine(isRegularExpression, "is not a valid regular expression")
    // The server runs the pattern on user input, and a repeated group can backtrack exponentially.
    .refine(
        (pattern) => !/\)[*+{]/.test(pattern),
        "must not repeat a group; repeat a character class, such as [0-9]{10}",
    )
    .optional();

const rowSchema = z.object({
    id: idCell,
    category: defineEnumCell(billCategorySchema.options),
    name: defineTextCell(120),
    region: defineTextCell(60).optional(),
    fetchSupported: booleanCell,
    amountRule: defineEnumCell(billerSchema.shape.amountRule.options),
    minAmount: amountCell.default(MIN_CHARGE_AMOUNT),
    maxAmount: amountCell.default(DEFAULT_MAX_AMOUNT),
    active: booleanCell.default(true),
    field1Label: labelCell,
    field1Type: typeCell,
    field1Pattern: patternCell,
    field1Hint: hintCell,
    field2Label: labelCell.optional(),
    field2Type: typeCell.optional(),
    field2Pattern: patternCell,
    field2Hint: hintCell,
    field3Label: labelCell.optional(),
    field3Type: typeCell.optional(),
    field3Pattern: patternCell,
    field3Hint: hintCell,
    field4Label: labelCell.optional(),
    field4Type: typeCell.optional(),
    field4Pattern: patternCell,
    field4Hint: hintCell,
    field5Label: labelCell.optional(),
    field5Type: typeCell.optional(),
    field5Pattern: patternCell,
    field5Hint: hintCell,
});
type Row = CsvRow<typeof rowSchema>;

function listProblems(row: Row): CsvProblem[] {
    const problems: CsvProblem[] = [];
    const addProblem = (column: keyof Row, cause: string) =>
        problems.push({ rowNumber: row.rowNumber, column, cause });

    if (row.minAmount < MIN_CHARGE_AMOUNT) addProblem("minAmount", "must be at least ₹1");
    if (row.maxAmount < row.minAmount) addProblem("maxAmount", "must not be below min_amount");
    if (row.fetchSupported && row.amountRule === "plan")
        addProblem("amountRule", "plan requires fetch_supported to be no");
    if (!row.fetchSupported && row.amountRule !== "plan" && row.amountRule !== "any") {
        addProblem("amountRule", `${row.amountRule} requires fetch_supported to be yes`);
    }
    for (const name of FIELD_NAMES) {
        const requiredColumns = [`${name}Label`, `${name}Type`] as const;
        const isUsed = [...requiredColumns, `${name}Pattern` as const, `${name}Hint` as const].some(
            (column) => row[column],
        );
        for (const column of requiredColumns) {
            if (isUsed && !row[column])
                addProblem(column, `is required when another ${name} column is filled`);
        }
    }
    return problems;
}

function readFields(row: Row): BillerField[] {
    return FIELD_NAMES.flatMap((name) => {
        const label = row[`${name}Label`];
        const type = row[`${name}Type`];
        return label && type
            ? {
                  label,
                  type,
                  pattern: row[`${name}Pattern`] ?? null,
                  hint: row[`${name}Hint`] ?? null,
              }
            : [];
    });
}

function convertRow(row: Row): BillerRow {
    const {
        id,
        category,
        name,
        region = null,
        fetchSupported,
        amountRule,
        minAmount,
        maxAmount,
    } = row;
    return {
        id,
        category,
        name,
        region,
        fetchSupported,
        amountRule,
        minAmount,
        maxAmount,
        fields: readFields(row),
        isActive: row.active,
    };
}

export const billerImport: CsvImport<typeof rowSchema> = {
    name: "import-billers",
    description: "Add or replace billers. Billers that the file omits stay as they are",
    rowSchema,
    uniqueColumn: "id",
    async importRows(transaction, rows) {
        throwIfProblems(rows.flatMap(listProblems));
        const storedBillers = new Map(
            (await transaction.db.select().from(billers)).map((biller) => [biller.id, biller]),
        );
        const importedBillers = rows.map(convertRow);
        await upsertBillers(transaction, importedBillers);
        return describeChanges(
            importedBillers.map((after) => ({
                id: after.id,
                before: storedBillers.get(after.id),
                after,
            })),
        );
    },
};
