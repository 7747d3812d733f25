import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import {
    findFreePort,
    repositoryDirectory,
    waitForHttpServer,
} from "../../bench/support/processes";
import type { Report } from "../report";

// SQLSTATE classes that no outage explains: bad data, a constraint, a deadlock and invalid SQL.
const DEFECT_SQLSTATE_PATTERN = /"code":"(22|23|40|42)[0-9A-Z]{3}"/;

/** One stopped process of the production bundle. It keeps its port across restarts. */
export async function createServerProcess(name: string, role: "api" | "worker", report: Report) {
    const port = await findFreePort();
    // The metrics port is the only sign that a worker has started.
    const portSetting = role === "api" ? "PORT" : "METRICS_PORT";
    const reportedSqlStates = new Set<string>();
    let child: ChildProcess | undefined;
    process.on("exit", () => child?.kill("SIGKILL"));

    async function startProcess(settings: Record<string, string>): Promise<void> {
        const startedChild = spawn(process.execPath, ["server/dist/main.js"], {
            cwd: repositoryDirectory,
            env: { ...settings, PROCESS_ROLE: role, [portSetting]: String(port) },
            stdio: ["ignore", "pipe", "inherit"],
        });
        child = startedChild;
        startedChild.on("exit", (code, signal) => {
            child = undefined;
            if (!startedChild.killed)
                report.addViolation(`${name} exited unexpectedly with ${code ?? signal}`);
        });
        // A retry would otherwise hide such an error.
        createInterface(startedChild.stdout).on("line", (line) => {
            const sqlState = DEFECT_SQLSTATE_PATTERN.exec(line)?.[0];
            if (sqlState === undefined || reportedSqlStates.has(sqlState)) return;
            reportedSqlStates.add(sqlState);
            report.addViolation(`${name} logged ${line}`);
        });
        const earlyExit = once(startedChild, "exit").then(() => {
            throw new Error(`${name} exited during its start`);
        });
        await Promise.race([waitForHttpServer(`http://127.0.0.1:${port}`), earlyExit]);
    }

    /** Resolves to the exit code, or null if the signal was not handled or nothing was running. */
    async function stopProcess(
        signal: "SIGKILL" | "SIGTERM",
        timeoutMs = 10_000,
    ): Promise<number | null> {
        if (!child) return null;
        const exit = once(child, "exit") as Promise<[number | null]>;
        child.kill(signal);
        const killTimer = setTimeout(() => child?.kill("SIGKILL"), timeoutMs);
        const [exitCode] = await exit;
        clearTimeout(killTimer);
        return exitCode;
    }

    return { name, port, start: startProcess, stop: stopProcess };
}
