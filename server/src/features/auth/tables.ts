import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const otpChallenges = pgTable("otp_challenges", {
    phoneDigest: text().primaryKey(),
    otpDigest: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instantColumn().notNull(),
});

/** One row for each signed-in device. */
export const sessions = pgTable(
    "sessions",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        deviceName: text(),
        accessTokenHash: text().notNull().unique("sessions_access_token_hash_unique"),
        isIdentityCheckPending: boolean().notNull(),
        createdAt: instantColumn().notNull(),
        /** When the current access token was issued. */
        refreshedAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.refreshedAt)],
);

/** Used tokens stay so that their reuse can be detected. */
export const refreshTokens = pgTable(
    "refresh_tokens",
    {
        tokenHash: text().primaryKey(),
        sessionId: uuid()
            .notNull()
            .references(() => sessions.id, { onDelete: "cascade" }),
        usedAt: instantColumn(),
    },
    (table) => [index().on(table.sessionId), index().on(table.usedAt)],
);
