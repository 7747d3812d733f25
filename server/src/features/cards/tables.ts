import type { Card } from "@seedhi/core/api/cards";
import type { CardTerms } from "@seedhi/core/api/cardTerms";
import type { CalendarDate } from "@seedhi/core/rules/calendar";
import type { Criteria } from "@seedhi/core/rules/eligibility/criteria";
import { integer, jsonb, pgTable } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { productIdColumn } from "../lenders/tables";

export interface CardRecord extends Card {
    /** Announced changes, earliest first. Each replaces `terms` from its date. */
    scheduledTerms: { startsOn: CalendarDate; terms: CardTerms }[];
    /** Indicative: no lender confirmed these. */
    criteria: Partial<Criteria>;
}

export const cards = pgTable("cards", {
    productId: productIdColumn().primaryKey(),
    record: jsonb().$type<CardRecord>().notNull(),
});

/** Every write to `cards` adds a row here, which invalidates the cache of every API process. */
export const cardCatalogueRevisions = pgTable("card_catalogue_revisions", {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    savedAt: instantColumn().notNull(),
});
