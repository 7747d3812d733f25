import * as z from "zod";
import {
    employmentTypeSchema,
    firmOfferSchema,
    missingInputSchema,
    ruleResultSchema,
    standingSchema,
} from "./eligibility";
import { defineEndpoint } from "./endpoint";
import { amountField, defineTextField, moneySchema } from "./fields";
import { productCategorySchema } from "./lenders";

export const offersErrorStatuses = {} as const;

export const incomeProfileSchema = z.object({
    monthlyIncome: moneySchema,
    employmentType: employmentTypeSchema,
    existingEmis: moneySchema,
    employerName: z.string().nullable(),
    businessYears: z.int().nullable(),
});
export type IncomeProfile = z.output<typeof incomeProfileSchema>;

const incomeOverviewSchema = z.object({
    /** Null until the user declares an income. `existingEmis` follows the latest report. */
    profile: incomeProfileSchema.nullable(),
    /** The total of the EMIs on the latest report. */
    reportedEmis: moneySchema,
    /** Open loans with no EMI on the report that the user's declaration does not cover yet. */
    missingEmiCount: z.int(),
});
export type IncomeOverview = z.output<typeof incomeOverviewSchema>;

export const getIncomeEndpoint = defineEndpoint({
    method: "GET",
    path: "/me/income",
    summary: "Read the declared income, and the EMIs on the latest report",
    access: "user",
    response: incomeOverviewSchema,
});

export const employerNameField = defineTextField(100);
export const businessYearsSchema = z
    .int("business_years")
    .min(0, "business_years")
    .max(99, "business_years");

export const saveIncomeEndpoint = defineEndpoint({
    method: "PUT",
    path: "/me/income",
    summary: "Declare income, employment and existing EMIs",
    access: "user",
    body: z.object({
        monthlyIncome: amountField,
        employmentType: employmentTypeSchema,
        existingEmis: amountField,
        /** Stored for a salaried user only. */
        employerName: employerNameField.optional(),
        /** Stored for a self-employed user only. */
        businessYears: businessYearsSchema.optional(),
    }),
    response: incomeOverviewSchema,
});

const productLabelSchema = z.object({
    productId: z.string(),
    productName: z.string(),
    lenderName: z.string(),
});

const offerSchema = productLabelSchema.extend({
    ...standingSchema.shape,
    category: productCategorySchema,
    firmOffer: firmOfferSchema.nullable(),
    isSecured: z.boolean(),
    minDeposit: moneySchema.nullable(),
    /** The lender's minimum score, below which a pre-qualified offer ends. */
    minScore: z.int().nullable(),
    needsNoDocuments: z.boolean(),
});
export type Offer = z.output<typeof offerSchema>;

const unmatchedCardSchema = productLabelSchema.extend({
    /** The lender's rules that are not met or unknown. */
    blockingRules: z.array(ruleResultSchema),
    isNearMiss: z.boolean(),
});
export type UnmatchedCard = z.output<typeof unmatchedCardSchema>;

const offersOverviewSchema = z.object({
    /** Pre-approved products, then pre-qualified cards by chance. */
    offers: z.array(offerSchema),
    /** Partners' cards with a rule that is not met. */
    unmatchedCards: z.array(unmatchedCardSchema),
    missingInput: missingInputSchema.nullable(),
});
export type OffersOverview = z.output<typeof offersOverviewSchema>;

export const getOffersEndpoint = defineEndpoint({
    method: "GET",
    path: "/offers",
    summary: "List pre-approved and pre-qualified offers, and the cards that do not match",
    access: "user",
    response: offersOverviewSchema,
});

export const getCardStandingsEndpoint = defineEndpoint({
    method: "GET",
    path: "/offers/standings",
    summary: "Group the partners' cards by the user's status and chance",
    access: "user",
    response: z.object({
        groups: z.array(standingSchema.extend({ productIds: z.array(z.string()) })),
    }),
});
