import type { SubscriptionPlan } from "@seedhi/core/api/subscription";
import { bigint, date, index, pgTable, text } from "drizzle-orm/pg-core";
import { instantColumn } from "../../platform/columns";
import { chargeIdColumn } from "../payments/tables";
import { userIdColumn } from "../profile/tables";

/** One row for each purchase. The newest row with a `periodEnd` is the current period. */
export const subscriptions = pgTable(
    "subscriptions",
    {
        id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
        userId: userIdColumn(),
        plan: text().$type<SubscriptionPlan>().notNull(),
        chargeId: chargeIdColumn(),
        /** Null until the charge is paid, and again after a refund. */
        periodEnd: date(),
        cancelledAt: instantColumn(),
    },
    (table) => [index().on(table.userId)],
);
