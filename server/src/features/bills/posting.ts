import { calculateEarnedPoints, calculatePointsValue } from "@seedhi/core/rules/rewards";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Posting } from "../../partners/bills";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { handleEvent } from "../../platform/events";
import { enqueueJob } from "../../platform/jobs";
import { chargeFailed, chargePaid, chargeRefunded } from "../payments/events";
import { definePollQueue, handlePolling } from "../payments/polling";
import { requestRefund } from "../payments/service";
import { getUserForUpdate } from "../profile/users";
import { earnPoints, reversePoints } from "../rewards/service";
import { decryptPaymentDetails } from "./paymentDetails";
import { requireBillNetwork } from "./quotes";
import { billers, billPayments } from "./tables";

const postingQueue = definePollQueue("bills-post");

async function getPaymentRow({ db }: Context, paymentId: string) {
    const { payment, billerName } = getOnlyRow(
        await db
            .select({ payment: billPayments, billerName: billers.name })
            .from(billPayments)
            .innerJoin(billers, eq(billers.id, billPayments.billerId))
            .where(eq(billPayments.id, paymentId)),
    );
    return { ...payment, billerName };
}

function logRefundedPosting({ log }: Context, paymentId: string): void {
    log.error({ paymentId }, "Bill was posted although its charge is refunded");
}

async function queuePosting(transaction: Context, chargeId: string): Promise<void> {
    const [job] = await transaction.db
        .update(billPayments)
        .set({ nextPollAt: transaction.clock.now() })
        .where(eq(billPayments.chargeId, chargeId))
        .returning({ id: billPayments.id, userId: billPayments.userId });
    if (job) await enqueueJob(transaction, postingQueue, job);
}

async function closePayment(
    transaction: Context,
    chargeId: string,
    status: "failed" | "refunded",
): Promise<void> {
    const [payment] = await transaction.db
        .update(billPayments)
        .set({ status, earnedPoints: 0, nextPollAt: null })
        .where(eq(billPayments.chargeId, chargeId))
        .returning({ id: billPayments.id, billerRef: billPayments.billerRef });
    if (!payment) return;

    await reversePoints(transaction, payment.id);
    if (payment.billerRef !== null) logRefundedPosting(transaction, payment.id);
}

async function applyPosting(
    transaction: Context,
    paymentId: string,
    posting: Posting,
): Promise<void> {
    const { status, userId, chargeId, billerName, amount, redeemedPoints } = await getPaymentRow(
        transaction,
        paymentId,
    );
    if (status === "refunded" && posting.status === "posted") {
        logRefundedPosting(transaction, paymentId);
    }
    if (status !== "pending") return;

    if (posting.status === "rejected") {
        await closePayment(transaction, chargeId, "failed");
        await requestRefund(transaction, chargeId);
    } else if (posting.status === "posted") {
        const points = calculateEarnedPoints(amount - calculatePointsValue(redeemedPoints));
        await transaction.db
            .update(billPayments)
            .set({
                status: "success",
                billerRef: posting.reference,
                earnedPoints: points,
                nextPollAt: null,
            })
            .where(eq(billPayments.id, paymentId));
        await earnPoints(transaction, { userId, paymentId, billerName, points });
    }
}

/** The second leg. Only a rejection leads to a refund: after an error, the bill may be paid. */
async function postPayment(context: Context, paymentId: string): Promise<void> {
    const payment = await getPaymentRow(context, paymentId);
    if (payment.status !== "pending") return;

    const network = requireBillNetwork(context);
    const details = decryptPaymentDetails(context, payment);
    const posting = details
        ? await network.postPayment(paymentId, { ...details, amount: payment.amount })
        : await network.cancelPayment(paymentId);

    await runInTransaction(context, async (transaction) => {
        await getUserForUpdate(transaction, payment.userId);
        await applyPosting(transaction, paymentId, posting);
    });
}

export const postingJobHandlers = handlePolling(postingQueue, billPayments, postPayment);

export const chargeEventHandlers = [
    handleEvent(chargePaid, (transaction, { chargeId }) => queuePosting(transaction, chargeId)),
    handleEvent(chargeFailed, (transaction, { chargeId }) =>
        closePayment(transaction, chargeId, "failed"),
    ),
    handleEvent(chargeRefunded, (transaction, { chargeId }) =>
        closePayment(transaction, chargeId, "refunded"),
    ),
];
