import { sql } from "drizzle-orm";
import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Database } from "./database";

const registry = new Registry();

export const requestDuration = new Histogram({
    name: "seedhi_http_request_duration_seconds",
    help: "API request duration",
    labelNames: ["method", "route", "status"],
    registers: [registry],
});

export const partnerCallDuration = new Histogram({
    name: "seedhi_partner_call_duration_seconds",
    help: "Partner HTTP call duration. The status is `error` when no response arrived",
    labelNames: ["partner", "status"],
    registers: [registry],
});

const oldestJobAge = new Gauge({
    name: "seedhi_oldest_job_age_seconds",
    help: "Time for which the oldest due job of a queue has waited",
    labelNames: ["queue"],
    registers: [registry],
});

async function measureOldestJobs(db: Database): Promise<void> {
    const { rows } = await db.execute<{ name: string; age: number }>(sql`
        select queue.name, coalesce(extract(epoch from now() - min(job.start_after)), 0)::float8 as age
        from pgboss.queue
        left join pgboss.job on job.name = queue.name and job.state < 'active' and job.start_after < now()
        group by queue.name`);
    for (const { name, age } of rows) oldestJobAge.set({ queue: name }, age);
}

/** A separate server, so that metrics are never exposed on the public port. */
export function buildMetricsServer(db: Database): FastifyInstance {
    collectDefaultMetrics({ register: registry });
    return Fastify().get("/metrics", async (_request, reply) => {
        await measureOldestJobs(db);
        return reply.type(registry.contentType).send(await registry.metrics());
    });
}
