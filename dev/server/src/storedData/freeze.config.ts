import { defineConfig } from "vitest/config";

// freeze.ts runs under Vitest because the test server and its drivers use Vitest's hooks.
export default defineConfig({
    test: {
        include: ["dev/server/src/storedData/freeze.ts"],
        globalSetup: "dev/server/src/testing/globalSetup.ts",
        testTimeout: 120_000,
    },
});
