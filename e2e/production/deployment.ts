import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { promisify } from "node:util";
import { createTemporaryDatabase, dropDatabase } from "@seedhi/dev-server/postgres";
import { buildStandIns, getStandInSettings } from "@seedhi/dev-server/standIns/index";
import { openLenderRecords, openLenderSecrets } from "@seedhi/dev-server/standIns/lender/records";
import { createMemoryStores } from "@seedhi/dev-server/standIns/stores";
import { systemClock } from "@seedhi/server/platform/clock";
import { standInPort as lastSharedPort } from "../support/addresses";
import { buildPreviewServer } from "../support/webPreview";

const HOST = "127.0.0.1";
const rootDirectory = join(import.meta.dirname, "../..");

const ports = {
    app: lastSharedPort + 1,
    api: lastSharedPort + 2,
    standIn: lastSharedPort + 3,
    metrics: lastSharedPort + 4,
};

export const urls = {
    appUrl: `http://${HOST}:${ports.app}`,
    apiUrl: `http://${HOST}:${ports.api}`,
    standInUrl: `http://${HOST}:${ports.standIn}`,
    metricsUrl: `http://${HOST}:${ports.metrics}`,
};

// Only these variables are inherited, so that no setting comes from the developer's shell.
const systemEnvironment = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => /^(PATH|HOME|USER|TMPDIR|PG\w+)$/.test(name)),
);

export async function runNpmScript(
    name: string,
    scriptArguments: string[] = [],
    settings: Record<string, string> = {},
): Promise<string> {
    const { stdout } = await promisify(execFile)(
        "npm",
        ["run", "-s", name, "--", ...scriptArguments],
        {
            cwd: rootDirectory,
            env: { ...systemEnvironment, ...settings },
        },
    );
    return stdout;
}

/** New secrets, the SMS gateway and both bureaus. There is no payment partner. */
function generateSettings(databaseUrl: string): Record<string, string> {
    const partnerSettings = Object.entries(getStandInSettings(urls.standInUrl)).filter(([name]) =>
        /^(SMS|CIBIL|EXPERIAN)_/.test(name),
    );
    return {
        NODE_ENV: "production",
        DATABASE_URL: databaseUrl,
        PORT: String(ports.api),
        PUBLIC_URL: urls.apiUrl,
        METRICS_PORT: String(ports.metrics),
        ENCRYPTION_KEYS: `1:${randomBytes(32).toString("base64")}`,
        HASH_SECRET: randomBytes(32).toString("base64"),
        GRIEVANCE_OFFICER_NAME: "Meera Nair",
        GRIEVANCE_EMAIL: "grievance@seedhi.example",
        GRIEVANCE_PHONE: "1800 000 0000",
        TERMS_URL: "https://seedhi.example/terms",
        PRIVACY_POLICY_URL: "https://seedhi.example/privacy",
        ...Object.fromEntries(partnerSettings),
    };
}

/** Starts the built server on an empty database, with its own stand-ins and app preview. */
export async function startDeployment() {
    const environment = {
        ...urls,
        clock: systemClock,
        openStore: createMemoryStores(),
        printLine: () => undefined,
    };
    const standIns = buildStandIns(environment);
    await standIns.listen({ host: HOST, port: ports.standIn });
    const preview = buildPreviewServer(urls.apiUrl);
    await preview.listen({ host: HOST, port: ports.app });

    const databaseUrl = await createTemporaryDatabase();
    const settings = generateSettings(databaseUrl);
    const serverProcess = spawn(process.execPath, ["server/dist/main.js"], {
        cwd: rootDirectory,
        env: { ...systemEnvironment, ...settings },
        stdio: ["ignore", "ignore", "inherit"],
    });

    return {
        serverProcess,
        lenderRecords: openLenderRecords(environment),
        lenderSecrets: openLenderSecrets(environment),
        runAdminCommand: (...commandArguments: string[]) =>
            runNpmScript("admin", commandArguments, settings),
        stopDeployment: async () => {
            serverProcess.kill("SIGKILL");
            await Promise.all([standIns.close(), preview.close()]);
            await dropDatabase(databaseUrl);
        },
    };
}
