import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { charges } from "../payments/tables";
import { subscriptions } from "./tables";

/**
 * The charge of the user's latest purchase, and their current paid period. One statement reads
 * both, so that a paid charge never appears without its period.
 */
export async function loadPurchases({ db }: Context, userId: string) {
    const rows = await db
        .select({ purchase: subscriptions, charge: charges })
        .from(subscriptions)
        .innerJoin(charges, eq(charges.id, subscriptions.chargeId))
        .where(eq(subscriptions.userId, userId))
        .orderBy(desc(subscriptions.id));
    const [period] = rows.flatMap(({ purchase: { chargeId, periodEnd, cancelledAt }, charge }) =>
        periodEnd === null
            ? []
            : [
                  {
                      chargeId,
                      reference: charge.reference,
                      periodEnd,
                      isCancelled: cancelledAt !== null,
                  },
              ],
    );
    return { latestCharge: rows[0]?.charge, period };
}

export async function updatePurchase(
    { db }: Context,
    chargeId: string,
    changes: Pick<typeof subscriptions.$inferInsert, "periodEnd" | "cancelledAt">,
): Promise<void> {
    await db.update(subscriptions).set(changes).where(eq(subscriptions.chargeId, chargeId));
}
