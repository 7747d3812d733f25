import type { Card } from "@seedhi/core/api/cards";
import { SPEND_CATEGORIES, type SpendCategory } from "@seedhi/core/api/cardSpend";
import type { CardTerms, Milestone, RewardRule } from "@seedhi/core/api/cardTerms";
import { convertPercentToRate } from "@seedhi/core/rules/cards/rate";
import { createRewardRule } from "@seedhi/core/rules/cards/rewardRule";
import { convertRupeesToPaise } from "@seedhi/core/rules/money";

/** Amounts are in rupees. */
export interface TermsOptions {
    fee?: number;
    joiningFee?: number;
    waiverSpend?: number;
    basePercent?: number;
    yearlyInterestPercent?: number;
    forexMarkupPercent?: number | null;
    acceptsUpi?: boolean;
    excludedCategories?: SpendCategory[];
    rules?: RewardRule[];
    monthlyTotalCap?: number;
    unit?: CardTerms["rewards"]["unit"];
    milestones?: Milestone[];
    benefits?: Partial<CardTerms["benefits"]>;
}

export function buildRule(
    percent: number,
    { capRupees, ...overrides }: Partial<RewardRule> & { capRupees?: number },
): RewardRule {
    const cap = capRupees === undefined ? null : convertRupeesToPaise(capRupees);
    return createRewardRule(convertPercentToRate(percent), { cap, ...overrides });
}

export function buildMilestone(
    spendRupees: number,
    valueRupees: number,
    overrides: Partial<Milestone> = {},
): Milestone {
    return {
        description: "Shopping voucher",
        spend: convertRupeesToPaise(spendRupees),
        value: convertRupeesToPaise(valueRupees),
        monthCount: 12,
        categories: null,
        recurrence: "every_period",
        ...overrides,
    };
}

/** Defaults to a free card that pays 1% on everything but fuel, rent, wallet loads and EMIs. */
export function buildTerms({
    fee = 0,
    joiningFee = fee,
    waiverSpend,
    basePercent = 1,
    yearlyInterestPercent = 42,
    forexMarkupPercent = 3.5,
    acceptsUpi = false,
    excludedCategories = ["fuel", "rent", "wallet-loads", "emi"],
    rules = [],
    monthlyTotalCap,
    unit = null,
    milestones = [],
    benefits,
}: TermsOptions = {}): CardTerms {
    const categories = SPEND_CATEGORIES.filter(
        (category) => !excludedCategories.includes(category),
    );
    return {
        fees: {
            joiningFee: convertRupeesToPaise(joiningFee),
            annualFee: convertRupeesToPaise(fee),
            waiverSpend: waiverSpend === undefined ? null : convertRupeesToPaise(waiverSpend),
            yearlyInterestPercent,
            forexMarkupPercent,
            cashAdvanceFee: { percent: 2.5, minimum: convertRupeesToPaise(500) },
            maxLateFee: convertRupeesToPaise(1300),
        },
        acceptsUpi,
        rewards: {
            unit,
            redemptionBrand: null,
            baseRule: buildRule(basePercent, { categories, upiCategories: categories }),
            rules,
            excludedCategories,
            totalCap:
                monthlyTotalCap === undefined
                    ? null
                    : { amount: convertRupeesToPaise(monthlyTotalCap), monthCount: 1 },
        },
        milestones,
        benefits: {
            domesticLounge: null,
            internationalLounge: null,
            perks: ["fuel_surcharge"],
            extras: [],
            ...benefits,
        },
    };
}

/** Returns a record that `saveCards` accepts. */
export function buildCard(overrides: Partial<Card> = {}) {
    const card: Card = {
        id: "nilgiri-everyday",
        name: "Nilgiri Everyday",
        issuerId: "nilgiri-bank",
        issuerName: "Nilgiri Bank",
        status: "active",
        network: "visa",
        types: ["cashback"],
        audience: null,
        imageUrl: null,
        issuerPageUrl: null,
        minDeposit: null,
        notes: [],
        verifiedOn: "2026-12-15",
        terms: buildTerms(),
        ...overrides,
    };
    return { ...card, scheduledTerms: [], criteria: {} };
}
