import type PgBoss from "pg-boss";
import type { Context } from "../context";
import type { Database } from "./database";
import type { Logger } from "./logger";

type QueueOptions = PgBoss.RetryOptions & PgBoss.ExpirationOptions;

/** A payload holds ids only, with `userId` when it concerns a user so that a purge can find it. */
export interface Queue<Payload extends object> {
    name: string;
    options: QueueOptions;
    /** Never set. It carries the payload type. */
    payloadType?: Payload;
}

export interface JobHandler {
    queue: Queue<object>;
    /** Jobs that one worker process runs at a time. */
    concurrency: number;
    cron?: string;
    /** Must be idempotent: a job runs again after an exception or a crash. */
    handle(context: Context, payload: object): Promise<void>;
}

// Exponential back-off from 2 s: the last retry happens about two days after the first attempt.
const DEFAULT_OPTIONS: QueueOptions = {
    retryLimit: 16,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 60,
};

export function defineQueue<Payload extends object>(
    name: string,
    options?: QueueOptions,
): Queue<Payload> {
    return { name, options: { ...DEFAULT_OPTIONS, ...options } };
}

export function handleJobs<Payload extends object>(
    queue: Queue<Payload>,
    handle: (context: Context, payload: Payload) => Promise<void>,
    concurrency = 8,
): JobHandler {
    return { queue, concurrency, handle };
}

/** `cron` is in Indian time. A missed tick is not replayed, so `handle` processes all that is due. */
export function scheduleJob(
    name: string,
    cron: string,
    handle: (context: Context) => Promise<void>,
): JobHandler {
    return {
        queue: defineQueue(name, { retryLimit: 0, expireInSeconds: 600 }),
        concurrency: 1,
        cron,
        handle,
    };
}

class QueueQueryError extends Error {
    override name = "QueueQueryError";
}

export function createQueueConnection(db: Database): PgBoss.Db {
    return {
        executeSql: (text, values) =>
            db.$client.query(text, values).catch((cause: Error) => {
                throw new QueueQueryError(cause.message, { cause });
            }),
    };
}

/**
 * pg-boss's cron worker does not await the query that completes a tick, so a database error there
 * would terminate the process. Any other rejection still does. Returns the listener's remover.
 */
export function logUnhandledQueueErrors(log: Logger): () => void {
    function handleRejection(err: unknown): void {
        if (!(err instanceof QueueQueryError)) throw err;
        log.warn({ err }, "Job queue error");
    }
    process.on("unhandledRejection", handleRejection);
    return () => process.off("unhandledRejection", handleRejection);
}

/** Inside `runInTransaction`, the job commits or rolls back with the transaction. */
export async function enqueueJob<Payload extends object>(
    { boss, db }: Context,
    queue: Queue<Payload>,
    payload: NoInfer<Payload>,
    { delaySeconds = 0, priority = 0 } = {},
): Promise<void> {
    const jobId = await boss.send(queue.name, payload, {
        ...queue.options,
        startAfter: delaySeconds,
        priority,
        db: createQueueConnection(db),
    });
    if (jobId === null) throw new Error(`Queue ${queue.name} has no registered job handler`);
}
