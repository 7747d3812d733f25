import { SPEND_CATEGORIES, UPI_CATEGORIES, type SpendCategory } from "@seedhi/core/api/cardSpend";
import type { CardTerms, Merchant, RewardRule, Slab } from "@seedhi/core/api/cardTerms";
import { calculateRate, convertPercentToRate, RATE_SCALE } from "@seedhi/core/rules/cards/rate";
import { getMerchantKey } from "@seedhi/core/rules/cards/spend";
import { convertRupeesToPaise, type Paise } from "@seedhi/core/rules/money";
import type { Conversion, CorrectedRule } from "./corrections";
import type { CapUnit, RewardRecord } from "./sourceSchema";

/** The merchant category codes and the data set's names that also exclude a category. */
const EXCLUSION_ALIASES: Partial<Record<SpendCategory, string[]>> = {
    groceries: ["5411"],
    fuel: ["5541", "5542"],
    utilities: ["4900"],
    rent: ["6513"],
    insurance: ["insurance-premiums", "5960", "6300"],
    education: ["8211", "8220", "8299"],
    government: ["9311", "9399"],
    "wallet-loads": ["6540"],
};

/** Returns the rupee value of one reward unit: the realised value, or else the face value. */
export function getUnitValue({ base, currency }: RewardRecord): number {
    return base.unit_value_inr_realized ?? base.unit_value_inr ?? (currency === "cashback" ? 1 : 0);
}

function getBaseRate(record: RewardRecord): number {
    return calculateRate(record.base.rate * getUnitValue(record), record.base.per_inr);
}

function formatSlug(slug: string): string {
    return slug.charAt(0).toUpperCase() + slug.slice(1).replaceAll("-", " ");
}

function listExcludedCategories(
    record: RewardRecord,
    { corrections, correction }: Conversion,
): SpendCategory[] {
    // In `exclusions`, `other` stands for kinds of merchant with no name there, such as gaming.
    const names = [
        ...record.exclusions.filter((name) => name !== "other"),
        ...record.mcc_exclusions,
        ...correction.excludes,
        ...(record.exclusions.length === 0 ? corrections.assumed_exclusions : []),
    ];
    return SPEND_CATEGORIES.filter((category) =>
        [category, ...(EXCLUSION_ALIASES[category] ?? [])].some((name) => names.includes(name)),
    );
}

// `effective_rate` can include a loyalty programme's own earnings, and `multiplier` is marketing.
function getRuleRate(rule: CorrectedRule, record: RewardRecord): number {
    const convertUnits = (unitCount: number, basis: number | null | undefined) =>
        calculateRate(unitCount * getUnitValue(record), basis ?? record.base.per_inr);

    if (rule.rate_pct !== undefined) return convertPercentToRate(rule.rate_pct);
    if (typeof rule.card_attributable_rate === "number")
        return convertUnits(rule.card_attributable_rate, rule.card_attributable_per_inr);
    if (typeof rule.effective_rate === "number")
        return convertUnits(rule.effective_rate, rule.effective_per_inr);
    return convertUnits((rule.multiplier ?? 1) * record.base.rate, null);
}

function listSlabs(rule: CorrectedRule, record: RewardRecord): Slab[] {
    if (rule.slabs) {
        return rule.slabs.map((slab) => ({
            upTo: slab.upto_spend_inr,
            rate: convertPercentToRate(slab.rate_pct),
            maxReward: slab.max_value_inr ?? null,
        }));
    }
    const topSlab = { upTo: null, rate: getRuleRate(rule, record), maxReward: null };
    if (rule.above_spend_inr === undefined) return [topSlab];
    return [{ upTo: rule.above_spend_inr, rate: getBaseRate(record), maxReward: null }, topSlab];
}

/** Converts a cap to the value of the rewards that it allows at `rate`. */
function convertCap(
    limit: number,
    unit: CapUnit | undefined,
    rate: number,
    record: RewardRecord,
): Paise {
    if (unit === "cashback-inr") return convertRupeesToPaise(limit);
    if (unit === "spend-inr") return convertRupeesToPaise((limit * rate) / RATE_SCALE);
    return convertRupeesToPaise(limit * getUnitValue(record));
}

/** Returns the categories in which the rule covers all spend, with no merchant named. */
function listCoveredCategories(rule: CorrectedRule): SpendCategory[] {
    if (rule.covers) return rule.covers;
    const requiresMerchant = rule.channel
        ? rule.channel.required !== false
        : Boolean(rule.merchants?.length);
    const isNarrowerThanCategory =
        Boolean(rule.mcc_list?.length) || (rule.applicability_pct ?? 100) < 100;
    if (rule.at_merchants || requiresMerchant || isNarrowerThanCategory) return [];
    // On a rule, `other` means one unnamed kind of spend, not everything else.
    return (rule.canonical_categories ?? []).filter((category) => category !== "other");
}

function listMerchants(rule: CorrectedRule, { corrections }: Conversion): Merchant[] {
    const merchants = new Map<string, Merchant>();
    for (const token of rule.at_merchants ?? rule.channel?.merchants ?? rule.merchants ?? []) {
        const known = corrections.merchants.get(token);
        const name = known?.name ?? formatSlug(token);
        const categories = known?.category ? [known.category] : (rule.canonical_categories ?? []);
        for (const category of categories)
            merchants.set(getMerchantKey(name, category), { name, category });
    }
    return [...merchants.values()];
}

function convertScope(
    rule: CorrectedRule,
    excludedCategories: SpendCategory[],
    conversion: Conversion,
) {
    if (rule.counted === false) return { categories: [], upiCategories: [], merchants: [] };
    const paidBy = rule.paid_by ?? "card";
    const isRewarded = (category: SpendCategory) => !excludedCategories.includes(category);
    const covered = listCoveredCategories(rule).filter(isRewarded);
    return {
        categories: paidBy === "upi" ? [] : covered,
        upiCategories:
            paidBy === "card"
                ? []
                : covered.filter((category) => UPI_CATEGORIES.includes(category)),
        // A fuel card can exclude fuel and still reward its own pumps, in a rule that lists fuel.
        merchants: listMerchants(rule, conversion).filter(
            ({ category }) => isRewarded(category) || rule.canonical_categories?.includes(category),
        ),
    };
}

function describeBaseAsRule({ base }: RewardRecord, { correction }: Conversion): CorrectedRule {
    return {
        category: "base",
        covers: base.applies_to_categories ?? SPEND_CATEGORIES,
        paid_by: "both",
        cap_per_cycle: base.cap_per_cycle,
        cap_unit: base.cap_unit,
        cycle: base.cycle,
        ...correction.base,
    };
}

function listCorrectedRules(
    record: RewardRecord,
    { correction, addWarning }: Conversion,
): CorrectedRule[] {
    const ruleNames = record.accelerated.map(({ category }) => category);
    const staleNames = [...correction.rules.keys()].filter((name) => !ruleNames.includes(name));
    for (const name of staleNames)
        addWarning(`corrected rule "${name}" is missing, so no uncorrected bonus rate is counted`);

    const rules = record.accelerated.map((rule): CorrectedRule => {
        const ruleCorrection = correction.rules.get(rule.category);
        if (ruleCorrection) return { ...rule, ...ruleCorrection };
        // The rule may be the missing one under a new name.
        const isSuspect = staleNames.length > 0 && getRuleRate(rule, record) > getBaseRate(record);
        return isSuspect ? { ...rule, counted: false } : rule;
    });
    return [...rules, ...correction.added_rules];
}

export function convertRewards(
    record: RewardRecord,
    partnerName: string,
    conversion: Conversion,
): CardTerms["rewards"] {
    const excludedCategories = listExcludedCategories(record, conversion);

    function convertRule(rule: CorrectedRule): RewardRule {
        const slabs = listSlabs(rule, record);
        const lowestRate = Math.min(...slabs.map(({ rate }) => rate));
        const limit = rule.cap_per_cycle;
        return {
            label: formatSlug(rule.category),
            ...convertScope(rule, excludedCategories, conversion),
            slabs,
            // A cap with no cycle is read as yearly, which is the lowest value.
            monthCount: rule.cycle ?? 12,
            cap:
                typeof limit === "number"
                    ? convertCap(limit, rule.cap_unit, lowestRate, record)
                    : null,
            capGroup: rule.cap_group ?? null,
            earnsBasePastCap: rule.past_cap === "base",
        };
    }

    const { currency, reward_cap: totalCap } = record;
    const unitValue = getUnitValue(record);
    const unit = {
        name: record.currency_name ?? formatSlug(currency),
        value: convertRupeesToPaise(unitValue),
    };
    const closedLoopBrand =
        record.redemption_scope === "closed-loop" ? (record.ecosystem_label ?? partnerName) : null;
    return {
        unit: currency === "cashback" && unitValue === 1 ? null : unit,
        redemptionBrand: conversion.correction.redemption_brand ?? closedLoopBrand,
        baseRule: convertRule(describeBaseAsRule(record, conversion)),
        rules: listCorrectedRules(record, conversion).map(convertRule),
        excludedCategories,
        totalCap: totalCap
            ? {
                  amount: convertCap(
                      totalCap.max_units,
                      totalCap.cap_unit,
                      getBaseRate(record),
                      record,
                  ),
                  monthCount: totalCap.cycle,
              }
            : null,
    };
}
