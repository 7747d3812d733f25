import type { Charge, ChargeStatus } from "@seedhi/core/api/payments";
import { isNotNull } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn, paiseColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const charges = pgTable(
    "charges",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        purpose: text().$type<"health_report" | "bill" | "investment">().notNull(),
        /** Shown on the payment page. It holds no personal data. */
        description: text().notNull(),
        reference: text().notNull().unique(),
        amount: paiseColumn().notNull(),
        status: text().$type<ChargeStatus>().notNull(),
        failureReason: text().$type<Charge["failureReason"]>(),
        checkoutUrl: text(),
        createdAt: instantColumn().notNull(),
        updatedAt: instantColumn().notNull(),
        nextPollAt: instantColumn(),
    },
    (table) => [
        index().on(table.userId),
        index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    ],
);
export type ChargeRow = typeof charges.$inferSelect;

export const chargeIdColumn = () =>
    uuid()
        .notNull()
        .unique()
        .references(() => charges.id);
