import { cardNetworkSchema, cardStatusSchema } from "@seedhi/core/api/cards";
import { spendCategorySchema } from "@seedhi/core/api/cardSpend";
import * as z from "zod";
import {
    cycleField,
    dateField,
    defineListField,
    defineOptionalListField,
    idField,
    limitField,
    nameField,
    percentField,
    proseField,
    quantityField,
    rupeesField,
    webUrlField,
} from "./sourceFields";

// Objects that decide a card's value are strict: ignoring a misspelt cap would overstate it.
const unusedField = z.unknown().optional();
const basisField = z.number().positive();
const merchantCodeField = z.coerce.string().regex(/^\d{4}$/, "expected a four-digit code");
const presenceField = z.looseObject({}).nullish();

const capUnitSchema = z.enum(["points", "miles", "cashback-inr", "spend-inr"]);
export type CapUnit = z.output<typeof capUnitSchema>;

const capFields = {
    cap_per_cycle: limitField.optional(),
    cap_unit: capUnitSchema.optional(),
    cycle: cycleField.optional(),
};
const periodFields = { effective_from: dateField, effective_until: dateField.nullish() };

export const sourceRuleSchema = z.strictObject({
    ...capFields,
    category: nameField,
    canonical_categories: defineListField(spendCategorySchema).optional(),
    multiplier: quantityField.nullish(),
    effective_rate: quantityField.nullish(),
    effective_per_inr: basisField.nullish(),
    card_attributable_rate: quantityField.nullish(),
    card_attributable_per_inr: basisField.nullish(),
    slabs: defineListField(
        z.strictObject({
            upto_spend_inr: rupeesField.nullable(),
            rate_pct: percentField,
            max_value_inr: rupeesField.nullish(),
        }),
    )
        .min(1)
        .refine(
            (slabs) =>
                slabs
                    .slice(1)
                    .every(
                        (slab, index) =>
                            (slab.upto_spend_inr ?? Infinity) >
                            (slabs[index]?.upto_spend_inr ?? Infinity),
                    ),
            "expected upto_spend_inr to increase",
        )
        .optional(),
    channel: z
        .object({ required: z.boolean().optional(), merchants: defineListField(nameField).min(1) })
        .nullish(),
    merchants: defineListField(nameField).optional(),
    mcc_list: defineListField(merchantCodeField).optional(),
    applicability_pct: percentField.nullish(),
    notes: unusedField,
    stacks_with_program: unusedField,
    earn_components: unusedField,
    source: unusedField,
});

const rewardRecordSchema = z.strictObject({
    ...periodFields,
    currency: z.enum(["points", "cashback", "miles"]),
    currency_name: nameField.nullish(),
    redemption_scope: z.enum(["open", "closed-loop"]).nullish(),
    ecosystem_label: nameField.nullish(),
    base: z.strictObject({
        ...capFields,
        rate: quantityField,
        per_inr: basisField,
        unit_value_inr: z.number().min(0).max(1000).nullish(),
        unit_value_inr_realized: z.number().min(0).max(1000).nullish(),
        applies_to_categories: defineListField(spendCategorySchema).optional(),
    }),
    accelerated: defineOptionalListField(sourceRuleSchema),
    exclusions: defineOptionalListField(
        z.enum([
            ...spendCategorySchema.options,
            "insurance-premiums",
            "jewellery",
            "cash-advance",
            "gift-cards",
            "mutual-funds",
            "crypto",
        ]),
    ),
    mcc_exclusions: defineOptionalListField(merchantCodeField),
    reward_cap: z
        .strictObject({
            max_units: quantityField,
            cap_unit: capUnitSchema.optional(),
            cycle: cycleField,
        })
        .nullish(),
    loyalty_program: unusedField,
    capping_rules: unusedField,
    redemption: unusedField,
    redemption_floor_value_inr: unusedField,
    redemption_ceiling_value_inr: unusedField,
    transfer_partners: unusedField,
    source: unusedField,
    notes: unusedField,
});
export type RewardRecord = z.output<typeof rewardRecordSchema>;

const feeRecordSchema = z.object({
    ...periodFields,
    joining_fee_inr: rupeesField,
    annual_fee_inr: rupeesField,
    renewal_fee_inr: rupeesField.nullish(),
    fee_waiver: z.object({ spend_inr: rupeesField, cycle: cycleField }).nullish(),
    forex_markup_pct: percentField.max(10).nullish(),
    finance_charge_monthly_pct: percentField.max(10).nullish(),
    cash_advance_fee: z
        .object({ pct: percentField.default(0), min_inr: rupeesField.default(0) })
        .nullish(),
    late_payment_slabs: defineOptionalListField(z.object({ fee_inr: rupeesField })),
    source: z.object({ url: webUrlField }).optional(),
});
export type FeeRecord = z.output<typeof feeRecordSchema>;

const loungeSchema = z
    .object({
        visits_per_cycle: limitField.optional(),
        cycle: cycleField.optional(),
        spend_threshold_inr: rupeesField.nullish(),
    })
    .nullish();
export type SourceLounge = z.output<typeof loungeSchema>;

const milestoneSchema = z.object({
    spend_inr: rupeesField,
    cycle: cycleField,
    benefit: proseField,
    value_inr: rupeesField.nullish(),
    reward_kind: z
        .enum(["points", "miles", "cashback", "voucher", "fee-waiver", "other"])
        .optional(),
    reward_units: quantityField.nullish(),
    trigger_window: z.enum(["first-year", "anniversary-year", "rolling", "one-time"]).optional(),
    is_repeatable: z.boolean().nullish(),
});
export type SourceMilestone = z.output<typeof milestoneSchema>;

const benefitRecordSchema = z.object({
    ...periodFields,
    lounge_access: z.object({ domestic: loungeSchema, international: loungeSchema }).nullish(),
    milestones: defineOptionalListField(milestoneSchema),
    welcome: defineOptionalListField(
        z.object({ benefit: proseField, value_inr: rupeesField.nullish() }),
    ),
    insurance: defineOptionalListField(presenceField),
    other: defineOptionalListField(z.object({ name: proseField })),
    fuel_surcharge_waiver: presenceField,
    dining: presenceField,
    movies: presenceField,
    golf: presenceField,
    concierge: z.boolean().nullish(),
});
export type BenefitRecord = z.output<typeof benefitRecordSchema>;

const ageField = z.int().min(18).max(100).nullish();

/** A card file of the credit_cards_india data set. Fees, thresholds and values decode to paise. */
export const sourceCardSchema = z.object({
    id: idField,
    name: nameField,
    issuer: idField,
    network: cardNetworkSchema,
    status: cardStatusSchema,
    card_type: z.enum(["credit", "charge", "secured"]).optional(),
    co_brand: z.object({ partner: nameField, category: nameField }).nullish(),
    image_path: z.string().nullish(),
    fees: z.tuple([feeRecordSchema], feeRecordSchema),
    rewards: z.tuple([rewardRecordSchema], rewardRecordSchema),
    benefits: z.tuple([benefitRecordSchema], benefitRecordSchema),
    eligibility: z.object({
        min_age: ageField,
        max_age: ageField,
        income_inr_annual: z
            .object({ salaried: rupeesField.nullish(), self_employed: rupeesField.nullish() })
            .nullish(),
        credit_score_min: z.int().min(300).max(900).nullish(),
    }),
    application: z.object({ apply_url: webUrlField.nullish() }).nullish(),
    metadata: z.object({ last_verified_on: dateField, tags: defineOptionalListField(nameField) }),
});
export type SourceCard = z.output<typeof sourceCardSchema>;

export const sourceIssuerSchema = z.object({
    id: idField,
    name: nameField,
    type: nameField.default("bank"),
});
