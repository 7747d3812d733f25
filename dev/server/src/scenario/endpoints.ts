import { readdir } from "node:fs/promises";
import { join } from "node:path";
import type { Endpoint } from "@seedhi/core/api/endpoint";

const apiDirectory = join(import.meta.dirname, "../../../../core/src/api");

function isEndpoint(value: unknown): value is Endpoint {
    return typeof value === "object" && value !== null && "path" in value && "access" in value;
}

/** Returns every `defineEndpoint` value that a file in core/src/api exports. */
export async function listEndpoints(): Promise<Endpoint[]> {
    const fileNames = (await readdir(apiDirectory)).filter((name) => !name.endsWith(".test.ts"));
    const modules = await Promise.all(
        fileNames.map((name) => import(join(apiDirectory, name)) as Promise<object>),
    );
    return modules.flatMap((exports) => Object.values(exports).filter(isEndpoint));
}
