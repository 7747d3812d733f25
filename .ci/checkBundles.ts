import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const BUNDLE_DIRECTORIES = [
    "app/dist/_expo/static/js/android",
    "app/dist/_expo/static/js/ios",
    "server/dist",
    "console/dist",
];

function listProjectSources(directory: string): string[] {
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith(".map"))
        .flatMap(
            (fileName) =>
                (
                    JSON.parse(readFileSync(join(directory, fileName), "utf8")) as {
                        sources: string[];
                    }
                ).sources,
        )
        .filter((source) => !source.includes("node_modules/"));
}

for (const directory of BUNDLE_DIRECTORIES) {
    const sources = listProjectSources(directory);
    if (!sources.some((source) => source.includes("core/src/"))) {
        throw new Error(`${directory} has no source map that lists project files`);
    }

    const devSources = sources.filter((source) => /(^|\/)dev\/(app|server)\//.test(source));
    if (devSources.length > 0) throw new Error(`${directory} contains ${devSources.join(", ")}`);
    if (
        directory.startsWith("app/") &&
        sources.some((source) => source.endsWith("locales/report.ts"))
    ) {
        throw new Error(`${directory} contains the languages that only the PDF needs`);
    }
    console.log(`${directory}: ${sources.length} project files, none from dev/`);
}
