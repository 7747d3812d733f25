import { randomUUID } from "node:crypto";
import type { Biller, BillFetchResult, BillQuote } from "@seedhi/core/api/bills";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import { findBillAmountError, getPayableRange, parseBillerField } from "@seedhi/core/rules/bills";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { MIN_CHARGE_AMOUNT } from "@seedhi/core/rules/rewards";
import { and, eq, gt, lte } from "drizzle-orm";
import type { Context } from "../../context";
import type { BillerAccount, BillNetwork } from "../../partners/bills";
import { PartnerError } from "../../platform/partnerHttp";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getActiveBiller } from "./billers";
import { billQuotes } from "./tables";

const QUOTE_LIFETIME_MS = 30 * MINUTE_MS;

// A fetch reveals a customer's name, so one user must not be able to enumerate numbers.
const FETCH_LIMIT: QuotaLimit = {
    maxUses: 100,
    windowMs: HOUR_MS,
    errorCode: "bill_fetch_limit_reached",
};

type QuoteTerms = Omit<BillQuote, "id" | "accountRef">;
type UnpayableOutcome = Exclude<BillFetchResult["outcome"], "payable">;
export type QuoteDetails = QuoteTerms & BillerAccount;

export function requireBillNetwork({ partners }: Context): BillNetwork {
    if (!partners.bills || !partners.payments) throw new ApiError("bills_unavailable");
    return partners.bills;
}

function parseAccount(biller: Biller, fieldValues: string[]): BillerAccount {
    const fields = biller.fields.map((field, index) => {
        const result = parseBillerField(field, fieldValues[index] ?? "");
        if (!result.ok) throw createFieldError(`fieldValues.${index}`, result.cause);
        return { label: field.label, value: result.value };
    });
    return { billerId: biller.id, fields };
}

async function fetchTerms(
    network: BillNetwork,
    biller: Biller,
    account: BillerAccount,
): Promise<QuoteTerms | UnpayableOutcome> {
    const range = { minAmount: biller.minAmount, maxAmount: biller.maxAmount };
    if (biller.amountRule === "plan") {
        const reply = await network.fetchPlans(account);
        if (reply.outcome !== "plans") return reply.outcome;
        const plans = reply.plans.filter(({ amount }) => !findBillAmountError(range, amount));
        return plans.length === 0 ? "biller_unavailable" : { bill: null, plans, ...range };
    }
    if (!biller.fetchSupported) return { bill: null, plans: [], ...range };

    const reply = await network.fetchBill(account);
    if (reply.outcome !== "bill") return reply.outcome;
    // An account in credit has a bill of zero or less.
    if (reply.bill.amount < MIN_CHARGE_AMOUNT) return "nothing_due";
    return { bill: reply.bill, plans: [], ...getPayableRange(biller, reply.bill.amount) };
}

export async function fetchQuote(
    context: Context,
    userId: string,
    { billerId, fieldValues }: { billerId: string; fieldValues: string[] },
): Promise<BillFetchResult> {
    const { db, cipher, clock, log } = context;
    const network = requireBillNetwork(context);
    const biller = await getActiveBiller(context, billerId);
    const account = parseAccount(biller, fieldValues);
    await consumeQuota(context, `bill-fetch:${userId}`, [FETCH_LIMIT]);

    const terms = await fetchTerms(network, biller, account).catch((err: unknown) => {
        if (!(err instanceof PartnerError)) throw err;
        log.warn({ err, billerId }, "Bill fetch failed");
        return "biller_unavailable" as const;
    });
    if (typeof terms === "string") return { outcome: terms, quote: null };

    const id = randomUUID();
    const details: QuoteDetails = { ...terms, ...account };
    await db.insert(billQuotes).values({
        id,
        userId,
        billerId,
        encryptedDetails: cipher.encrypt(JSON.stringify(details), `bill-quote:${id}`),
        expiresAt: addMilliseconds(clock.now(), QUOTE_LIFETIME_MS),
    });
    return {
        outcome: "payable",
        quote: { id, accountRef: account.fields[0]?.value ?? "", ...terms },
    };
}

export function decryptQuote(
    { cipher }: Context,
    row: typeof billQuotes.$inferSelect,
): QuoteDetails {
    return JSON.parse(
        cipher.decrypt(row.encryptedDetails, `bill-quote:${row.id}`).toString(),
    ) as QuoteDetails;
}

export async function getUnexpiredQuote(
    context: Context,
    userId: string,
    quoteId: string,
): Promise<QuoteDetails> {
    const [row] = await context.db
        .select()
        .from(billQuotes)
        .where(
            and(
                eq(billQuotes.id, quoteId),
                eq(billQuotes.userId, userId),
                gt(billQuotes.expiresAt, context.clock.now()),
            ),
        );
    if (!row) throw new ApiError("bill_quote_expired");
    return decryptQuote(context, row);
}

export async function deleteExpiredQuotes({ db, clock }: Context): Promise<void> {
    await db.delete(billQuotes).where(lte(billQuotes.expiresAt, clock.now()));
}
