import { instrumentSchema } from "@seedhi/core/api/invest";
import { PAISE_PER_RUPEE } from "@seedhi/core/rules/money";
import * as z from "zod";
import {
    amountCell,
    booleanCell,
    defineEnumCell,
    defineIntegerCell,
    defineTextCell,
    idCell,
    percentCell,
} from "../../platform/csv/cells";
import { throwIfProblems, type CsvProblem } from "../../platform/csv/csvError";
import { describeChanges, type CsvImport } from "../../platform/csv/importCommand";
import type { CsvRow } from "../../platform/csv/readCsv";
import { listInstrumentReviews, upsertInstruments, type InstrumentRecord } from "./instruments";
import { instruments } from "./tables";

const DEFAULT_MAX_INVEST = 1_00_00_000 * PAISE_PER_RUPEE;
const MAX_TENURE_MONTHS = 480;
// Compounded for the longest tenure, ₹100 crore at this rate is still a safe integer of paise.
const MAX_YTM_PCT = 25;

const positiveAmountCell = amountCell.refine(
    (amount) => amount >= PAISE_PER_RUPEE,
    "must be at least ₹1",
);

const rowSchema = z.object({
    id: idCell,
    kind: defineEnumCell(instrumentSchema.shape.kind.options),
    issuer: defineTextCell(120),
    rating: defineTextCell(30).optional(),
    ytm: percentCell.refine(
        (percent) => percent > 0 && percent <= MAX_YTM_PCT,
        `must be above 0% and at most ${MAX_YTM_PCT}%`,
    ),
    tenureMonths: defineIntegerCell(1, MAX_TENURE_MONTHS),
    payout: defineEnumCell(instrumentSchema.shape.payoutFrequency.options),
    minInvest: positiveAmountCell,
    maxInvest: positiveAmountCell.default(DEFAULT_MAX_INVEST),
    unitAmount: positiveAmountCell.default(PAISE_PER_RUPEE),
    active: booleanCell.default(true),
});
type Row = CsvRow<typeof rowSchema>;

function listProblems({ rowNumber, ...row }: Row): CsvProblem[] {
    const problems: CsvProblem[] = [];
    if (row.maxInvest < row.minInvest)
        problems.push({ rowNumber, column: "maxInvest", cause: "must not be below min_invest" });
    if (row.minInvest % row.unitAmount !== 0)
        problems.push({
            rowNumber,
            column: "minInvest",
            cause: "must be a multiple of unit_amount",
        });
    // Banks derive other payouts from the quarterly rate, each by its own convention.
    if (row.kind === "fd" && row.payout !== "quarterly" && row.payout !== "at_maturity") {
        problems.push({
            rowNumber,
            column: "payout",
            cause: "must be quarterly or at_maturity for an fd",
        });
    }
    return problems;
}

function convertRow({
    rowNumber,
    id,
    active,
    ytm,
    payout,
    rating,
    ...terms
}: Row): InstrumentRecord {
    return {
        id,
        isActive: active,
        terms: { ...terms, rating: rating ?? null, ytmPct: ytm, payoutFrequency: payout },
    };
}

export const instrumentImport: CsvImport<typeof rowSchema> = {
    name: "import-instruments",
    description:
        "Add or replace bonds and fixed deposits. Those that the file omits stay as they are",
    rowSchema,
    uniqueColumn: "id",
    async importRows(transaction, rows) {
        throwIfProblems(rows.flatMap(listProblems));
        const storedRows = await transaction.db.select().from(instruments);
        const storedRecords = new Map(
            storedRows.map(({ revision, ...record }) => [record.id, record]),
        );
        const records = rows.map(convertRow);
        await upsertInstruments(transaction, records);

        const unapproved = (await listInstrumentReviews(transaction)).filter(
            ({ approval }) => !approval,
        );
        return [
            ...describeChanges(
                records.map((after) => ({
                    id: after.id,
                    before: storedRecords.get(after.id),
                    after,
                })),
            ),
            ...unapproved.map(
                ({ instrument: { id, ytmPct } }) =>
                    `${id} (${ytmPct}%) is hidden until approved in the staff console.`,
            ),
        ];
    },
};
