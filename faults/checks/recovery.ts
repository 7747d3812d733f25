import { setTimeout as sleep } from "node:timers/promises";
import { runQuery } from "@seedhi/dev-server/postgres";
import type { Environment } from "../environment";

const RECOVERY_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 1000;

// An interrupted scheduled job is not retried, because its next tick does the same work.
const UNFINISHED_WORK_QUERY = `
    select kind, count(*)::int as "rowCount" from (
        select 'charges' as kind from charges
            where status in ('initiated', 'pending', 'refund_pending')
        union all select 'bill payments' from bill_payments where status = 'pending'
        union all select 'orders' from investment_orders
            where status in ('awaiting_payment', 'pending')
        union all select 'lender messages' from applications where pending_message is not null
        union all select 'pulls' from bureau_states where is_pending or outcome = 'unavailable'
        union all select name || ' jobs' from pgboss.job
            where state < 'completed' and not starts_with(name, '__pgboss__')
            and name not in (select name from pgboss.schedule)
        union all select name || ' ticks' from pgboss.schedule
            where cron = '* * * * *' and not exists (
                select from pgboss.job
                where job.name = schedule.name and state = 'completed' and completed_on > $1)
    ) as unfinished group by kind`;

/** Only reads. It waits until no work is left and each every-minute schedule has run again. */
export async function waitForRecovery(
    { databaseUrl, report }: Environment,
    faultsEndedAt: Date,
): Promise<void> {
    const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
    const listUnfinishedWork = () =>
        runQuery<{ kind: string; rowCount: number }>(databaseUrl, UNFINISHED_WORK_QUERY, [
            faultsEndedAt,
        ]);

    let unfinishedWork = await listUnfinishedWork();
    while (unfinishedWork.length > 0 && Date.now() < deadline) {
        await sleep(POLL_INTERVAL_MS);
        unfinishedWork = await listUnfinishedWork();
    }

    report.addToFigure(
        "Results: seconds to recover",
        (Date.now() - faultsEndedAt.getTime()) / 1000,
    );
    for (const { kind, rowCount } of unfinishedWork)
        report.addViolation(`Stuck ${kind}: ${rowCount}`);
}
