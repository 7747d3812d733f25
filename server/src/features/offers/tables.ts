import { date, numeric, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn, paiseColumn } from "../../platform/columns";
import { productIdColumn } from "../lenders/tables";
import { userIdColumn } from "../profile/tables";

export const incomeDeclarations = pgTable("income_declarations", {
    userId: userIdColumn().primaryKey(),
    encryptedDeclaration: bytesColumn().notNull(),
});

/** Offers that a lender sent. Pre-qualified offers are not stored: each request computes them. */
export const firmOffers = pgTable(
    "firm_offers",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        productId: productIdColumn(),
        amountMax: paiseColumn().notNull(),
        ratePct: numeric({ precision: 5, scale: 2, mode: "number" }),
        expiresOn: date().notNull(),
        offeredAt: instantColumn().notNull(),
    },
    (table) => [unique().on(table.userId, table.productId)],
);
