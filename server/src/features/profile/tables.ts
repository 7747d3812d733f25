import type { InterfaceLanguage, Profile } from "@seedhi/core/api/profile";
import { date, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";

/** The profile columns are null until onboarding and again after the purge. */
export const users = pgTable("users", {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the number is detached or the account is purged. */
    phone: text().unique(),
    name: text(),
    nameOnPan: text(),
    dob: date(),
    encryptedPan: bytesColumn(),
    pincode: text(),
    lockedFields: text().array().$type<Profile["lockedFields"]>().notNull().default([]),
    language: text().$type<InterfaceLanguage>().notNull(),
    createdAt: instantColumn().notNull(),
    lastActiveAt: instantColumn().notNull(),
    deletionRequestedAt: instantColumn(),
});

export const userIdColumn = () =>
    uuid()
        .notNull()
        .references(() => users.id);
