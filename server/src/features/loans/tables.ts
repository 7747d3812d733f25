import type { LoanTerms } from "@seedhi/core/api/loans";
import { jsonb, pgTable } from "drizzle-orm/pg-core";
import { productIdColumn } from "../lenders/tables";

export const rateCards = pgTable("rate_cards", {
    productId: productIdColumn().primaryKey(),
    terms: jsonb().$type<LoanTerms>().notNull(),
});
