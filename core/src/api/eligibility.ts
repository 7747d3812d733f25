import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { calendarDateSchema, moneySchema } from "./fields";
import { productParamsSchema } from "./lenders";

export const employmentTypeSchema = z.enum(
    ["salaried", "self_employed", "not_employed"],
    "required",
);
export type EmploymentType = z.output<typeof employmentTypeSchema>;

const chanceSchema = z.enum(["high", "medium", "low"]);
export type Chance = z.output<typeof chanceSchema>;

/** A product's thresholds. Null means that the product has no such rule. */
const criteriaSchema = z.object({
    minScore: z.int().nullable(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    /** A lender that sets only one of the two incomes accepts only that employment type. */
    minYearlyIncomeSalaried: moneySchema.nullable(),
    minYearlyIncomeSelfEmployed: moneySchema.nullable(),
    /** Applies to self-employed users only. */
    minBusinessYears: z.int().nullable(),
    /** Counted over the last six months. */
    maxEnquiries: z.int().nullable(),
    /** Counted over the last twelve months. */
    maxLatePayments: z.int().nullable(),
    /** Fixed obligations to income ratio: existing EMIs plus the new EMI, over monthly income. */
    maxFoirPct: z.number().nullable(),
    minCreditLimit: moneySchema.nullable(),
    minDeposit: moneySchema.nullable(),
});

/** A product's criteria, with its pincode list already resolved for one user. */
const policySchema = z.object({
    /** Only criteria that the `lender` supplied can pre-qualify a user. */
    source: z.enum(["lender", "indicative"]),
    criteria: criteriaSchema,
    isSecured: z.boolean(),
    /** Null when the lender serves every pincode. */
    isPincodeServed: z.boolean().nullable(),
});
export type Policy = z.output<typeof policySchema>;

/** The user's side of every rule. Null means unknown. */
const applicantSchema = z.object({
    age: z.int().nullable(),
    pincode: z.string().nullable(),
    employmentType: employmentTypeSchema.nullable(),
    monthlyIncome: moneySchema.nullable(),
    businessYears: z.int().nullable(),
    existingEmis: moneySchema.nullable(),
    /** Null without a recent report. */
    credit: z
        .object({
            /** Null when the bureau has no score for the user. */
            score: z.int().nullable(),
            enquiryCount: z.int(),
            /** The last day on which each listed enquiry counts, earliest first. */
            enquiryEndDates: z.array(calendarDateSchema),
            /** The last day on which each late payment counts, earliest first. */
            latePaymentEndDates: z.array(calendarDateSchema),
        })
        .nullable(),
});
export type Applicant = z.output<typeof applicantSchema>;

const ruleStatusSchema = z.enum(["met", "not_met", "unknown"]);
export type RuleStatus = z.output<typeof ruleStatusSchema>;

const numericResultSchema = z.object({ status: ruleStatusSchema, actual: z.number().nullable() });

/** One rule's outcome, with the user's figure in `actual` beside the lender's threshold. */
export const ruleResultSchema = z.discriminatedUnion("rule", [
    numericResultSchema.extend({ rule: z.enum(["score", "business_age"]), min: z.int() }),
    numericResultSchema.extend({
        rule: z.literal("age"),
        min: z.int().nullable(),
        max: z.int().nullable(),
    }),
    z.object({
        rule: z.literal("income"),
        status: ruleStatusSchema,
        actual: moneySchema.nullable(),
        employmentType: employmentTypeSchema.nullable(),
        /** The monthly minimum of each employment type that has one. */
        minimums: z.array(z.object({ employmentType: employmentTypeSchema, min: moneySchema })),
    }),
    z.object({
        rule: z.literal("pincode"),
        status: ruleStatusSchema,
        actual: z.string().nullable(),
    }),
    numericResultSchema.extend({
        rule: z.enum(["enquiries", "late_payments"]),
        max: z.int(),
        /** The last day on which the count is above `max`, if nothing is added to it. */
        failsUntil: calendarDateSchema.nullable(),
    }),
    numericResultSchema.extend({
        rule: z.literal("foir"),
        max: z.number(),
        /** The monthly amount by which EMIs are above `max`. */
        excessEmis: moneySchema,
    }),
]);
export type RuleResult = z.output<typeof ruleResultSchema>;

export const firmOfferSchema = z.object({
    id: z.uuid(),
    /** The largest loan, or a card's credit limit. */
    amountMax: moneySchema,
    ratePct: z.number().nullable(),
    /** The last day on which the offer is valid. */
    expiresOn: calendarDateSchema,
});
export type FirmOffer = z.output<typeof firmOfferSchema>;

export const eligibilityInputsSchema = z.object({
    applicant: applicantSchema,
    policy: policySchema,
    firmOffer: firmOfferSchema.nullable(),
});
export type EligibilityInputs = z.output<typeof eligibilityInputsSchema>;

export const standingSchema = z.object({
    /**
     * - `pre_approved`: the lender sent a firm offer.
     * - `pre_qualified`: every rule of the lender's policy is met.
     * - `not_eligible`: a rule of the lender's policy is not met.
     * - `incomplete`: no rule of the lender's policy fails, but one is unknown.
     * - `indicative`: the lender supplied no policy.
     */
    status: z.enum(["pre_approved", "pre_qualified", "not_eligible", "incomplete", "indicative"]),
    /** Null for a secured card, and while the report, income or EMIs are unknown. */
    chance: chanceSchema.nullable(),
});
export type Standing = z.output<typeof standingSchema>;

export const missingInputSchema = z.enum(["income", "report", "emis", "business_age"]);
export type MissingInput = z.output<typeof missingInputSchema>;

const eligibilitySchema = standingSchema.extend({
    source: policySchema.shape.source,
    rules: z.array(ruleResultSchema),
    firmOffer: firmOfferSchema.nullable(),
    isSecured: z.boolean(),
    minDeposit: moneySchema.nullable(),
    /** The figures behind `chance`. */
    score: z.int().nullable(),
    foirPct: z.number().nullable(),
    newEmi: moneySchema,
    /** The first input that the user has yet to supply. */
    missingInput: missingInputSchema.nullable(),
});
export type Eligibility = z.output<typeof eligibilitySchema>;

export const checkEligibilityEndpoint = defineEndpoint({
    method: "GET",
    path: "/cards/:productId/eligibility",
    summary: "Check the user against each of a card's rules. No lender or bureau is contacted",
    access: "user",
    params: productParamsSchema,
    response: eligibilitySchema,
});

export const getCriteriaEndpoint = defineEndpoint({
    method: "GET",
    path: "/cards/:productId/criteria",
    summary: "Read a card's eligibility rules",
    access: "public",
    params: productParamsSchema,
    response: eligibilitySchema.pick({
        source: true,
        rules: true,
        isSecured: true,
        minDeposit: true,
    }),
});
