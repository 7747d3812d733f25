import { toSnakeCase } from "drizzle-orm/casing";
import * as z from "zod";
import { normalizeKeyword } from "./cells";
import type { CsvProblem } from "./csvError";

/** Any other unknown column is refused: it could be a misspelt rule that would then be skipped. */
const IGNORED_COLUMN = /^(notes?|comments?|remarks?|s[rl]?no)$/;

export interface Header {
    rowNumber: number;
    titles: string[];
    /** The row schema's key for each title. Undefined where the schema has no such column. */
    columns: (string | undefined)[];
}

export function countKnownColumns({ columns }: Header): number {
    return columns.filter(Boolean).length;
}

/** Interprets the record `titles` as the header of `rowSchema`. */
export function buildHeader(titles: string[], rowNumber: number, rowSchema: z.ZodObject): Header {
    const keys = new Map(Object.keys(rowSchema.shape).map((key) => [normalizeKeyword(key), key]));
    return { rowNumber, titles, columns: titles.map((title) => keys.get(normalizeKeyword(title))) };
}

function listRequiredColumns({ shape }: z.ZodObject<z.core.$ZodShape>): string[] {
    return Object.entries(shape)
        .filter(([, cell]) => !z.safeParse(cell, undefined).success)
        .map(([column]) => column);
}

/** Lists the column names, with the optional ones in brackets. */
export function describeColumns(rowSchema: z.ZodObject): string {
    const requiredColumns = listRequiredColumns(rowSchema);
    return Object.keys(rowSchema.shape)
        .map((column) =>
            requiredColumns.includes(column) ? toSnakeCase(column) : `[${toSnakeCase(column)}]`,
        )
        .join(", ");
}

export function listHeaderProblems(
    { rowNumber, titles, columns }: Header,
    rowSchema: z.ZodObject,
): CsvProblem[] {
    const problems: CsvProblem[] = [];
    for (const [index, title] of titles.entries()) {
        const column = columns[index];
        if (column && columns.indexOf(column) !== index) {
            problems.push({ rowNumber, column, cause: "appears more than once in the header" });
        }
        if (!column && title !== "" && !IGNORED_COLUMN.test(normalizeKeyword(title))) {
            problems.push({
                rowNumber,
                cause: `"${title}" is not a known column; --help lists them`,
            });
        }
    }
    for (const column of listRequiredColumns(rowSchema)) {
        if (!columns.includes(column))
            problems.push({ rowNumber, column, cause: "is missing from the header" });
    }
    return problems;
}
