import PgBoss from "pg-boss";
import type { Config } from "./config";
import type { Context } from "./context";
import { features } from "./features";
import { createPartners } from "./partners";
import { createCipher } from "./platform/cipher";
import { systemClock } from "./platform/clock";
import { createDatabase, createPool } from "./platform/database";
import { createQueueConnection, logUnhandledQueueErrors } from "./platform/jobs";
import { verifyKeys } from "./platform/keyCheck";
import { createLogger } from "./platform/logger";
import { migrateDatabase } from "./platform/migrate";

/** Connects to PostgreSQL, applies pending migrations and builds the partner adapters. */
export async function openContext(
    config: Config,
    { clock = systemClock, log = createLogger(config.LOG_LEVEL) } = {},
): Promise<{ context: Context; closeContext: () => Promise<void> }> {
    const partners = createPartners(config);
    const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, log);
    const db = createDatabase(pool);
    const runsJobs = config.PROCESS_ROLE !== "api";
    const boss = new PgBoss({
        db: createQueueConnection(db),
        supervise: runsJobs,
        schedule: runsJobs,
        maintenanceIntervalSeconds: 15,
    });
    boss.on("error", (err) => log.warn({ err }, "Job queue error"));
    const removeRejectionListener = runsJobs ? logUnhandledQueueErrors(log) : undefined;

    await migrateDatabase(
        config.DATABASE_URL,
        boss,
        features.flatMap((feature) => feature.jobHandlers ?? []),
    );

    const cipher = createCipher(config.ENCRYPTION_KEYS, config.HASH_SECRET);
    const context = { config, db, boss, clock, cipher, partners, features, log };
    async function closeContext(): Promise<void> {
        await boss.stop({ graceful: false });
        await pool.end();
        removeRejectionListener?.();
    }

    await verifyKeys(context).catch(async (error: unknown) => {
        await closeContext();
        throw error;
    });
    return { context, closeContext };
}
