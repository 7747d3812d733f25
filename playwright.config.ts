import { defineConfig } from "@playwright/test";
import { appUrl } from "./e2e/support/addresses";
import { findChromium } from "./e2e/support/chromium";

export default defineConfig({
    testDir: "e2e",
    outputDir: "test-results/e2e",
    fullyParallel: true,
    workers: "75%",
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: [["list"], ["json", { outputFile: "test-results/e2e.json" }]],
    use: {
        baseURL: appUrl,
        viewport: { width: 390, height: 844 },
        locale: "en-IN",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: "node --import tsx e2e/support/serve.ts",
        url: appUrl,
        timeout: 900_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
});
