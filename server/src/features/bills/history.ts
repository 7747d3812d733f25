import type { BillerSummary, BillPayment } from "@seedhi/core/api/bills";
import { ApiError } from "@seedhi/core/api/errors";
import type { OpenItem } from "@seedhi/core/rules/retention";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { buildPage, matchPage, PAGE_QUERY_LIMIT } from "../../platform/pagination";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { describeCharge, describeOpenCharge } from "../payments/service";
import { charges, type ChargeRow } from "../payments/tables";
import { billerSummaryColumns } from "./billers";
import { decryptPaymentDetails } from "./paymentDetails";
import { billers, billPayments, type BillPaymentRow } from "./tables";

function selectPayments({ db }: Pick<Context, "db">) {
    return db
        .select({ payment: billPayments, charge: charges, biller: billerSummaryColumns })
        .from(billPayments)
        .innerJoin(charges, eq(charges.id, billPayments.chargeId))
        .innerJoin(billers, eq(billers.id, billPayments.billerId));
}

function describePayment(
    context: Context,
    {
        payment,
        charge,
        biller,
    }: { payment: BillPaymentRow; charge: ChargeRow; biller: BillerSummary },
): BillPayment {
    const fieldValues =
        decryptPaymentDetails(context, payment)?.fields.map(({ value }) => value) ?? [];
    return {
        id: payment.id,
        biller,
        accountRef: fieldValues[0] ?? "",
        fieldValues,
        amount: payment.amount,
        platformFee: 0,
        redeemedPoints: payment.redeemedPoints,
        earnedPoints: payment.earnedPoints,
        status: charge.status === "initiated" ? "initiated" : payment.status,
        paymentRef: charge.reference,
        billerRef: payment.billerRef,
        charge: describeCharge(charge),
    };
}

export async function getPayment(
    context: Context,
    userId: string,
    paymentId: string,
): Promise<BillPayment> {
    const [row] = await selectPayments(context).where(
        and(eq(billPayments.id, paymentId), eq(billPayments.userId, userId)),
    );
    if (!row) throw new ApiError("not_found");
    return describePayment(context, row);
}

function selectPage(context: Pick<Context, "db">, condition: SQL) {
    return selectPayments(context)
        .where(condition)
        .orderBy(desc(billPayments.sequence))
        .limit(PAGE_QUERY_LIMIT);
}

const getFirstPageQuery = definePreparedQuery("latest_bill_payments", (db) =>
    selectPage({ db }, eq(billPayments.userId, sql.placeholder("userId"))),
);

export async function listPayments(context: Context, userId: string, cursor?: string) {
    const rows =
        cursor === undefined
            ? await getFirstPageQuery(context.db).execute({ userId })
            : await selectPage(context, matchPage(billPayments, userId, cursor));
    return buildPage(rows.map((row) => describePayment(context, row)));
}

/** Collected payments that no biller has yet. The payments feature lists the uncollected ones. */
export async function listUnpostedPayments(context: Context, userId: string): Promise<OpenItem[]> {
    const rows = await selectPayments(context).where(
        and(
            eq(billPayments.userId, userId),
            eq(billPayments.status, "pending"),
            eq(charges.status, "paid"),
        ),
    );
    return rows.map(({ charge }) => describeOpenCharge(charge));
}
