import { readFile, stat } from "node:fs/promises";
import { en } from "@seedhi/core/locales/en/index";
import { parse } from "yaml";
import * as z from "zod";

const MAX_FILE_BYTES = 1024 * 1024;
const VALIDATION_MESSAGES = new Map(Object.entries(en.common.validation));

async function parseYamlFile(filePath: string): Promise<unknown> {
    if ((await stat(filePath)).size > MAX_FILE_BYTES) throw new Error("The file is above 1 MB");
    return parse(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath)));
}

/** Throws an error with one line for each problem, naming the file and the field. */
export async function readYamlFile<Schema extends z.ZodType>(
    filePath: string,
    schema: Schema,
): Promise<z.output<Schema>> {
    const document = await parseYamlFile(filePath).catch((cause: Error) => {
        throw new Error(`${filePath}: ${cause.message.trim()}`, { cause });
    });
    const result = schema.safeParse(document);
    if (result.success) return result.data;

    const lines = result.error.issues.map(({ path, message }) => {
        const field = z.core.toDotPath(path) || "top level";
        return `${filePath}: ${field}: ${VALIDATION_MESSAGES.get(message) ?? message}`;
    });
    throw new Error(lines.join("\n"));
}
