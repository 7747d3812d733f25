import { existsSync, readFileSync } from "node:fs";

/** Vitest and Jest write the `num…` members. Playwright writes `stats`. */
interface TestReport {
    numPassedTests?: number;
    numFailedTests?: number;
    stats?: { expected: number; unexpected: number };
}

let passedCount = 0;
let failedCount = 0;

// A failing suite stops `npm test`, so a later suite may have no report.
const reportPaths = ["node", "app", "e2e"]
    .map((suite) => `test-results/${suite}.json`)
    .filter(existsSync);
for (const reportPath of reportPaths) {
    const report = JSON.parse(readFileSync(reportPath, "utf8")) as TestReport;
    passedCount += report.stats?.expected ?? report.numPassedTests ?? 0;
    failedCount += report.stats?.unexpected ?? report.numFailedTests ?? 0;
}
console.log(`${passedCount} passed, ${failedCount} failed`);
