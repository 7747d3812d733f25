import type { ConsentKind } from "@seedhi/core/api/consents";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const consents = pgTable(
    "consents",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        kind: text().$type<ConsentKind>().notNull(),
        wordingVersion: integer().notNull(),
        recipientName: text(),
        sharedFields: text().array().notNull().default([]),
        grantedAt: instantColumn().notNull(),
        expiresAt: instantColumn(),
        revokedAt: instantColumn(),
    },
    (table) => [index().on(table.userId, table.kind)],
);
