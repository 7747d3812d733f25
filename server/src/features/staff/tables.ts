import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const staffMembers = pgTable("staff_members", {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    name: text().notNull(),
    passwordHash: text().notNull(),
    encryptedTotpSecret: bytesColumn().notNull(),
    /** The time step of the last accepted code. A code is accepted once. */
    lastTotpCounter: integer(),
    createdAt: instantColumn().notNull(),
    disabledAt: instantColumn(),
});

const staffIdColumn = () =>
    uuid()
        .notNull()
        .references(() => staffMembers.id);

export const staffSessions = pgTable("staff_sessions", {
    tokenHash: text().primaryKey(),
    staffId: staffIdColumn(),
    expiresAt: instantColumn().notNull(),
});

export const staffAccessLog = pgTable(
    "staff_access_log",
    {
        staffId: staffIdColumn(),
        userId: userIdColumn(),
        action: text().$type<"view" | "reply" | "resolve_flag">().notNull(),
        accessedAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.accessedAt)],
);
