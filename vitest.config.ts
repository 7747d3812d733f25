import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        reporters: ["default", ["json", { outputFile: "test-results/node.json" }]],
        projects: [
            { test: { name: "core", include: ["core/**/*.test.ts"], testTimeout: 30_000 } },
            {
                test: {
                    name: "server",
                    include: ["{server,dev/server}/src/**/*.test.ts"],
                    globalSetup: "dev/server/src/testing/globalSetup.ts",
                    testTimeout: 60_000,
                    hookTimeout: 60_000,
                    // Each file has its own database and server, so files can share loaded modules.
                    isolate: false,
                },
            },
        ],
    },
});
