import { ApiError } from "@seedhi/core/api/errors";
import type { Order } from "@seedhi/core/api/invest";
import { addMilliseconds, DAY_MS, getIndianDate } from "@seedhi/core/rules/calendar";
import { calculateValuation } from "@seedhi/core/rules/invest/payouts";
import type { OpenItem } from "@seedhi/core/rules/retention";
import { and, desc, eq, gt, notInArray, or, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { describeCharge } from "../payments/service";
import { charges } from "../payments/tables";
import { investmentOrders } from "./tables";

const CLOSED_ORDER_VISIBILITY_MS = 30 * DAY_MS;

async function selectOrders(
    { db, clock }: Context,
    userId: string,
    condition: SQL | undefined,
): Promise<Order[]> {
    const today = getIndianDate(clock.now());
    const rows = await db
        .select({ row: investmentOrders, charge: charges })
        .from(investmentOrders)
        .innerJoin(charges, eq(charges.id, investmentOrders.chargeId))
        .where(and(eq(investmentOrders.userId, userId), condition))
        .orderBy(desc(investmentOrders.createdAt), investmentOrders.id);

    return rows.map(
        ({ row: { id, instrument, principal, status, startDate, partnerRef }, charge }) => {
            const order = { id, instrument, principal, charge: describeCharge(charge) };
            if (status !== "active" || startDate === null || partnerRef === null)
                return { ...order, status, holding: null };

            const valuation = calculateValuation({ instrument, principal, startDate }, today);
            return {
                ...order,
                status: valuation.nextPayout ? "active" : "matured",
                holding: { ...valuation, startDate, partnerRef },
            };
        },
    );
}

export async function getOrder(context: Context, userId: string, orderId: string): Promise<Order> {
    const [order] = await selectOrders(context, userId, eq(investmentOrders.id, orderId));
    if (!order) throw new ApiError("not_found");
    return order;
}

export async function listHoldings(context: Context, userId: string) {
    const isRecent = gt(
        charges.updatedAt,
        addMilliseconds(context.clock.now(), -CLOSED_ORDER_VISIBILITY_MS),
    );
    const orders = await selectOrders(
        context,
        userId,
        or(notInArray(charges.status, ["failed", "refunded"]), isRecent),
    );
    return {
        holdings: orders.filter(({ charge }) => charge.status === "paid"),
        otherOrders: orders.filter(({ charge }) => charge.status !== "paid"),
    };
}

export async function listLiveHoldings(context: Context, userId: string): Promise<OpenItem[]> {
    const { holdings } = await listHoldings(context, userId);
    return holdings
        .filter(({ status }) => status !== "matured")
        .map(({ instrument, holding, charge, principal }) => ({
            kind: "holding",
            title: instrument.issuer,
            reference: holding?.partnerRef ?? charge.reference,
            amount: principal,
        }));
}
