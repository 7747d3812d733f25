import { randomUUID } from "node:crypto";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { defineQueue, enqueueJob, handleJobs } from "./jobs";
import { startWorker } from "./worker";

// Far below the 60 seconds after which an active job expires.
const POLL_OPTIONS = { timeout: 15_000 };

const { context } = await startTestServer();

afterEach(() => vi.restoreAllMocks());

async function startWorkerWithJob(handleJob) {
    const queue = defineQueue(randomUUID(), { retryDelay: 0, retryBackoff: false });
    await context.boss.createQueue(queue.name);
    await enqueueJob(context, queue, {});
    const features = [{ jobHandlers: [handleJobs(queue, handleJob)] }];
    const stopWorker = startWorker({ ...context, features });
    onTestFinished(stopWorker);

    const countUnfinishedJobs = () =>
        context.boss.getQueueSize(queue.name, { before: "completed" });
    return { stopWorker, countUnfinishedJobs };
}

test("a job that fails during a database outage is retried without waiting to expire", async () => {
    vi.spyOn(context.boss, "fail").mockRejectedValueOnce(new Error("outage"));
    const handleJob = vi.fn().mockRejectedValueOnce(new Error("outage"));

    const { countUnfinishedJobs } = await startWorkerWithJob(handleJob);

    await expect.poll(countUnfinishedJobs, POLL_OPTIONS).toBe(0);
    expect(handleJob).toHaveBeenCalledTimes(2);
});

test("a job that finishes during a database outage does not run again", async () => {
    vi.spyOn(context.boss, "complete").mockRejectedValueOnce(new Error("outage"));
    const handleJob = vi.fn();

    const { countUnfinishedJobs } = await startWorkerWithJob(handleJob);

    await expect.poll(countUnfinishedJobs, POLL_OPTIONS).toBe(0);
    expect(handleJob).toHaveBeenCalledOnce();
});

test("a stopping worker does not wait for the database to return", async () => {
    const completeJob = vi.spyOn(context.boss, "complete").mockRejectedValue(new Error("outage"));
    let finishJob;
    const { stopWorker } = await startWorkerWithJob(
        () => new Promise((resolve) => (finishJob = resolve)),
    );
    await expect.poll(() => finishJob, POLL_OPTIONS).toBeDefined();

    const shutdown = stopWorker();
    finishJob();
    await shutdown;

    expect(completeJob).toHaveBeenCalledOnce();
});
