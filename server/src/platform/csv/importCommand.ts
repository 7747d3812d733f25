import { readFile, stat } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import type { Command } from "commander";
import type * as z from "zod";
import type { Context } from "../../context";
import type { CommandTools } from "../../feature";
import { runImport } from "../runImport";
import { throwIfProblems, type CsvProblem } from "./csvError";
import { describeColumns } from "./header";
import { readCsv, type CsvRow } from "./readCsv";

const MAX_FILE_MEGABYTES = 20;

export interface CsvImport<Schema extends z.ZodObject> {
    name: string;
    description: string;
    rowSchema: Schema;
    /** Two rows with the same value in this column are refused. */
    uniqueColumn: keyof z.output<Schema> & string;
    /** Stores the rows and returns the lines to print. An exception rolls everything back. */
    importRows: (transaction: Context, rows: CsvRow<Schema>[]) => Promise<string[]>;
}

/** Returns a line for each added or changed record, then the totals. */
export function describeChanges(
    records: { id: string; before: object | undefined; after: object }[],
): string[] {
    const added = records.filter(({ before }) => !before);
    const changed = records.filter(
        ({ before, after }) => before && !isDeepStrictEqual(before, after),
    );
    const unchangedCount = records.length - added.length - changed.length;
    return [
        ...added.map(({ id }) => `added ${id}`),
        ...changed.map(({ id }) => `changed ${id}`),
        `${added.length} added, ${changed.length} changed, ${unchangedCount} unchanged.`,
    ];
}

function listDuplicates<Row extends { rowNumber: number }>(
    rows: Row[],
    column: keyof Row & string,
): CsvProblem[] {
    const firstRowNumbers = new Map<unknown, number>();
    const problems: CsvProblem[] = [];
    for (const row of rows) {
        const firstRowNumber = firstRowNumbers.get(row[column]);
        if (firstRowNumber === undefined) {
            firstRowNumbers.set(row[column], row.rowNumber);
        } else {
            problems.push({
                rowNumber: row.rowNumber,
                column,
                cause: `"${String(row[column])}" repeats row ${firstRowNumber}`,
            });
        }
    }
    return problems;
}

async function readImportFile(filePath: string): Promise<Buffer> {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
        throw new Error(`${filePath} is above the limit of ${MAX_FILE_MEGABYTES} MB`);
    }
    return readFile(filePath);
}

/** Registers `<name> <file> [--dry-run]`, which imports every row of a CSV file or none. */
export function registerImportCommand<Schema extends z.ZodObject>(
    program: Command,
    tools: CommandTools,
    { name, description, rowSchema, uniqueColumn, importRows }: CsvImport<Schema>,
): void {
    program
        .command(name)
        .description(description)
        .argument("<file>", `a CSV file with the columns ${describeColumns(rowSchema)}`)
        .option("--dry-run", "check the file and print the changes without saving them")
        .action(async (filePath: string, { dryRun }: { dryRun?: true }) => {
            const rows = readCsv(await readImportFile(filePath), rowSchema);
            throwIfProblems(listDuplicates(rows, uniqueColumn));
            await runImport(tools, { name, dryRun }, (transaction) =>
                importRows(transaction, rows),
            );
        });
}
