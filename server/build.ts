import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ["src/main.ts", "src/admin.ts", "src/**/*.worker.ts"],
    entryNames: "[name]",
    outdir: "dist",
    bundle: true,
    sourcemap: true,
    platform: "node",
    target: "node20",
    format: "esm",
    // Workspace packages are TypeScript sources, so they are the only bundled dependencies.
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@seedhi/")),
    logLevel: "info",
});
