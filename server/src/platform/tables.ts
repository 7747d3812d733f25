import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";

export const quotaUses = pgTable(
    "quota_uses",
    { keyDigest: text().notNull(), usedAt: instantColumn().notNull() },
    (table) => [index().on(table.keyDigest, table.usedAt)],
);

export const idempotencyKeys = pgTable(
    "idempotency_keys",
    {
        userId: uuid().notNull(),
        key: text().notNull(),
        requestDigest: text().notNull(),
        resourceId: uuid().notNull(),
        createdAt: instantColumn().notNull(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const keyChecks = pgTable("key_checks", {
    keyId: integer().primaryKey(),
    digest: text().notNull(),
});
