import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import {
    calendarDateSchema,
    defineTextField,
    idParamsSchema,
    moneySchema,
    positiveAmountField,
} from "./fields";
import { catalogueIdSchema } from "./lenders";
import { chargeSchema, definePageSchema, pageQuerySchema } from "./payments";

export const billsErrorStatuses = {
    bills_unavailable: 409,
    bill_quote_expired: 409,
    bill_already_paid: 409,
    bill_payment_pending: 409,
    bill_amount_out_of_range: 422,
    bill_fetch_limit_reached: 429,
} as const;

const MAX_BILLER_FIELD_COUNT = 5;

/** In display order. */
export const billCategorySchema = z.enum([
    "mobile_prepaid",
    "electricity",
    "credit_card",
    "dth",
    "mobile_postpaid",
    "broadband",
    "fastag",
    "lpg_cylinder",
    "water",
    "piped_gas",
    "landline",
    "cable_tv",
    "prepaid_meter",
    "loan_repayment",
    "life_insurance",
    "health_insurance",
    "motor_insurance",
    "recurring_deposit",
    "pension",
    "education",
    "rent",
    "housing_society",
    "municipal_tax",
    "municipal_services",
    "transit_card",
    "ev_charging",
    "traffic_challan",
    "fleet_card",
    "hospital",
    "subscription",
    "club",
    "donation",
]);
export type BillCategory = z.output<typeof billCategorySchema>;

export const billerFieldSchema = z.object({
    label: z.string(),
    /** Decides the keypad and how typed text is normalized. */
    type: z.enum(["digits", "mobile", "code", "text"]),
    /** A regular expression that the whole normalized value must match. */
    pattern: z.string().nullable(),
    hint: z.string().nullable(),
});
export type BillerField = z.output<typeof billerFieldSchema>;

const billerSummarySchema = z.object({
    id: catalogueIdSchema,
    category: billCategorySchema,
    name: z.string(),
    region: z.string().nullable(),
});
export type BillerSummary = z.output<typeof billerSummarySchema>;

export const billerSchema = billerSummarySchema.extend({
    fields: z.array(billerFieldSchema),
    fetchSupported: z.boolean(),
    /** What may be paid. `exact`, `at_least` and `at_most` are relative to the fetched bill. */
    amountRule: z.enum(["exact", "at_least", "at_most", "any", "plan"]),
    minAmount: moneySchema,
    maxAmount: moneySchema,
});
export type Biller = z.output<typeof billerSchema>;

export const billSchema = z.object({
    amount: moneySchema,
    billNumber: defineTextField(100).nullish(),
    customerName: defineTextField(200).nullish(),
    dueDate: calendarDateSchema.nullish(),
});

export const rechargePlanSchema = z.object({
    id: defineTextField(100),
    amount: moneySchema,
    description: defineTextField(500),
    validityDays: z.int().nullish(),
});
export type RechargePlan = z.output<typeof rechargePlanSchema>;

const billQuoteSchema = z.object({
    id: z.uuid(),
    accountRef: z.string(),
    bill: billSchema.nullable(),
    plans: z.array(rechargePlanSchema),
    /** Equal to `maxAmount` when the amount cannot be changed. */
    minAmount: moneySchema,
    maxAmount: moneySchema,
});
export type BillQuote = z.output<typeof billQuoteSchema>;

const fetchResultSchema = z.object({
    outcome: z.enum(["payable", "nothing_due", "not_found", "biller_unavailable"]),
    /** Null unless the outcome is `payable`. */
    quote: billQuoteSchema.nullable(),
});
export type BillFetchResult = z.output<typeof fetchResultSchema>;

const billPaymentSchema = z.object({
    id: z.uuid(),
    biller: billerSummarySchema,
    /** The first of `fieldValues`. */
    accountRef: z.string(),
    fieldValues: z.array(z.string()),
    /** What the biller receives: the charge's amount plus the value of `redeemedPoints`. */
    amount: moneySchema,
    platformFee: moneySchema,
    redeemedPoints: z.int(),
    /** Zero unless the status is `success`. */
    earnedPoints: z.int(),
    status: z.enum(["initiated", "pending", "success", "failed", "refunded"]),
    paymentRef: z.string(),
    billerRef: z.string().nullable(),
    charge: chargeSchema,
});
export type BillPayment = z.output<typeof billPaymentSchema>;

const billerListSchema = z.object({ billers: z.array(billerSummarySchema) });

export const listBillersEndpoint = defineEndpoint({
    method: "GET",
    path: "/billers",
    summary: "List the billers of a category by name",
    access: "public",
    query: z.object({ category: billCategorySchema }),
    response: billerListSchema,
});

export const searchBillersEndpoint = defineEndpoint({
    method: "GET",
    path: "/biller-search",
    summary: "List up to 30 billers of any category whose name, region or category has every word",
    access: "public",
    query: z.object({ text: defineTextField(100) }),
    response: billerListSchema,
});

export const getBillerEndpoint = defineEndpoint({
    method: "GET",
    path: "/billers/:id",
    summary: "Get a biller with its input fields",
    access: "public",
    params: z.object({ id: catalogueIdSchema }),
    response: billerSchema,
});

export const fetchBillEndpoint = defineEndpoint({
    method: "POST",
    path: "/bills/fetch",
    summary: "Fetch a bill or a plan list as a quote. `fieldValues` follows the biller's `fields`",
    access: "user",
    body: z.object({
        billerId: catalogueIdSchema,
        fieldValues: z.array(defineTextField(200)).max(MAX_BILLER_FIELD_COUNT),
    }),
    response: fetchResultSchema,
});

export const payBillEndpoint = defineEndpoint({
    method: "POST",
    path: "/payments",
    summary: "Start the payment of a quote. The user completes it at `charge.checkoutUrl`",
    access: "user",
    idempotent: true,
    body: z.object({
        quoteId: z.uuid(),
        /** Required when the quote lists plans. */
        planId: defineTextField(100).optional(),
        /** Must be within the quote's range. Defaults to the amount of the bill or the plan. */
        amount: positiveAmountField.optional(),
        points: z.int().min(0).optional(),
        /** The `paymentId` of a `bill_already_paid` or `bill_payment_pending` error, to pay anyway. */
        repeatsPaymentId: z.uuid().optional(),
    }),
    response: billPaymentSchema,
});
export type BillPaymentRequest = z.output<typeof payBillEndpoint.body>;

export const listPaymentsEndpoint = defineEndpoint({
    method: "GET",
    path: "/payments",
    summary: "List one page of bill payments, newest first",
    access: "user",
    query: pageQuerySchema,
    response: definePageSchema(billPaymentSchema),
});

export const getPaymentEndpoint = defineEndpoint({
    method: "GET",
    path: "/payments/:id",
    summary: "Get a bill payment's receipt",
    access: "user",
    params: idParamsSchema,
    response: billPaymentSchema,
});
