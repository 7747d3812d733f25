import { billSchema, rechargePlanSchema } from "@seedhi/core/api/bills";
import { defineTextField } from "@seedhi/core/api/fields";
import { formatDecimalRupees, type Paise } from "@seedhi/core/rules/money";
import * as z from "zod";
import { requiredSetting, secureUrlSetting } from "../../platform/settings";
import { createJsonClient } from "../jsonClient";

const notFoundSchema = z.object({ outcome: z.literal("not_found") });

const billReplySchema = z.discriminatedUnion("outcome", [
    z.object({ outcome: z.literal("bill"), bill: billSchema }),
    z.object({ outcome: z.literal("nothing_due") }),
    notFoundSchema,
]);

const plansReplySchema = z.discriminatedUnion("outcome", [
    z.object({ outcome: z.literal("plans"), plans: z.array(rechargePlanSchema) }),
    notFoundSchema,
]);

const postingSchema = z.discriminatedUnion("status", [
    z.object({ status: z.literal("posted"), reference: defineTextField(100) }),
    z.object({ status: z.enum(["pending", "rejected"]) }),
]);
export type Posting = z.output<typeof postingSchema>;

export interface BillerAccount {
    billerId: string;
    /** In the order of the biller's fields. */
    fields: { label: string; value: string }[];
}

interface PostingRequest extends BillerAccount {
    amount: Paise;
    billNumber: string | null;
    planId: string | null;
}

export interface BillNetwork {
    fetchBill(account: BillerAccount): Promise<z.output<typeof billReplySchema>>;
    fetchPlans(account: BillerAccount): Promise<z.output<typeof plansReplySchema>>;
    /** Idempotent on `paymentId`. A repeat resolves to the posting's current state. */
    postPayment(paymentId: string, request: PostingRequest): Promise<Posting>;
    /** Rejects `paymentId` unless the partner already has it, and resolves to its state. */
    cancelPayment(paymentId: string): Promise<Posting>;
}

export const billsSchema = z.object({
    BILLS_URL: secureUrlSetting,
    BILLS_API_KEY: requiredSetting,
});
export const billsSettings = billsSchema.partial().shape;

/** Adapter for the protocol in docs/payment-protocols.md. Null when it is not configured. */
export function createBillNetwork(config: Record<string, unknown>): BillNetwork | null {
    const settings = billsSchema.safeParse(config).data;
    if (!settings) return null;
    const sendRequest = createJsonClient("bills", settings.BILLS_URL, settings.BILLS_API_KEY);

    return {
        fetchBill: (account) => sendRequest("POST", "/bills", billReplySchema, account),
        fetchPlans: (account) => sendRequest("POST", "/plans", plansReplySchema, account),
        postPayment: (paymentId, request) =>
            sendRequest("PUT", `/postings/${paymentId}`, postingSchema, {
                ...request,
                amount: formatDecimalRupees(request.amount),
            }),
        cancelPayment: (paymentId) =>
            sendRequest("PUT", `/postings/${paymentId}/cancellation`, postingSchema, {}),
    };
}
