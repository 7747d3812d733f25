import { join } from "node:path";
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { serverDirectory } from "../../../paths";
import { readFontFiles } from "./fonts";

/** The number of compilations for which Typst keeps an unused memoized result. */
const CACHE_MAX_AGE = 2;

const templateDirectory = join(serverDirectory, "templates/report");
const compiler = NodeCompiler.create({
    workspace: templateDirectory,
    fontArgs: [{ fontBlobs: readFontFiles() }],
});

/** Typst's JSON parser rejects a lone surrogate. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
    return typeof value === "string" ? value.toWellFormed() : value;
}

/** `data` reaches the template as a JSON input and never as source, so it cannot inject markup. */
export function compilePdf(data: object): Buffer {
    try {
        return compiler.pdf({
            mainFilePath: join(templateDirectory, "main.typ"),
            inputs: { data: JSON.stringify(data, replaceLoneSurrogates) },
        });
    } catch (error) {
        // The diagnostics are in `code`, which is lost when an error leaves a worker thread.
        const { code } = error as NodeJS.ErrnoException;
        throw new Error(`Typst compilation failed: ${code}`, { cause: error });
    } finally {
        compiler.evictCache(CACHE_MAX_AGE);
    }
}
