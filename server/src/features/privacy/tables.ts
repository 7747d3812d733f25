import { date, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { users } from "../profile/tables";

/** The purge schedule of a locked account. The row is deleted with the `users` row. */
export const accountDeletions = pgTable(
    "account_deletions",
    {
        userId: uuid()
            .primaryKey()
            .references(() => users.id, { onDelete: "cascade" }),
        /** The start of every retention period. Null while the user has an open item. */
        settledOn: date(),
        nextPurgeAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.nextPurgeAt)],
);
