import * as z from "zod";
import { RATE_SCALE } from "../rules/cards/rate";
import { spendCategorySchema } from "./cardSpend";
import { calendarDateSchema, moneySchema } from "./fields";

export const merchantSchema = z.object({ name: z.string(), category: spendCategorySchema });
export type Merchant = z.output<typeof merchantSchema>;

/** Slabs are marginal: a rate applies to the spend between the previous `upTo` and its own. */
const slabSchema = z.object({
    upTo: moneySchema.nullable(),
    rate: z.int().describe(`Rupees of reward for ${RATE_SCALE} rupees of spend`),
    maxReward: moneySchema.nullable(),
});
export type Slab = z.output<typeof slabSchema>;

/**
 * A rule that lists no category and no merchant has a condition that a spend profile cannot
 * express, such as weekends only. It is displayed and never counted.
 */
const rewardRuleSchema = z.object({
    label: z.string(),
    /** The rule covers all card spend in these categories. */
    categories: z.array(spendCategorySchema),
    merchants: z.array(merchantSchema),
    upiCategories: z.array(spendCategorySchema),
    slabs: z.array(slabSchema),
    /** The period after which `slabs` and `cap` reset. */
    monthCount: z.int(),
    cap: moneySchema.nullable(),
    /** Rewards of rules in one group count against each other's caps. */
    capGroup: z.string().nullable(),
    earnsBasePastCap: z.boolean(),
});
export type RewardRule = z.output<typeof rewardRuleSchema>;

const milestoneSchema = z.object({
    description: z.string(),
    /** The spend required within `monthCount` months. */
    spend: moneySchema,
    monthCount: z.int(),
    /** Null when all qualifying spend counts. */
    categories: z.array(spendCategorySchema).nullable(),
    value: moneySchema,
    /** `once` pays in the first year only, and `renewal` in every later year. */
    recurrence: z.enum(["every_period", "once", "renewal"]),
});
export type Milestone = z.output<typeof milestoneSchema>;

/** Amounts are before GST. Null means that the issuer has no such term or has not published it. */
const feesSchema = z.object({
    joiningFee: moneySchema,
    annualFee: moneySchema,
    /** The yearly spend at which the annual fee is waived. */
    waiverSpend: moneySchema.nullable(),
    yearlyInterestPercent: z.number().nullable(),
    forexMarkupPercent: z.number().nullable(),
    cashAdvanceFee: z.object({ percent: z.number(), minimum: moneySchema }).nullable(),
    maxLateFee: moneySchema.nullable(),
});

const loungeAccessSchema = z.object({
    /** Null when unlimited. */
    yearlyVisitCount: z.int().nullable(),
    requiresSpend: z.boolean(),
});
export type LoungeAccess = z.output<typeof loungeAccessSchema>;

const perkSchema = z.enum(["fuel_surcharge", "dining", "movies", "golf", "insurance", "concierge"]);
export type Perk = z.output<typeof perkSchema>;
export const PERKS = perkSchema.options;

export const cardTermsSchema = z.object({
    fees: feesSchema,
    acceptsUpi: z.boolean(),
    rewards: z.object({
        /** Null for cashback that is paid in rupees. */
        unit: z.object({ name: z.string(), value: moneySchema }).nullable(),
        /** Set when rewards can be spent with one brand only. */
        redemptionBrand: z.string().nullable(),
        baseRule: rewardRuleSchema,
        rules: z.array(rewardRuleSchema),
        excludedCategories: z.array(spendCategorySchema),
        totalCap: z.object({ amount: moneySchema, monthCount: z.int() }).nullable(),
    }),
    milestones: z.array(milestoneSchema),
    /** None of these is counted in a card's value. */
    benefits: z.object({
        domesticLounge: loungeAccessSchema.nullable(),
        internationalLounge: loungeAccessSchema.nullable(),
        perks: z.array(perkSchema),
        extras: z.array(z.string()),
    }),
});
export type CardTerms = z.output<typeof cardTermsSchema>;

/** The disclosure that precedes an application and is stored with it. */
export const cardKeyFactsSchema = feesSchema.omit({ joiningFee: true, annualFee: true }).extend({
    joiningFeeWithGst: moneySchema,
    annualFeeWithGst: moneySchema,
    minDeposit: moneySchema.nullable(),
    verifiedOn: calendarDateSchema,
});
export type CardKeyFacts = z.output<typeof cardKeyFactsSchema>;
