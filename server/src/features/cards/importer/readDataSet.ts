import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import type * as z from "zod";
import { readYamlFile } from "./readYamlFile";
import { sourceCardSchema, sourceIssuerSchema } from "./sourceSchema";

// Skips hidden files, such as the `._name.yaml` that macOS adds to an archive.
const YAML_FILE_NAME = /^[^.].*\.ya?ml$/i;

async function listYamlFiles(directory: string): Promise<string[]> {
    if (!existsSync(directory)) return [];
    const relativePaths = await readdir(directory, { recursive: true });
    return relativePaths
        .filter((relativePath) => YAML_FILE_NAME.test(basename(relativePath)))
        .sort()
        .map((relativePath) => join(directory, relativePath));
}

/** Reads every file before throwing, so that one run reports every problem. */
async function readYamlFiles<Content extends { id: string }>(
    directory: string,
    schema: z.ZodType<Content>,
) {
    const files = new Map<string, { filePath: string; content: Content }>();
    const problems: string[] = [];
    for (const filePath of await listYamlFiles(directory)) {
        try {
            const content = await readYamlFile(filePath, schema);
            const duplicate = files.get(content.id);
            if (duplicate) problems.push(`${filePath}: id: also used by ${duplicate.filePath}`);
            files.set(content.id, { filePath, content });
        } catch (error) {
            problems.push((error as Error).message);
        }
    }
    if (problems.length > 0) throw new Error(problems.join("\n"));
    return [...files.values()];
}

/** `directory` is the data set's `data` directory, or the checkout that contains it. */
export async function readDataSet(directory: string) {
    const root = existsSync(join(directory, "data", "cards")) ? join(directory, "data") : directory;
    const cardFiles = await readYamlFiles(join(root, "cards"), sourceCardSchema);
    if (cardFiles.length === 0)
        throw new Error(`No card file matches ${join(root, "cards", "<issuer>", "<card>.yaml")}`);

    const issuerFiles = await readYamlFiles(join(root, "issuers"), sourceIssuerSchema);
    const issuers = issuerFiles.map(({ content: { id, name, type } }) => ({
        id,
        name,
        kind: type.endsWith("bank") ? ("bank" as const) : ("nbfc" as const),
    }));
    return { cardFiles, issuers };
}

export type DataSet = Awaited<ReturnType<typeof readDataSet>>;
