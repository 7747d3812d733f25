import { parseArgs } from "node:util";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { checkForDuplicates, countRepeatedCalls, verifyOperations } from "./checks/records";
import { waitForRecovery } from "./checks/recovery";
import { checkRestore } from "./checks/restore";
import { checkShutdown } from "./checks/shutdown";
import { startEnvironment } from "./environment";
import { causeOutages } from "./outages";
import { createReport } from "./report";
import { OPERATIONS_PER_USER, runWorkload } from "./workload";

// Shorter than the lifetime of the access tokens with which the results are read.
const RUN_TIMEOUT_MS = 14 * MINUTE_MS;
const MAX_OPERATION_COUNT = 5000;

const report = createReport();

function readArguments(): { seed: string; operationCount: number } {
    const { values } = parseArgs({
        options: {
            seed: { type: "string", default: "1" },
            operations: { type: "string", default: "2000" },
        },
    });
    const operationCount = Number(values.operations);
    const isInRange = operationCount > 0 && operationCount <= MAX_OPERATION_COUNT;
    if (!isInRange || operationCount % OPERATIONS_PER_USER !== 0) {
        throw new Error(
            `--operations must be a positive multiple of ${OPERATIONS_PER_USER} up to ${MAX_OPERATION_COUNT}, got ${values.operations}`,
        );
    }
    return { seed: values.seed, operationCount };
}

async function runFaults(seed: string, operationCount: number): Promise<void> {
    const environment = await startEnvironment(seed, report);
    const { processes, settings } = environment;

    report.printProgress(`Running ${operationCount} operations with seed ${seed}`);
    const [operations, faultsEndedAt] = await Promise.all([
        runWorkload(environment, operationCount),
        causeOutages(environment).then(() => new Date()),
    ]);

    report.printProgress("Waiting for recovery");
    await waitForRecovery(environment, faultsEndedAt);
    for (const { partnerActivity } of operations) await partnerActivity;

    report.printProgress("Checking the results");
    await verifyOperations(environment, operations);
    await checkForDuplicates(environment, operations);
    await countRepeatedCalls(environment);
    report.addToFigure("Results: seconds to stop on SIGTERM", await checkShutdown(environment));

    report.printProgress("Checking the results in a restored dump");
    const restoredSettings = { ...settings, DATABASE_URL: await checkRestore(environment) };
    await Promise.all(processes.map(({ start }) => start(restoredSettings)));
    await verifyOperations(environment, operations);
    await checkShutdown(environment);
}

/** The `exit` listeners of the environment stop its processes and delete its cluster. */
function finishRun(): never {
    report.printProgress("Finished");
    report.printSummary();
    process.exit(report.hasViolations() ? 1 : 0);
}

function abortRun(reason: string): never {
    report.addViolation(`The run was aborted by ${reason}`);
    finishRun();
}

const { seed, operationCount } = readArguments();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => abortRun(signal));
setTimeout(() => abortRun(`its timeout of ${RUN_TIMEOUT_MS} ms`), RUN_TIMEOUT_MS);

await report.runChecked("The run failed", () => runFaults(seed, operationCount));
finishRun();
