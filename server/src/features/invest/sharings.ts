import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { investmentOrders } from "./tables";

/** Lists each order for which the investor's details went to the investment partner. */
export async function listInvestorSharings({ db }: Context, userId: string) {
    const orders = await db
        .select()
        .from(investmentOrders)
        .where(eq(investmentOrders.userId, userId));
    return orders.flatMap(({ instrument, sharedAt }) =>
        sharedAt ? [{ issuer: instrument.issuer, sharedAt }] : [],
    );
}
