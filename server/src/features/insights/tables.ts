import type { SimulatedAction, SimulationEffect } from "@seedhi/core/api/simulations";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn, paiseColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";
import { scoreSnapshots } from "../score/tables";

const snapshotIdColumn = () =>
    uuid()
        .notNull()
        .references(() => scoreSnapshots.id, { onDelete: "cascade" });

/** Each distinct list of insights that a user was shown, as codes and values. */
export const insightRecords = pgTable(
    "insight_records",
    {
        snapshotId: snapshotIdColumn(),
        digest: text().notNull(),
        userId: userIdColumn(),
        encryptedInsights: bytesColumn().notNull(),
        createdAt: instantColumn().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.snapshotId, table.digest] }),
        index().on(table.userId),
    ],
);

export const simulations = pgTable(
    "simulations",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        snapshotId: snapshotIdColumn(),
        actions: jsonb().$type<SimulatedAction[]>().notNull(),
        effects: jsonb().$type<SimulationEffect[]>().notNull(),
        baseScore: integer().notNull(),
        projectedLow: integer().notNull(),
        projectedHigh: integer().notNull(),
        createdAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId, table.createdAt), index().on(table.snapshotId)],
);

/** The steps are not stored: they derive from the reports, so they follow each new one. */
export const paymentPlans = pgTable(
    "payment_plans",
    {
        userId: userIdColumn().primaryKey(),
        initialSnapshotId: snapshotIdColumn(),
        monthlyBudget: paiseColumn().notNull(),
        startedAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.initialSnapshotId)],
);
