import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
    const searchPath = process.env.PATH ?? "";
    const executablePath =
        process.env.CHROMIUM_PATH ??
        searchPath
            .split(delimiter)
            .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
            .find(existsSync);
    if (!executablePath)
        throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
    return executablePath;
}
