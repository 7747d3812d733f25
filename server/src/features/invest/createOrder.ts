import type { RequestOf } from "@seedhi/core/api/endpoint";
import type { createOrderEndpoint, Order } from "@seedhi/core/api/invest";
import { findOrderAmountError } from "@seedhi/core/rules/invest/orderAmount";
import type { Context } from "../../context";
import { getOnlyRow } from "../../platform/database";
import { createResourceOnce } from "../../platform/idempotency";
import { refreshCharge } from "../payments/reconciliation";
import { createCharge } from "../payments/service";
import { getActiveUserForUpdate, requireProfile } from "../profile/users";
import { requireInvestmentPlatform } from "./allotment";
import { getOrder } from "./holdings";
import { getOfferedInstrument } from "./instruments";
import { investmentOrders } from "./tables";

type OrderRequest = RequestOf<typeof createOrderEndpoint>["body"];

async function insertOrder(
    transaction: Context,
    userId: string,
    { instrumentId, revision, amount }: OrderRequest,
): Promise<string> {
    requireProfile(await getActiveUserForUpdate(transaction, userId));
    const instrument = await getOfferedInstrument(transaction, instrumentId, revision);
    const amountError = findOrderAmountError(instrument, amount);
    if (amountError) throw amountError;

    const chargeId = await createCharge(transaction, {
        userId,
        purpose: "investment",
        amount,
        description: instrument.issuer,
    });
    const rows = await transaction.db
        .insert(investmentOrders)
        .values({
            userId,
            chargeId,
            instrument,
            principal: amount,
            status: "awaiting_payment",
            createdAt: transaction.clock.now(),
        })
        .returning({ id: investmentOrders.id });
    return getOnlyRow(rows).id;
}

/** Commits the order, then asks the payment partner for its checkout address. */
export async function createOrder(
    context: Context,
    userId: string,
    idempotencyKey: string,
    body: OrderRequest,
): Promise<Order> {
    requireInvestmentPlatform(context);
    const orderId = await createResourceOnce(
        context,
        { userId, idempotencyKey, operation: "createOrder", body },
        (transaction) => insertOrder(transaction, userId, body),
    );
    const { charge } = await getOrder(context, userId, orderId);
    await refreshCharge(context, userId, charge.id);
    return getOrder(context, userId, orderId);
}
