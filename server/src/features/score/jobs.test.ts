import { DAY_MS } from "@seedhi/core/rules/calendar";
import { buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, expect, test } from "vitest";
import { getPullQueue } from "./queues";
import { reserveSlot } from "./rateLimit";
import { storeReport } from "./storeReport";
import { bureauRateLimits } from "./tables";

// One CIBIL slot lasts 10 s, and one Experian slot 60 s.
const server = await startTestServer({
    CIBIL_PULLS_PER_MINUTE: "6",
    EXPERIAN_PULLS_PER_MINUTE: "1",
});
const { context } = server;
beforeEach(async () => {
    await context.db.delete(bureauRateLimits);
});

test("of 20 racing batch jobs, one gets the free slot", async () => {
    const waits = await Promise.all(
        Array.from({ length: 20 }, () => reserveSlot(context, "experian", "schedule")),
    );
    expect(waits.filter((waitMs) => waitMs !== undefined)).toEqual([0]);
});

test("a user's pull reserves the next slot ahead of the batch", async () => {
    await reserveSlot(context, "cibil", "schedule");
    expect(await reserveSlot(context, "cibil", "schedule")).toBeUndefined();
    expect(await reserveSlot(context, "cibil", "user")).toBeGreaterThan(0);
});

test("each bureau has its own rate", async () => {
    await reserveSlot(context, "experian", "schedule");
    expect(await reserveSlot(context, "cibil", "schedule")).toBe(0);
});

test("the batch queue holds at most three minutes of pulls", async () => {
    for (let index = 0; index < 5; index++) {
        const { userId } = await server.createUser();
        await storeReport(context, userId, buildReport({ bureau: "experian" }));
    }
    server.clock.advanceTime(30 * DAY_MS);
    await server.runScheduledJob("score-refresh");
    await server.runScheduledJob("score-refresh");
    expect(await context.boss.getQueueSize(getPullQueue("experian", "schedule").name)).toBe(3);
});
