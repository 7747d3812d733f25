import { isDeepStrictEqual } from "node:util";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import type { Command } from "commander";
import type { Context } from "../../../context";
import type { CommandTools } from "../../../feature";
import { runImport } from "../../../platform/runImport";
import { listLenders, upsertLenders } from "../../lenders/lenders";
import { listCardRecords, saveCards } from "../store";
import { convertDataSet } from "./convertDataSet";
import { correctionsSchema, DEFAULT_CORRECTIONS_PATH, type Corrections } from "./corrections";
import { readDataSet, type DataSet } from "./readDataSet";
import { readYamlFile } from "./readYamlFile";

function isRecord(value: unknown): value is Record<string, unknown> {
    return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns the dotted path of each field that differs. A list is compared as a whole. */
function listChangedFields(before: unknown, after: unknown, path: string[] = []): string[] {
    if (isDeepStrictEqual(before, after)) return [];
    if (!isRecord(before) || !isRecord(after)) return [path.join(".")];
    return Object.keys(after).flatMap((key) =>
        listChangedFields(before[key], after[key], [...path, key]),
    );
}

/** Saves the cards that are new or changed, and returns the lines of the report. */
async function importCards(
    transaction: Context,
    dataSet: DataSet,
    corrections: Corrections,
): Promise<string[]> {
    await upsertLenders(transaction, dataSet.issuers);
    const { records, warnings } = convertDataSet(
        { ...dataSet, issuers: await listLenders(transaction) },
        corrections,
        getIndianDate(transaction.clock.now()),
    );

    const stored = new Map((await listCardRecords(transaction)).map((card) => [card.id, card]));
    const added = records.filter(({ id }) => !stored.has(id));
    const changed = records.filter(
        (record) => stored.has(record.id) && !isDeepStrictEqual(stored.get(record.id), record),
    );
    const unchangedCount = records.length - added.length - changed.length;
    if (unchangedCount < records.length) await saveCards(transaction, [...added, ...changed]);

    return [
        ...added.map(({ id }) => `added ${id}`),
        ...changed.map(
            (record) =>
                `changed ${record.id}: ${listChangedFields(stored.get(record.id), record).join(", ")}`,
        ),
        ...warnings,
        `${added.length} added, ${changed.length} changed, ${unchangedCount} unchanged.`,
    ];
}

export function registerImportCardsCommand(program: Command, tools: CommandTools): void {
    program
        .command("import-cards")
        .description("Add or update cards from the credit_cards_india data set, all or none")
        .argument("<directory>", "holds cards/<issuer>/<card>.yaml and issuers/<issuer>.yaml")
        .option(
            "--corrections <file>",
            "terms that the data set has only in prose",
            DEFAULT_CORRECTIONS_PATH,
        )
        .option("--dry-run", "check the files and print the changes without saving them")
        .action(async (directory: string, options: { corrections: string; dryRun?: true }) => {
            const corrections = await readYamlFile(options.corrections, correctionsSchema);
            const dataSet = await readDataSet(directory);
            await runImport(
                tools,
                { name: "import-cards", dryRun: options.dryRun },
                (transaction) => importCards(transaction, dataSet, corrections),
            );
        });
}
