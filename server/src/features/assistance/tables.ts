import { sql } from "drizzle-orm";
import { bigserial, boolean, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { applicationIdColumn } from "../applications/tables";
import { userIdColumn } from "../profile/tables";
import { staffMembers } from "../staff/tables";

export const assistanceMessages = pgTable(
    "assistance_messages",
    {
        id: uuid().primaryKey(),
        sequence: bigserial({ mode: "number" }),
        applicationId: applicationIdColumn(),
        userId: userIdColumn(),
        /** The expert who replied. Null for the user's own message. */
        staffId: uuid().references(() => staffMembers.id),
        encryptedBody: bytesColumn().notNull(),
        isAwaitingReply: boolean().notNull(),
        sentAt: instantColumn().notNull(),
    },
    (table) => [
        index().on(table.applicationId, table.sequence),
        index().on(table.userId),
        index("assistance_messages_waiting_index")
            .on(table.sentAt)
            .where(sql`${table.isAwaitingReply}`),
    ],
);
