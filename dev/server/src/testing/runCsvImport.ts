import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestServer } from "./testServer";

/** Runs an import command on a temporary file that holds `lines`, and returns its output. */
export async function runCsvImport(
    server: TestServer,
    commandName: string,
    lines: string[],
    ...options: string[]
): Promise<string> {
    const directory = await mkdtemp(join(tmpdir(), "seedhi-import-"));
    const filePath = join(directory, "sheet.csv");
    try {
        await writeFile(filePath, lines.join("\n"));
        return await server.runAdminCommand(commandName, filePath, ...options);
    } finally {
        await rm(directory, { recursive: true });
    }
}
