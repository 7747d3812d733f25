import type { Bureau } from "@seedhi/core/api/creditReport";
import type { BureauScore, PullOutcome, ScoreFactors } from "@seedhi/core/api/score";
import {
    boolean,
    index,
    integer,
    json,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export type ScoreSummary = Pick<
    BureauScore,
    "snapshotId" | "score" | "fetchedAt" | "change" | "factors" | "history"
>;

export type CompletedOutcome = Exclude<PullOutcome, "not_requested" | "pending">;

/** `user` covers onboarding, a correction, a verification answer and a manual refresh. */
export type PullTrigger = "user" | "schedule";

const bureauColumn = () => text().$type<Bureau>().notNull();

export const scoreSnapshots = pgTable(
    "score_snapshots",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        bureau: bureauColumn(),
        /** Null for a file that is too new to score. */
        score: integer(),
        factors: jsonb().$type<ScoreFactors>().notNull(),
        encryptedReport: bytesColumn().notNull(),
        fetchedAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId, table.bureau, table.fetchedAt)],
);

/** The pull state of one user at one bureau. */
export const bureauStates = pgTable(
    "bureau_states",
    {
        userId: userIdColumn(),
        bureau: bureauColumn(),
        /** The outcome of the last completed pull. */
        outcome: text().$type<CompletedOutcome>(),
        isPending: boolean().notNull().default(false),
        /** A fencing token: a job or a bureau reply that carries another value is discarded. */
        requestId: uuid().notNull().defaultRandom(),
        /** Consecutive `unavailable` outcomes. */
        failureCount: integer().notNull().default(0),
        /** The end of the 30-day interval. */
        nextRefreshAt: instantColumn(),
        /** When the scheduler next queues a pull: a refresh, a retry or a lost job's replacement. */
        scheduledAt: instantColumn(),
        encryptedSession: bytesColumn(),
        /** Derived from `score_snapshots`, so that `GET /score` reads one row for each bureau. */
        summary: json().$type<ScoreSummary>(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.bureau] }),
        index().on(table.bureau, table.scheduledAt),
    ],
);

/** One row for each time that a user's details were sent to a bureau. */
export const bureauPulls = pgTable(
    "bureau_pulls",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        bureau: bureauColumn(),
        trigger: text().$type<PullTrigger>().notNull(),
        /** Null while the call is in flight, and when its reply was lost or discarded. */
        outcome: text().$type<CompletedOutcome>(),
        requestedAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId, table.requestedAt)],
);

/** The rate limiter's state, shared by every worker. */
export const bureauRateLimits = pgTable("bureau_rate_limits", {
    bureau: bureauColumn().primaryKey(),
    nextSlotAt: instantColumn().notNull(),
});
