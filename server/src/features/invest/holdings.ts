import { ApiError } from "@seedhi/core/api/errors";
import type { Order } from "@seedhi/core/api/invest";
import { addMilliseconds, DAY_MS, getIndianDate } from "@seedhi/core/rules/calendar";
import { calculateValuation } from "@seedhi/core/rules/invest/payouts";
import type { OpenItem } from "@seedhi/core/rules/retention";
import { and, desc, eq, gt, notInArray, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { describeCharge } from "../payments/service";
import { charges, type ChargeRow } from "../payments/tables";
import { investmentOrders } from "./tables";

const CLOSED_ORDER_VISIBILITY_MS = 30 * DAY_MS;

function selectOrders(db: Database, condition: SQL | undefined) {
    return db
        .select({ row: investmentOrders, charge: charges })
        .from(investmentOrders)
        .innerJoin(charges, eq(charges.id, investmentOrders.chargeId))
        .where(and(eq(investmentOrders.userId, sql.placeholder("userId")), condition))
        .orderBy(desc(investmentOrders.createdAt), investmentOrders.id);
}

const getOrderQuery = definePreparedQuery("order_by_id", (db) =>
    selectOrders(db, eq(investmentOrders.id, sql.placeholder("orderId"))),
);
const getVisibleOrdersQuery = definePreparedQuery("visible_orders", (db) =>
    selectOrders(
        db,
        or(
            notInArray(charges.status, ["failed", "refunded"]),
            gt(charges.updatedAt, sql.placeholder("cutoff")),
        ),
    ),
);

function describeOrder(
    { clock }: Context,
    { row, charge }: { row: typeof investmentOrders.$inferSelect; charge: ChargeRow },
): Order {
    const { id, instrument, principal, status, startDate, partnerRef } = row;
    const order = { id, instrument, principal, charge: describeCharge(charge) };
    if (status !== "active" || startDate === null || partnerRef === null)
        return { ...order, status, holding: null };

    const today = getIndianDate(clock.now());
    const valuation = calculateValuation({ instrument, principal, startDate }, today);
    return {
        ...order,
        status: valuation.nextPayout ? "active" : "matured",
        holding: { ...valuation, startDate, partnerRef },
    };
}

export async function getOrder(context: Context, userId: string, orderId: string): Promise<Order> {
    const [row] = await getOrderQuery(context.db).execute({ userId, orderId });
    if (!row) throw new ApiError("not_found");
    return describeOrder(context, row);
}

export async function listHoldings(context: Context, userId: string) {
    const cutoff = addMilliseconds(context.clock.now(), -CLOSED_ORDER_VISIBILITY_MS);
    const rows = await getVisibleOrdersQuery(context.db).execute({ userId, cutoff });
    const orders = rows.map((row) => describeOrder(context, row));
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
