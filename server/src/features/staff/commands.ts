import { randomBytes } from "node:crypto";
import { defineTextField } from "@seedhi/core/api/fields";
import { staffEmailField } from "@seedhi/core/api/staff";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import { InvalidArgumentError, type Command } from "commander";
import { TOTP } from "otpauth";
import * as z from "zod";
import type { CommandTools } from "../../feature";
import { listStaffAccesses } from "./accessLog";
import { addStaffMember, disableStaffMember } from "./members";

const PASSWORD_BYTES = 18;

function createArgumentParser<Value>(schema: z.ZodType<Value>, expectation: string) {
    return (text: string): Value => {
        const result = schema.safeParse(text);
        if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
        return result.data;
    };
}

const parseEmail = createArgumentParser(staffEmailField, "an email address");
const parseName = createArgumentParser(defineTextField(100), "1 to 100 characters");
const parseDayCount = createArgumentParser(z.coerce.number().int().min(1).max(366), "1 to 366");

export function registerStaffCommands(
    program: Command,
    { runWithContext, printLine }: CommandTools,
): void {
    program
        .command("add-staff")
        .description("Create a console login, or re-enable one, and print its new credentials")
        .argument("<email>", "the address used to sign in", parseEmail)
        .argument("<name>", "the name that users see on replies", parseName)
        .action(async (email: string, name: string) => {
            const password = randomBytes(PASSWORD_BYTES).toString("base64url");
            const totp = new TOTP({ issuer: "Seedhi", label: email });
            const totpSecret = totp.secret.base32;
            await runWithContext((context) =>
                addStaffMember(context, { email, name, password, totpSecret }),
            );
            printLine(`Added ${email}. These credentials are shown only once.`);
            printLine(`Password: ${password}`);
            printLine(`Authenticator key: ${totpSecret}`);
            printLine(`Authenticator URI: ${totp.toString()}`);
        });

    program
        .command("disable-staff")
        .description("Disable a console login and end its sessions")
        .argument("<email>", "the address used to sign in", parseEmail)
        .action(async (email: string) => {
            await runWithContext((context) => disableStaffMember(context, email));
            printLine(`Disabled ${email}.`);
        });

    program
        .command("list-staff-access")
        .description("Print each staff access to a user: time, email, action and user id")
        .option("--days <count>", "how many days to cover", parseDayCount, 7)
        .action(async ({ days }: { days: number }) => {
            const accesses = await runWithContext((context) =>
                listStaffAccesses(context, addMilliseconds(context.clock.now(), -days * DAY_MS)),
            );
            for (const { accessedAt, email, action, userId } of accesses) {
                printLine([accessedAt.toISOString(), email, action, userId].join("\t"));
            }
        });
}
