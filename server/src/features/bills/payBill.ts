import { randomUUID } from "node:crypto";
import type { BillPayment, BillPaymentRequest } from "@seedhi/core/api/bills";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import { findBillAmountError } from "@seedhi/core/rules/bills";
import { addMilliseconds, DAY_MS } from "@seedhi/core/rules/calendar";
import type { Paise } from "@seedhi/core/rules/money";
import { calculatePointsValue } from "@seedhi/core/rules/rewards";
import { and, desc, eq, gt, or } from "drizzle-orm";
import type { Context } from "../../context";
import { createResourceOnce } from "../../platform/idempotency";
import { refreshCharge } from "../payments/reconciliation";
import { createCharge } from "../payments/service";
import { getActiveUserForUpdate } from "../profile/users";
import { redeemPoints } from "../rewards/service";
import { getActiveBiller } from "./billers";
import { getPayment } from "./history";
import { encryptPaymentDetails, type PaymentDetails } from "./paymentDetails";
import { getUnexpiredQuote, requireBillNetwork, type QuoteDetails } from "./quotes";
import { billPayments } from "./tables";

// Billers can take this long to show a payment, which is when people pay a bill twice.
const REPEAT_WINDOW_MS = 3 * DAY_MS;

function resolveAmount(quote: QuoteDetails, request: BillPaymentRequest): Paise {
    const plan = quote.plans.find(({ id }) => id === request.planId);
    if (!plan && (quote.plans.length > 0 || request.planId !== undefined))
        throw createFieldError("planId", "invalid");

    const amount = request.amount ?? plan?.amount ?? quote.bill?.amount;
    if (amount === undefined) throw createFieldError("amount", "required");

    const range = plan ? { minAmount: plan.amount, maxAmount: plan.amount } : quote;
    const amountError = findBillAmountError(range, amount);
    if (amountError) throw amountError;
    return amount;
}

/** A bill is identified by its number. Without one, the same amount within three days counts. */
async function findEarlierPayment(
    { db, clock }: Context,
    billDigest: string,
    { billNumber }: PaymentDetails,
) {
    const isRecent = gt(billPayments.createdAt, addMilliseconds(clock.now(), -REPEAT_WINDOW_MS));
    const isPaid = and(
        eq(billPayments.status, "success"),
        billNumber === null ? isRecent : undefined,
    );
    const [payment] = await db
        .select()
        .from(billPayments)
        .where(
            and(
                eq(billPayments.billDigest, billDigest),
                or(eq(billPayments.status, "pending"), isPaid),
            ),
        )
        .orderBy(desc(billPayments.sequence))
        .limit(1);
    return payment;
}

async function insertPayment(
    transaction: Context,
    userId: string,
    request: BillPaymentRequest,
): Promise<string> {
    await getActiveUserForUpdate(transaction, userId);
    const quote = await getUnexpiredQuote(transaction, userId, request.quoteId);
    const { billerId, fields } = quote;
    const { name: billerName } = await getActiveBiller(transaction, billerId);
    const amount = resolveAmount(quote, request);
    const details = {
        billerId,
        fields,
        billNumber: quote.bill?.billNumber ?? null,
        planId: request.planId ?? null,
    };

    const billDigest = transaction.cipher.createDigest(
        JSON.stringify([
            userId,
            billerId,
            fields.map(({ value }) => value),
            details.billNumber ?? amount,
        ]),
    );
    const earlier = await findEarlierPayment(transaction, billDigest, details);
    if (earlier && earlier.id !== request.repeatsPaymentId) {
        throw new ApiError(
            earlier.status === "pending" ? "bill_payment_pending" : "bill_already_paid",
            {
                values: {
                    paymentId: earlier.id,
                    amount: earlier.amount,
                    createdAt: earlier.createdAt.toISOString(),
                },
            },
        );
    }

    const paymentId = randomUUID();
    const { points = 0 } = request;
    await redeemPoints(transaction, { userId, paymentId, billerName, points }, amount);
    const chargeId = await createCharge(transaction, {
        userId,
        purpose: "bill",
        amount: amount - calculatePointsValue(points),
        description: billerName,
    });
    await transaction.db.insert(billPayments).values({
        id: paymentId,
        userId,
        billerId,
        chargeId,
        encryptedDetails: encryptPaymentDetails(transaction, userId, details),
        billDigest,
        amount,
        redeemedPoints: points,
        status: "pending",
        createdAt: transaction.clock.now(),
    });
    return paymentId;
}

/** Commits the payment, then asks the payment partner for its checkout address. */
export async function payBill(
    context: Context,
    userId: string,
    idempotencyKey: string,
    body: BillPaymentRequest,
): Promise<BillPayment> {
    requireBillNetwork(context);
    const paymentId = await createResourceOnce(
        context,
        { userId, idempotencyKey, operation: "payBill", body },
        (transaction) => insertPayment(transaction, userId, body),
    );
    const { charge } = await getPayment(context, userId, paymentId);
    await refreshCharge(context, userId, charge.id);
    return getPayment(context, userId, paymentId);
}
