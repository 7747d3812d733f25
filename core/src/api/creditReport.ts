import * as z from "zod";
import { calendarDateSchema, moneySchema } from "./fields";

export const bureauSchema = z.enum(["cibil", "experian"]);
export type Bureau = z.output<typeof bureauSchema>;

export const factorSchema = z.enum([
    "payment_history",
    "utilisation",
    "credit_age",
    "enquiries",
    "mix",
]);
export type Factor = z.output<typeof factorSchema>;

/** Only `credit_card` counts towards utilisation. `card_like` covers corporate, fleet and Kisan. */
export const accountGroupSchema = z.enum([
    "credit_card",
    "card_like",
    "secured_loan",
    "unsecured_loan",
    "unclassified",
]);
export type AccountGroup = z.output<typeof accountGroupSchema>;

/** The product name shown to users. Several bureau type codes map to each. */
const accountTypeSchema = z.enum([
    "credit_card",
    "secured_card",
    "other_card",
    "personal_loan",
    "consumer_loan",
    "home_loan",
    "property_loan",
    "vehicle_loan",
    "gold_loan",
    "education_loan",
    "business_loan",
    "microfinance_loan",
    "overdraft",
    "other",
]);
export type AccountType = z.output<typeof accountTypeSchema>;

export const adverseStatusSchema = z.enum([
    "restructured",
    "settled",
    "written_off",
    "sold",
    "suit_filed",
    "wilful_default",
]);
export type AdverseStatus = z.output<typeof adverseStatusSchema>;

/** At least one of `daysPastDue` and `assetClass` is set: unreported months are omitted. */
export const paymentMonthSchema = z.object({
    month: z.string().regex(/^\d{4}-\d{2}$/),
    daysPastDue: z.int().nullable(),
    assetClass: z
        .enum(["standard", "special_mention", "substandard", "doubtful", "loss"])
        .nullable(),
});
export type PaymentMonth = z.output<typeof paymentMonthSchema>;

/** A null amount means that the lender did not report it. */
export const creditAccountSchema = z.object({
    /**
     * Unique within a report. It is a digest of the lender, number suffix, type and opening date,
     * so it is the same in a later report while those are unchanged.
     */
    key: z.string(),
    /** Null when the bureau masks the name. */
    lenderName: z.string().nullable(),
    /** The last four characters. The full account number is never stored. */
    numberSuffix: z.string().nullable(),
    type: accountTypeSchema,
    group: accountGroupSchema,
    ownership: z.enum(["sole", "joint", "add_on", "guarantor", "unknown"]),
    isOpen: z.boolean(),
    adverseStatuses: z.array(adverseStatusSchema),
    openedOn: calendarDateSchema.nullable(),
    closedOn: calendarDateSchema.nullable(),
    reportedOn: calendarDateSchema.nullable(),
    /** Positive when set. */
    creditLimit: moneySchema.nullable(),
    /** The original amount of a loan, or the peak balance of a card. */
    highCredit: moneySchema.nullable(),
    /** Zero when unreported or in credit. */
    balance: moneySchema,
    overdueAmount: moneySchema,
    emi: moneySchema.nullable(),
    interestRatePct: z.number().nullable(),
    writtenOffAmount: moneySchema.nullable(),
    settlementAmount: moneySchema.nullable(),
    /** Newest first. */
    paymentHistory: z.array(paymentMonthSchema),
});
export type CreditAccount = z.output<typeof creditAccountSchema>;

export const creditEnquirySchema = z.object({
    /** Unique within a report: a digest of the lender, date and purpose. */
    key: z.string(),
    lenderName: z.string().nullable(),
    enquiredOn: calendarDateSchema,
    purpose: accountTypeSchema,
    amount: moneySchema.nullable(),
});
export type CreditEnquiry = z.output<typeof creditEnquirySchema>;

/** The bureau-independent model that every adapter produces. */
export interface CreditReport {
    bureau: Bureau;
    reportDate: string;
    /** 300 to 900, or null for a file that is too new to score. */
    score: number | null;
    accounts: CreditAccount[];
    enquiries: CreditEnquiry[];
    /** The bureau's own six-month count, set only when the reply lists no enquiries. */
    unlistedEnquiryCount: number | null;
}
