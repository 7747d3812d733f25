import { collapseWhitespace } from "@seedhi/core/rules/input/text";
import { CsvError as ParserError, parse, type Options } from "csv-parse/sync";
import type * as z from "zod";
import { CsvError, throwIfProblems, type CsvProblem } from "./csvError";
import {
    buildHeader,
    countKnownColumns,
    describeColumns,
    listHeaderProblems,
    type Header,
} from "./header";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_ROW_COUNT = 50_000;
const MAX_QUOTED_LENGTH = 60;

export type CsvRow<Schema extends z.ZodObject> = z.output<Schema> & { rowNumber: number };

interface CsvRecord {
    rowNumber: number;
    cells: string[];
}

/** Returns the records that have any text, with each cell trimmed. */
function parseRecords(
    content: Buffer,
    options: Pick<Options, "delimiter" | "to" | "skip_records_with_error">,
): CsvRecord[] {
    try {
        return parse(content, {
            bom: true,
            trim: true,
            record_delimiter: ["\r\n", "\n", "\r"],
            relax_column_count: true,
            relax_quotes: true,
            ...options,
        })
            .map((cells, index) => ({
                rowNumber: index + 1,
                cells: cells.map((cell) => cell.trim()),
            }))
            .filter(({ cells }) => cells.some((cell) => cell !== ""));
    } catch (error) {
        if (!(error instanceof ParserError)) throw error;
        throw new CsvError([{ rowNumber: Number(error.records) + 1, cause: error.message }]);
    }
}

/** The header is the row that names the most columns, under whichever delimiter that takes. */
function findHeader(content: Buffer, rowSchema: z.ZodObject): Header & { delimiter: string } {
    const [header] = DELIMITERS.flatMap((delimiter) =>
        parseRecords(content, {
            delimiter,
            to: HEADER_SEARCH_ROW_COUNT,
            skip_records_with_error: true,
        }).map(({ cells, rowNumber }) => ({
            ...buildHeader(cells, rowNumber, rowSchema),
            delimiter,
        })),
    ).sort((a, b) => countKnownColumns(b) - countKnownColumns(a));

    if (!header || countKnownColumns(header) === 0) {
        throw new Error(
            `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows. Save the sheet as CSV UTF-8 with the columns ${describeColumns(rowSchema)}`,
        );
    }
    return header;
}

function quoteCell(text: string): string {
    const line = collapseWhitespace(text);
    return JSON.stringify(
        line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line,
    );
}

function parseRow<Schema extends z.ZodObject>(
    { rowNumber, cells }: CsvRecord,
    { titles, columns }: Header,
    rowSchema: Schema,
): { row?: CsvRow<Schema>; problems: CsvProblem[] } {
    // An unquoted 5,00,000 or a dropped delimiter shifts values into other columns.
    if (cells.length !== titles.length) {
        const cause = `has ${cells.length} cells but the header has ${titles.length}; a value that contains the delimiter needs double quotes`;
        return { problems: [{ rowNumber, cause }] };
    }
    const untitledCell = cells.find((cell, index) => cell !== "" && titles[index] === "");
    if (untitledCell) {
        return {
            problems: [
                { rowNumber, cause: `${quoteCell(untitledCell)} is in a column with no header` },
            ],
        };
    }

    const textByColumn: Record<string, string | undefined> = {};
    for (const [index, column] of columns.entries()) {
        if (column) textByColumn[column] = cells[index] || undefined;
    }
    const result = rowSchema.safeParse(textByColumn);
    if (result.success) return { row: { ...result.data, rowNumber }, problems: [] };

    const problems = result.error.issues.map(({ path, message }) => {
        const column = path[0]?.toString();
        const text = column && textByColumn[column];
        return { rowNumber, column, cause: text ? `${quoteCell(text)} ${message}` : message };
    });
    return { problems };
}

/**
 * Reads a sheet into typed rows, or throws an error that lists every problem. `rowSchema` has a
 * camelCase key for each column, and receives an empty cell as undefined. A row has no key for a
 * column that the sheet omits.
 */
export function readCsv<Schema extends z.ZodObject>(
    content: Buffer,
    rowSchema: Schema,
): CsvRow<Schema>[] {
    const header = findHeader(content, rowSchema);
    throwIfProblems(listHeaderProblems(header, rowSchema));

    const records = parseRecords(content, { delimiter: header.delimiter }).filter(
        ({ rowNumber }) => rowNumber > header.rowNumber,
    );
    if (records.length === 0) throw new Error("The file has no rows below its header");
    if (records.length > MAX_ROW_COUNT) {
        throw new Error(`The file has ${records.length} rows; the limit is ${MAX_ROW_COUNT}`);
    }

    const results = records.map((record) => parseRow(record, header, rowSchema));
    throwIfProblems(results.flatMap(({ problems }) => problems));
    return results.flatMap(({ row }) => (row ? [row] : []));
}
