import type { RewardEntry } from "@seedhi/core/api/rewards";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { sequenceColumn } from "../../platform/pagination";
import { userIdColumn } from "../profile/tables";

/** Append-only. */
export const rewardEntries = pgTable(
    "reward_entries",
    {
        id: uuid().primaryKey().defaultRandom(),
        sequence: sequenceColumn(),
        userId: userIdColumn(),
        paymentId: uuid().notNull(),
        billerName: text().notNull(),
        kind: text().$type<RewardEntry["kind"]>().notNull(),
        points: integer().notNull(),
        /** The running total, so that the balance is one row's read. */
        balanceAfter: integer().notNull(),
        createdAt: instantColumn().notNull(),
    },
    (table) => [
        index().on(table.userId, table.sequence),
        // A payment has at most one reward, one redemption and one reversal of each.
        uniqueIndex("reward_entries_once_per_payment").on(
            table.paymentId,
            table.kind,
            sql`(points > 0)`,
        ),
    ],
);
