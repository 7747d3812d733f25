import type { AlertContent } from "@seedhi/core/api/alerts";
import { bigint, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const alerts = pgTable(
    "alerts",
    {
        id: uuid().primaryKey().defaultRandom(),
        /** Orders the alerts that one transaction creates at the same instant. */
        sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
        userId: userIdColumn(),
        kind: text().$type<AlertContent["kind"]>().notNull(),
        /** Encrypted because the values quote the credit report. */
        encryptedValues: bytesColumn().notNull(),
        subjectId: text(),
        dedupeKey: text().notNull(),
        /** The inbox shows the alert from this instant. */
        dueAt: instantColumn().notNull(),
        readAt: instantColumn(),
    },
    (table) => [unique().on(table.userId, table.kind, table.dedupeKey), index().on(table.dueAt)],
);
