import type { Bureau } from "@seedhi/core/api/creditReport";
import type { DisputeOutcome } from "@seedhi/core/api/disputes";
import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytesColumn, instantColumn } from "../../platform/columns";
import { userIdColumn } from "../profile/tables";

export const disputes = pgTable(
    "disputes",
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userIdColumn(),
        bureau: text().$type<Bureau>().notNull(),
        /** Refers to the bureau's latest report until the outcome is `corrected`. */
        encryptedClaim: bytesColumn().notNull(),
        filedOn: date(),
        /** Null while the dispute is open. */
        outcome: text().$type<DisputeOutcome>(),
        createdAt: instantColumn().notNull(),
    },
    (table) => [index().on(table.userId)],
);
