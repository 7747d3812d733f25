import { lenderKindSchema } from "@seedhi/core/api/lenders";
import { Argument, InvalidArgumentError, Option, type Command } from "commander";
import type * as z from "zod";
import type { CommandTools } from "../../feature";
import {
    defineEnumCell,
    defineIntegerCell,
    defineTextCell,
    idCell,
} from "../../platform/csv/cells";
import { secureUrlSetting } from "../../platform/settings";
import { listLenders } from "./lenders";
import {
    addPartner,
    generateWebhookSecret,
    rotateWebhookSecret,
    updatePartner,
    type PartnerDetails,
} from "./partners";
import { listProducts } from "./products";

const DEFAULT_OVERLAP_HOURS = 24;
const MAX_OVERLAP_HOURS = 720;

function createValueParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
    return (text) => {
        const result = schema.safeParse(text.trim());
        if (result.success) return result.data;
        throw new InvalidArgumentError(`It ${result.error.issues[0]?.message}.`);
    };
}

function createLenderIdArgument(): Argument {
    return new Argument("<lender-id>", "such as nilgiri-bank").argParser(createValueParser(idCell));
}

function createDetailOptions(): Option[] {
    return [
        new Option("--name <name>", "the name that users see").argParser(
            createValueParser(defineTextCell(100)),
        ),
        new Option("--kind <kind>", "bank or nbfc").argParser(
            createValueParser(defineEnumCell(lenderKindSchema.options)),
        ),
        new Option("--endpoint <url>", "the base URL that receives applications").argParser(
            createValueParser(secureUrlSetting),
        ),
        new Option("--grievance-contact <text>", "where a borrower can complain").argParser(
            createValueParser(defineTextCell(300)),
        ),
    ];
}

export function registerPartnerCommands(
    program: Command,
    { runWithContext, printLine }: CommandTools,
): void {
    const addCommand = program
        .command("add-partner")
        .description("Make a new or listed lender a partner, and print its webhook secret")
        .addArgument(createLenderIdArgument())
        .action(async (lenderId: string, details: PartnerDetails) => {
            const secret = generateWebhookSecret();
            await runWithContext((context) => addPartner(context, lenderId, details, secret));
            printLine(`Added partner ${lenderId}. Its webhook secret is shown only once:`);
            printLine(secret);
        });
    for (const option of createDetailOptions()) addCommand.addOption(option.makeOptionMandatory());

    const updateCommand = program
        .command("update-partner")
        .description("Change a partner's endpoint or details")
        .addArgument(createLenderIdArgument())
        .action(async (lenderId: string, changes: Partial<PartnerDetails>) => {
            if (Object.keys(changes).length === 0)
                throw new Error("Give at least one option to change");
            await runWithContext((context) => updatePartner(context, lenderId, changes));
            printLine(`Updated partner ${lenderId}.`);
        });
    for (const option of createDetailOptions()) updateCommand.addOption(option);

    program
        .command("rotate-partner-secret")
        .description("Replace a partner's webhook secret, and print the new one")
        .addArgument(createLenderIdArgument())
        .option(
            "--overlap-hours <hours>",
            "how long the previous secret stays valid; use 0 after a leak",
            createValueParser(defineIntegerCell(0, MAX_OVERLAP_HOURS)),
            DEFAULT_OVERLAP_HOURS,
        )
        .action(async (lenderId: string, { overlapHours }: { overlapHours: number }) => {
            const { secret, previousSecretExpiresAt } = await runWithContext((context) =>
                rotateWebhookSecret(context, lenderId, overlapHours),
            );
            printLine(
                `The previous secret expires at ${previousSecretExpiresAt.toISOString()}. The new one is shown only once:`,
            );
            printLine(secret);
        });

    program
        .command("list-lenders")
        .description("Print each lender's id, kind, partner status and name")
        .action(async () => {
            for (const { id, kind, isPartner, name } of await runWithContext(listLenders)) {
                printLine([id, kind, isPartner ? "partner" : "listed", name].join("\t"));
            }
        });

    program
        .command("list-products")
        .description("Print each product's id, lender, category, status and name")
        .action(async () => {
            for (const { id, lenderId, category, isActive, name } of await runWithContext(
                listProducts,
            )) {
                printLine(
                    [id, lenderId, category, isActive ? "active" : "inactive", name].join("\t"),
                );
            }
        });
}
