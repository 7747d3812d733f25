import { runQuery } from "@seedhi/dev-server/postgres";
import { openRecords } from "@seedhi/dev-server/standIns/bureau/records";
import { openLenderRecords } from "@seedhi/dev-server/standIns/lender/records";
import { openChargeStore } from "@seedhi/dev-server/standIns/payments/charges";
import type { Environment } from "../environment";
import type { CompletedOperation } from "../workload";

const RECORD_TABLES = ["users", "applications", "charges", "bill_payments", "investment_orders"];
const VERIFICATION_BATCH_SIZE = 50;

async function listRowIds(databaseUrl: string, table: string): Promise<string[]> {
    const rows = await runQuery<{ id: string }>(databaseUrl, `select id from ${table}`);
    return rows.map(({ id }) => id);
}

/** Reads every acknowledged operation back through the API, with its user's own session. */
export async function verifyOperations(
    { report }: Environment,
    operations: CompletedOperation[],
): Promise<void> {
    for (let index = 0; index < operations.length; index += VERIFICATION_BATCH_SIZE) {
        const batch = operations.slice(index, index + VERIFICATION_BATCH_SIZE);
        await Promise.all(
            batch.map(({ description, verifyResult }) =>
                report.runChecked(description, verifyResult),
            ),
        );
    }
}

/** Clients retry until acknowledged, so a record whose id no client received is a duplicate. */
export async function checkForDuplicates(
    { databaseUrl, partners, report }: Environment,
    operations: CompletedOperation[],
): Promise<void> {
    const idsByLocation = new Map([
        ["the payment partner", [...openChargeStore(partners).keys()]],
        ["the bill partner", [...partners.openStore("postings").keys()]],
        ["the investment partner", [...partners.openStore("orders").keys()]],
        ["the lenders", [...openLenderRecords(partners).keys()]],
    ]);
    for (const table of RECORD_TABLES)
        idsByLocation.set(`table ${table}`, await listRowIds(databaseUrl, table));

    const acknowledgedIds = new Set(operations.flatMap(({ recordIds }) => recordIds));
    for (const [location, ids] of idsByLocation) {
        const duplicateCount = ids.filter((id) => !acknowledgedIds.has(id)).length;
        if (duplicateCount > 0)
            report.addViolation(`Unacknowledged records at ${location}: ${duplicateCount}`);
    }
}

/** A bureau takes no idempotency key, so a pull whose reply is lost must be repeated. */
export async function countRepeatedCalls({ databaseUrl, partners, report }: Environment) {
    const snapshotIds = await listRowIds(databaseUrl, "score_snapshots");
    report.addToFigure("Results: score snapshots", snapshotIds.length);
    for (const { pullCounts } of openRecords(partners).values()) {
        for (const pullCount of Object.values(pullCounts))
            report.addToFigure("Results: repeated bureau pulls", Math.max(0, pullCount - 1));
    }
    for (const { deliveryCount } of openLenderRecords(partners).values()) {
        const repeatCount = Math.max(0, deliveryCount - 1);
        report.addToFigure("Results: repeated lender deliveries with the same id", repeatCount);
    }
}
