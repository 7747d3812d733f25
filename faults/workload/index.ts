import { setTimeout as sleep } from "node:timers/promises";
import type { Environment } from "../environment";
import { acknowledgeSession, pullScore, refreshTokens, signInUser } from "./account";
import { applyWithDocuments, applyWithoutDocuments } from "./applications";
import type { Acknowledgement } from "./operation";
import { buyHealthReport, payBill, placeOrder } from "./payments";

const USER_ARRIVAL_INTERVAL_MS = 450;
const MAX_THINK_TIME_MS = 1000;
// Bounds the run: the last few users can otherwise retry against new faults for minutes.
const MAX_FAULT_TIME_AFTER_LAST_ARRIVAL_MS = 90_000;

const SHUFFLED_OPERATIONS = [
    { name: "token refresh", runOperation: refreshTokens },
    { name: "application", runOperation: applyWithoutDocuments },
    { name: "application", runOperation: applyWithDocuments },
    { name: "bill payment", runOperation: payBill },
    { name: "bill payment", runOperation: payBill },
    { name: "bill payment", runOperation: payBill },
    { name: "investment order", runOperation: placeOrder },
];

/** The shuffled operations follow a sign-in and a pull, and precede a Health Report purchase. */
export const OPERATIONS_PER_USER = SHUFFLED_OPERATIONS.length + 3;

export interface CompletedOperation extends Acknowledgement {
    description: string;
}

/** Runs every operation until it is acknowledged. The faults end once the last one has started. */
export async function runWorkload(
    environment: Environment,
    operationCount: number,
): Promise<CompletedOperation[]> {
    const { report, faultController } = environment;
    const completedOperations: CompletedOperation[] = [];
    let startedCount = 0;

    function recordStart(): void {
        if (!faultController.signal.aborted) report.addToFigure("Operations started during faults");
        if (++startedCount === operationCount) faultController.abort();
    }

    async function runUser(userIndex: number): Promise<void> {
        function recordOperation(name: string, acknowledgement: Acknowledgement): void {
            report.addToFigure(`Operations: ${name}`);
            const description = `${name} of user ${userIndex}`;
            completedOperations.push({ ...acknowledgement, description });
        }

        await sleep(userIndex * USER_ARRIVAL_INTERVAL_MS);
        recordStart();
        const user = await signInUser(environment, userIndex);
        recordOperation("sign-in", acknowledgeSession(user));

        for (const { name, runOperation } of [
            { name: "score pull", runOperation: pullScore },
            ...user.random.shuffleItems(SHUFFLED_OPERATIONS),
            { name: "Health Report purchase", runOperation: buyHealthReport },
        ]) {
            await user.random.sleepUpTo(MAX_THINK_TIME_MS);
            recordStart();
            await report.runChecked(`${name} of user ${userIndex}`, async () =>
                recordOperation(name, await runOperation(environment, user)),
            );
        }
    }

    const userCount = operationCount / OPERATIONS_PER_USER;
    setTimeout(
        () => faultController.abort(),
        userCount * USER_ARRIVAL_INTERVAL_MS + MAX_FAULT_TIME_AFTER_LAST_ARRIVAL_MS,
    );
    await Promise.all(
        Array.from({ length: userCount }, (_, userIndex) =>
            report.runChecked(`sign-in of user ${userIndex}`, () => runUser(userIndex)),
        ),
    );
    // A failed sign-in leaves its user's other operations unstarted.
    faultController.abort();
    return completedOperations;
}
