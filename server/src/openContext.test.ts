import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, onTestFinished, test } from "vitest";
import { openContext } from "./openContext";

const { context, logLines } = await startTestServer();

test("a database error while pg-boss completes a cron tick is logged, not fatal", async () => {
    await context.db.execute(
        `create function reject_job_outcome() returns trigger language plpgsql
             as $$ begin raise 'simulated outage'; end $$;
         create trigger reject_job_outcome before update or delete on pgboss.job
             for each row when (old.state = 'active') execute function reject_job_outcome()`,
    );

    const worker = await openContext(
        { ...context.config, PROCESS_ROLE: "worker" },
        { log: context.log },
    );
    onTestFinished(worker.closeContext);

    await expect.poll(() => logLines.join(), { timeout: 15_000 }).toContain("simulated outage");
});
