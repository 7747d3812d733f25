import * as z from "zod";
import { listExceededLimits, LOAN_LIMITS } from "../rules/loans/limits";
import {
    eligibilityInputsSchema,
    missingInputSchema,
    ruleResultSchema,
    standingSchema,
} from "./eligibility";
import { defineEndpoint } from "./endpoint";
import { moneySchema, positiveAmountField } from "./fields";
import { lenderKindSchema, loanCategorySchema, productParamsSchema } from "./lenders";

export const loansErrorStatuses = {
    loan_amount_out_of_range: 422,
    loan_tenure_out_of_range: 422,
} as const;

/** The kind of loan that a balance transfer takes over. */
export const transferCategorySchema = z.enum(["personal", "home"], "required");

const loanTermsSchema = z.object({
    minAmount: moneySchema,
    maxAmount: moneySchema,
    minTenureMonths: z.int(),
    maxTenureMonths: z.int(),
    minRatePct: z.number(),
    maxRatePct: z.number(),
    /** The processing fee before GST: a share of the amount, from `minFee` to `maxFee`. */
    feePct: z.number(),
    minFee: moneySchema,
    maxFee: moneySchema.nullable(),
    hasInstantDisbursal: z.boolean(),
    /** Set for a balance transfer only. */
    transferCategory: transferCategorySchema.nullable(),
});
export type LoanTerms = z.output<typeof loanTermsSchema>;

const loanProductSchema = z.object({
    id: z.string(),
    name: z.string(),
    category: loanCategorySchema,
    lender: z.object({
        name: z.string(),
        kind: lenderKindSchema,
        grievanceContact: z.string().nullable(),
    }),
    /** True only when the lender's own policy asks for none. */
    needsNoDocuments: z.boolean(),
    terms: loanTermsSchema,
});
export type LoanProduct = z.output<typeof loanProductSchema>;

/** The key facts of one loan. */
export const loanQuoteSchema = z.object({
    amount: moneySchema,
    tenureMonths: z.int(),
    ratePct: z.number(),
    /** The firm offer that fixes `ratePct`. Null when the rate is an estimate. */
    offerId: z.uuid().nullable(),
    aprPct: z.number(),
    emi: moneySchema,
    lastInstalment: moneySchema,
    /** Includes GST. */
    processingFee: moneySchema,
    /** `amount` less `processingFee`. */
    amountReceived: moneySchema,
    totalInterest: moneySchema,
    /** `totalInterest` plus `processingFee`. */
    totalCost: moneySchema,
    /** The sum of the instalments. */
    totalRepayment: moneySchema,
});
export type LoanQuote = z.output<typeof loanQuoteSchema>;

export const loanRequestSchema = z.object({
    category: loanCategorySchema,
    amount: positiveAmountField,
    tenureMonths: z.int("whole_number"),
    /** Required for a balance transfer, which then has the limits of this category. */
    transferCategory: transferCategorySchema.optional(),
});
export type LoanRequest = z.output<typeof loanRequestSchema>;

/** The refinement that the API and the app's form share. */
export function validateLoanLimits(request: LoanRequest, refinement: z.RefinementCtx): void {
    const category =
        request.category === "balance_transfer" ? request.transferCategory : request.category;
    if (!category) {
        refinement.addIssue({ code: "custom", path: ["transferCategory"], message: "required" });
        return;
    }
    for (const field of listExceededLimits(LOAN_LIMITS[category], request)) {
        const message = `${category}_loan_${field === "amount" ? "amount" : "tenure"}`;
        refinement.addIssue({ code: "custom", path: [field], message });
    }
}

export const listLoanProductsEndpoint = defineEndpoint({
    method: "GET",
    path: "/loans",
    summary: "List every active loan product, lowest rate first",
    access: "public",
    response: z.object({ products: z.array(loanProductSchema) }),
});

const loanMatchSchema = standingSchema.extend({
    product: loanProductSchema,
    quote: loanQuoteSchema,
});
export type LoanMatch = z.output<typeof loanMatchSchema>;

const unmatchedLoanSchema = z.object({
    product: loanProductSchema,
    /** The requested values that are outside the product's range. */
    exceededLimits: z.array(z.enum(["amount", "tenureMonths"])),
    failedRules: z.array(ruleResultSchema),
});
export type UnmatchedLoan = z.output<typeof unmatchedLoanSchema>;

export const matchLoansEndpoint = defineEndpoint({
    method: "POST",
    path: "/loans/matches",
    summary: "Match a loan request against every lender. No lender or bureau is contacted",
    access: "user",
    body: loanRequestSchema.superRefine(validateLoanLimits),
    response: z.object({
        /** Ordered by chance, then by APR. */
        matches: z.array(loanMatchSchema),
        unmatched: z.array(unmatchedLoanSchema),
        missingInput: missingInputSchema.nullable(),
    }),
});

export const getLoanOfferInputsEndpoint = defineEndpoint({
    method: "GET",
    path: "/loans/:productId/offer",
    summary: "Read what a client needs to price and check one loan at any amount and tenure",
    access: "user",
    params: productParamsSchema,
    response: eligibilityInputsSchema,
});
