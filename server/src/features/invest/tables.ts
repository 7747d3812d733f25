import type { Instrument, Order } from "@seedhi/core/api/invest";
import { isNotNull } from "drizzle-orm";
import {
    boolean,
    date,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from "drizzle-orm/pg-core";
import { instantColumn, paiseColumn } from "../../platform/columns";
import { chargeIdColumn } from "../payments/tables";
import { userIdColumn } from "../profile/tables";
import { staffMembers } from "../staff/tables";

export type InstrumentTerms = Omit<Instrument, "id" | "revision">;

export const instruments = pgTable("instruments", {
    id: text().primaryKey(),
    revision: integer().notNull(),
    terms: jsonb().$type<InstrumentTerms>().notNull(),
    isActive: boolean().notNull(),
});

export const instrumentApprovals = pgTable(
    "instrument_approvals",
    {
        instrumentId: text()
            .notNull()
            .references(() => instruments.id),
        revision: integer().notNull(),
        staffId: uuid()
            .notNull()
            .references(() => staffMembers.id),
        approvedAt: instantColumn().notNull(),
    },
    (table) => [primaryKey({ columns: [table.instrumentId, table.revision] })],
);

export const investmentOrders = pgTable(
    "investment_orders",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        chargeId: chargeIdColumn(),
        /** A copy, so that a later import does not change what the user bought. */
        instrument: jsonb().$type<Instrument>().notNull(),
        principal: paiseColumn().notNull(),
        /** `matured` is derived from the date. */
        status: text().$type<Exclude<Order["status"], "matured">>().notNull(),
        startDate: date(),
        partnerRef: text(),
        /** When the investor's details were first sent to the partner. */
        sharedAt: instantColumn(),
        createdAt: instantColumn().notNull(),
        /** Set while the status is `pending`. */
        nextPollAt: instantColumn(),
    },
    (table) => [
        index().on(table.userId),
        index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    ],
);
export type OrderRow = typeof investmentOrders.$inferSelect;
