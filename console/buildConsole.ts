import { build } from "esbuild";

/** Writes the static files that the API serves at `/console` to `dist`. */
export async function buildConsole(): Promise<void> {
    await build({
        absWorkingDir: import.meta.dirname,
        entryPoints: ["src/index.html", "src/icon.svg", "src/main.tsx", "src/styles.css"],
        loader: { ".html": "copy", ".svg": "copy" },
        outdir: "dist",
        bundle: true,
        minify: true,
        sourcemap: "external",
        format: "esm",
        target: "es2022",
        jsx: "automatic",
    });
}
