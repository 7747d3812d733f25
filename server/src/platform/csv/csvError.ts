import { toSnakeCase } from "drizzle-orm/casing";

const MAX_LISTED_PROBLEMS = 50;

export interface CsvProblem {
    /** The row as a spreadsheet numbers it: from 1, counting titles and empty rows. */
    rowNumber: number;
    /** A key of the row schema. Omitted when the problem concerns the whole row. */
    column?: string;
    cause: string;
}

function formatProblem({ rowNumber, column, cause }: CsvProblem): string {
    return `Row ${rowNumber}${column ? `, column ${toSnakeCase(column)}` : ""}: ${cause}`;
}

export class CsvError extends Error {
    constructor(problems: CsvProblem[]) {
        const lines = problems.slice(0, MAX_LISTED_PROBLEMS).map(formatProblem);
        if (problems.length > lines.length)
            lines.push(`…and ${problems.length - lines.length} more.`);
        super(["Nothing was imported.", ...lines].join("\n"));
        this.name = "CsvError";
    }
}

export type RowCheck<Row> = [isViolated: boolean, column: keyof Row & string, cause: string];

export function listViolations<Row extends { rowNumber: number }>(
    { rowNumber }: Row,
    checks: RowCheck<Row>[],
): CsvProblem[] {
    return checks
        .filter(([isViolated]) => isViolated)
        .map(([, column, cause]) => ({ rowNumber, column, cause }));
}

export function throwIfProblems(problems: CsvProblem[]): void {
    if (problems.length > 0) throw new CsvError(problems);
}
