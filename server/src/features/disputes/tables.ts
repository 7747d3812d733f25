import type { Bureau } from "@seedhi/core/api/creditReport";
import { date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { isNull } from "drizzle-orm";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const disputes = pgTable(
    "disputes",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        bureau: text().$type<Bureau>().notNull(),
        reason: text().notNull(),
        /** The key of the account or enquiry in the bureau's report. */
        entryKey: text().notNull(),
        /** A copy of the disputed entry, which a later report may no longer list. */
        encryptedClaim: bytesColumn().notNull(),
        filedOn: date(),
        createdAt: instantColumn().notNull(),
        resolvedAt: instantColumn(),
    },
    (table) => [
        uniqueIndex()
            .on(table.userId, table.bureau, table.reason, table.entryKey)
            .where(isNull(table.resolvedAt)),
        index().on(table.userId),
    ],
);
