import { once } from "node:events";
import { expect } from "@playwright/test";
import { parseStaffCredentials } from "@seedhi/dev-server/staffLogins";
import { signInByOtp } from "@seedhi/dev-server/testing/apiClient";
import { signInToConsole } from "./consoleSession";
import { runNpmScript, startDeployment, urls } from "./production/deployment";
import {
    completeOnboarding,
    findButton,
    findField,
    findText,
    openAppAsGuest,
    openTab,
    signInOnScreen,
    test,
} from "./support/app";
import { checkScreen } from "./support/checkScreen";
import { generateIdentity } from "./support/identity";

const CATALOGUE_DIRECTORY = "e2e/production/catalogue";
// The default grace period of `docker stop`.
const STOP_TIMEOUT_MS = 10_000;

const { appUrl, apiUrl, standInUrl, metricsUrl } = urls;

// The tests share one deployment, so they run in order in one worker.
test.describe.configure({ mode: "serial" });
test.use({ baseURL: appUrl });

let deployment;

const fetchStatus = async (url) => (await fetch(url).catch(() => null))?.status;

async function loadCatalogue() {
    const { runAdminCommand, lenderSecrets } = deployment;
    await runAdminCommand("import-cards", CATALOGUE_DIRECTORY);
    const output = await runAdminCommand(
        "add-partner",
        "teesta",
        "--name=Teesta Bank",
        "--kind=bank",
        `--endpoint=${standInUrl}/lenders/teesta`,
        "--grievance-contact=grievance@teesta.example",
    );
    lenderSecrets.set("teesta", /whsec_\S+/.exec(output)[0]);
    await runAdminCommand("import-policies", `${CATALOGUE_DIRECTORY}/policies.csv`);
}

async function completeScoreJourney(page) {
    const identity = generateIdentity();
    await page.goto("/");
    await signInOnScreen(page, identity.phone, standInUrl);
    await completeOnboarding(page, identity.pan);
    await findButton(page, /^Your credit score CIBIL \d{3}/).waitFor();
    return identity;
}

test.beforeAll(async () => {
    await runNpmScript("build");
    deployment = await startDeployment();
    await expect.poll(() => fetchStatus(`${apiUrl}/health`), { timeout: 60_000 }).toBe(200);
    await loadCatalogue();
});

test.afterAll(() => deployment?.stopDeployment());

test("the built server is ready", async () => {
    expect(await fetchStatus(`${apiUrl}/ready`)).toBe(200);
});

test("a new user gets a score", async ({ page }) => {
    await completeScoreJourney(page);
    await openTab(page, "Score");
    await expect(findText(page, "Your history starts here")).toBeVisible();
});

test("an application for the imported card reaches its lender", async ({ page }) => {
    const { pan } = await completeScoreJourney(page);
    await findButton(page, /^Check my eligibility/).click();
    await findField(page, "Monthly income").fill("2 lakh");
    await findButton(page, "Save and check").click();
    await findButton(page, /Teesta River.*Pre-qualified/).click();
    await findButton(page, "Apply for this card").click();
    await findText(page, "Draft saved").waitFor();
    await page.getByRole("checkbox").click();
    await findButton(page, "Submit application").click();

    await expect(findText(page, "Received by the lender")).toBeVisible();
    expect([...deployment.lenderRecords.values()]).toMatchObject([
        { submission: { productId: "teesta-river", applicant: { pan } } },
    ]);
});

test("without a payment partner, Bill Pay and Invest say that they are unavailable", async ({
    page,
}) => {
    await openAppAsGuest(page);
    await openTab(page, "Money");
    await expect(findText(page, "Bill payments and recharges aren’t available")).toBeVisible();
    await expect(findText(page, "Bonds and fixed deposits aren’t available")).toBeVisible();
    await checkScreen(page, "money-unavailable");
});

test("without a payment partner, the Health Report cannot be bought", async ({ page }) => {
    await completeScoreJourney(page);
    await openTab(page, "Score");
    await findButton(page, /^Health Report/).click();
    await expect(findText(page, "Buying is unavailable")).toBeVisible();
    await checkScreen(page, "health-report-unavailable");
});

test("a login from add-staff opens the console", async ({ page }) => {
    const email = "first@seedhi.example";
    const output = await deployment.runAdminCommand("add-staff", email, "Leela Bhat");
    await signInToConsole(page, { email, ...parseStaffCredentials(output) }, apiUrl);
    await expect(page.getByText("Leela Bhat")).toBeVisible();
});

test("the metrics port reports requests, partner calls and job ages", async () => {
    await signInByOtp(urls, generateIdentity().phone);
    const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
    expect(metrics).toMatch(/^seedhi_http_request_duration_seconds_count\{.*\/auth\/otp\/verify/m);
    expect(metrics).toMatch(/^seedhi_partner_call_duration_seconds_count\{partner="sms"/m);
    expect(metrics).toMatch(/^seedhi_oldest_job_age_seconds\{queue=/m);
});

test("the public port serves no metrics", async () => {
    expect(await fetchStatus(`${apiUrl}/metrics`)).toBe(404);
});

test("a start without settings lists every missing one", async () => {
    const { code, stderr } = await runNpmScript("start").catch((error) => error);
    expect(code).toBe(1);
    expect(stderr).toMatch(/^Invalid settings.*\n( {2}.+\n)+$/);
    for (const name of ["DATABASE_URL", "ENCRYPTION_KEYS", "HASH_SECRET", "SMS_URL"])
        expect(stderr).toContain(`${name}: is required`);
});

test("SIGTERM stops the server with exit code 0", async () => {
    const { serverProcess } = deployment;
    serverProcess.kill("SIGTERM");
    const [exitCode] = await once(serverProcess, "exit", {
        signal: AbortSignal.timeout(STOP_TIMEOUT_MS),
    });
    expect(exitCode).toBe(0);
});
