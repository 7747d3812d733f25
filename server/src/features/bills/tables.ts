import type { BillCategory, Biller, BillerField, BillPayment } from "@seedhi/core/api/bills";
import { isNotNull } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn, paiseColumn } from "../../platform/columns";
import { sequenceColumn } from "../../platform/pagination";
import { chargeIdColumn } from "../payments/tables";
import { userIdColumn } from "../profile/tables";

export const billers = pgTable(
    "billers",
    {
        id: text().primaryKey(),
        category: text().$type<BillCategory>().notNull(),
        name: text().notNull(),
        region: text(),
        fields: jsonb().$type<BillerField[]>().notNull(),
        fetchSupported: boolean().notNull(),
        amountRule: text().$type<Biller["amountRule"]>().notNull(),
        minAmount: paiseColumn().notNull(),
        maxAmount: paiseColumn().notNull(),
        isActive: boolean().notNull(),
    },
    (table) => [index().on(table.category, table.name)],
);
export type BillerRow = typeof billers.$inferSelect;

const billerIdColumn = () =>
    text()
        .notNull()
        .references(() => billers.id);

export const billQuotes = pgTable(
    "bill_quotes",
    {
        id: uuid().primaryKey(),
        userId: userIdColumn(),
        billerId: billerIdColumn(),
        encryptedDetails: bytesColumn().notNull(),
        expiresAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId)],
);

export const billPayments = pgTable(
    "bill_payments",
    {
        id: uuid().primaryKey(),
        sequence: sequenceColumn(),
        userId: userIdColumn(),
        billerId: billerIdColumn(),
        chargeId: chargeIdColumn(),
        /** The consumer number, bill number and plan. Null after the account's purge. */
        encryptedDetails: bytesColumn(),
        /** Equal for payments of the same bill. Null after the account's purge. */
        billDigest: text(),
        amount: paiseColumn().notNull(),
        redeemedPoints: integer().notNull(),
        earnedPoints: integer().notNull().default(0),
        status: text().$type<Exclude<BillPayment["status"], "initiated">>().notNull(),
        billerRef: text(),
        createdAt: instantColumn().notNull(),
        /** Set from the collection until the biller accepts or rejects the payment. */
        nextPollAt: instantColumn(),
    },
    (table) => [
        index().on(table.userId, table.sequence),
        index().on(table.billDigest),
        index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    ],
);
export type BillPaymentRow = typeof billPayments.$inferSelect;
